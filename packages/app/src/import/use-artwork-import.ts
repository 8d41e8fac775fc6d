import type { Artwork } from "@filbert/engine/artwork/artwork";
import { readFileFormat } from "@filbert/engine/import/read-image-file";
import { importImageArtwork } from "@filbert/engine/import/import-image";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { t } from "i18next";

import { showToast } from "../components/ui/toast";
import { type RunWithProgress, useLongAction } from "../export/use-long-action";
import { getGalleryQueryOptions } from "../gallery/gallery-query";
import { createUniqueTitle, getEntryTitle } from "../gallery/gallery-text";
import type { Services } from "../services/services";
import { useServices } from "../services/services-context";
import { getTierLimits } from "../subscription/entitlement-store";
import type { ImportFile, ImportSource } from "./import-services";
import { getImportName } from "./import-text";
import { processPickedFile } from "./pick-image";
import { importPsdFile } from "./psd/import-psd-file";

async function importFile(
  services: Services,
  file: ImportFile,
  title: string,
  runWithProgress: RunWithProgress,
): Promise<Artwork | null> {
  const format = await readFileFormat(file);
  if (format === "psd") return importPsdFile(services, file, title, runWithProgress);
  const options = {
    title,
    layerName: t("import.defaultName"),
    maxSide: getTierLimits().maxCanvasSidePx,
  };
  const { artwork, isScaledDown } = await runWithProgress(t("import.importing"), (task) =>
    importImageArtwork(services, file, { ...options, ...task }),
  );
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
          return importFile(services, file, title, runWithProgress);
        });
        if (artwork !== null) router.navigate(`/artwork/${artwork.id}`);
      },
    });
  }

  return { startImport, progressDialog };
}
