import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { describe, expect, it, vi } from "vitest";

import { getImageSize, readImagePixels } from "../graphics/images";
import { TaskCanceledError } from "../tasks/task";
import { paintRect } from "../testing/paint-rect";
import { getAlphaChannel, getMaxDifference, readCompositePixels } from "../testing/pixels";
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

  it("rejects when canceled", async () => {
    const editor = await createTestEditor(graphics, ODD_RECT);

    const result = renderArtwork(editor, { signal: AbortSignal.abort() });

    await expect(result).rejects.toThrow(TaskCanceledError);
  });
});

describe("ScaledComposite", () => {
  async function renderThenEdit() {
    const editor = await createTestEditor(graphics, ODD_RECT);
    const options = { background: "transparent", maxSide: 100 };
    const composite = new ScaledComposite(editor.tileCache, options);
    paintRect(editor, ODD_RECT, "red");
    await composite.render(editor.store.getState().revision);
    paintRect(editor, { x: 300, y: 10, width: 50, height: 50 }, "white", { mode: "erase" });
    return { editor, composite, revision: editor.store.getState().revision };
  }

  it("renders a later revision as a new composite would", async () => {
    const { editor, composite, revision } = await renderThenEdit();

    const pixels = readImagePixels(graphics, await composite.render(revision));

    const expectedPixels = readImagePixels(graphics, await renderArtwork(editor, { maxSide: 100 }));
    expect(getMaxDifference(pixels, expectedPixels)).toBe(0);
  });

  it("reads only the tiles that changed", async () => {
    const { editor, composite, revision } = await renderThenEdit();
    const getImage = vi.spyOn(editor.tileCache, "getImage");

    await composite.render(revision);

    expect(getImage).toHaveBeenCalledTimes(1);
  });
});
