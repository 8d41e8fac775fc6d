import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { useMemo } from "react";
import Animated from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { useStore } from "zustand";

import { useServices } from "../services/services-context";
import { commitLayerMove } from "./layer-actions";
import { LayerRow } from "./layer-row";
import { useRowVisibility } from "./use-row-visibility";

interface LayerListProps {
  readonly editor: ArtworkEditor;
  readonly onOpenMenu: () => void;
}

const SCROLL_VIEW_STYLE = { flexGrow: 0, flexShrink: 1 };

/** The layers with the top one first, reordered by dragging a row's grip. */
export function LayerList({ editor, onOpenMenu }: LayerListProps) {
  const { haptics } = useServices();
  const layers = useStore(editor.store, ({ revision }) => revision.layers);
  const activeLayerId = useStore(editor.store, (state) => state.activeLayerId);
  const rows = useMemo(() => [...layers].reverse(), [layers]);
  const activeRowIndex = rows.findIndex(({ id }) => id === activeLayerId);
  const { scrollRef, scrollHandlers } = useRowVisibility(activeRowIndex, rows.length);

  return (
    <Animated.ScrollView
      {...scrollHandlers}
      ref={scrollRef}
      alwaysBounceVertical={false}
      style={SCROLL_VIEW_STYLE}
    >
      <Sortable.Grid
        data={rows}
        renderItem={({ item }) => (
          <LayerRow
            editor={editor}
            layer={item}
            layerIndex={layers.indexOf(item)}
            layerCount={layers.length}
            isActive={item.id === activeLayerId}
            onOpenMenu={onOpenMenu}
          />
        )}
        customHandle
        scrollableRef={scrollRef}
        overDrag="none"
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1}
        autoScrollActivationOffset={28}
        autoScrollMaxOverscroll={0}
        autoScrollMaxVelocity={500}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        onDragStart={() => haptics.playTick()}
        onDragEnd={({ key, toIndex }) => commitLayerMove(editor, key, rows.length - 1 - toIndex)}
      />
    </Animated.ScrollView>
  );
}
