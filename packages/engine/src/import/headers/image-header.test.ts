import { describe, expect, test } from "vitest";

import { createNoiseImage } from "../testing/test-images";
import { detectImageFormat, parseImageHeader } from "./image-header";

function encodeTopDownBmp(width, height) {
  const bytes = Buffer.alloc(54 + width * height * 3);
  bytes.write("BM");
  bytes.writeUInt32LE(54, 10);
  bytes.writeInt32LE(width, 18);
  bytes.writeInt32LE(-height, 22);
  bytes.writeUInt16LE(24, 28);
  return bytes;
}

function encodeSample(format, options = {}) {
  return createNoiseImage(120, 80).toFormat(format, options).toBuffer();
}

function encodeTranslucentSample(format) {
  return createNoiseImage(120, 80).ensureAlpha(0.5).toFormat(format).toBuffer();
}

describe.each([
  ["a PNG", "png", await encodeSample("png")],
  ["a baseline JPEG", "jpeg", await encodeSample("jpeg")],
  ["a progressive JPEG", "jpeg", await encodeSample("jpeg", { progressive: true })],
  ["a lossy WebP", "webp", await encodeSample("webp")],
  ["a lossless WebP", "webp", await encodeSample("webp", { lossless: true })],
  ["an extended WebP", "webp", await encodeTranslucentSample("webp")],
  ["a GIF", "gif", await encodeSample("gif")],
  ["a BMP", "bmp", encodeTopDownBmp(120, 80)],
  ["an AVIF", "heif", await encodeSample("avif", { effort: 0 })],
  ["a TIFF", "tiff", await encodeSample("tiff")],
  [
    "a tiled TIFF",
    "tiff",
    await encodeSample("tiff", { tile: true, tileWidth: 32, tileHeight: 32 }),
  ],
])("%s", (_name, format, bytes) => {
  test("is identified by its signature", () => {
    expect(detectImageFormat(bytes)).toBe(format);
  });

  test("declares its size", () => {
    expect(parseImageHeader(bytes, format)).toMatchObject({ width: 120, height: 80 });
  });

  test("may be followed by other data, as in a motion photo", () => {
    const extendedBytes = Buffer.concat([bytes, Buffer.alloc(99, "video")]);

    expect(parseImageHeader(extendedBytes, format).width).toBe(120);
  });

  test.each([0.002, 0.5, 0.99])("is refused when cut to %d of its length", (fraction) => {
    const truncatedBytes = bytes.subarray(0, bytes.length * fraction);

    expect(() => parseImageHeader(truncatedBytes, format)).toThrow("is truncated");
  });
});

test("an OS/2 BMP declares its size in 16-bit fields", () => {
  const bytes = encodeTopDownBmp(120, 80);
  bytes.writeUInt32LE(12, 14);
  bytes.writeUInt16LE(80, 20);
  bytes.writeUInt16LE(24, 24);

  expect(parseImageHeader(bytes, "bmp")).toMatchObject({ width: 120, height: 80 });
});

test("a BMP may overstate its file size", () => {
  const bytes = encodeTopDownBmp(120, 80);
  bytes.writeUInt32LE(bytes.length + 2, 2);

  expect(parseImageHeader(bytes, "bmp").width).toBe(120);
});

test("the end marker of an embedded thumbnail does not complete a JPEG", async () => {
  const bytes = await encodeSample("jpeg");
  const thumbnailSegment = Buffer.from("ffe10006ffd8ffd9", "hex");
  const truncatedBytes = Buffer.concat([
    bytes.subarray(0, 2),
    thumbnailSegment,
    bytes.subarray(2, -100),
  ]);

  expect(() => parseImageHeader(truncatedBytes, "jpeg")).toThrow("is truncated");
});

test.each([
  ["without alpha", true, await encodeSample("avif", { effort: 0 })],
  ["with alpha", false, await encodeTranslucentSample("avif")],
])("a HEIF image %s is an opaque photo: %s", (_name, isOpaquePhoto, bytes) => {
  expect(parseImageHeader(bytes, "heif")).toMatchObject({ isOpaquePhoto });
});

test.each([
  ["an MP4 video", "\0\0\0\x18ftypmp42"],
  ["a WAV file", "RIFF0000WAVEfmt "],
  ["text that starts like a BMP", "BMX parts list"],
])("%s is not an image", (_name, content) => {
  expect(detectImageFormat(Buffer.from(content))).toBeNull();
});

describe("a JPEG with restart markers", () => {
  async function appendToScan(hex) {
    const bytes = await encodeSample("jpeg");
    return Buffer.concat([bytes.subarray(0, -2), Buffer.from(hex, "hex"), bytes.subarray(-2)]);
  }

  test("is accepted when they count up", async () => {
    expect(parseImageHeader(await appendToScan("ffd001ffd101ffd201"), "jpeg").width).toBe(120);
  });

  test("is refused when one is missing", async () => {
    const bytes = await appendToScan("ffd001ffd201");

    expect(() => parseImageHeader(bytes, "jpeg")).toThrow("scan has marker 210");
  });
});
