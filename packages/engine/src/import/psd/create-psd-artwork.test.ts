import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { zlibSync } from "fflate";
import sharp from "sharp";
import { expect, it } from "vitest";

import { getActiveLayer } from "../../editor/editor-state";
import { TaskCanceledError } from "../../tasks/task";
import { getMaxDifference, readCompositePixel, readCompositePixels } from "../../testing/pixels";
import { createTestHost } from "../../testing/test-editor";
import { importTestPsd } from "./testing/test-psd";
import {
  BLUE,
  createPixels,
  createPsdLayer,
  RED,
  WHITE,
  writeFlatPsd,
  writeTestPsd,
} from "./testing/write-psd";

const graphics = await loadGraphics();
const TRANSPARENT = [0, 0, 0, 0];
const leftHalfMask = { ...createPixels(WHITE, { width: 32 }), defaultColor: 0 };
// Three tile rows, so that it is decoded in three bands.
const tallSize = { width: 64, height: 600 };
const tallImage = {
  ...tallSize,
  data: new Uint8ClampedArray(64 * 600 * 4).map((_, index) =>
    index % 4 === 3 ? 255 : index % 251,
  ),
};

function readHalves(editor) {
  return [readCompositePixel(editor, 31, 10), readCompositePixel(editor, 32, 10)];
}

it.each([
  ["PackBits", {}],
  ["ZIP", { compress: true }],
  ["PSB", { psb: true }],
])("decodes every pixel of a %s layer", async (_, options) => {
  const bytes = writeTestPsd([{ imageData: tallImage }], { ...tallSize, options });

  const editor = await importTestPsd(graphics, bytes);

  expect(getMaxDifference(readCompositePixels(editor), tallImage.data)).toBe(0);
});

it("opens on the top visible layer, which can be painted", async () => {
  const layers = [createPsdLayer("Paint"), createPsdLayer("Sketch", BLUE, { hidden: true })];

  const editor = await importTestPsd(graphics, writeTestPsd(layers));

  expect(getActiveLayer(editor.store.getState()).name).toBe("Paint");
});

it("imports the stored composite as the flattened picture", async () => {
  const bytes = writeTestPsd([createPsdLayer("Paint")], { ...tallSize, imageData: tallImage });

  const editor = await importTestPsd(graphics, bytes, { mode: "flattened" });

  expect(getMaxDifference(readCompositePixels(editor), tallImage.data)).toBe(0);
});

it("flattens the layers when the stored composite is blank", async () => {
  const versionInfo = { hasRealMergedData: false, writerName: "", readerName: "", fileVersion: 1 };
  const bytes = writeTestPsd([createPsdLayer("Paint", BLUE)], { imageResources: { versionInfo } });

  const editor = await importTestPsd(graphics, bytes, { mode: "flattened" });

  expect(readCompositePixel(editor, 0, 0)).toEqual(BLUE);
});

it.each([
  ["grayscale", 1, [[90]], [90, 90, 90, 255]],
  [
    "16-bit",
    3,
    [
      [255, 255],
      [128, 128],
      [0, 0],
    ],
    [255, 128, 0, 255],
  ],
  // The float 0.5, which is linear, is 188 in sRGB.
  ["32-bit", 1, [[0x3f, 0, 0, 0]], [188, 188, 188, 255]],
])("converts %s pixels to 8-bit RGB", async (_, colorMode, samples, expectedPixel) => {
  const editor = await importTestPsd(graphics, writeFlatPsd({ colorMode, samples }));

  expect(readCompositePixel(editor, 0, 0)).toEqual(expectedPixel);
});

it("converts Display P3 colors to sRGB", async () => {
  const create = { width: 1, height: 1, channels: 4, background: { r: 220, g: 60, b: 40 } };
  const p3Png = await sharp({ create }).withIccProfile("p3").png().toBuffer();
  const p3Color = await sharp(p3Png, { ignoreIcc: true }).raw().toBuffer();
  const imageResources = { iccProfile: (await sharp(p3Png).metadata()).icc };
  const bytes = writeTestPsd([createPsdLayer("Paint", p3Color)], { imageResources });

  const editor = await importTestPsd(graphics, bytes);

  const expectedPixel = [220, 60, 40, 255];
  expect(getMaxDifference(p3Color, expectedPixel)).toBeGreaterThan(10);
  expect(getMaxDifference(readCompositePixel(editor, 0, 0), expectedPixel)).toBeLessThan(3);
});

it.each([
  ["a mask", leftHalfMask, [RED, TRANSPARENT]],
  ["a disabled mask", { ...leftHalfMask, disabled: true }, [RED, RED]],
  ["a mask of 60% density", { ...leftHalfMask, userMaskDensity: 0.6 }, [RED, [102, 0, 0, 102]]],
])("shows what %s reveals", async (_, mask, expectedPixels) => {
  const editor = await importTestPsd(
    graphics,
    writeTestPsd([createPsdLayer("Paint", RED, { mask })]),
  );

  expect(readHalves(editor)).toEqual(expectedPixels);
});

