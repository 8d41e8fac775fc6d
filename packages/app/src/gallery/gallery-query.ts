import { listArtworks } from "@filbert/engine/gallery/gallery";
import type { EngineHost } from "@filbert/engine/editor/engine-host";
import { queryOptions } from "@tanstack/react-query";

export const GALLERY_QUERY_KEY = ["gallery"];

export function getGalleryQueryOptions(host: EngineHost) {
  return queryOptions({ queryKey: GALLERY_QUERY_KEY, queryFn: () => listArtworks(host) });
}
