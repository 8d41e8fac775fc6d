import { RADIAL_SEGMENT_RANGE } from "@filbert/engine/brush/symmetry";
import Check from "lucide-react-native/icons/check";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "../../components/ui/segmented-control";
import { ActionButton } from "../../tools/controls/action-button";
import { OptionsRow } from "../../tools/controls/options-bar";
import { updateSymmetry, useCanvasStore } from "../canvas-store";
import { ModeBar, ModeBarSlider } from "../controls/mode-bar";

const SYMMETRY_MODES = ["vertical", "horizontal", "both", "radial"] as const;

interface SymmetryBarProps {
  readonly onRecenter: () => void;
  readonly onClose: () => void;
}

export function SymmetryBar({ onRecenter, onClose }: SymmetryBarProps) {
  const { t } = useTranslation();
  const symmetry = useCanvasStore((state) => state.symmetry);
  if (symmetry === null) return null;

  function disableSymmetry() {
    useCanvasStore.setState({ symmetry: null });
    onClose();
  }

  return (
    <ModeBar>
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
          onPress={onRecenter}
        />
        {symmetry.mode === "radial" && (
          <ModeBarSlider
            {...RADIAL_SEGMENT_RANGE}
            label={t("canvas.symmetry.segments")}
            caption={t("tools.segmentCount", { value: symmetry.segmentCount })}
            value={symmetry.segmentCount}
            onChange={(segmentCount) => updateSymmetry({ segmentCount })}
          />
        )}
        <ActionButton icon={Check} caption={t("common.done")} isPrimary onPress={onClose} />
      </OptionsRow>
    </ModeBar>
  );
}
