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
import { Slider } from "../../components/ui/slider";
import { ActionButton } from "../../tools/controls/action-button";
import { OptionsRow } from "../../tools/controls/options-bar";
import { updateSymmetry, useCanvasStore } from "../canvas-store";

const SYMMETRY_MODES = ["vertical", "horizontal", "both", "radial"] as const;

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
      {symmetry.mode === "radial" && (
        <View style={styles.slider}>
          <Slider
            {...RADIAL_SEGMENT_RANGE}
            step={1}
            label={t("canvas.symmetry.segments")}
            value={symmetry.segmentCount}
            onChange={(segmentCount) => updateSymmetry({ segmentCount })}
          />
        </View>
      )}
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
        <ActionButton icon={Check} caption={t("common.done")} isPrimary onPress={onClose} />
      </OptionsRow>
    </Capsule>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { alignItems: "stretch", padding: theme.space.xs, paddingBottom: 0 },
  slider: { paddingHorizontal: theme.space.md, paddingTop: theme.space.sm },
}));
