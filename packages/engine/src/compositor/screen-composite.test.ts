import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { afterEach, describe, expect, it, vi } from "vitest";

import { getLayer } from "../artwork/revision";
import { updateLayer } from "../layers/layer-commands";
import { createRectOperation, paintRect } from "../testing/paint-rect";
import {
  getAlphaChannel,
  getMaxDifference,
  readCompositePixels,
  readFramePixels,
  readScreenPixels,
} from "../testing/pixels";
import { createTestEditor, reopenEditor } from "../testing/test-editor";
import {
  addLayer,
  createSoftDiscOperation,
  paintSoftDisc,
  paintStripes,
  updateActiveLayer,
} from "../testing/test-layers";
import { drawBitmap } from "../tiles/draw-bitmap";
import { TILE_BYTE_COUNT } from "../tiles/tile";

const graphics = await loadGraphics();

const CANVAS_RECT = { x: 0, y: 0, width: 512, height: 512 };
const LAYER_IDS = ["wash", "base", "shading", "ink"];
const STRIP_RECT = { x: 0, y: 0, width: 320, height: 64 };

/** A view that is centered on the corner where four tiles meet. */
function createCenteredView({ viewScale, degrees = 0, side = 32 }) {
  return {
    size: { width: side, height: side },
    viewScale,
    transformCanvas(canvas) {
      canvas.translate(side / 2 + 0.3, side / 2 + 0.4);
      canvas.rotate(degrees, 0, 0);
      canvas.scale(viewScale, viewScale);
      canvas.translate(-256, -256);
    },
  };
}

/** Makes each time slice end after one tile: each reading advances the clock by `clockStepMs`. */
function shortenTimeSlices(clockStepMs = 100) {
  let nowMs = performance.now();
  vi.spyOn(performance, "now").mockImplementation(() => (nowMs += clockStepMs));
}

async function createLayeredEditor() {
  const editor = await createTestEditor(graphics, { ...STRIP_RECT, background: "white" });
  const layers = [
    { name: "wash", color: "gold", opacity: 0.8 },
    { name: "base", color: "teal", blendMode: "multiply" },
    { name: "shading", color: "purple", clipped: true, blendMode: "overlay" },
    { name: "light", color: "orange", blendMode: "screen" },
    { name: "ink", color: "navy", opacity: 0.5 },
  ];
  for (const [index, { name, color, ...properties }] of layers.entries()) {
    addLayer(editor, name, properties);
    paintSoftDisc(editor, { x: 230 + index * 10, y: 32, radius: 60 }, color);
  }
  return editor;
}

afterEach(() => vi.restoreAllMocks());

describe("sampling", () => {
  const views = [0.1, 0.37, 1, 1.7, 3.9, 11.3].flatMap((viewScale) =>
    [0, 17, 45].map((degrees) => ({ viewScale, degrees })),
  );

  it.each(views)("has no seam at scale $viewScale and $degrees°", async (view) => {
    const editor = await createTestEditor(graphics);
    paintRect(editor, CANVAS_RECT, "rgba(255, 0, 0, 0.4)");

    const pixels = readScreenPixels(editor, createCenteredView(view));

    expect(new Set(getAlphaChannel(pixels))).toEqual(new Set([102]));
  });

  it("draws pixels as sharp squares when zoomed far in", async () => {
    const editor = await createTestEditor(graphics);
    paintRect(editor, { x: 256, y: 256, width: 1, height: 1 }, "red");

    const pixels = readScreenPixels(editor, createCenteredView({ viewScale: 8 }));

    expect(getAlphaChannel(pixels).filter(Boolean)).toEqual(new Uint8Array(8 * 8).fill(255));
  });

  it.each([0.1, 0.17, 0.3])("averages fine stripes at scale %d", async (viewScale) => {
    const editor = await createTestEditor(graphics);
    paintStripes(editor, 2);

    const alphas = getAlphaChannel(readScreenPixels(editor, createCenteredView({ viewScale })));

    expect(getMaxDifference(alphas, Array(alphas.length).fill(127.5))).toBeLessThan(2);
  });
});

