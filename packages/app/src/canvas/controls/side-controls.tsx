import { BRUSH_SIZE_RANGE } from "@filbert/engine/brush/brush-tuning";
import type { ViewTransform } from "@filbert/engine/view/view-transform";
import Pipette from "lucide-react-native/icons/pipette";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { SharedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { updateActiveBrush, useActiveBrush } from "../../brushes/active-brush";
import { Capsule } from "../../components/ui/capsule";
import { IconButton } from "../../components/ui/icon-button";
import { SliderTrack } from "../../components/ui/slider";
import { formatPercent } from "../../components/ui/slider-scale";
import { useCanvasStore } from "../canvas-store";
import { isBrushTool, type ToolController } from "../tool-controller";
import { BrushPreview, type BrushPreviewProps } from "./brush-preview";
import { PalmGuard } from "./palm-guard";

/** Gives sizes under 64 px half of the track. */
const SIZE_EXPONENT = 3;

interface SideControlsProps {
  readonly controller: ToolController;
  readonly view: SharedValue<ViewTransform>;
  readonly edge: "left" | "right";
}

/** The eyedropper, between the size and opacity sliders when the tool paints with a brush. */
export function SideControls({ controller, view, edge }: SideControlsProps) {
  const { t } = useTranslation();
  const { toolId, mainToolId } = useStore(controller.store);
  const brushTool = useCanvasStore((state) => state.brushTool);
  const { size, opacity } = useActiveBrush(brushTool);
  const [preview, setPreview] = useState<BrushPreviewProps | null>(null);

  const isEyedropper = toolId === "eyedropper";
  const edgeStyle = edge === "left" ? styles.leftEdge : styles.rightEdge;
  const tooltipSide = edge === "left" ? "right" : "left";
  const eyedropperButton = (
    <IconButton
      icon={Pipette}
      label={t("canvas.tools.eyedropper")}
      isSelected={isEyedropper}
      onPress={() => (isEyedropper ? controller.exitTool() : controller.selectTool("eyedropper"))}
    />
  );

  function commitBrush(changes: { size: number } | { opacity: number }) {
    updateActiveBrush(brushTool, changes);
    setPreview(null);
  }

  if (mainToolId === "fill")
    return (
      <PalmGuard style={edgeStyle}>
        <Capsule>{eyedropperButton}</Capsule>
      </PalmGuard>
    );
  if (!isBrushTool(mainToolId)) return null;
  return (
    <>
      {preview && <BrushPreview {...preview} />}
      <PalmGuard style={[styles.column, edgeStyle]}>
        <Capsule isVertical style={styles.sliders}>
          <SliderTrack
            {...BRUSH_SIZE_RANGE}
            step={1}
            exponent={SIZE_EXPONENT}
            isVertical
            tooltipSide={tooltipSide}
            label={t("canvas.sliders.size")}
            value={size}
            formatValue={(value) => t("canvas.sliders.sizeValue", { size: value })}
            onChange={(value) => setPreview({ diameter: value * view.get().scale, opacity })}
            onCommit={(value) => commitBrush({ size: value })}
          />
          {eyedropperButton}
          <SliderTrack
            minimum={0.01}
            maximum={1}
            step={0.01}
            isVertical
            tooltipSide={tooltipSide}
            label={t(brushTool === "smudge" ? "canvas.sliders.strength" : "canvas.sliders.opacity")}
            value={opacity}
            formatValue={formatPercent}
            onChange={(value) => setPreview({ diameter: size * view.get().scale, opacity: value })}
            onCommit={(value) => commitBrush({ opacity: value })}
          />
        </Capsule>
      </PalmGuard>
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, maxHeight: 340 },
  sliders: { flex: 1, paddingVertical: 10 },
  leftEdge: { alignSelf: "flex-start" },
  rightEdge: { alignSelf: "flex-end" },
});
