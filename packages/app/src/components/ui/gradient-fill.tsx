import { useId } from "react";
import { View } from "react-native";
import { Defs, LinearGradient, Rect, Stop, Svg } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";

/** Fills a pill-shaped parent with evenly spaced `colors`, from left to right. */
export function GradientFill({ colors }: { readonly colors: readonly string[] }) {
  const gradientId = useId();
  return (
    <View style={styles.frame}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            {colors.map((color, stopIndex) => (
              <Stop key={stopIndex} offset={stopIndex / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    borderColor: theme.colors.border,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    inset: 0,
    overflow: "hidden",
    pointerEvents: "none",
    position: "absolute",
  },
}));
