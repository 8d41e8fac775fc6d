import { useId } from "react";
import { View } from "react-native";
import { Defs, Path, Pattern, Rect, Svg } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";

import { launchTheme } from "../../styles/launch-theme";

/** Fills its parent with the pattern that stands for transparency behind a thumbnail. */
export function CheckerboardFill() {
  const patternId = useId();
  return (
    <View style={styles.frame}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={12} height={12} patternUnits="userSpaceOnUse">
            <Path d="M0 0h6v6h-6zM6 6h6v6h-6z" fill={launchTheme.colors.checker} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    backgroundColor: theme.colors.paper,
    inset: 0,
    pointerEvents: "none",
    position: "absolute",
  },
}));
