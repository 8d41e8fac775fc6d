import { remapRevision } from "@filbert/engine/artwork/canvas-basis";
import { beforeEach, expect, it } from "vitest";

import { createToolContext } from "../../tools/testing/tool-context";
import { useCanvasStore } from "../canvas-store";
import { moveSymmetryCenter, startSymmetryTracking } from "./symmetry-center";

const SYMMETRY = { mode: "vertical", center: { x: 20.5, y: 100 }, segmentCount: 6 };

let editor;

function commitCanvasChange(width, mapPoint) {
  const { revision } = editor.store.getState();
  editor.commit({ ...remapRevision(revision, mapPoint), width, layers: [...revision.layers] });
}

function cropLeftEdge(distance) {
  commitCanvasChange(128 - distance, ({ x, y }) => ({ x: x - distance, y }));
}

function getSymmetry() {
  return useCanvasStore.getState().symmetry;
}

beforeEach(async () => {
  ({ editor } = await createToolContext());
  useCanvasStore.setState({ symmetry: SYMMETRY });
  return startSymmetryTracking(editor);
});

it("a crop keeps the center on the same part of the artwork", () => {
  cropLeftEdge(10);

  expect(getSymmetry()).toEqual({ ...SYMMETRY, center: { x: 10.5, y: 100 } });
});

it("an axis that is cropped away moves to the middle of the canvas", () => {
  cropLeftEdge(60);

  expect(getSymmetry().center).toEqual({ x: 34, y: 100 });
});

it("undo restores a center that was cropped away", () => {
  cropLeftEdge(60);

  editor.undo();

  expect(getSymmetry()).toEqual(SYMMETRY);
});

it("a rotation turns a vertical axis into a horizontal one", () => {
  commitCanvasChange(128, ({ x, y }) => ({ x: 128 - y, y: x }));

  expect(getSymmetry()).toMatchObject({ mode: "horizontal", center: { x: 28, y: 20.5 } });
});

it("a moved center stops at the edge of the cropped canvas", () => {
  cropLeftEdge(60);

  moveSymmetryCenter(editor, { x: 100, y: 30 });

  expect(getSymmetry().center).toEqual({ x: 68, y: 30 });
});
