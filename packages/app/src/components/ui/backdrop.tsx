import { useEffect } from "react";
import { Pressable } from "react-native";
import Animated, { useSharedValue, withTiming } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { launchTheme } from "../../styles/launch-theme";

const FADE_DURATION_MS = 180;
const DIMMING_STYLE = { backgroundColor: launchTheme.colors.backdrop, flex: 1 };

interface BackdropProps {
  readonly isDimmed: boolean;
  readonly onPress?: () => void;
}

/** Covers the screen behind a sheet or dialog and takes its touches. */
export function Backdrop({ isDimmed, onPress }: BackdropProps) {
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.set(withTiming(isDimmed ? 1 : 0, { duration: FADE_DURATION_MS }));
  }, [isDimmed, opacity]);

  return (
    <Pressable
      accessible={false}
      focusable={false}
      onPress={() => onPress?.()}
      style={styles.backdrop}
    >
      <Animated.View style={[DIMMING_STYLE, { opacity }]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ backdrop: { inset: 0, position: "absolute" } });
