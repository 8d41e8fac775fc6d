import type { Artwork } from "@filbert/engine/artwork/artwork";
import { importImageArtwork } from "@filbert/engine/import/import-image";
import type { TaskOptions } from "@filbert/engine/tasks/task";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { t } from "i18next";

import { showToast } from "../components/ui/toast";
import { useLongAction } from "../export/use-long-action";
import { getGalleryQueryOptions } from "../gallery/gallery-query";
import { createUniqueTitle, getEntryTitle } from "../gallery/gallery-text";
import type { Services } from "../services/services";
import { useServices } from "../services/services-context";
import { getTierLimits } from "../subscription/entitlement-store";
import type { ImportFile, ImportSource } from "./import-services";
import { getImportName } from "./import-text";
import { processPickedFile } from "./pick-image";

async function importFile(
  services: Services,
  file: ImportFile,
  options: TaskOptions & { readonly title: string },
): Promise<Artwork | null> {
  const limits = getTierLimits();
  const { artwork, isScaledDown } = await importImageArtwork(services, file, {
    ...options,
    layerName: t("import.defaultName"),
    maxSide: limits.maxCanvasSidePx,
  });
  const { width, height } = artwork;
  if (isScaledDown) showToast({ message: t("import.scaledDown", { width, height }) });
  return artwork;
}

/** Makes a new artwork from a picked file and opens it. Render `progressDialog` in the screen. */
export function useArtworkImport() {
  const services = useServices();
  const queryClient = useQueryClient();
  const { startAction, progressDialog } = useLongAction();

  function startImport(source: ImportSource): void {
    startAction({
      failureTitle: t("import.failed"),
      async runAction(runWithProgress) {
        const artwork = await processPickedFile(services, source, async (file) => {
          const entries = await queryClient.ensureQueryData(getGalleryQueryOptions(services));
          const title = createUniqueTitle(getImportName(file.name), entries.map(getEntryTitle));
          return runWithProgress(t("import.importing"), (task) =>
            importFile(services, file, { ...task, title }),
          );
        });
        if (artwork !== null) router.navigate(`/artwork/${artwork.id}`);
      },
    });
  }

  return { startImport, progressDialog };
}
