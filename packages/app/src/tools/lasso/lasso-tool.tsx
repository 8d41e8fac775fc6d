import { getDistance, type Point } from "@filbert/engine/geometry/point";
import {
  type SelectionMode,
  type SelectionShape,
  selectShape,
} from "@filbert/engine/selection/selection-commands";
import { makeMutable } from "react-native-reanimated";
import { createStore } from "zustand";

import type { CanvasTool, ToolContext } from "../../canvas/canvas-tool";
import { OverlayPoints } from "../controls/overlay-points";
import { RepeatableEdit } from "../repeatable-edit";
import { TaskRunner } from "../task-runner";
import { useToolPreferences } from "../tool-preferences";
import { LassoBar } from "./lasso-bar";

const MIN_POINT_SPACING_PT = 1.5;

/** Returns the closed polygon of a drag. A rectangle lies on pixel edges, so its border is sharp. */
function getPolygon(trace: readonly Point[]): Point[] {
  const start = trace[0];
  const end = trace.at(-1);
  const { lassoShape } = useToolPreferences.getState();
  if (start === undefined || end === undefined || lassoShape === "color") return [];
  if (lassoShape === "freehand") return [...trace, start];
  const corners = [start, { x: end.x, y: start.y }, end, { x: start.x, y: end.y }, start];
  return corners.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
}

export function createLassoTool(context: ToolContext): CanvasTool {
  const { editor } = context;
  const runner = new TaskRunner();
  const edit = new RepeatableEdit(editor, runner);
  const modeStore = createStore<SelectionMode>(() => "replace");
  const polygon = makeMutable<Point[]>([]);
  let trace: readonly Point[] = [];

  function setTrace(points: readonly Point[]): void {
    trace = points;
    polygon.set(getPolygon(trace));
  }

  function startSelection(getShape: (layerId: string) => SelectionShape): void {
    const mode = modeStore.getState();
    edit.startEdit(async ({ revision, layerId, selection: current }, options) => {
      const request = { current, mode, shape: getShape(layerId) };
      const selection = await selectShape(editor.tileCache, revision, request, options);
      // An undo step takes a revision of its own.
      return { selection, revision: selection === current ? revision : { ...revision } };
    });
  }

  return {
    beginPointer: ({ x, y }) => setTrace([{ x, y }]),
    movePointer({ x, y, viewScale }) {
      const spacingPt = getDistance(trace.at(-1) ?? { x, y }, { x, y }) * viewScale;
      if (spacingPt >= MIN_POINT_SPACING_PT) setTrace([...trace, { x, y }]);
    },
    endPointer() {
      const point = trace.at(-1);
      const points = getPolygon(trace);
      setTrace([]);
      if (points.length > 0) {
        startSelection(() => ({ kind: "polygon", points }));
        void edit.finishEdit();
      } else if (point !== undefined) {
        startSelection((layerId) => ({
          ...useToolPreferences.getState(),
          kind: "color",
          point,
          layerId,
        }));
      }
    },
    cancelPointer: () => setTrace([]),
    commit: () => edit.finishEdit(),
    renderOverlay: (view) => (
      <OverlayPoints points={polygon} mode="polygon" widthPt={1.5} view={view} />
    ),
    renderBar: () => (
      <LassoBar
        editor={editor}
        runner={runner}
        edit={edit}
        modeStore={modeStore}
        onTransform={() => context.selectTool("transform")}
      />
    ),
  };
}
