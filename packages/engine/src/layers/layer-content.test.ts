import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { describe, expect, it } from "vitest";

import { paintRect } from "../testing/paint-rect";
import { readLayerPixel } from "../testing/pixels";
import { createTestEditor } from "../testing/test-editor";
import { createRectMask, updateActiveLayer } from "../testing/test-layers";
import { clearLayer, fillLayer } from "./layer-content";

const graphics = await loadGraphics();

const SMALL_RECT = { x: 0, y: 0, width: 10, height: 10 };
const LARGE_RECT = { x: 0, y: 0, width: 100, height: 100 };
const RED = [255, 0, 0, 255];
const TRANSPARENT = [0, 0, 0, 0];

function runCommand(editor, command, options) {
  const layerId = editor.store.getState().activeLayerId;
  return editor.runEdit((revision) =>
    command(editor.tileCache, revision, { layerId, selection: null, ...options }),
  );
}

/** Returns one pixel inside SMALL_RECT and one outside it. */
function readProbePixels(editor) {
  return [readLayerPixel(editor, 5, 5), readLayerPixel(editor, 50, 50)];
}

describe("fillLayer", () => {
  it("shares one tile across a solid layer", async () => {
    const editor = await createTestEditor(graphics);

    await runCommand(editor, fillLayer, { color: "red" });

    const { bitmap } = editor.store.getState().revision.layers[0];
    expect([...bitmap.values()]).toEqual(Array(4).fill(bitmap.get(0)));
  });

  it("recolors only the existing pixels under alpha lock", async () => {
    const editor = await createTestEditor(graphics, LARGE_RECT);
    paintRect(editor, SMALL_RECT, "blue");
    updateActiveLayer(editor, { alphaLock: true });

    await runCommand(editor, fillLayer, { color: "red" });

    expect(readProbePixels(editor)).toEqual([RED, TRANSPARENT]);
  });
});

describe("clearLayer", () => {
  it("erases the whole layer when nothing is selected", async () => {
    const editor = await createTestEditor(graphics, LARGE_RECT);
    paintRect(editor, LARGE_RECT, "red");

    await runCommand(editor, clearLayer);

    expect(readProbePixels(editor)).toEqual([TRANSPARENT, TRANSPARENT]);
  });

  it("erases only the selection", async () => {
    const editor = await createTestEditor(graphics, LARGE_RECT);
    paintRect(editor, LARGE_RECT, "red");

    await runCommand(editor, clearLayer, { selection: createRectMask(editor, SMALL_RECT) });

    expect(readProbePixels(editor)).toEqual([TRANSPARENT, RED]);
  });

  it("leaves an alpha-locked layer as it is", async () => {
    const editor = await createTestEditor(graphics, LARGE_RECT);
    paintRect(editor, LARGE_RECT, "red");
    updateActiveLayer(editor, { alphaLock: true });

    await runCommand(editor, clearLayer);

    expect(readProbePixels(editor)).toEqual([RED, RED]);
  });
});
