import { useBrushOverrideStore } from "../brushes/brush-override-store";
import { useBrushSelectionStore } from "../brushes/brush-selection-store";
import { useCanvasPreferences } from "../canvas/canvas-preferences";
import { useColorStore } from "../color/color-store";
import { usePaletteStore } from "../color/palette-store";
import { useGallerySortStore } from "../gallery/gallery-sort";
import type { Services } from "../services/services";
import { useToolPreferences } from "../tools/tool-preferences";
import { loadSettings } from "./settings-store";

/** Loads the settings and every other stored choice of the artist. */
export async function loadPreferences(
  services: Pick<Services, "keyValueStore" | "createId">,
): Promise<void> {
  const stores = [
    useBrushOverrideStore,
    useBrushSelectionStore,
    useColorStore,
    usePaletteStore,
    useGallerySortStore,
    useCanvasPreferences,
    useToolPreferences,
  ];
  await Promise.all([
    loadSettings(services),
    ...stores.map((store) => store.loadState(services.keyValueStore)),
  ]);
}
