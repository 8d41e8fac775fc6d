import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { type ReactNode, useDeferredValue, useMemo } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { useStore } from "zustand";

import { useRowVisibility } from "../components/ui/use-row-visibility";
import { useServices } from "../services/services-context";
import { useTierLimits } from "../subscription/entitlement-store";
import { commitLayerMove } from "./layer-actions";
import { LAYER_ROW_HEIGHT_PT, LayerRow } from "./layer-row";

/** The most rows that the sheet shows on a large phone. */
const VISIBLE_ROW_COUNT = 6;

interface RowMountProps {
  readonly isDeferred: boolean;
  readonly children: ReactNode;
}

/** With `isDeferred`, mounts a row in a background render, which React divides into time slices. */
function RowMount({ isDeferred, children }: RowMountProps) {
  const isMounted = useDeferredValue(true, !isDeferred);
  return isMounted ? children : <View style={{ height: LAYER_ROW_HEIGHT_PT }} />;
}

interface LayerListProps {
  readonly editor: ArtworkEditor;
  readonly onOpenMenu: () => void;
}

/** The layers with the top one first, reordered by dragging a row's grip. */
export function LayerList({ editor, onOpenMenu }: LayerListProps) {
  const { haptics } = useServices();
  const layers = useStore(editor.store, ({ revision }) => revision.layers);
  const activeLayerId = useStore(editor.store, (state) => state.activeLayerId);
  const rows = useMemo(() => [...layers].reverse(), [layers]);
  const activeRowIndex = rows.findIndex(({ id }) => id === activeLayerId);
  const { scrollRef, scrollHandlers } = useRowVisibility(activeRowIndex, rows.length);
  // Sized for the limit, so that adding a layer does not move the Add button from under the finger.
  const height = Math.max(useTierLimits().maxLayerCount, rows.length) * LAYER_ROW_HEIGHT_PT;

  return (
    <Animated.ScrollView
      {...scrollHandlers}
      ref={scrollRef}
      alwaysBounceVertical={false}
      style={{ flexGrow: 0, flexShrink: 1, height }}
    >
      <Sortable.Grid
        data={rows}
        renderItem={({ item, index }) => (
          <RowMount isDeferred={Math.abs(index - activeRowIndex) >= VISIBLE_ROW_COUNT}>
            <LayerRow
              editor={editor}
              layer={item}
              isTopLayer={index === 0}
              isBottomLayer={index === rows.length - 1}
              isActive={item.id === activeLayerId}
              onOpenMenu={onOpenMenu}
            />
          </RowMount>
        )}
        customHandle
        scrollableRef={scrollRef}
        overDrag="none"
        dragActivationDelay={0}
        dragActivationFailOffset={LAYER_ROW_HEIGHT_PT}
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
