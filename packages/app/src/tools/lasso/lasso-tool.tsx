import { getLayer, type Layer } from "@filbert/engine/artwork/revision";
import { getDistance, type Point } from "@filbert/engine/geometry/point";
import {
  type SelectionMode,
  type SelectionShape,
  selectShape,
} from "@filbert/engine/selection/selection-commands";
import { makeMutable } from "react-native-reanimated";
import { createStore } from "zustand";

import type { CanvasTool, ToolContext } from "../../canvas/canvas-tool";
import { createFrameTask } from "../../canvas/frame-task";
import { OverlayPoints } from "../controls/overlay-points";
import { getSearchSettingsStore } from "../fill/search-settings";
import { RepeatableEdit } from "../repeatable-edit";
import { TaskRunner } from "../task-runner";
import { useToolPreferences } from "../tool-preferences";
import { LassoBar } from "./lasso-bar";
import { getTracePolygon, type LassoTrace } from "./lasso-trace";

const MIN_POINT_SPACING_PT = 1.5;
const EMPTY_TRACE: LassoTrace = { points: [], viewScale: 1 };

export function createLassoTool(context: ToolContext): CanvasTool {
  const { editor } = context;
  const runner = new TaskRunner();
  const edit = new RepeatableEdit(editor, runner);
  const modeStore = createStore<SelectionMode>(() => "replace");
  const polygon = makeMutable<Point[]>([]);
  let trace = EMPTY_TRACE;

  // Setting `polygon` copies every point to the UI thread, which is too slow to do for each sample.
  const overlayTask = createFrameTask(() => {
    const { lassoShape } = useToolPreferences.getState();
    polygon.set(lassoShape === "color" ? [] : getTracePolygon(trace, lassoShape));
  });

  function setTrace(nextTrace: LassoTrace): void {
    trace = nextTrace;
    overlayTask.schedule();
  }

  function startSelection(getShape: (layer: Layer) => SelectionShape): void {
    const mode = modeStore.getState();
    edit.startEdit(async ({ revision, layerId, selection: current }, options) => {
      const request = { current, mode, shape: getShape(getLayer(revision, layerId)) };
      const selection = await selectShape(editor.tileCache, revision, request, options);
      // An undo step takes a revision of its own.
      return { selection, revision: selection === current ? revision : { ...revision } };
    });
  }

  /** An empty polygon deselects in `replace` mode, and adds no undo step in the other modes. */
  function selectPolygon(points: readonly Point[]): void {
    if (points.length === 0 && modeStore.getState() !== "replace") return;
    startSelection(() => ({ kind: "polygon", points }));
    void edit.finishEdit();
  }

  function selectByColor(point: Point): void {
    startSelection((layer) => ({
      ...getSearchSettingsStore(layer).getState(),
      kind: "color",
      point,
      layerId: layer.id,
    }));
  }

  return {
    beginPointer: ({ x, y, viewScale }) => setTrace({ points: [{ x, y }], viewScale }),
    movePointer({ x, y, viewScale }) {
      const spacingPt = getDistance(trace.points.at(-1) ?? { x, y }, { x, y }) * viewScale;
      if (spacingPt < MIN_POINT_SPACING_PT) return;
      setTrace({ points: [...trace.points, { x, y }], viewScale });
    },
    endPointer() {
      const { lassoShape } = useToolPreferences.getState();
      const point = trace.points.at(-1);
      if (lassoShape !== "color") selectPolygon(getTracePolygon(trace, lassoShape));
      else if (point !== undefined) selectByColor(point);
      setTrace(EMPTY_TRACE);
    },
    cancelPointer: () => setTrace(EMPTY_TRACE),
    commit: () => edit.finishEdit(),
    dispose: () => overlayTask.cancel(),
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
