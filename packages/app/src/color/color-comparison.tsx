import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { getPreviousColor, recordRecentColor, setColor, useColorStore } from "./color-store";

/** The previous color beside `color`. A tap on the previous color swaps the two. */
export function ColorComparison({ color }: { readonly color: string }) {
  const { t } = useTranslation();
  const previousColor = useColorStore((state) => getPreviousColor({ ...state, color }));

  function swapColors() {
    recordRecentColor();
    setColor(previousColor);
  }

  return (
    <View style={styles.frame}>
      <Pressable
        role="button"
        aria-label={t("color.previous", { color: previousColor.toUpperCase() })}
        onPress={swapColors}
        style={({ pressed }) => [
          styles.previous,
          { backgroundColor: previousColor },
          pressed && styles.pressed,
        ]}
      />
      <View
        accessible
        role="img"
        aria-label={t("color.current", { color: color.toUpperCase() })}
        style={[styles.current, { backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    borderRadius: theme.radius.card,
    flexDirection: "row",
    height: theme.size.control,
    outlineColor: theme.colors.secondaryFill,
    outlineStyle: "solid",
    outlineWidth: 1,
    overflow: "hidden",
  },
  previous: { flex: 2 },
  current: { flex: 3 },
  pressed: { opacity: theme.opacity.pressed },
}));
