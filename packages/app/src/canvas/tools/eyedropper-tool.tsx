import { t } from "i18next";
import { type StoreApi, useStore } from "zustand";

import type { CanvasTool, ToolContext } from "../canvas-tool";
import { HintBar } from "../controls/hint-bar";
import { createEyedropperSampler } from "./eyedropper-sampler";
import { Magnifier } from "./magnifier";
import { sampleColor } from "./sample-color";

interface ColorHintProps {
  readonly colorStore: StoreApi<string | null>;
  readonly idleMessage: string | undefined;
}

function ColorHint({ colorStore, idleMessage }: ColorHintProps) {
  const message = useStore(colorStore)?.toUpperCase() ?? idleMessage;
  return message === undefined ? null : <HintBar message={message} />;
}

function createSamplingTool({ editor, services }: ToolContext, idleMessage?: string): CanvasTool {
  const sampler = createEyedropperSampler(services.graphics, (point) => sampleColor(editor, point));
  const { picture, screenPoint, colorStore } = sampler;
  return {
    beginPointer: sampler.samplePointer,
    movePointer: sampler.samplePointer,
    endPointer: sampler.selectSample,
    cancelPointer: sampler.clearSample,
    renderBar: () => <ColorHint colorStore={colorStore} idleMessage={idleMessage} />,
    renderOverlay: (view) => <Magnifier picture={picture} screenPoint={screenPoint} view={view} />,
  };
}

/** Picks one color, then returns to the previous tool. */
export function createEyedropperTool(context: ToolContext): CanvasTool {
  const sampler = createSamplingTool(context, t("canvas.eyedropperHint"));
  return {
    ...sampler,
    endPointer() {
      sampler.endPointer?.();
      context.exitTool();
    },
  };
}

/** Returns `tool`, except that a finger held still from touch-down picks a color instead. */
export function addEyedropperOnHold(context: ToolContext, tool: CanvasTool): CanvasTool {
  const sampler = createSamplingTool(context);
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
    renderBar: () => (
      <>
        {sampler.renderBar?.()}
        {tool.renderBar?.()}
      </>
    ),
  };
}
