import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { expect, it } from "vitest";

import { createGuide } from "../guides/guide";
import { createTestEditor, reopenEditor } from "../testing/test-editor";
import { createRevisionMapping, remapRevision } from "./canvas-basis";

const POINT = { x: 30, y: 20 };
const ORIGINAL = { guide: { ...createGuide({ width: 100, height: 100 }), vanishingPoint: POINT } };

function cropPoint({ x, y }) {
  return { x: x - 40, y: y - 5 };
}

function flipPoint({ x, y }) {
  return { x: 100 - x, y };
}

function rotatePoint({ x, y }) {
  return { x: 100 - y, y: x };
}

it.each([
  ["crop", cropPoint, { vanishingPoint: { x: -10, y: 15 }, isTransposed: false }],
  ["flip", flipPoint, { vanishingPoint: { x: 70, y: 20 }, isTransposed: false }],
  ["rotation", rotatePoint, { vanishingPoint: { x: 80, y: 30 }, isTransposed: true }],
])("a guide follows a %s", (_name, mapPoint, expectedGuide) => {
  expect(remapRevision(ORIGINAL, mapPoint).guide).toMatchObject(expectedGuide);
});

it("a position maps forward across several edits", () => {
  const edited = [cropPoint, rotatePoint, flipPoint].reduce(remapRevision, ORIGINAL);

  expect(createRevisionMapping(ORIGINAL, edited)(POINT)).toEqual({ x: 15, y: -10 });
});

it("a position maps back to an earlier edit", () => {
  const cropped = remapRevision(ORIGINAL, cropPoint);
  const rotated = remapRevision(cropped, rotatePoint);

  expect(createRevisionMapping(rotated, cropped)(rotatePoint(POINT))).toEqual(POINT);
});

it("a position maps to an undo step after a restart", async () => {
  const editor = await createTestEditor(await loadGraphics(), { width: 100, height: 100 });
  const { revision } = editor.store.getState();
  editor.commit({ ...remapRevision(revision, flipPoint), layers: [...revision.layers] });

  const { current, undoStack } = (await reopenEditor(editor)).store.getState().history;

  expect(createRevisionMapping(current, undoStack[0])(POINT)).toEqual({ x: 70, y: 20 });
});
