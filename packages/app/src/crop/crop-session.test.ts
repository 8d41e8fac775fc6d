import { paintRect } from "@filbert/engine/testing/paint-rect";
import { readLayerPixel } from "@filbert/engine/testing/pixels";
import { expect, test } from "vitest";

import { createToolContext } from "../tools/testing/tool-context";
import { CropSession, useCropBounds } from "./crop-session";

const CROP_RECT = { x: 10, y: 20, width: 100, height: 64 };
const RED = [255, 0, 0, 255];

/** Starts a crop of a 128×128 artwork, with one red pixel in the rectangle's top left corner. */
async function startCrop() {
  const context = await createToolContext();
  paintRect(context.editor, { x: 10, y: 20, width: 1, height: 1 }, "red");
  const session = new CropSession(context);
  session.setRect(CROP_RECT);
  return { ...context, session };
}

test("a pending crop leaves the artwork unchanged", async () => {
  const { editor } = await startCrop();

  expect(editor.store.getState().artwork).toMatchObject({ width: 128, height: 128 });
});

test("the view's bounds include a pending extension", async () => {
  const { session } = await startCrop();

  session.setRect({ x: -50, y: 20, width: 100, height: 300 });

  expect(useCropBounds.getState()).toEqual({ x: -50, y: 0, width: 178, height: 320 });
});

test("applying crops the canvas", async () => {
  const { editor, session } = await startCrop();

  await session.applyCrop();

  expect(readLayerPixel(editor, 0, 0)).toEqual(RED);
});

test("applying leaves the tool", async () => {
  const { session, exitTool } = await startCrop();

  await session.applyCrop();

  expect(exitTool).toHaveBeenCalledOnce();
});

test("applying the whole canvas adds no undo step", async () => {
  const { editor, session } = await startCrop();
  const { history } = editor.store.getState();
  session.resetRect();

  await session.applyCrop();

  expect(editor.store.getState().history).toBe(history);
});

test("applying twice shifts the canvas once", async () => {
  const { editor, session } = await startCrop();
  session.setRect({ x: 10, y: 20, width: 128, height: 128 });

  void session.applyCrop();
  await session.applyCrop();

  expect(readLayerPixel(editor, 0, 0)).toEqual(RED);
});

test("a canceled crop stays pending in the tool", async () => {
  const { session, exitTool } = await startCrop();

  const task = session.applyCrop();
  session.runner.cancelTasks();
  await task;

  expect(session.store.getState().rect).toEqual(CROP_RECT);
  expect(exitTool).not.toHaveBeenCalled();
});

test("a pending crop frames the same pixels after two quick rotations", async () => {
  const { editor, session } = await startCrop();

  void session.reorientCanvas("rotate");
  void session.reorientCanvas("rotate");
  await session.applyCrop();

  expect(readLayerPixel(editor, 99, 63)).toEqual(RED);
});

test("the rectangle returns to the canvas when undo changes its size", async () => {
  const { editor, session } = await startCrop();
  await session.applyCrop();

  editor.undo();

  expect(session.store.getState().rect).toEqual({ x: 0, y: 0, width: 128, height: 128 });
});
