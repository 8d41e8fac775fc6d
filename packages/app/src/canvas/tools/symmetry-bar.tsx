import { RADIAL_SEGMENT_RANGE } from "@filbert/engine/brush/symmetry";
import { getDistance, type Point } from "@filbert/engine/geometry/point";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button, ButtonRow } from "../../components/ui/button";
import { Capsule } from "../../components/ui/capsule";
import { SegmentedControl } from "../../components/ui/segmented-control";
import { Slider } from "../../components/ui/slider";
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
      <ButtonRow>
        <Button
          variant="ghost"
          isFlexible
          label={t("canvas.symmetry.turnOff")}
          onPress={disableSymmetry}
        />
        <Button
          variant="ghost"
          isFlexible
          label={t("canvas.symmetry.recenter")}
          isDisabled={getDistance(symmetry.center, canvasCenter) === 0}
          onPress={() => updateSymmetry({ center: canvasCenter })}
        />
        <Button variant="primary" isFlexible label={t("common.done")} onPress={onClose} />
      </ButtonRow>
    </Capsule>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { alignItems: "stretch", gap: theme.space.xs, padding: theme.space.xs },
  slider: { paddingHorizontal: theme.space.md, paddingTop: theme.space.sm },
}));
