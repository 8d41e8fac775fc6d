import { clampValue } from "@filbert/engine/geometry/scalar";
import { useEffect, useRef, useState } from "react";
import type { ScrollViewProps } from "react-native";
import type Animated from "react-native-reanimated";
import { useAnimatedRef } from "react-native-reanimated";

/** Scrolls a list of equally tall rows just far enough to show the row at `rowIndex`. */
export function useRowVisibility(rowIndex: number, rowCount: number) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  useEffect(() => {
    if (viewportHeight === 0) return;
    const rowHeight = contentHeight / rowCount;
    const rowTop = rowIndex * rowHeight;
    const y = clampValue(scrollOffset.current, rowTop + rowHeight - viewportHeight, rowTop);
    if (y !== scrollOffset.current) scrollRef.current?.scrollTo({ y, animated: false });
  }, [contentHeight, rowCount, rowIndex, scrollRef, viewportHeight]);

  const scrollHandlers: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
    onScroll: ({ nativeEvent }) => {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
  };
  return { scrollRef, scrollHandlers };
}
