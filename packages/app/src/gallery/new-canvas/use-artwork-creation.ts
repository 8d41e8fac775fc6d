import type { Artwork } from "@filbert/engine/artwork/artwork";
import { createArtwork } from "@filbert/engine/gallery/gallery";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showToast } from "../../components/ui/toast";
import { useServices } from "../../services/services-context";
import { GALLERY_QUERY_KEY, getGalleryQueryOptions } from "../gallery-query";
import { createUniqueTitle, getEntryTitle, getFailureMessage } from "../gallery-text";

export function useArtworkCreation() {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (canvas: Pick<Artwork, "width" | "height" | "background">) => {
      const entries = await queryClient.ensureQueryData(getGalleryQueryOptions(services));
      const title = createUniqueTitle(t("gallery.untitled"), entries.map(getEntryTitle));
      const layerName = t("layers.defaultName", { number: 1 });
      return createArtwork(services, { ...canvas, title, layerName });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: GALLERY_QUERY_KEY }),
    onError: (error) => showToast({ message: getFailureMessage(error, "create"), isError: true }),
  });
}
