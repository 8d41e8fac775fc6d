import { t } from "i18next";
import { makeMutable } from "react-native-reanimated";
import { createStore, type StoreApi, useStore } from "zustand";

import { selectColor } from "../../color/color-store";
import type { CanvasTool, ToolContext, ToolPointer } from "../canvas-tool";
import { HintBar } from "../controls/hint-bar";
import { createFrameTask } from "../frame-task";
import { createSharedPicture } from "../surface/shared-picture";
import { Magnifier, recordMagnifier } from "./magnifier";
import { sampleColor } from "./sample-color";

interface ColorHintProps {
  readonly colorStore: StoreApi<string | null>;
  readonly idleMessage: string | undefined;
}

function ColorHint({ colorStore, idleMessage }: ColorHintProps) {
  const message = useStore(colorStore)?.toUpperCase() ?? idleMessage;
  return message === undefined ? null : <HintBar message={message} />;
}

/** Shows the magnifier while the pointer is down, and selects the color where it lifts. */
function createColorSampler({ editor, services }: ToolContext, idleMessage?: string): CanvasTool {
  const { picture, replacePicture } = createSharedPicture();
  const screenPoint = makeMutable({ x: 0, y: 0 });
  const colorStore = createStore<string | null>(() => null);
  let pointer: ToolPointer | null = null;

  const sampleTask = createFrameTask(() => {
    if (pointer === null) return;
    const { color, region } = sampleColor(editor, pointer);
    colorStore.setState(color);
    screenPoint.set(pointer.screenPoint);
    replacePicture(recordMagnifier(services.graphics, region, color));
    region.dispose();
  });

  function samplePointer(nextPointer: ToolPointer): void {
    pointer = nextPointer;
    sampleTask.schedule();
  }

  function clearSample(): void {
    sampleTask.cancel();
    colorStore.setState(null);
    replacePicture(null);
  }

  return {
    beginPointer: samplePointer,
    movePointer: samplePointer,
    endPointer() {
      sampleTask.flush();
      const color = colorStore.getState();
      if (color !== null) selectColor(color);
      clearSample();
    },
    cancelPointer: clearSample,
    renderBar: () => <ColorHint colorStore={colorStore} idleMessage={idleMessage} />,
    renderOverlay: (view) => <Magnifier picture={picture} screenPoint={screenPoint} view={view} />,
  };
}

/** Picks one color, then returns to the previous tool. */
export function createEyedropperTool(context: ToolContext): CanvasTool {
  const sampler = createColorSampler(context, t("canvas.eyedropperHint"));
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
    renderBar: () => (
      <>
        {sampler.renderBar?.()}
        {tool.renderBar?.()}
      </>
    ),
  };
}
