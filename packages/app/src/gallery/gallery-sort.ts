import type { Artwork } from "@filbert/engine/artwork/artwork";
import type { GalleryEntry } from "@filbert/engine/gallery/gallery";
import { z } from "zod";

import { createPersistedStore } from "../state/persisted-store";

export const SORT_ORDERS = ["lastEdited", "newestCreated", "oldestCreated"] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export const useGallerySortStore = createPersistedStore<{ sortOrder: SortOrder }>({
  key: "gallery-sort",
  schema: z.object({ sortOrder: z.enum(SORT_ORDERS) }),
  initialState: { sortOrder: "lastEdited" },
});

/** Entries that cannot be read have no date, and come last. */
export function sortEntries(
  entries: readonly GalleryEntry[],
  sortOrder: SortOrder,
): GalleryEntry[] {
  const readyEntries = entries.filter((entry) => entry.status === "ready");
  readyEntries.sort((first, second) => compareArtworks(first.artwork, second.artwork, sortOrder));
  return [...readyEntries, ...entries.filter((entry) => entry.status !== "ready")];
}

function compareArtworks(first: Artwork, second: Artwork, sortOrder: SortOrder): number {
  switch (sortOrder) {
    case "lastEdited":
      return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
    case "newestCreated":
      return Date.parse(second.createdAt) - Date.parse(first.createdAt);
    case "oldestCreated":
      return Date.parse(first.createdAt) - Date.parse(second.createdAt);
  }
}
