import type { Artwork } from "@filbert/engine/artwork/artwork";
import { z } from "zod";

import { createPersistedStore } from "../state/persisted-store";

export const SORT_ORDERS = ["lastEdited", "newestCreated", "oldestCreated"] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export const useGallerySortStore = createPersistedStore<{ sortOrder: SortOrder }>({
  key: "gallery-sort",
  schema: z.object({ sortOrder: z.enum(SORT_ORDERS) }),
  initialState: { sortOrder: "lastEdited" },
});

export function compareArtworks(first: Artwork, second: Artwork, sortOrder: SortOrder): number {
  switch (sortOrder) {
    case "lastEdited":
      return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
    case "newestCreated":
      return Date.parse(second.createdAt) - Date.parse(first.createdAt);
    case "oldestCreated":
      return Date.parse(first.createdAt) - Date.parse(second.createdAt);
  }
}
