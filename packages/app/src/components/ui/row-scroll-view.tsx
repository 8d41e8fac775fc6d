import type { ReactNode } from "react";
import Animated from "react-native-reanimated";

import { useRowVisibility } from "./use-row-visibility";

interface RowScrollViewProps {
  readonly rowCount: number;
  /** -1 when no row is selected. */
  readonly selectedRowIndex: number;
  readonly children: ReactNode;
}

/** A list of equally tall rows that scrolls to show the selected one. */
export function RowScrollView({ rowCount, selectedRowIndex, children }: RowScrollViewProps) {
  const { scrollRef, scrollHandlers } = useRowVisibility(Math.max(selectedRowIndex, 0), rowCount);
  return (
    <Animated.ScrollView {...scrollHandlers} ref={scrollRef} alwaysBounceVertical={false}>
      {children}
    </Animated.ScrollView>
  );
}
