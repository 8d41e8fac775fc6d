import { beforeEach, expect, it, vi } from "vitest";

import { useCanvasStore } from "../canvas/canvas-store";
import { addDragHandles } from "../canvas/tools/drag-handles";
import { createToolContext } from "../tools/testing/tool-context";
import { createGuideDragHandles } from "./guide-drag";
import { commitGuide } from "./guide-state";

let editor;
let brushTool;
let tool;

/** Drags along the horizon without lifting the pointer. */
function dragPointer(startX, ...laterXs) {
  tool.beginPointer({ x: startX, y: 50, viewScale: 1 });
  for (const x of laterXs) tool.movePointer({ x, y: 50, viewScale: 1 });
}

function getDisplayedHorizonXs() {
  const guide = useCanvasStore.getState().guidePreview ?? editor.store.getState().revision.guide;
  return guide.horizon.map(({ x }) => x);
}

beforeEach(async () => {
  ({ editor } = await createToolContext());
  commitGuide(editor, { kind: "twoPoint", horizon: [20, 60].map((x) => ({ x, y: 50 })) });
  brushTool = { beginPointer: vi.fn() };
  tool = addDragHandles(brushTool, () => createGuideDragHandles(editor));
});

it("a drag moves the nearest handle by the pointer's offset", () => {
  dragPointer(55, 85);

  expect(getDisplayedHorizonXs()).toEqual([20, 90]);
});

it("a drag is one undo step", () => {
  dragPointer(60, 70, 80, 90);
  tool.endPointer();

  editor.undo();

  expect(getDisplayedHorizonXs()).toEqual([20, 60]);
});

it("a drag that becomes a pinch restores the handle", () => {
  dragPointer(60, 90);

  tool.cancelPointer();

  expect(getDisplayedHorizonXs()).toEqual([20, 60]);
});

it("a tap on a handle adds no undo step", () => {
  dragPointer(60);
  tool.endPointer();

  expect(editor.store.getState().history.undoStack).toHaveLength(1);
});

it("a pointer more than 24 pt from every handle goes to the brush", () => {
  dragPointer(85);

  expect(brushTool.beginPointer).toHaveBeenCalledOnce();
});
