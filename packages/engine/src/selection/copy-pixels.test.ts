import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { beforeEach, describe, expect, it } from "vitest";

import { paintRect } from "../testing/paint-rect";
import { readLayerPixel } from "../testing/pixels";
import { createTestEditor } from "../testing/test-editor";
import { addLayer, updateActiveLayer } from "../testing/test-layers";
import { copySelectedPixels, copyVisiblePixels } from "./copy-pixels";
import { getEditTarget } from "./edit-target";
import { selectRect } from "./testing/select-rect";

const graphics = await loadGraphics();

const LEFT_RECT = { x: 0, y: 0, width: 40, height: 64 };
const RIGHT_RECT = { x: 24, y: 0, width: 40, height: 64 };
const YELLOW = [255, 255, 0, 255];
const GREEN = [0, 255, 0, 255];
const CYAN = [0, 255, 255, 255];
const WHITE = [255, 255, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];

let editor;
let baseLayerId;

async function commitCopy(copyPixels, overrides) {
  const { revision, ...target } = getEditTarget(editor);
  const request = { ...target, background: "white", newLayer: { id: "copy", name: "Copy" } };
  editor.commit(await copyPixels(editor.tileCache, revision, { ...request, ...overrides }));
}

/** Returns a pixel of LEFT_RECT alone, of both rectangles, and of RIGHT_RECT alone. */
function readProbePixels(layerId) {
  return [10, 30, 50].map((x) => readLayerPixel(editor, x, 10, layerId));
}

function getTopLayer() {
  return editor.store.getState().revision.layers.at(-1);
}

beforeEach(async () => {
  editor = await createTestEditor(graphics, { width: 64, height: 64 });
  baseLayerId = editor.store.getState().activeLayerId;
  paintRect(editor, LEFT_RECT, "yellow");
});

describe("copySelectedPixels", () => {
  beforeEach(async () => {
    await selectRect(editor, RIGHT_RECT);
  });

  it("puts the selected pixels on a new layer", async () => {
    await commitCopy(copySelectedPixels);

    expect(readProbePixels("copy")).toEqual([TRANSPARENT, YELLOW, TRANSPARENT]);
  });

  it("keeps the original's pixels", async () => {
    await commitCopy(copySelectedPixels);

    expect(readProbePixels(baseLayerId)).toEqual([YELLOW, YELLOW, TRANSPARENT]);
  });

  it("puts the copy of a clipping base above its group, unclipped", async () => {
    addLayer(editor, "shade", { clipped: true });

    await commitCopy(copySelectedPixels, { layerId: baseLayerId });

    expect(getTopLayer()).toMatchObject({ id: "copy", clipped: false });
  });
});

describe("copyVisiblePixels", () => {
  it("blends the layers and the background into a new layer", async () => {
    addLayer(editor, "shade", { blendMode: "multiply" });
    paintRect(editor, RIGHT_RECT, "cyan");

    await commitCopy(copyVisiblePixels);

    expect(readProbePixels("copy")).toEqual([YELLOW, GREEN, CYAN]);
  });

  it("takes only the selection", async () => {
    await selectRect(editor, RIGHT_RECT);

    await commitCopy(copyVisiblePixels);

    expect(readProbePixels("copy")).toEqual([TRANSPARENT, YELLOW, WHITE]);
  });

  it("adds no layer when nothing is visible", async () => {
    updateActiveLayer(editor, { visible: false });

    await commitCopy(copyVisiblePixels, { background: "transparent" });

    expect(getTopLayer().id).toBe(baseLayerId);
  });

  it("keeps the job id of a generated layer, so that the copy can be reported", async () => {
    updateActiveLayer(editor, { assistJobId: "job" });

    await commitCopy(copyVisiblePixels);

    expect(getTopLayer()).toMatchObject({ id: "copy", assistJobId: "job" });
  });
});
