import { useState } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";

import { launchTheme } from "../../styles/launch-theme";
import { GradientFill } from "./gradient-fill";
import { getTrackFraction, incrementSliderValue } from "./slider-scale";
import { SliderTooltip, type TooltipSide } from "./slider-tooltip";
import { Text } from "./text";
import { commitSliderValue, type SliderInput, useSliderGesture } from "./use-slider-gesture";

const { sliderTrack: TRACK_THICKNESS_PT, control: TARGET_THICKNESS_PT } = launchTheme.size;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface SliderProps extends SliderInput {
  readonly label: string;
  readonly formatValue?: (value: number) => string;
  /** Replaces the fill of a horizontal track with a gradient. */
  readonly gradientColors?: readonly string[];
}

interface LabeledSliderProps extends Omit<SliderProps, "isVertical"> {
  readonly description?: string;
}

interface SliderTrackProps extends SliderProps {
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
  formatValue = String,
  tooltipSide = "top",
  gradientColors,
  ...input
}: SliderTrackProps) {
  const { value, isVertical, isDisabled = false } = input;
  const [trackLength, setTrackLength] = useState(TRACK_THICKNESS_PT);
  const { gesture, draggedValue } = useSliderGesture(input, trackLength);
  const displayedValue = draggedValue ?? value;
  const thumbPosition =
    getTrackFraction(input, displayedValue) * (trackLength - TRACK_THICKNESS_PT);
  const fillLength = thumbPosition + TRACK_THICKNESS_PT;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === "increment" ? 1 : -1;
    commitSliderValue(input, incrementSliderValue(input, value, direction));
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
          <SliderTooltip
            text={formatValue(draggedValue)}
            side={tooltipSide}
            thumbPosition={thumbPosition}
          />
        )}
      </View>
    </GestureDetector>
  );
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
}));