it("applies a group's mask to its layers", async () => {
  const children = [createPsdLayer("Lower"), createPsdLayer("Upper", BLUE)];

  const editor = await importTestPsd(graphics, writeTestPsd([{ children, mask: leftHalfMask }]));

  expect(readHalves(editor)).toEqual([BLUE, TRANSPARENT]);
});

it("applies a vector mask", async () => {
  const corners = [
    [0, 0],
    [32, 0],
    [32, 64],
    [0, 64],
  ];
  const knots = corners.map((point) => ({ points: [...point, ...point, ...point] }));
  const vectorMask = { paths: [{ operation: "combine", knots }] };

  const editor = await importTestPsd(
    graphics,
    writeTestPsd([createPsdLayer("Paint", RED, { vectorMask })]),
  );

  expect(readHalves(editor)).toEqual([RED, TRANSPARENT]);
});

it("draws a color fill that has no stored pixels", async () => {
  const vectorFill = { type: "color", color: { r: 0, g: 0, b: 255 } };

  const editor = await importTestPsd(graphics, writeTestPsd([{ vectorFill }]));

  expect(readCompositePixel(editor, 63, 63)).toEqual(BLUE);
});

it("fades a translucent group as one picture", async () => {
  const children = [createPsdLayer("Lower"), createPsdLayer("Upper", BLUE)];

  const editor = await importTestPsd(graphics, writeTestPsd([{ children, opacity: 0.4 }]));

  expect(readCompositePixel(editor, 0, 0)).toEqual([0, 0, 102, 102]);
});

it("centers a small document without showing the paint outside it", async () => {
  const bytes = writeTestPsd([createPsdLayer("Paint")], { width: 2, height: 2 });

  const editor = await importTestPsd(graphics, bytes);

  const pixels = readCompositePixels(editor, { x: 30, y: 31, width: 4, height: 1 });
  expect([...pixels]).toEqual([TRANSPARENT, RED, RED, TRANSPARENT].flat());
});

it.each([900, 400])("scales a layer down to %i px without seams or faded edges", async (side) => {
  const size = { width: 301, height: 1203 };
  const bytes = writeTestPsd([createPixels(RED, size)], size);

  const editor = await importTestPsd(graphics, bytes, { maxCanvasSidePx: side });

  const expectedPixels = createPixels(RED, { width: side / 4, height: side }).imageData.data;
  expect(getMaxDifference(readCompositePixels(editor), expectedPixels)).toBe(0);
});

it("stores nothing when a layer's pixels are damaged", async () => {
  const channels = [{ id: 0, compression: 1, data: new Uint8Array(200).fill(255) }];
  const rawData = { colorMode: 3, bitsPerChannel: 8, large: false, channels };
  const damagedLayer = { left: 0, top: 0, right: 64, bottom: 64, rawData };
  const host = createTestHost(graphics);

  const result = importTestPsd(graphics, writeTestPsd([createPsdLayer("Paint"), damagedLayer]), {
    host,
  });

  await expect(result).rejects.toMatchObject({ reason: "damaged" });
  expect(host.fileStore.files.size).toBe(0);
});

it.each([
  ["a PackBits row that is too short", 1, Uint8Array.of(0, 2, 0xff, 7)],
  ["a wrong ZIP checksum", 2, zlibSync(Uint8Array.of(7, 7, 7, 7)).fill(9, -1)],
])("refuses a channel with %s", async (_, compression, data) => {
  const channels = [{ id: 0, compression, data }];
  const rawData = { colorMode: 3, bitsPerChannel: 8, large: false, channels };
  const bytes = writeTestPsd([{ left: 0, top: 0, right: 4, bottom: 1, rawData }]);

  await expect(importTestPsd(graphics, bytes)).rejects.toMatchObject({ reason: "damaged" });
});

it("clips a PackBits run that passes the end of its row", async () => {
  const channels = [{ id: 0, compression: 1, data: Uint8Array.of(0, 2, 0xf0, 255) }];
  const rawData = { colorMode: 3, bitsPerChannel: 8, large: false, channels };
  const bytes = writeTestPsd([{ left: 0, top: 0, right: 4, bottom: 1, rawData }]);

  const editor = await importTestPsd(graphics, bytes);

  expect([3, 4].map((x) => readCompositePixel(editor, x, 0))).toEqual([RED, TRANSPARENT]);
});

it("stops when canceled", async () => {
  const bytes = writeTestPsd([createPsdLayer("Paint")]);

  const result = importTestPsd(graphics, bytes, { signal: AbortSignal.abort() });

  await expect(result).rejects.toThrow(TaskCanceledError);
});
