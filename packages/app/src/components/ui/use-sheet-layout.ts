import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TITLE_BAR_HEIGHT_PT } from "./sheet-title-bar";
import { useIsLandscape } from "./use-is-landscape";

const LANDSCAPE_WIDTH_PT = 380;
const SCREEN_MARGIN_PT = 8;

/**
 * Fits a sheet between the safe area and the keyboard. In portrait it spans the screen and covers
 * at most `maxHeightFraction` of it; in landscape it is a full-height column on the right.
 */
export function useSheetLayout(maxHeightFraction: number) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const isLandscape = useIsLandscape();
  const availableHeight = height - insets.top - SCREEN_MARGIN_PT;
  const portraitHeight = Math.min(height * maxHeightFraction + keyboardHeight, availableHeight);
  return {
    frameStyle: isLandscape
      ? { right: insets.right + SCREEN_MARGIN_PT, width: LANDSCAPE_WIDTH_PT }
      : { right: 0, width },
    contentStyle: {
      maxHeight: (isLandscape ? availableHeight : portraitHeight) - TITLE_BAR_HEIGHT_PT,
      paddingBottom: Math.max(insets.bottom, keyboardHeight, SCREEN_MARGIN_PT),
    },
  };
}
