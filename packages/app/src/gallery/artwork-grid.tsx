import type { GalleryEntry } from "@filbert/engine/gallery/gallery";
import { LegendList } from "@legendapp/list/react-native";
import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { launchTheme } from "../styles/launch-theme";
import { ArtworkCard } from "./artwork-card";
import { sortEntries, useGallerySortStore } from "./gallery-sort";

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH_PT = 170;
const ESTIMATED_CARD_HEIGHT_PT = 230;

const { space, size } = launchTheme;
// Each card brings half of the gap between columns.
const SIDE_PADDING_PT = space.lg - space.md / 2;
const CONTENT_STYLE = {
  paddingLeft: SIDE_PADDING_PT,
  paddingRight: SIDE_PADDING_PT,
  // The last row scrolls clear of the floating New button.
  paddingBottom: size.control + space.xl,
};

interface ArtworkGridProps {
  readonly entries: readonly GalleryEntry[];
  readonly listedAtMs: number;
  readonly onOpenMenu: (entry: GalleryEntry) => void;
}

export function ArtworkGrid({ entries, listedAtMs, onOpenMenu }: ArtworkGridProps) {
  const { width } = useWindowDimensions();
  const sortOrder = useGallerySortStore((state) => state.sortOrder);
  const sortedEntries = useMemo(() => sortEntries(entries, sortOrder), [entries, sortOrder]);
  const columnCount = Math.max(Math.floor(width / MIN_COLUMN_WIDTH_PT), MIN_COLUMN_COUNT);
  return (
    <LegendList
      // A new order or column count starts from the top.
      key={`${sortOrder}-${columnCount}`}
      data={sortedEntries}
      extraData={listedAtMs}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => (
        <ArtworkCard entry={item} listedAtMs={listedAtMs} onOpenMenu={onOpenMenu} />
      )}
      numColumns={columnCount}
      estimatedItemSize={ESTIMATED_CARD_HEIGHT_PT}
      recycleItems={false}
      showImmediately
      contentContainerStyle={CONTENT_STYLE}
      style={{ flex: 1 }}
    />
  );
}
