// The files in version-1 were written by the first release. Never regenerate them.
import { readFileSync } from "node:fs";

import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { restoreArchive, unzipFileStore } from "@filbert/engine/backup/testing/test-gallery";
import { getActiveLayer } from "@filbert/engine/editor/editor-state";
import { openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { listArtworks } from "@filbert/engine/gallery/gallery";
import {
  findReferenceImagePath,
  loadReferenceImage,
} from "@filbert/engine/gallery/reference-image";
import { readImagePixels } from "@filbert/engine/graphics/images";
import { paintRect } from "@filbert/engine/testing/paint-rect";
import {
  getMaxDifference,
  readCompositePixel,
  readCompositePixels,
  readLayerPixel,
} from "@filbert/engine/testing/pixels";
import { createTestHost, reopenEditor } from "@filbert/engine/testing/test-editor";
import { listFrames } from "@filbert/engine/timelapse/frames";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

const graphics = await loadGraphics();

const PLAIN_LAYER = {
  opacity: 1,
  blendMode: "normal",
  visible: true,
  alphaLock: false,
  clipped: false,
  reference: false,
  assistJobId: null,
};

const STRIPE_BLEND_MODES = [
  "multiply",
  "screen",
  "overlay",
  "darken",
  "lighten",
  "colorDodge",
  "colorBurn",
  "hardLight",
  "softLight",
  "difference",
  "exclusion",
  "hue",
  "saturation",
  "color",
  "luminosity",
];

function readFixture(name) {
  return new Uint8Array(readFileSync(new URL(`version-1/${name}`, import.meta.url)));
}

async function loadStoredFiles() {
  return createTestHost(graphics, unzipFileStore(readFixture("files.zip")));
}

async function restoreBackupFile() {
  const host = createTestHost(graphics);
  await restoreArchive(readFixture("backup.zip"), host);
  return host;
}

async function openPaintedArtwork(createHost) {
  const host = await createHost();
  const [{ id }] = await listArtworks(host);
  return openArtworkEditor(host, id);
}

describe.each([
  ["storage", loadStoredFiles],
  ["backup", restoreBackupFile],
])("version 1 %s", (_name, createHost) => {
  it("has the artworks' properties", async () => {
    const entries = await listArtworks(await createHost());

    expect(entries.map(({ artwork }) => artwork)).toMatchObject([
      {
        title: "Harbor 港 🎨",
        width: 300,
        height: 64,
        background: "white",
        createdAt: "2027-01-08T03:40:58.534Z",
        updatedAt: "2027-01-08T03:40:59.224Z",
        strokeCount: 22,
        isGuideSnapEnabled: true,
      },
      { title: "Blank", width: 64, height: 80, background: "transparent", strokeCount: 0 },
    ]);
  });

  it("has the layers' properties", async () => {
    const editor = await openPaintedArtwork(createHost);

    expect(editor.store.getState().revision.layers).toMatchObject([
      { ...PLAIN_LAYER, name: "normal", reference: true },
      ...STRIPE_BLEND_MODES.map((blendMode) => ({ ...PLAIN_LAYER, name: blendMode, blendMode })),
      { ...PLAIN_LAYER, name: "線画", opacity: 0.6, alphaLock: true },
      { ...PLAIN_LAYER, name: "Shade", clipped: true, isFlats: true },
      {
        ...PLAIN_LAYER,
        name: "Hidden",
        visible: false,
        assistJobId: "5f0c1c4e-8a52-4b0e-9d0b-3a7f6e1d2c90",
      },
    ]);
  });

  it("composites to the expected picture", async () => {
    const editor = await openPaintedArtwork(createHost);
    const expectedPixels = await sharp(readFixture("composite.png")).raw().toBuffer();

    expect(getMaxDifference(readCompositePixels(editor), expectedPixels)).toBeLessThanOrEqual(1);
  });

  it("has the pixels of the hidden layer", async () => {
    const editor = await openPaintedArtwork(createHost);
    const hiddenLayer = editor.store.getState().revision.layers.at(-1);

    expect(readLayerPixel(editor, 299, 63, hiddenLayer.id)).toEqual([255, 0, 255, 255]);
  });

  it("has the drawing guide", async () => {
    const editor = await openPaintedArtwork(createHost);

    expect(editor.store.getState().revision.guide).toMatchObject({
      kind: "twoPoint",
      isVisible: true,
      spacing: 24,
      origin: { x: 10, y: 20 },
      vanishingPoint: { x: 150, y: 30 },
      horizon: [
        { x: -400, y: 25 },
        { x: 900, y: 35 },
      ],
      isTransposed: true,
    });
  });

  it("has the reference image", async () => {
    const host = await createHost();
    const [{ id }] = await listArtworks(host);

    const image = await loadReferenceImage(host, await findReferenceImagePath(host.fileStore, id));

    expect([...readImagePixels(graphics, image).subarray(0, 4)]).toEqual([0, 255, 0, 255]);
  });

  it("has the time-lapse", async () => {
    const host = await createHost();
    const [{ artwork }] = await listArtworks(host);

    const frames = await listFrames(host.fileStore, artwork);

    expect(frames.map(({ strokeIndex }) => strokeIndex)).toEqual([10, 20]);
  });

  it("saves a further stroke", async () => {
    const editor = await openPaintedArtwork(createHost);
    editor.setActiveLayer(editor.store.getState().revision.layers[0].id);

    paintRect(editor, { x: 0, y: 0, width: 8, height: 8 }, "cyan");

    expect(readLayerPixel(await reopenEditor(editor), 4, 4)).toEqual([0, 255, 255, 255]);
  });
});

// The last two strokes painted the corner red and then blue, and the blue one was undone.
describe("version 1 storage, unlike a backup,", () => {
  it.each([
    ["undo", [255, 255, 255, 255]],
    ["redo", [0, 0, 255, 255]],
  ])("has the %s history", async (command, expectedPixel) => {
    const editor = await openPaintedArtwork(loadStoredFiles);

    editor[command]();

    expect(readCompositePixel(editor, 5, 60)).toEqual(expectedPixel);
  });

  it("has the active layer", async () => {
    const editor = await openPaintedArtwork(loadStoredFiles);

    expect(getActiveLayer(editor.store.getState()).name).toBe("normal");
  });

  it("has the offset of its crop", async () => {
    const editor = await openPaintedArtwork(loadStoredFiles);

    expect(editor.store.getState().revision.basis.origin).toEqual({ x: 20, y: 0 });
  });
});
