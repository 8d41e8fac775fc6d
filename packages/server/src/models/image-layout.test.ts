import sharp from "sharp";
import { expect, it } from "vitest";

import { createTestPng, readPixel } from "../testing/images";
import { cropResult, getImageLayout, padUpload } from "./image-layout";

it.each([
  [1, 1024, 1024],
  [1080 / 1920, 576, 1024],
  [7 / 5, 1024, 736],
  [4096 / 64, 1024, 256],
])("generates aspect ratio %f at %i×%i px", (aspectRatio, width, height) => {
  expect(getImageLayout(aspectRatio, 1024).modelSize).toEqual({ width, height });
});

it.each([
  [1024, 731],
  [731, 1024],
  [1024, 16],
  [2, 1024],
])("restores a %i×%i px upload exactly after padding and cropping", async (width, height) => {
  const upload = await createTestPng(width, height);
  const expectedPixels = await sharp(upload).flatten({ background: "white" }).raw().toBuffer();
  const layout = getImageLayout(width / height, 1024);

  const result = await cropResult(await padUpload(upload, layout), layout);

  expect((await sharp(result).raw().toBuffer()).equals(expectedPixels)).toBe(true);
});

it.each([
  ["RGBA", (image) => image.png()],
  ["16-bit RGBA", (image) => image.toColorspace("rgb16").png()],
  ["grayscale", (image) => image.toColorspace("b-w").png()],
  ["16-bit grayscale", (image) => image.toColorspace("grey16").png()],
  ["interlaced palette", (image) => image.png({ palette: true, progressive: true })],
])(
  "shows the model black lines on white for a transparent %s upload",
  async (_name, encodeImage) => {
    const upload = await encodeImage(sharp(await createTestPng(256, 128))).toBuffer();

    const padded = await padUpload(upload, getImageLayout(2, 256));

    expect({
      line: await readPixel(padded, 10, 80),
      background: await readPixel(padded, 200, 80),
      padding: await readPixel(padded, 10, 10),
    }).toEqual({ line: [0, 0, 0], background: [255, 255, 255], padding: [255, 255, 255] });
  },
);

it("scales a result that the model returned at another size", async () => {
  const result = await cropResult(await createTestPng(512, 512), getImageLayout(7 / 5, 1024));

  expect(await sharp(result).metadata()).toMatchObject({ width: 1024, height: 731 });
});
