import { createFakeImportServices, MemoryImportFile } from "@filbert/dev/fakes/import-services";
import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import sharp from "sharp";
import { expect, test, vi } from "vitest";

import { getImageSize, readImagePixels } from "../graphics/images";
import { TaskCanceledError } from "../tasks/task";
import { getMaxDifference } from "../testing/pixels";
import { decodeImageFile } from "./decode-image-file";
import { createNoiseImage, createSolidImage } from "./testing/test-images";

const graphics = await loadGraphics();
const { imageConverter } = createFakeImportServices(graphics);

function decodeFile(file, maxSide = 4096) {
  return decodeImageFile({ graphics, imageConverter }, file, { width: maxSide, height: maxSide });
}

function decodeBytes(bytes, maxSide) {
  return decodeFile(new MemoryImportFile("image", bytes), maxSide);
}

async function decodePixels(bytes) {
  return readImagePixels(graphics, (await decodeBytes(bytes)).image);
}

async function createPngDeclaringSize(width, height) {
  const bytes = await createSolidImage(8, 8).png().toBuffer();
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return bytes;
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])("EXIF orientation %i is applied", async (orientation) => {
  const bytes = await createNoiseImage(24, 16)
    .withMetadata({ orientation })
    .jpeg({ chromaSubsampling: "4:4:4" })
    .toBuffer();
  const expectedPixels = await sharp(bytes).autoOrient().ensureAlpha().raw().toBuffer();

  expect(getMaxDifference(await decodePixels(bytes), expectedPixels)).toBeLessThanOrEqual(3);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "a PNG's EXIF orientation %i is applied",
  async (orientation) => {
    const bytes = await createNoiseImage(25, 16).withMetadata({ orientation }).png().toBuffer();
    const expectedPixels = await sharp(bytes).autoOrient().ensureAlpha().raw().toBuffer();

    expect(getMaxDifference(await decodePixels(bytes), expectedPixels)).toBeLessThanOrEqual(1);
  },
);

test.each(["png", "jpeg", "webp"])("a Display P3 %s is converted to sRGB", async (format) => {
  const bytes = await createSolidImage(1, 1, "rgb(220, 40, 30)")
    .withIccProfile("p3")
    .toFormat(format)
    .toBuffer();

  expect(getMaxDifference(await decodePixels(bytes), [220, 40, 30, 255])).toBeLessThanOrEqual(3);
});

test("an image that spans several conversion blocks keeps every pixel", async () => {
  const bytes = await createNoiseImage(2100, 5).png().toBuffer();
  const expectedPixels = await sharp(bytes).ensureAlpha().raw().toBuffer();

  expect(getMaxDifference(await decodePixels(bytes), expectedPixels)).toBe(0);
});

test("a large photo is scaled down after it is turned upright", async () => {
  const bytes = await createSolidImage(800, 600).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { image } = await decodeBytes(bytes, 200);

  expect(getImageSize(image)).toEqual({ width: 150, height: 200 });
});

test.each([
  ["a large JPEG", "jpeg", createSolidImage(201, 8).jpeg()],
  ["a large PNG", "png", createSolidImage(8, 201).png()],
  ["a small HEIF photo", "jpeg", createNoiseImage(16, 16).avif()],
])("the platform's decoder converts %s to %s", async (_name, outputFormat, image) => {
  const convertedBytes = new Uint8Array(await createSolidImage(8, 8).png().toBuffer());
  const convertImage = vi
    .spyOn(imageConverter, "convertImage")
    .mockResolvedValueOnce(convertedBytes);
  const file = new MemoryImportFile("image", await image.toBuffer());

  await decodeFile(file, 200);

  expect(convertImage).toHaveBeenLastCalledWith(file, {
    maxSize: { width: 200, height: 200 },
    outputFormat,
  });
});

test.each([
  ["an empty file", "empty", new Uint8Array()],
  ["a web page", "notImage", Buffer.from("<!doctype html>")],
  ["a PSD", "psd", Buffer.from("8BPS\0\x01")],
  ["half a PNG", "truncated", (await createNoiseImage(64, 64).png().toBuffer()).subarray(0, 6000)],
  ["a side of 32,001 px", "imageTooLarge", await createPngDeclaringSize(32_001, 1)],
  ["256 megapixels", "imageTooLarge", await createPngDeclaringSize(16_000, 16_000)],
  ["a width of 0", "damaged", await createPngDeclaringSize(0, 8)],
])("%s is refused as %s", async (_name, reason, bytes) => {
  await expect(decodeBytes(bytes)).rejects.toMatchObject({ reason });
});

test("a file over 150 MB is refused from its signature alone", async () => {
  const readBytes = vi.fn().mockResolvedValueOnce(Buffer.from("ffd8ffe0", "hex"));

  await expect(decodeFile({ byteCount: 150_000_001, readBytes })).rejects.toMatchObject({
    reason: "fileTooLarge",
  });
});

test("a canceled import reads no more than the signature", async () => {
  const readBytes = vi.fn().mockResolvedValue(Buffer.from("ffd8ffe0", "hex"));
  const file = { byteCount: 10_000_000, readBytes };
  const task = { signal: AbortSignal.abort() };

  const result = decodeImageFile(
    { graphics, imageConverter },
    file,
    { width: 64, height: 64 },
    task,
  );

  await expect(result).rejects.toThrow(TaskCanceledError);
  expect(readBytes).toHaveBeenCalledOnce();
});
