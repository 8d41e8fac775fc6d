import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { describe, expect, it } from "vitest";

import { getActiveLayer } from "../editor/editor-state";
import { decodeImage, readImagePixels } from "../graphics/images";
import { paintRect } from "../testing/paint-rect";
import { createTestEditor } from "../testing/test-editor";
import { addLayer, updateActiveLayer } from "../testing/test-layers";

const graphics = await loadGraphics();

const CANVAS_RECT = { x: 0, y: 0, width: 256, height: 64 };

async function readThumbnailPixel(editor) {
  const state = editor.store.getState();
  const uri = await editor.layerThumbnails.renderThumbnail(state.revision, getActiveLayer(state));
  const image = decodeImage(graphics, Buffer.from(uri.split(",")[1], "base64"));
  return [...readImagePixels(graphics, image).subarray(0, 4)];
}

describe("a layer thumbnail", () => {
  it("shows the layer's own pixels whatever its properties", async () => {
    const editor = await createTestEditor(graphics, CANVAS_RECT);
    addLayer(editor, "shading");
    paintRect(editor, CANVAS_RECT, "red");

    updateActiveLayer(editor, { visible: false, clipped: true, opacity: 0.2 });

    expect(await readThumbnailPixel(editor)).toEqual([255, 0, 0, 255]);
  });

  it("drops the pixels that were erased since the previous thumbnail", async () => {
    const editor = await createTestEditor(graphics, CANVAS_RECT);
    paintRect(editor, CANVAS_RECT, "red");
    await readThumbnailPixel(editor);

    paintRect(editor, CANVAS_RECT, "black", { mode: "erase" });

    expect(await readThumbnailPixel(editor)).toEqual([0, 0, 0, 0]);
  });
});
