import { listArtworks } from "@filbert/engine/gallery/gallery";
import { recoverArtwork, type RecoveryResult } from "@filbert/engine/gallery/recover-artwork";
import { ArtworkDamagedError } from "@filbert/engine/storage/storage-errors";
import type { TaskOptions } from "@filbert/engine/tasks/task";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { t } from "i18next";

import { showMessage } from "../components/ui/dialog-requests";
import { useLongAction } from "../export/use-long-action";
import type { Services } from "../services/services";
import { useServices } from "../services/services-context";
import { GALLERY_QUERY_KEY } from "./gallery-query";
import { createUniqueTitle, getEntryTitle, quoteNames } from "./gallery-text";

/** Returns null when nothing is readable. */
async function recoverCopy(
  services: Services,
  artworkId: string,
  task: TaskOptions,
): Promise<RecoveryResult | null> {
  const usedTitles = (await listArtworks(services)).map(getEntryTitle);
  try {
    return await recoverArtwork(services, artworkId, {
      ...task,
      defaultTitle: t("gallery.untitled"),
      createCopyTitle: (title) =>
        createUniqueTitle(t("gallery.recovery.copyTitle", { title }), usedTitles),
    });
  } catch (error) {
    if (error instanceof ArtworkDamagedError) return null;
    throw error;
  }
}

function reportRecovery({ artwork, damagedLayerNames }: RecoveryResult): void {
  const count = damagedLayerNames.length;
  const losses =
    count === 0
      ? t("gallery.recovery.noDamagedLayers")
      : t("gallery.recovery.damagedLayers", { count, names: quoteNames(damagedLayerNames) });
  void showMessage({
    title: t("gallery.recovery.succeeded"),
    message: `${t("gallery.recovery.copyAdded", { title: artwork.title })}\n\n${losses}`,
  });
}

/** Recovers a copy of a damaged artwork and shows it in the Gallery. Render `progressDialog`. */
export function useArtworkRecovery(artworkId: string) {
  const services = useServices();
  const queryClient = useQueryClient();
  const { startAction, progressDialog } = useLongAction();

  function startRecovery(): void {
    const failureTitle = t("gallery.recovery.failed");
    startAction({
      failureTitle,
      async runAction(runWithProgress) {
        const result = await runWithProgress(t("gallery.recovery.progress"), (task) =>
          recoverCopy(services, artworkId, task),
        );
        if (result === null) {
          void showMessage({ title: failureTitle, message: t("gallery.recovery.unreadable") });
          return;
        }
        router.dismissTo("/");
        reportRecovery(result);
        await queryClient.invalidateQueries({ queryKey: GALLERY_QUERY_KEY });
      },
    });
  }

  return { startRecovery, progressDialog };
}
