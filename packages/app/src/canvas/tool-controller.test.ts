import { IDENTITY_VIEW } from "@filbert/engine/view/view-transform";
import { beforeEach, expect, test, vi } from "vitest";
import { createStore } from "zustand";

import { useCanvasPreferences } from "./canvas-preferences";
import { resetCanvasStore, useCanvasStore } from "./canvas-store";
import { ToolController } from "./tool-controller";

const SAMPLE = { x: 30, y: 40, kind: "finger", timeMs: 0, pressure: 1, azimuthAngle: 0 };
const ZOOMED_MIRRORED_VIEW = { origin: { x: 100, y: 0 }, scale: 2, rotation: 0, isMirrored: true };
const HORIZONTAL_PAIR = [
  { x: 0, y: 0 },
  { x: 10, y: 0 },
];
const VERTICAL_PAIR = [
  { x: 0, y: 0 },
  { x: 0, y: 20 },
];

/** Returns a controller whose tools append each of their calls to `calls`. */
function createTestController(toolOverrides = {}) {
  const calls = [];
  const onError = vi.fn();
  function createTool(toolId) {
    const methods = [
      "beginPointer",
      "movePointer",
      "endPointer",
      "cancelPointer",
      "commit",
      "dispose",
    ];
    const entries = methods.map((name) => [name, () => void calls.push(`${toolId}.${name}`)]);
    return { ...Object.fromEntries(entries), ...toolOverrides };
  }
  const editor = { undo: () => calls.push("undo") };
  const controller = new ToolController({ editor, createTool, onError });
  return {
    controller,
    calls,
    onError,
    sendStroke: (type, view = IDENTITY_VIEW) =>
      controller.handleStrokeCommand({ type, sample: SAMPLE }, view),
  };
}

function waitForMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

beforeEach(resetCanvasStore);

test("a tool receives positions in canvas coordinates", async () => {
  const beginPointer = vi.fn();
  const { sendStroke } = createTestController({ beginPointer });

  sendStroke("beginStroke", ZOOMED_MIRRORED_VIEW);
  await waitForMicrotasks();

  expect(beginPointer.mock.lastCall).toMatchObject([{ x: 35, y: 20, viewScale: 2 }]);
});

test.each([
  { name: "a finished stroke dismisses the gesture hint", type: "endStroke", isEnabled: false },
  {
    name: "a pinch's canceled stroke keeps the gesture hint",
    type: "cancelStroke",
    isEnabled: true,
  },
])("$name", async ({ type, isEnabled }) => {
  useCanvasPreferences.setState({ isGestureHintEnabled: true });
  const { sendStroke } = createTestController();

  sendStroke("beginStroke");
  sendStroke(type);
  await waitForMicrotasks();

  expect(useCanvasPreferences.getState().isGestureHintEnabled).toBe(isEnabled);
});

test("a stroke closes an open sheet", async () => {
  const { controller, sendStroke } = createTestController();
  controller.openSheet("color");

  sendStroke("beginStroke");
  await waitForMicrotasks();

  expect(useCanvasStore.getState().openSheet).toBeNull();
});

test.each([
  { name: "a tap beside a sheet paints nothing", distance: 9, expectedCall: "paint.cancelPointer" },
  { name: "a drag beside a sheet paints", distance: 10, expectedCall: "paint.endPointer" },
])("$name", async ({ distance, expectedCall }) => {
  const { controller, calls, sendStroke } = createTestController();
  const sample = { ...SAMPLE, x: SAMPLE.x + distance };
  controller.openSheet("color");

  sendStroke("beginStroke");
  controller.handleStrokeCommand({ type: "extendStroke", sample }, IDENTITY_VIEW);
  sendStroke("endStroke");
  await waitForMicrotasks();

  expect(calls.at(-1)).toBe(expectedCall);
});

