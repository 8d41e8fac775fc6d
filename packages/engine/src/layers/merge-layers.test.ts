import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { describe, expect, it } from "vitest";

import { getLayer } from "../artwork/revision";
import { getMaxDifference, readCompositePixels } from "../testing/pixels";
import { createTestEditor } from "../testing/test-editor";
import { addLayer, paintSoftDisc, updateActiveLayer } from "../testing/test-layers";
import { getMergeRestriction, mergeLayerDown } from "./merge-layers";

const graphics = await loadGraphics();

const COLORS = ["teal", "crimson", "gold"];

/** Returns an editor with a painted bottom layer, and above it layer-0, layer-1 and so on. */
async function createEditorWithLayers(layers) {
  const editor = await createTestEditor(graphics, { width: 320, height: 64 });
  paintSoftDisc(editor, { x: 220, y: 32, radius: 100 }, "olive");
  for (const [index, properties] of layers.entries()) {
    addLayer(editor, `layer-${index}`);
    paintSoftDisc(editor, { x: 225 - index * 35, y: 32, radius: 60 }, COLORS[index]);
    updateActiveLayer(editor, properties);
  }
  return editor;
}

function mergeLayer(editor, layerId) {
  return editor.runEdit((revision) => mergeLayerDown(editor.tileCache, revision, layerId));
}

describe("mergeLayerDown", () => {
  it.each([
    ["two opaque Normal layers", [{}, {}]],
    ["two translucent Normal layers", [{ opacity: 0.4 }, { opacity: 0.7 }]],
    ["a layer into one at zero opacity", [{ opacity: 0 }, {}]],
    [
      "a clipped layer into a translucent base",
      [{ opacity: 0.5 }, { clipped: true, opacity: 0.6 }],
    ],
    [
      "the lowest of two clipped layers, with blend modes",
      [
        { blendMode: "multiply", opacity: 0.8 },
        { clipped: true, blendMode: "screen", opacity: 0.6 },
        { clipped: true, blendMode: "overlay" },
      ],
    ],
  ])("keeps the picture when merging %s", async (_description, layers) => {
    const editor = await createEditorWithLayers(layers);
    const expectedPixels = readCompositePixels(editor);

    await mergeLayer(editor, "layer-1");

    expect(getMaxDifference(readCompositePixels(editor), expectedPixels)).toBeLessThanOrEqual(2);
  });

  it("keeps the lower layer's name and blend mode", async () => {
    const editor = await createEditorWithLayers([{ blendMode: "multiply" }, { blendMode: "hue" }]);

    await mergeLayer(editor, "layer-1");

    const mergedLayers = editor.store.getState().revision.layers.slice(1);
    expect(mergedLayers).toMatchObject([{ name: "layer-0", blendMode: "multiply" }]);
  });

  it("keeps a generated image reportable", async () => {
    const editor = await createEditorWithLayers([{}, { assistJobId: "job" }]);

    await mergeLayer(editor, "layer-1");

    expect(getLayer(editor.store.getState().revision, "layer-0").assistJobId).toBe("job");
  });

  it.each([
    ["the upper layer is hidden", [{}, {}, { visible: false }]],
    ["the lower layer is hidden", [{}, { visible: false }, {}]],
    ["the lower layer's base is hidden", [{ visible: false }, { clipped: true }, {}]],
  ])("refuses when %s", async (_description, layers) => {
    const editor = await createEditorWithLayers(layers);

    await expect(mergeLayer(editor, "layer-2")).rejects.toThrow("hiddenLayer");
  });

  it("is not available on the bottom layer", async () => {
    const { revision, activeLayerId } = (await createEditorWithLayers([])).store.getState();

    expect(getMergeRestriction(revision, activeLayerId)).toBe("bottomLayer");
  });
});
