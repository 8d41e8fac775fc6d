import { t } from "i18next";
import { makeMutable } from "react-native-reanimated";

import { selectColor } from "../../color/color-store";
import type { CanvasTool, ToolContext, ToolPointer } from "../canvas-tool";
import { HintBar } from "../controls/hint-bar";
import { createSharedPicture } from "../surface/shared-picture";
import { Magnifier, recordMagnifier } from "./magnifier";
import { sampleColor } from "./sample-color";

/** Shows the magnifier while the pointer is down, and selects the color where it lifts. */
function createColorSampler({ editor, services }: ToolContext): CanvasTool {
  const { picture, replacePicture } = createSharedPicture();
  const screenPoint = makeMutable({ x: 0, y: 0 });
  let sampledColor: string | null = null;

  function samplePointer(pointer: ToolPointer): void {
    const { color, region } = sampleColor(editor, pointer);
    sampledColor = color;
    screenPoint.set(pointer.screenPoint);
    replacePicture(recordMagnifier(services.graphics, region, color));
    region.dispose();
  }

  return {
    beginPointer: samplePointer,
    movePointer: samplePointer,
    endPointer() {
      replacePicture(null);
      if (sampledColor !== null) selectColor(sampledColor);
    },
    cancelPointer: () => replacePicture(null),
    renderOverlay: (view) => <Magnifier picture={picture} screenPoint={screenPoint} view={view} />,
  };
}

/** Picks one color, then returns to the previous tool. */
export function createEyedropperTool(context: ToolContext): CanvasTool {
  const sampler = createColorSampler(context);
  return {
    ...sampler,
    endPointer() {
      sampler.endPointer?.();
      context.exitTool();
    },
    renderBar: () => <HintBar message={t("canvas.eyedropperHint")} />,
  };
}

/** Returns `tool`, except that a finger held still from touch-down picks a color instead. */
export function addEyedropperOnHold(context: ToolContext, tool: CanvasTool): CanvasTool {
  const sampler = createColorSampler(context);
  let target = tool;
  return {
    ...tool,
    beginPointer(pointer) {
      target = tool;
      tool.beginPointer?.(pointer);
    },
    holdPointer(pointer, hasMoved) {
      if (hasMoved || pointer.kind !== "finger" || target === sampler) {
        return target.holdPointer?.(pointer, hasMoved);
      }
      tool.cancelPointer?.();
      target = sampler;
      sampler.beginPointer?.(pointer);
      context.services.haptics.playTick();
    },
    movePointer: (pointer) => target.movePointer?.(pointer),
    endPointer: () => target.endPointer?.(),
    cancelPointer: () => target.cancelPointer?.(),
    renderOverlay: (view) => (
      <>
        {tool.renderOverlay?.(view)}
        {sampler.renderOverlay?.(view)}
      </>
    ),
  };
}
