import { paintCircle } from "@filbert/engine/fill/testing/paint-circle";
import { paintRect } from "@filbert/engine/testing/paint-rect";
import { readCompositePixel, readLayerPixel } from "@filbert/engine/testing/pixels";
import { expect, test, vi } from "vitest";

import { createToolContext } from "../tools/testing/tool-context";
import { FlatsSession } from "./flats-session";

const RING = { x: 64, y: 64, radius: 36, lineWidth: 4 };

/** Starts flatting a ring with a 10 px opening, which is wider than the default gap size. */
async function startSession() {
  const context = await createToolContext();
  const { editor } = context;
  paintCircle(editor, RING, "black");
  paintRect(editor, { x: 0, y: 60, width: 64, height: 10 }, "black", { mode: "erase" });
  const originalRevision = editor.store.getState().revision;
  return { context, editor, originalRevision, session: new FlatsSession(context) };
}

test("a larger gap size closes an opening that the default leaves open", async () => {
  const { session } = await startSession();
  await session.runner.waitUntilIdle();
  const defaultResult = session.store.getState().result;

  await session.applyGapSize(12);

  expect([defaultResult.regionCount, session.store.getState().result.regionCount]).toEqual([1, 2]);
});

test("the results of several gap sizes are one undo step", async () => {
  const { editor, session, originalRevision } = await startSession();
  await session.applyGapSize(6);
  await session.applyGapSize(12);

  editor.undo();

  expect(editor.store.getState().revision).toBe(originalRevision);
});

test("Cancel removes the flats", async () => {
  const { editor, session, originalRevision } = await startSession();
  await session.runner.waitUntilIdle();

  session.cancelAndExit();

  expect(editor.store.getState().revision).toBe(originalRevision);
});

test("stopping the first computation leaves the tool with the artwork unchanged", async () => {
  const { context, editor, session, originalRevision } = await startSession();

  session.runner.cancelTasks();

  await vi.waitFor(() => expect(context.exitTool).toHaveBeenCalledOnce());
  expect(editor.store.getState().revision).toBe(originalRevision);
});

test("stopping a later computation returns the slider to the shown result", async () => {
  const { session } = await startSession();
  await session.applyGapSize(6);

  const computation = session.applyGapSize(12);
  session.runner.cancelTasks();
  await computation;

  expect(session.store.getState().gapSize).toBe(6);
});

test("undo leaves the tool", async () => {
  const { context, editor, session } = await startSession();
  await session.runner.waitUntilIdle();

  editor.undo();

  expect(context.exitTool).toHaveBeenCalledOnce();
});

test("the flats show through a sketch that was on paper", async () => {
  const context = await createToolContext();
  const { editor } = context;
  paintRect(editor, { x: 0, y: 0, width: 128, height: 128 }, "#d8d0c0");
  paintCircle(editor, RING, "#555");

  await new FlatsSession(context).runner.waitUntilIdle();

  const [flatsLayer] = editor.store.getState().revision.layers;
  expect(flatsLayer.name).toBe("Flats");
  expect(readCompositePixel(editor, 64, 64)).toEqual(readLayerPixel(editor, 64, 64, flatsLayer.id));
});

test("a second run, on the flats themselves, leaves the artwork unchanged", async () => {
  const { context, editor, session } = await startSession();
  await session.applyGapSize(12);
  session.dispose();
  const flattedRevision = editor.store.getState().revision;

  await new FlatsSession(context).runner.waitUntilIdle();

  expect(editor.store.getState().revision).toBe(flattedRevision);
});
