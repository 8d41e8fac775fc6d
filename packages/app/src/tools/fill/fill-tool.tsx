import type { Point } from "@filbert/engine/geometry/point";

import type { CanvasTool, ToolContext } from "../../canvas/canvas-tool";
import { checkLayerVisible } from "../../canvas/layer-visibility";
import { OptionsBar } from "../controls/options-bar";
import { RepeatableEdit } from "../repeatable-edit";
import { TaskRunner } from "../task-runner";
import { SearchOptions } from "./search-options";
import { startFill } from "./start-fill";

/** Fills where the pointer lifts. The result follows the settings until the next action. */
export function createFillTool({ editor }: ToolContext): CanvasTool {
  const runner = new TaskRunner();
  const edit = new RepeatableEdit(editor, runner);
  let lastPoint: Point | null = null;

  function trackPointer(pointer: Point): void {
    lastPoint = pointer;
  }

  return {
    beginPointer: trackPointer,
    movePointer: trackPointer,
    endPointer() {
      if (lastPoint !== null && checkLayerVisible(editor)) startFill(editor, edit, lastPoint);
    },
    commit: () => edit.finishEdit(),
    renderBar: () => (
      <OptionsBar runner={runner}>
        <SearchOptions edit={edit} hasExpansion />
      </OptionsBar>
    ),
  };
}
