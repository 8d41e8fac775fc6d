import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { describe, expect, it, vi } from "vitest";

import { getImageSize, readImagePixels } from "../graphics/images";
import { TaskCanceledError } from "../tasks/task";
import { createRectOperation, paintRect } from "../testing/paint-rect";
import {
  getAlphaChannel,
  getMaxDifference,
  readCompositePixels,
  readScreenPixels,
} from "../testing/pixels";
import { createTestEditor } from "../testing/test-editor";
import { paintSoftDisc, paintStripes } from "../testing/test-layers";
import { renderComposite, ScaledComposite } from "./scaled-composite";

const graphics = await loadGraphics();

const ODD_RECT = { x: 0, y: 0, width: 601, height: 77 };

function renderArtwork(editor, options) {
  const { revision } = editor.store.getState();
  return renderComposite(editor.tileCache, revision, { background: "transparent", ...options });
}

describe("renderComposite", () => {
  it("is exact at full resolution", async () => {
    const editor = await createTestEditor(graphics, ODD_RECT);
    paintSoftDisc(editor, { x: 500, y: 40, radius: 120 }, "orange");

    const pixels = readImagePixels(graphics, await renderArtwork(editor));

    expect(getMaxDifference(pixels, readCompositePixels(editor))).toBe(0);
  });

  it.each([
    { maxSide: 100, expectedSize: { width: 100, height: 13 } },
    { maxSide: 1080, expectedSize: { width: 601, height: 77 } },
  ])("fits within maxSide $maxSide without enlarging", async ({ maxSide, expectedSize }) => {
    const editor = await createTestEditor(graphics, ODD_RECT);

    const image = await renderArtwork(editor, { maxSide });

    expect(getImageSize(image)).toEqual(expectedSize);
  });

  it.each([37, 150, 317, 600])("has no seam or faded border at maxSide %d", async (maxSide) => {
    const editor = await createTestEditor(graphics, ODD_RECT);
    paintRect(editor, ODD_RECT, "red");

    const pixels = readImagePixels(graphics, await renderArtwork(editor, { maxSide }));

    expect(new Set(getAlphaChannel(pixels))).toEqual(new Set([255]));
  });

  it.each([158, 317, 450])("gives thin lines an even weight at maxSide %d", async (maxSide) => {
    const editor = await createTestEditor(graphics, ODD_RECT);
    const period = 19;
    const scale = maxSide / ODD_RECT.width;
    paintStripes(editor, period);

    const image = await renderArtwork(editor, { maxSide });

    const alphas = getAlphaChannel(readImagePixels(graphics, image));
    const lineWeights = Array.from({ length: 30 }, (_, lineIndex) => {
      const [start, end] = [0.5, 1.5].map((edge) => (lineIndex + edge) * period * scale);
      return alphas.slice(start, end).reduce((sum, alpha) => sum + alpha / 255 / scale, 0);
    });
    expect(getMaxDifference(lineWeights, Array(30).fill(1))).toBeLessThan(0.15);
  });

  it.each([16, 64, 128])("averages the pixels of whole tiles at maxSide %d", async (maxSide) => {
    const editor = await createTestEditor(graphics);
    paintStripes(editor, 4);

    const image = await renderArtwork(editor, { maxSide });

    const alphas = getAlphaChannel(readImagePixels(graphics, image));
    expect(getMaxDifference(alphas, Array(maxSide ** 2).fill(255 / 4))).toBeLessThan(2);
  });

  it("rejects when canceled", async () => {
    const editor = await createTestEditor(graphics, ODD_RECT);

    const result = renderArtwork(editor, { signal: AbortSignal.abort() });

    await expect(result).rejects.toThrow(TaskCanceledError);
  });
});

describe("ScaledComposite", () => {
  async function renderThenEdit() {
    const editor = await createTestEditor(graphics, ODD_RECT);
    const options = { background: "transparent", maxSide: 500 };
    const composite = new ScaledComposite(editor.tileCache, options);
    paintRect(editor, ODD_RECT, "red");
    await composite.renderImage(editor.store.getState().revision);
    paintRect(editor, { x: 512, y: 10, width: 50, height: 50 }, "white", { mode: "erase" });
    await editor.flush();
    return { editor, composite, revision: editor.store.getState().revision };
  }

  it("renders a later revision as a new composite would", async () => {
    const { editor, composite, revision } = await renderThenEdit();

    const pixels = readImagePixels(graphics, await composite.renderImage(revision));

    const expectedPixels = readImagePixels(graphics, await renderArtwork(editor, { maxSide: 500 }));
    expect(getMaxDifference(pixels, expectedPixels)).toBe(0);
  });

  it("reads only the tiles that changed", async () => {
    const { editor, composite, revision } = await renderThenEdit();
    const getImage = vi.spyOn(editor.tileCache, "getImage");

    await composite.renderImage(revision);

    expect(getImage).toHaveBeenCalledTimes(1);
  });

  it("resamples nothing when the revision is unchanged", async () => {
    const { composite, revision } = await renderThenEdit();
    const image = await composite.renderImage(revision);
    const makeShader = vi.spyOn(Object.getPrototypeOf(image), "makeShaderOptions");

    await composite.renderImage(revision);

    expect(makeShader).not.toHaveBeenCalled();
  });
});

describe("with the screen as its cache", () => {
  async function createShownEditor(background = "transparent") {
    const editor = await createTestEditor(graphics, { ...ODD_RECT, background });
    paintRect(editor, ODD_RECT, "rgba(255, 0, 0, 0.4)");
    readScreenPixels(editor);
    await editor.flush();
    return editor;
  }

  async function readAlphaValues(editor) {
    const image = await renderArtwork(editor, { cache: editor.screen });
    return [...new Set(getAlphaChannel(readImagePixels(graphics, image)))];
  }

  it("reads no layer's tile", async () => {
    const editor = await createShownEditor();
    const getImage = vi.spyOn(editor.tileCache, "getImage");

    await renderArtwork(editor, { cache: editor.screen });

    expect(getImage).not.toHaveBeenCalled();
  });

  it("includes an edit that the screen does not show yet", async () => {
    const editor = await createShownEditor();

    paintRect(editor, ODD_RECT, "blue");

    expect(await readAlphaValues(editor)).toEqual([255]);
  });

  it("leaves out an uncommitted stroke", async () => {
    const editor = await createShownEditor();

    editor.previewPaint(createRectOperation(editor, ODD_RECT, "blue"), ODD_RECT);
    readScreenPixels(editor);

    expect(await readAlphaValues(editor)).toEqual([102]);
  });

  it("leaves out the screen's background", async () => {
    const editor = await createShownEditor("white");

    expect(await readAlphaValues(editor)).toEqual([102]);
  });
});
