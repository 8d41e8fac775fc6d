import { useState } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";

import { launchTheme } from "../../styles/launch-theme";
import { GradientFill } from "./gradient-fill";
import { getTrackFraction, incrementSliderValue, type SliderScale } from "./slider-scale";
import { Text } from "./text";
import { useSliderGesture } from "./use-slider-gesture";

const { sliderTrack: TRACK_THICKNESS_PT, control: TARGET_THICKNESS_PT } = launchTheme.size;
const TOOLTIP_WIDTH_PT = 88;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type TooltipSide = "top" | "left" | "right";

interface SliderProps extends SliderScale {
  readonly label: string;
  readonly value: number;
  readonly formatValue?: (value: number) => string;
  /** Called for each new value during a drag, and before `onCommit` for a tap. */
  readonly onChange?: (value: number) => void;
  /** Called once when a drag or tap ends. */
  readonly onCommit?: (value: number) => void;
  readonly isDisabled?: boolean;
  /** Replaces the fill of a horizontal track with a gradient. */
  readonly gradientColors?: readonly string[];
}

interface LabeledSliderProps extends SliderProps {
  readonly description?: string;
}

interface SliderTrackProps extends SliderProps {
  /** A vertical track fills its parent's height and has its maximum at the top. */
  readonly isVertical?: boolean;
  /** Where the value appears during a drag. */
  readonly tooltipSide?: TooltipSide | "none";
}

/** A horizontal slider under its label and value. */
export function Slider({ description, onChange, onCommit, ...trackProps }: LabeledSliderProps) {
  const { label, value, formatValue = String } = trackProps;
  const [uncommittedValue, setUncommittedValue] = useState<number | null>(null);
  return (
    <View>
      <View aria-hidden style={styles.header}>
        <Text style={styles.label}>{label}</Text>
        <Text tone={uncommittedValue === null ? "muted" : "default"} style={styles.value}>
          {formatValue(uncommittedValue ?? value)}
        </Text>
      </View>
      {description !== undefined && (
        <Text variant="caption" tone="muted">
          {description}
        </Text>
      )}
      <SliderTrack
        {...trackProps}
        tooltipSide="none"
        onChange={(nextValue) => {
          setUncommittedValue(nextValue);
          onChange?.(nextValue);
        }}
        onCommit={(nextValue) => {
          setUncommittedValue(null);
          onCommit?.(nextValue);
        }}
      />
    </View>
  );
}

/** A slider without a visible label, for capsules and bars. */
export function SliderTrack({
  label,
  value,
  formatValue = String,
  onChange,
  onCommit,
  isDisabled = false,
  isVertical = false,
  tooltipSide = "top",
  gradientColors,
  ...scale
}: SliderTrackProps) {
  const [trackLength, setTrackLength] = useState(TRACK_THICKNESS_PT);
  const { gesture, draggedValue } = useSliderGesture({
    scale,
    value,
    trackLength,
    isVertical,
    isDisabled,
    onChange,
    onCommit,
  });
  const displayedValue = draggedValue ?? value;
  const thumbPosition =
    getTrackFraction(scale, displayedValue) * (trackLength - TRACK_THICKNESS_PT);
  const fillLength = thumbPosition + TRACK_THICKNESS_PT;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const nextValue = incrementSliderValue(
      scale,
      value,
      nativeEvent.actionName === "increment" ? 1 : -1,
    );
    onChange?.(nextValue);
    onCommit?.(nextValue);
  }

  return (
    <GestureDetector gesture={gesture} touchAction={isVertical ? "none" : "pan-y"}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={formatValue(displayedValue)}
        aria-disabled={isDisabled}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={isDisabled ? undefined : handleAccessibilityAction}
        onLayout={({ nativeEvent: { layout } }) =>
          setTrackLength(isVertical ? layout.height : layout.width)
        }
        style={[
          isVertical ? styles.verticalTarget : styles.horizontalTarget,
          isDisabled && styles.disabled,
        ]}
      >
        <View style={[styles.track, isVertical && styles.verticalTrack]}>
          {gradientColors && <GradientFill colors={gradientColors} />}
          <View
            style={[
              styles.fill,
              !gradientColors && styles.solidFill,
              isVertical ? { height: fillLength } : { width: fillLength },
            ]}
          >
            <View style={styles.thumb} />
          </View>
        </View>
        {draggedValue !== null && tooltipSide !== "none" && (
          <View style={[styles.tooltipAnchor, getTooltipPosition(tooltipSide, thumbPosition)]}>
            <View style={styles.tooltip}>
              <Text variant="captionLabel" numberOfLines={1} style={styles.value}>
                {formatValue(draggedValue)}
              </Text>
            </View>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

function getTooltipPosition(side: TooltipSide, thumbPosition: number) {
  switch (side) {
    case "top":
      return {
        bottom: TARGET_THICKNESS_PT,
        left: thumbPosition + (TRACK_THICKNESS_PT - TOOLTIP_WIDTH_PT) / 2,
      };
    case "left":
      return { bottom: thumbPosition, right: TARGET_THICKNESS_PT };
    case "right":
      return { bottom: thumbPosition, left: TARGET_THICKNESS_PT };
  }
}

const styles = StyleSheet.create((theme) => ({
  header: { flexDirection: "row", gap: theme.space.sm },
  label: { flex: 1 },
  value: { fontVariant: ["tabular-nums"] },
  horizontalTarget: { flexGrow: 1, height: TARGET_THICKNESS_PT, justifyContent: "center" },
  verticalTarget: { alignItems: "center", flex: 1, width: TARGET_THICKNESS_PT },
  disabled: { opacity: theme.opacity.disabled },
  track: {
    backgroundColor: theme.colors.pressedFill,
    borderRadius: theme.radius.pill,
    minHeight: TRACK_THICKNESS_PT,
    minWidth: TRACK_THICKNESS_PT,
  },
  verticalTrack: { flex: 1 },
  fill: {
    alignItems: "flex-end",
    borderRadius: theme.radius.pill,
    bottom: 0,
    left: 0,
    padding: (TRACK_THICKNESS_PT - theme.size.sliderThumb) / 2,
    position: "absolute",
  },
  solidFill: { backgroundColor: theme.colors.sliderFill },
  thumb: {
    backgroundColor: theme.colors.onFill,
    borderRadius: theme.radius.pill,
    boxShadow: theme.shadow.thumb,
    height: theme.size.sliderThumb,
    width: theme.size.sliderThumb,
  },
  tooltipAnchor: {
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
    minHeight: TRACK_THICKNESS_PT,
    paddingHorizontal: theme.space.md,
  },
}));
