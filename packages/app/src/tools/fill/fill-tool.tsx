import { applyFloodFill } from "@filbert/engine/fill/flood-fill";
import type { Point } from "@filbert/engine/geometry/point";

import type { CanvasTool, ToolContext } from "../../canvas/canvas-tool";
import { useColorStore } from "../../color/color-store";
import { OptionsBar } from "../controls/options-bar";
import { checkLayerVisible } from "../../canvas/layer-visibility";
import { RepeatableEdit } from "../repeatable-edit";
import { TaskRunner } from "../task-runner";
import { useToolPreferences } from "../tool-preferences";
import { SearchOptions } from "./search-options";

/** Fills where the pointer lifts. The result follows the settings until the next action. */
export function createFillTool({ editor }: ToolContext): CanvasTool {
  const runner = new TaskRunner();
  const edit = new RepeatableEdit(editor, runner);
  let lastPoint: Point | null = null;

  function trackPointer(pointer: Point): void {
    lastPoint = pointer;
  }

  function startFill(point: Point): void {
    const { color } = useColorStore.getState();
    edit.startEdit(async ({ revision, layerId, selection }, options) => {
      const settings = useToolPreferences.getState();
      const request = { ...settings, layerId, point, color, selection: selection?.mask ?? null };
      return { revision: await applyFloodFill(editor.tileCache, revision, request, options) };
    });
  }

  return {
    beginPointer: trackPointer,
    movePointer: trackPointer,
    endPointer() {
      if (lastPoint !== null && checkLayerVisible(editor)) startFill(lastPoint);
    },
    commit: () => edit.finishEdit(),
    renderBar: () => (
      <OptionsBar runner={runner}>
        <SearchOptions edit={edit} hasExpansion />
      </OptionsBar>
    ),
  };
}
