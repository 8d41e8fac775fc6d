import { RADIAL_SEGMENT_RANGE } from "@filbert/engine/brush/symmetry";
import type { Point } from "@filbert/engine/geometry/point";
import Check from "lucide-react-native/icons/check";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Capsule } from "../../components/ui/capsule";
import { SegmentedControl } from "../../components/ui/segmented-control";
import { SliderTrack } from "../../components/ui/slider";
import { Text } from "../../components/ui/text";
import { ActionButton } from "../../tools/controls/action-button";
import { OptionsRow } from "../../tools/controls/options-bar";
import { updateSymmetry, useCanvasStore } from "../canvas-store";

const SYMMETRY_MODES = ["vertical", "horizontal", "both", "radial"] as const;

/** Shares a row with the buttons, because a third row would cover a square canvas on a small phone. */
function SegmentSlider({ segmentCount }: { readonly segmentCount: number }) {
  const { t } = useTranslation();
  return (
    <View style={styles.slider}>
      <SliderTrack
        {...RADIAL_SEGMENT_RANGE}
        step={1}
        label={t("canvas.symmetry.segments")}
        value={segmentCount}
        formatValue={String}
        tooltipSide="top"
        onChange={(value) => updateSymmetry({ segmentCount: value })}
      />
      <Text aria-hidden variant="caption" isCentered numberOfLines={1} style={styles.caption}>
        {t("tools.segmentCount", { value: segmentCount })}
      </Text>
    </View>
  );
}

interface SymmetryBarProps {
  readonly canvasCenter: Point;
  readonly onClose: () => void;
}

export function SymmetryBar({ canvasCenter, onClose }: SymmetryBarProps) {
  const { t } = useTranslation();
  const symmetry = useCanvasStore((state) => state.symmetry);
  if (symmetry === null) return null;

  function disableSymmetry() {
    useCanvasStore.setState({ symmetry: null });
    onClose();
  }

  return (
    <Capsule isVertical style={styles.bar}>
      <SegmentedControl
        label={t("canvas.symmetry.mode")}
        options={SYMMETRY_MODES.map((value) => ({ value, label: t(`canvas.symmetry.${value}`) }))}
        value={symmetry.mode}
        onChange={(mode) => updateSymmetry({ mode })}
      />
      <OptionsRow>
        <ActionButton icon={X} caption={t("canvas.symmetry.turnOff")} onPress={disableSymmetry} />
        <ActionButton
          icon={LocateFixed}
          caption={t("canvas.symmetry.recenter")}
          onPress={() => updateSymmetry({ center: canvasCenter })}
        />
        {symmetry.mode === "radial" && <SegmentSlider segmentCount={symmetry.segmentCount} />}
        <ActionButton icon={Check} caption={t("common.done")} isPrimary onPress={onClose} />
      </OptionsRow>
    </Capsule>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { alignItems: "stretch", padding: theme.space.xs, paddingBottom: 0 },
  slider: {
    flexBasis: "42%",
    flexShrink: 1,
    marginTop: -theme.space.xs,
    paddingHorizontal: theme.space.xs,
  },
  caption: { marginTop: -theme.space.sm, pointerEvents: "none" },
}));
