import { MAX_TITLE_LENGTH } from "@filbert/engine/artwork/artwork";
import {
  deleteArtwork,
  duplicateArtwork,
  type GalleryEntry,
  renameArtwork,
} from "@filbert/engine/gallery/gallery";
import { useIsMutating, useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { cancelArtworkJob } from "../assist/cancel-job";
import { confirmAction, promptForText } from "../components/ui/dialog-requests";
import { showToast } from "../components/ui/toast";
import { useServices } from "../services/services-context";
import { GALLERY_QUERY_KEY, getGalleryQueryOptions } from "./gallery-query";
import { createUniqueTitle, getEntryTitle, getFailureMessage } from "./gallery-text";

interface ArtworkAction {
  readonly name: "rename" | "duplicate" | "delete";
  readonly runAction: () => Promise<unknown>;
}

function getMutationKey(artworkId: string): string[] {
  return ["artwork-action", artworkId];
}

export function useIsArtworkBusy(artworkId: string): boolean {
  return useIsMutating({ mutationKey: getMutationKey(artworkId) }) > 0;
}

export function useArtworkActions(entry: GalleryEntry) {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const title = getEntryTitle(entry);
  const { mutate } = useMutation({
    mutationKey: getMutationKey(entry.id),
    mutationFn: ({ runAction }: ArtworkAction) => runAction(),
    onSuccess: (_result, { name }) => showToast({ message: t(`gallery.succeeded.${name}`) }),
    onError: (error, { name }) =>
      showToast({ message: getFailureMessage(error, name), isError: true }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: GALLERY_QUERY_KEY }),
  });

  async function requestRename() {
    const nextTitle = await promptForText({
      title: t("gallery.renameTitle"),
      label: t("gallery.titleLabel"),
      initialValue: title,
      maxLength: MAX_TITLE_LENGTH,
    });
    if (nextTitle === null || nextTitle === title) return;
    mutate({ name: "rename", runAction: () => renameArtwork(services, entry.id, nextTitle) });
  }

  function requestDuplicate() {
    const entries = queryClient.getQueryData(getGalleryQueryOptions(services).queryKey) ?? [];
    const copyTitle = createUniqueTitle(
      t("gallery.copyTitle", { title }),
      entries.map(getEntryTitle),
    );
    mutate({ name: "duplicate", runAction: () => duplicateArtwork(services, entry.id, copyTitle) });
  }

  async function deleteEntry() {
    await deleteArtwork(services, entry.id);
    cancelArtworkJob(entry.id);
  }

  async function requestDeletion() {
    const isConfirmed = await confirmAction({
      title: t("gallery.deleteTitle", { title }),
      message: t("gallery.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ name: "delete", runAction: deleteEntry });
  }

  return { requestRename, requestDuplicate, requestDeletion };
}