describe("refresh", () => {
  it("composites only the tiles that an edit changed", async () => {
    const editor = await createTestEditor(graphics);
    paintRect(editor, CANVAS_RECT, "red");
    readScreenPixels(editor);
    paintRect(editor, { x: 10, y: 10, width: 5, height: 5 }, "blue");
    const getImage = vi.spyOn(editor.tileCache, "getImage");

    readScreenPixels(editor);

    expect(getImage).toHaveBeenCalledTimes(1);
  });

  it("reads only the evicted tile when the cache is full", async () => {
    const editor = await createTestEditor(graphics);
    paintRect(editor, CANVAS_RECT, "red");
    await editor.flush();
    readScreenPixels(editor);
    const { tileCache, host } = editor;
    tileCache.reserveBytes(tileCache.budgetBytes - tileCache.byteCount + TILE_BYTE_COUNT);
    const readFileSync = vi.spyOn(host.fileStore, "readFileSync");

    updateActiveLayer(editor, { opacity: 0.5 });
    readScreenPixels(editor);

    expect(readFileSync).toHaveBeenCalledTimes(1);
  });

  it("asks for another frame while tiles are pending", async () => {
    const editor = await createTestEditor(graphics);
    paintRect(editor, CANVAS_RECT, "red");
    const listener = vi.fn();
    editor.screen.subscribe(listener);
    shortenTimeSlices();

    readFramePixels(editor);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("shows the thumbnail in the first frame, where tiles are not loaded yet", async () => {
    const editor = await createTestEditor(graphics);
    paintRect(editor, CANVAS_RECT, "rgba(255, 0, 0, 0.4)");
    const reopened = await reopenEditor(editor);
    shortenTimeSlices();

    const pixels = readFramePixels(reopened);

    expect(reopened.screen.isCurrent).toBe(false);
    expect(getMaxDifference(pixels, readCompositePixels(editor))).toBe(0);
  });
});

describe("previews", () => {
  it.each(LAYER_IDS)(
    "a stroke on the %s layer looks as it does once committed",
    async (layerId) => {
      const editor = await createLayeredEditor();
      const disc = { x: 250, y: 30, radius: 25 };
      const operation = createSoftDiscOperation(editor, disc, "red", { layerId });
      readScreenPixels(editor);

      editor.previewPaint(operation, { x: 225, y: 5, width: 50, height: 50 });
      const previewPixels = readScreenPixels(editor);
      editor.commitStroke(operation);

      expect(getMaxDifference(previewPixels, readCompositePixels(editor))).toBeLessThanOrEqual(2);
    },
  );

  it.each(LAYER_IDS)("the %s layer drawn live composites as its own pixels do", async (layerId) => {
    const editor = await createLayeredEditor();
    const { revision } = editor.store.getState();
    const { bitmap } = getLayer(revision, layerId);
    const expectedPixels = readCompositePixels(editor);
    editor.commit(updateLayer(revision, layerId, { bitmap: new Map() }));

    editor.previewLayer(layerId, (canvas) => {
      drawBitmap(editor.tileCache, canvas, { size: revision, bitmap });
    });

    expect(getMaxDifference(readScreenPixels(editor), expectedPixels)).toBeLessThanOrEqual(2);
  });

  it("a stroke reflects a change that was made below it since the previous stroke", async () => {
    const editor = await createLayeredEditor();
    const operation = createRectOperation(editor, STRIP_RECT, "red", { opacity: 0.2 });
    editor.previewPaint(operation, STRIP_RECT);
    readScreenPixels(editor);
    paintRect(editor, STRIP_RECT, "lime", { layerId: "wash" });

    editor.previewPaint(operation, STRIP_RECT);
    const previewPixels = readScreenPixels(editor);
    editor.commitStroke(operation);

    expect(getMaxDifference(previewPixels, readCompositePixels(editor))).toBeLessThanOrEqual(2);
  });

  it("a canceled stroke leaves no mark", async () => {
    const editor = await createLayeredEditor();
    editor.previewPaint(createRectOperation(editor, STRIP_RECT, "red"), STRIP_RECT);
    readScreenPixels(editor);

    editor.clearPreview();

    expect(getMaxDifference(readScreenPixels(editor), readCompositePixels(editor))).toBe(0);
  });

  it("a live layer stays on screen while its committed tiles are composited", async () => {
    const editor = await createTestEditor(graphics);
    paintRect(editor, CANVAS_RECT, "blue");
    readScreenPixels(editor);
    const { activeLayerId } = editor.store.getState();
    editor.previewLayer(activeLayerId, (canvas) => canvas.drawColor(graphics.skia.Color("red")));
    paintRect(editor, CANVAS_RECT, "red");
    shortenTimeSlices();

    const pixels = readFramePixels(editor);

    expect(getMaxDifference(pixels, readCompositePixels(editor))).toBe(0);
  });
});

describe("opacity preview", () => {
  it.each(LAYER_IDS)("of the %s layer looks as it does once committed", async (layerId) => {
    const editor = await createLayeredEditor();

    editor.previewOpacity(layerId, 0.3);
    const previewPixels = readScreenPixels(editor);
    editor.commit(updateLayer(editor.store.getState().revision, layerId, { opacity: 0.3 }));

    expect(getMaxDifference(previewPixels, readCompositePixels(editor))).toBeLessThanOrEqual(2);
  });

  it("leaves the positions outside the layer as they are", async () => {
    const editor = await createTestEditor(graphics, STRIP_RECT);
    paintRect(editor, STRIP_RECT, "rgba(255, 0, 0, 0.4)");
    addLayer(editor, "top");
    paintRect(editor, { x: 0, y: 0, width: 10, height: 10 }, "blue");

    editor.previewOpacity("top", 0);

    expect(new Set(getAlphaChannel(readScreenPixels(editor)))).toEqual(new Set([102]));
  });

  it("reads no tile after its first value", async () => {
    const editor = await createLayeredEditor();
    editor.previewOpacity("base", 0.3);
    readScreenPixels(editor);
    const getImage = vi.spyOn(editor.tileCache, "getImage");

    editor.previewOpacity("base", 0.6);
    readScreenPixels(editor);

    expect(getImage).not.toHaveBeenCalled();
  });
});

describe("recordNextFrame", () => {
  async function createShownEditor() {
    const editor = await createTestEditor(graphics);
    editor.screen.recordNextFrame(1);
    return editor;
  }

  /** Returns whether each frame had a picture, until no compositing is pending. */
  function recordFrames({ screen }) {
    const frames = [];
    while (!screen.isCurrent) frames.push(screen.recordNextFrame(1) !== null);
    return frames;
  }

  it("shows a change only when all of its tiles are composited", async () => {
    const editor = await createShownEditor();
    paintRect(editor, CANVAS_RECT, "red");
    shortenTimeSlices(20);

    expect(recordFrames(editor)).toEqual([false, false, false, true]);
  });

  it("shows a slow change in parts", async () => {
    const editor = await createShownEditor();
    paintRect(editor, CANVAS_RECT, "red");
    shortenTimeSlices(1000);

    expect(recordFrames(editor)).toEqual([true, true, true, true]);
  });

  it("does not delay a stroke while other tiles are pending", async () => {
    const editor = await createShownEditor();
    const dabRect = { x: 0, y: 0, width: 10, height: 10 };
    paintRect(editor, CANVAS_RECT, "red");
    shortenTimeSlices(20);

    editor.previewPaint(createRectOperation(editor, dabRect, "blue"), dabRect);

    expect(recordFrames(editor)).not.toContain(false);
  });

  it("does not delay the thumbnail of an artwork that was just opened", async () => {
    const editor = await createTestEditor(graphics);
    paintRect(editor, CANVAS_RECT, "red");
    shortenTimeSlices(20);

    const reopened = await reopenEditor(editor);

    expect(recordFrames(reopened)).toEqual([true, false, false, true]);
  });
});
