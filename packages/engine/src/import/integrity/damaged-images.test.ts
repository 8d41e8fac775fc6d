import { createFakeImportServices, MemoryImportFile } from "@filbert/dev/fakes/import-services";
import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { getRandomValue } from "../../brush/random";
import { readImagePixels, renderImage } from "../../graphics/images";
import { getMaxDifference } from "../../testing/pixels";
import { decodeImageFile } from "../decode-image-file";
import { createSolidImage } from "../testing/test-images";
import { isPartlyDecoded } from "./partial-decoding";

const graphics = await loadGraphics();
const host = { graphics, ...createFakeImportServices(graphics) };

async function decodeBytes(bytes, maxSide = 4096) {
  const file = new MemoryImportFile("image", bytes);
  const { image } = await decodeImageFile(host, file, { width: maxSide, height: maxSide });
  return { width: image.width(), pixels: readImagePixels(graphics, image) };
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

const SAMPLES = {
  PNG: await createPhoto().png().toBuffer(),
  JPEG: await createPhoto().jpeg({ optimiseCoding: false }).toBuffer(),
  GIF: await createPhoto().gif({ effort: 1 }).toBuffer(),
  WebP: await createPhoto().webp().toBuffer(),
};
const REPLACEMENTS = {
  zeros: Buffer.alloc(1000),
  "random bytes": createRandomBytes(1000),
  "a gap": Buffer.alloc(0),
};

test.each([
  ["PNG", "zeros"],
  ["PNG", "a gap"],
  ["JPEG", "random bytes"],
  ["JPEG", "a gap"],
  ["GIF", "zeros"],
  ["GIF", "a gap"],
  ["WebP", "a gap"],
])("a %s with %s in the middle is refused", async (format, damage) => {
  const result = decodeBytes(replaceMiddle(SAMPLES[format], REPLACEMENTS[damage]));

  await expect(result).rejects.toMatchObject({
    reason: expect.stringMatching(/damaged|truncated/),
  });
});

test.each(Object.keys(SAMPLES))(
  "a %s opens with a motion photo's video after it",
  async (format) => {
    const { width } = await decodeBytes(Buffer.concat([SAMPLES[format], createRandomBytes(5000)]));

    expect(width).toBe(96);
  },
);

test("a Samsung panorama, which has no end marker, keeps every pixel", async () => {
  const trailer = Buffer.concat([createRandomBytes(5000), Buffer.from("SEFT")]);

  const { pixels } = await decodeBytes(Buffer.concat([SAMPLES.JPEG.subarray(0, -2), trailer]));

  expect(getMaxDifference(pixels, (await decodeBytes(SAMPLES.JPEG)).pixels)).toBe(0);
});

test("a WebP whose encoder padded its data opens", async () => {
  const bytes = Buffer.concat([SAMPLES.WebP, Buffer.alloc(128)]);
  bytes.writeUInt32LE(bytes.length - 8, 4);
  bytes.writeUInt32LE(bytes.length - 20, 16);

  expect((await decodeBytes(bytes)).width).toBe(96);
});

test("a PNG opens when a private chunk has a wrong CRC", async () => {
  const chunk = Buffer.from("\0\0\0\0mkTS\0\0\0\0");
  const bytes = Buffer.concat([SAMPLES.PNG.subarray(0, 33), chunk, SAMPLES.PNG.subarray(33)]);

  expect((await decodeBytes(bytes)).width).toBe(96);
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
])("a %s in the gray of an undecoded block opens", async (_name, format, options) => {
  const bytes = await createSolidImage(512, 512, "#808080").toFormat(format, options).toBuffer();

  expect((await decodeBytes(bytes)).width).toBe(512);
});

// CanvasKit refuses such files when it opens them. Native Skia opens them and then draws nothing.
describe("a failed decoding is detected", () => {
  const size = { width: 96, height: 96 };
  const blankImage = renderImage(graphics, size, () => {});

  test("for a JPEG", () => {
    const header = { ...size, format: "jpeg" };

    expect(isPartlyDecoded(graphics, header, SAMPLES.JPEG, blankImage)).toBe(true);
  });

  test("for a lossless WebP", async () => {
    const svg = '<svg width="96" height="96"><circle cx="48" cy="48" r="40"/></svg>';
    const bytes = await sharp(Buffer.from(svg)).webp({ lossless: true }).toBuffer();
    const damagedBytes = new Uint8Array(bytes).fill(0, bytes.length >> 1);
    const header = { ...size, format: "webp" };

    expect(isPartlyDecoded(graphics, header, damagedBytes, blankImage)).toBe(true);
  });
});
