import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { launchTheme } from "../../styles/launch-theme";
import { Text } from "./text";

const TOOLTIP_WIDTH_PT = 88;

export type TooltipSide = "top" | "left" | "right";

interface SliderTooltipProps {
  readonly text: string;
  readonly side: TooltipSide;
  /** The distance from the start of the track to the thumb, in points. */
  readonly thumbPosition: number;
}

export function SliderTooltip({ text, side, thumbPosition }: SliderTooltipProps) {
  return (
    <View style={[styles.anchor, getAnchorPosition(side, thumbPosition)]}>
      <View style={styles.tooltip}>
        <Text variant="captionLabel" numberOfLines={1} style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

function getAnchorPosition(side: TooltipSide, thumbPosition: number) {
  const { control, sliderTrack } = launchTheme.size;
  switch (side) {
    case "top":
      return { bottom: control, left: thumbPosition + (sliderTrack - TOOLTIP_WIDTH_PT) / 2 };
    case "left":
      return { bottom: thumbPosition, right: control };
    case "right":
      return { bottom: thumbPosition, left: control };
  }
}

const styles = StyleSheet.create((theme) => ({
  anchor: {
    alignItems: "center",
    pointerEvents: "none",
    position: "absolute",
    width: TOOLTIP_WIDTH_PT,
  },
  tooltip: {
    backgroundColor: theme.colors.floating,
    borderRadius: theme.radius.pill,
    boxShadow: theme.shadow.floating,
    justifyContent: "center",
    minHeight: theme.size.sliderTrack,
    paddingHorizontal: theme.space.md,
  },
  text: { fontVariant: ["tabular-nums"] },
}));
