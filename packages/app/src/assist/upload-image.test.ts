import { randomBytes } from "node:crypto";

import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { decodeImage, getImageSize, readImagePixels } from "@filbert/engine/graphics/images";
import { updateLayer } from "@filbert/engine/layers/layer-commands";
import { createImageSource } from "@filbert/engine/paint/tile-sources";
import { paintRect } from "@filbert/engine/testing/paint-rect";
import { createTestEditor } from "@filbert/engine/testing/test-editor";
import { buildBitmap } from "@filbert/engine/tiles/build-bitmap";
import { AlphaType, ColorType } from "@shopify/react-native-skia/lib/module/skia/types";
import { expect, test } from "vitest";

import { encodeUpload, getUploadSource } from "./upload-image";

const graphics = await loadGraphics();

async function decodeUpload({ tileCache, store }, mode) {
  const png = await encodeUpload(tileCache, getUploadSource(store.getState(), mode));
  return decodeImage(graphics, png);
}

/** Returns the red channel of the first and the last pixel. */
function readCornerValues(image) {
  const pixels = readImagePixels(graphics, image);
  return [pixels[0], pixels.at(-4)];
}

const thinLine = { x: 0, y: 0, width: 1, height: 300 };

test.each([
  { color: "black", expectedValues: [0, 255] },
  { color: "rgba(0, 0, 0, 0.2)", expectedValues: [204, 255] },
  { color: "white", expectedValues: [255, 0] },
  { color: "#f0e6a0", expectedValues: [240, 0] },
])("a $color line is uploaded on a contrasting backdrop", async ({ color, expectedValues }) => {
  const editor = await createTestEditor(graphics, { background: "white" });
  paintRect(editor, thinLine, color);

  expect(readCornerValues(await decodeUpload(editor, "colorize"))).toEqual(expectedValues);
});

test.each([
  { colors: ["black", "white"], expectedBackdrop: 128 },
  { colors: ["black", "white", "gray"], expectedBackdrop: 191 },
])(
  "lines in $colors are uploaded on gray $expectedBackdrop",
  async ({ colors, expectedBackdrop }) => {
    const editor = await createTestEditor(graphics);
    colors.forEach((color, index) => paintRect(editor, { ...thinLine, x: 100 * index }, color));

    expect(readCornerValues(await decodeUpload(editor, "colorize"))).toEqual([0, expectedBackdrop]);
  },
);

test("a white fill inside a dark outline is uploaded on white", async () => {
  const editor = await createTestEditor(graphics);
  paintRect(editor, { x: 0, y: 0, width: 300, height: 300 }, "black");
  paintRect(editor, { x: 3, y: 3, width: 294, height: 294 }, "white");

  expect(readCornerValues(await decodeUpload(editor, "colorize"))).toEqual([0, 255]);
});

test.each([
  { background: "white", expectedValues: [240, 255] },
  { background: "transparent", expectedValues: [240, 0] },
])(
  "Style keeps a pale line visible on a $background canvas",
  async ({ background, expectedValues }) => {
    const editor = await createTestEditor(graphics, { background });
    paintRect(editor, thinLine, "#f0e6a0");

    expect(readCornerValues(await decodeUpload(editor, "style"))).toEqual(expectedValues);
  },
);

test("a large canvas is uploaded at 2048 px", async () => {
  const editor = await createTestEditor(graphics, { width: 4096, height: 1024 });

  const image = await decodeUpload(editor, "style");

  expect(getImageSize(image)).toEqual({ width: 2048, height: 512 });
});

test("an incompressible canvas is uploaded within 8 MiB", async () => {
  const rect = { x: 0, y: 0, width: 1800, height: 1800 };
  const { tileCache, store } = await createTestEditor(graphics, rect);
  const imageInfo = { ...rect, alphaType: AlphaType.Unpremul, colorType: ColorType.RGBA_8888 };
  const pixels = graphics.skia.Data.fromBytes(randomBytes(4 * rect.width * rect.height));
  const noise = graphics.skia.Image.MakeImage(imageInfo, pixels, 4 * rect.width);
  const bitmap = buildBitmap(tileCache, rect, createImageSource(graphics, rect, noise, rect));
  const { revision, activeLayerId } = store.getState();

  const png = await encodeUpload(tileCache, {
    revision: updateLayer(revision, activeLayerId, { bitmap }),
    background: "white",
  });

  expect(png.length).toBeLessThanOrEqual(8 * 1024 * 1024);
});
