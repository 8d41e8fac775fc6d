import { randomBytes } from "node:crypto";

import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { decodeImage, getImageSize } from "@filbert/engine/graphics/images";
import { updateLayer } from "@filbert/engine/layers/layer-commands";
import { createImageSource } from "@filbert/engine/paint/tile-sources";
import { createTestEditor } from "@filbert/engine/testing/test-editor";
import { buildBitmap } from "@filbert/engine/tiles/build-bitmap";
import { AlphaType, ColorType } from "@shopify/react-native-skia/lib/module/skia/types";
import { expect, test } from "vitest";

import { encodeUpload } from "./upload-image";

const graphics = await loadGraphics();

test("a large canvas is uploaded at 2048 px", async () => {
  const editor = await createTestEditor(graphics, { width: 4096, height: 1024 });

  const png = await encodeUpload(editor.tileCache, editor.store.getState().revision);

  expect(getImageSize(decodeImage(graphics, png))).toEqual({ width: 2048, height: 512 });
});

test("an incompressible canvas is uploaded within 8 MiB", async () => {
  const rect = { x: 0, y: 0, width: 1800, height: 1800 };
  const { tileCache, store } = await createTestEditor(graphics, rect);
  const imageInfo = { ...rect, alphaType: AlphaType.Unpremul, colorType: ColorType.RGBA_8888 };
  const pixels = graphics.skia.Data.fromBytes(randomBytes(4 * rect.width * rect.height));
  const noise = graphics.skia.Image.MakeImage(imageInfo, pixels, 4 * rect.width);
  const bitmap = buildBitmap(tileCache, rect, createImageSource(graphics, rect, noise, rect));
  const { revision, activeLayerId } = store.getState();

  const png = await encodeUpload(tileCache, updateLayer(revision, activeLayerId, { bitmap }));

  expect(png.length).toBeLessThanOrEqual(8 * 1024 * 1024);
});
