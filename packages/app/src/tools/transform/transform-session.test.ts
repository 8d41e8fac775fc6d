import { paintRect } from "@filbert/engine/testing/paint-rect";
import { readLayerPixel } from "@filbert/engine/testing/pixels";
import { expect, test } from "vitest";

import { useToastStore } from "../../components/ui/toast";
import { createToolContext } from "../testing/tool-context";
import { TransformSession } from "./transform-session";

const RED = [255, 0, 0, 255];

/** Starts a transform of a red square whose center is at (20, 20). */
async function startSession() {
  const context = await createToolContext();
  paintRect(context.editor, { x: 10, y: 10, width: 20, height: 20 }, "red");
  const session = new TransformSession(context);
  await session.runner.waitUntilIdle();
  return {
    session,
    editor: context.editor,
    startRevision: context.editor.store.getState().revision,
  };
}

function moveCenter(session, x, y) {
  session.updatePlacement((placement) => ({ ...placement, center: { x, y } }));
}

test("pixels that leave the canvas and return before the commit are kept", async () => {
  const { session, editor } = await startSession();

  moveCenter(session, -500, 20);
  moveCenter(session, 80, 80);
  await session.commitPlacement();

  expect(readLayerPixel(editor, 70, 70)).toEqual(RED);
});

test("a commit past the canvas edge says that it cropped", async () => {
  const { session } = await startSession();

  moveCenter(session, 5, 20);
  await session.commitPlacement();

  expect(useToastStore.getState().toast.message).toMatch("cropped");
});

test("several gestures make one undo step", async () => {
  const { session, editor, startRevision } = await startSession();
  moveCenter(session, 50, 50);
  moveCenter(session, 80, 80);
  await session.commitPlacement();

  editor.undo();

  expect(editor.store.getState().revision).toBe(startRevision);
});

test("a moved placement is a pending edit", async () => {
  const { session } = await startSession();

  moveCenter(session, 80, 80);

  expect(session.pendingEditStore.getState()).toBe(true);
});

test("a committed placement is no longer a pending edit", async () => {
  const { session } = await startSession();
  moveCenter(session, 80, 80);

  await session.commitPlacement();

  expect(session.pendingEditStore.getState()).toBe(false);
});

test("a reset transform commits nothing", async () => {
  const { session, editor, startRevision } = await startSession();
  moveCenter(session, 80, 80);

  session.resetPlacement();
  await session.commitPlacement();

  expect(editor.store.getState().revision).toBe(startRevision);
});

test("stopping a commit leaves the layer as it was", async () => {
  const { session, editor, startRevision } = await startSession();
  moveCenter(session, 80, 80);

  const commit = session.commitPlacement();
  session.runner.cancelTasks();
  await commit;

  expect(editor.store.getState().revision).toBe(startRevision);
});

test("the box returns to the pixels after undo", async () => {
  const { session, editor } = await startSession();
  moveCenter(session, 80, 80);
  await session.commitPlacement();

  editor.undo();
  await session.runner.waitUntilIdle();

  expect(session.placementStore.getState().center).toEqual({ x: 20, y: 20 });
});

test("an empty layer ends the tool with a notice", async () => {
  const context = await createToolContext();

  await new TransformSession(context).runner.waitUntilIdle();

  expect(context.exitTool).toHaveBeenCalledOnce();
  expect(useToastStore.getState().toast.message).toMatch("This layer is empty");
});
