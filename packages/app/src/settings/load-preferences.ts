import { useBrushOverrideStore } from "../brushes/brush-override-store";
import { useBrushSelectionStore } from "../brushes/brush-selection-store";
import { useColorStore } from "../color/color-store";
import { usePaletteStore } from "../color/palette-store";
import { useGallerySortStore } from "../gallery/gallery-sort";
import type { Services } from "../services/services";
import { loadSettings } from "./settings-store";

/** Loads the settings and the stored brush, color and gallery choices. */
export async function loadPreferences(
  services: Pick<Services, "keyValueStore" | "createId">,
): Promise<void> {
  const stores = [
    useBrushOverrideStore,
    useBrushSelectionStore,
    useColorStore,
    usePaletteStore,
    useGallerySortStore,
  ];
  await Promise.all([
    loadSettings(services),
    ...stores.map((store) => store.loadState(services.keyValueStore)),
  ]);
}
