import { createFakeImportServices, MemoryImportFile } from "@filbert/dev/fakes/import-services";
import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { getRandomValue } from "../../brush/random";
import { decodeImageFile } from "../decode-image-file";
import { createSolidImage } from "../testing/test-images";

const graphics = await loadGraphics();
const host = { graphics, ...createFakeImportServices(graphics) };

function decodeBytes(bytes, maxSide = 4096) {
  const file = new MemoryImportFile("image", bytes);
  return decodeImageFile(host, file, { width: maxSide, height: maxSide });
}

function createRandomBytes(length) {
  return Buffer.alloc(length).map((_, index) => 256 * getRandomValue(1, index, 0));
}

function createPhoto() {
  return sharp(createRandomBytes(96 * 96 * 3), { raw: { width: 96, height: 96, channels: 3 } });
}

/** Replaces 1,000 bytes in the middle of the file. */
function replaceMiddle(bytes, replacement) {
  const offset = bytes.length >> 1;
  return Buffer.concat([bytes.subarray(0, offset), replacement, bytes.subarray(offset + 1000)]);
}

describe.each([
  ["a PNG", await createPhoto().png().toBuffer()],
  ["a camera's JPEG", await createPhoto().jpeg({ optimiseCoding: false }).toBuffer()],
  ["a GIF", await createPhoto().gif({ effort: 1 }).toBuffer()],
  ["a WebP", await createPhoto().webp().toBuffer()],
])("%s", (_name, bytes) => {
  test.each([
    ["zeros", Buffer.alloc(1000)],
    ["foreign data", createRandomBytes(1000)],
    ["a gap", Buffer.alloc(0)],
  ])("with %s in the middle is refused", async (_damage, replacement) => {
    await expect(decodeBytes(replaceMiddle(bytes, replacement))).rejects.toMatchObject({
      reason: expect.stringMatching(/damaged|truncated/),
    });
  });

  test("opens with a video after it, as a motion photo has", async () => {
    const { image } = await decodeBytes(Buffer.concat([bytes, createRandomBytes(5000)]));

    expect(image.width()).toBe(96);
  });
});

test("a turned JPEG with a gap is refused when it is scaled down", async () => {
  const bytes = await createPhoto().withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const result = decodeBytes(replaceMiddle(bytes, Buffer.alloc(0)), 64);

  await expect(result).rejects.toMatchObject({ reason: "damaged" });
});

test.each([
  ["JPEG", "jpeg", {}],
  ["progressive JPEG", "jpeg", { progressive: true }],
  ["lossy WebP", "webp", {}],
  ["lossless WebP", "webp", { lossless: true }],
])("a %s of plain 50%% gray opens", async (_name, format, options) => {
  const bytes = await createSolidImage(512, 512, "#808080").toFormat(format, options).toBuffer();

  expect((await decodeBytes(bytes)).image.width()).toBe(512);
});
