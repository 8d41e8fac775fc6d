import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Capsule } from "../../components/ui/capsule";
import { SliderTrack } from "../../components/ui/slider";
import type { SliderScale } from "../../components/ui/slider-scale";
import { Text } from "../../components/ui/text";

/** A contextual bar that holds a segmented control over one `OptionsRow`. */
export function ModeBar({ children }: { readonly children: ReactNode }) {
  return (
    <Capsule isVertical style={styles.bar}>
      {children}
    </Capsule>
  );
}

interface ModeBarSliderProps extends Omit<SliderScale, "step"> {
  readonly label: string;
  /** The value with its unit. */
  readonly caption: string;
  readonly value: number;
  readonly onChange: (value: number) => void;
  readonly onCommit?: (value: number) => void;
}

/** Shares a row with the buttons, because a third row would cover a square canvas on a small phone. */
export function ModeBarSlider({ caption, ...trackProps }: ModeBarSliderProps) {
  return (
    <View style={styles.slider}>
      <SliderTrack {...trackProps} step={1} />
      <Text aria-hidden variant="caption" isCentered numberOfLines={1} style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { alignItems: "stretch", padding: theme.space.xs, paddingBottom: 0 },
  slider: {
    flexBasis: "24%",
    flexGrow: 6,
    marginTop: -theme.space.xs,
    paddingHorizontal: theme.space.xs,
  },
  caption: { marginTop: -theme.space.sm, pointerEvents: "none" },
}));