test("a change of view during a stroke does not move its points", async () => {
  const movePointer = vi.fn();
  const { sendStroke } = createTestController({ movePointer });

  sendStroke("beginStroke");
  sendStroke("extendStroke", ZOOMED_MIRRORED_VIEW);
  await waitForMicrotasks();

  expect(movePointer).toHaveBeenCalledWith(expect.objectContaining({ x: SAMPLE.x, y: SAMPLE.y }));
});

test("runAfterStroke delays its action until the stroke ends", async () => {
  const { controller, sendStroke } = createTestController();
  const action = vi.fn();
  sendStroke("beginStroke");
  await waitForMicrotasks();

  controller.runAfterStroke(action);
  expect(action).not.toHaveBeenCalled();
  sendStroke("endStroke");
  await waitForMicrotasks();

  expect(action).toHaveBeenCalledOnce();
});

test("a change of tool ends the stroke and keeps the rest of it from the next tool", async () => {
  const { controller, calls, sendStroke } = createTestController();

  sendStroke("beginStroke");
  controller.selectTool("fill");
  sendStroke("extendStroke");
  sendStroke("endStroke");
  await waitForMicrotasks();

  expect(calls).toEqual([
    "paint.beginPointer",
    "paint.endPointer",
    "paint.commit",
    "paint.dispose",
  ]);
});

test("undo commits pending work first", async () => {
  const { controller, calls } = createTestController();

  controller.undo();
  await waitForMicrotasks();

  expect(calls).toEqual(["paint.commit", "undo"]);
});

test("undo discards an edit that stays pending and leaves the history alone", async () => {
  const { controller, calls } = createTestController({
    pendingEditStore: createStore(() => true),
    discardPendingEdit: () => calls.push("discardPendingEdit"),
  });

  controller.undo();
  await waitForMicrotasks();

  expect(calls).toEqual(["paint.commit", "discardPendingEdit"]);
});

test("a stroke drawn during a slow commit goes to the next tool", async () => {
  const { controller, calls, sendStroke } = createTestController({ commit: waitForMicrotasks });

  controller.selectTool("erase");
  sendStroke("beginStroke");
  sendStroke("endStroke");

  await expect
    .poll(() => calls)
    .toEqual(["paint.dispose", "erase.beginPointer", "erase.endPointer"]);
});

test("a failed commit is reported and does not block the next action", async () => {
  const error = new Error("commit failed");
  const { controller, calls, onError } = createTestController({
    commit: () => Promise.reject(error),
  });

  controller.undo();
  await waitForMicrotasks();

  expect(onError).toHaveBeenCalledWith(error);
  expect(calls).toEqual(["undo"]);
});

test.each([
  { toolIds: ["erase", "lasso"], expectedToolId: "erase" },
  { toolIds: ["erase", "fill", "eyedropper"], expectedToolId: "fill" },
])("leaving the last of $toolIds selects $expectedToolId", async ({ toolIds, expectedToolId }) => {
  const { controller } = createTestController();
  for (const toolId of toolIds) controller.selectTool(toolId);
  await waitForMicrotasks();

  controller.exitTool();
  await waitForMicrotasks();

  expect(controller.store.getState().toolId).toBe(expectedToolId);
});

test("a captured pinch turns the opposite way on a mirrored canvas", async () => {
  const updatePinch = vi.fn();
  const { controller } = createTestController({ beginPinch: () => true, updatePinch });

  controller.beginPinch(HORIZONTAL_PAIR, ZOOMED_MIRRORED_VIEW, vi.fn());
  controller.updatePinch(HORIZONTAL_PAIR, VERTICAL_PAIR, ZOOMED_MIRRORED_VIEW);
  await waitForMicrotasks();

  expect(updatePinch.mock.lastCall).toMatchObject([
    { scale: 2, rotation: expect.closeTo(-Math.PI / 2) },
  ]);
});

test("a pinch that the tool declines goes to the view", async () => {
  const onDecline = vi.fn();
  const { controller } = createTestController({ beginPinch: () => false });

  controller.beginPinch(HORIZONTAL_PAIR, IDENTITY_VIEW, onDecline);
  await waitForMicrotasks();

  expect(onDecline).toHaveBeenCalledOnce();
});
