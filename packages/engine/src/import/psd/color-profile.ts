import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";
import type { Psd } from "ag-psd";
import { strFromU8, strToU8, zlibSync } from "fflate";

import { concatenateBytes, createDataView } from "../../formats/bytes";
import { computeCrc } from "../../formats/crc";
import type { Size } from "../../geometry/rect";
import type { Graphics } from "../../graphics/graphics";
import { renderImage } from "../../graphics/images";
import { openEncodedImage } from "../encoded-image";
import { drawSrgbImage } from "../srgb-image";
import { COLOR_MODES } from "./psd-header";

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const PNG_COLOR_TYPES = { grayAlpha: 4, rgba: 6 };
/** The profile's null-terminated name, then its compression method. */
const PNG_PROFILE_PREFIX = strToU8("ICC\0\0", true);
/** Krita also has "sRGB-elle" profiles with other tone curves, such as the linear "g10". */
const SRGB_DESCRIPTION_PATTERN = /sRGB (IEC|built-in)|sRGB-elle-V\d-srgbtrc/;

export interface ColorProfile {
  readonly iccBytes: Uint8Array;
  readonly isGrayscale: boolean;
}

/** Returns the profile of an RGB or grayscale document whose values are not sRGB, or else null. */
export function getColorProfile(psd: Psd): ColorProfile | null {
  const iccBytes = psd.imageResources?.iccProfile;
  const isGrayscale = psd.colorMode === COLOR_MODES.grayscale;
  if (iccBytes === undefined || (!isGrayscale && psd.colorMode !== COLOR_MODES.rgb)) return null;
  // The profile of a 32-bit file describes linear values, which decoding has already converted.
  if (psd.bitsPerChannel === 32) return null;
  // The description is ASCII in a version 2 profile and UTF-16 in version 4.
  const text = strFromU8(iccBytes, true).replaceAll("\0", "");
  return SRGB_DESCRIPTION_PATTERN.test(text) ? null : { iccBytes, isGrayscale };
}

function encodeInt32(value: number): Uint8Array {
  const bytes = new Uint8Array(4);
  createDataView(bytes).setInt32(0, value);
  return bytes;
}

function encodeChunk(type: string, ...fields: Uint8Array[]): Uint8Array[] {
  const body = concatenateBytes([strToU8(type, true), ...fields]);
  return [encodeInt32(body.length - type.length), body, encodeInt32(computeCrc(body))];
}

/** The color channels of `rgbaPixels` are equal, so blue stands for gray. */
function convertToGrayAlpha(rgbaPixels: Uint8Array): Uint8Array {
  const pixels = new Uint8Array(rgbaPixels.length / 2);
  for (let offset = 0; offset < pixels.length; offset += 2) {
    pixels[offset] = rgbaPixels[2 * offset + 2] ?? 0;
    pixels[offset + 1] = rgbaPixels[2 * offset + 3] ?? 0;
  }
  return pixels;
}

function encodeUncompressedPng(
  rgbaPixels: Uint8Array,
  size: Size,
  { iccBytes, isGrayscale }: ColorProfile,
): Uint8Array {
  // A decoder ignores a grayscale profile in an RGBA image.
  const pixels = isGrayscale ? convertToGrayAlpha(rgbaPixels) : rgbaPixels;
  const colorType = isGrayscale ? PNG_COLOR_TYPES.grayAlpha : PNG_COLOR_TYPES.rgba;
  // 8 bits per channel, then deflate, adaptive filtering and no interlacing.
  const format = Uint8Array.of(8, colorType, 0, 0, 0);
  const rowByteCount = pixels.length / size.height;
  // Each scanline starts with a filter type, and 0 is no filter.
  const scanlines = new Uint8Array(pixels.length + size.height);
  for (let rowIndex = 0; rowIndex < size.height; rowIndex++) {
    const offset = rowIndex * rowByteCount;
    scanlines.set(pixels.subarray(offset, offset + rowByteCount), offset + rowIndex + 1);
  }
  return concatenateBytes([
    PNG_SIGNATURE,
    ...encodeChunk("IHDR", encodeInt32(size.width), encodeInt32(size.height), format),
    ...encodeChunk("iCCP", PNG_PROFILE_PREFIX, zlibSync(iccBytes, { level: 0 })),
    ...encodeChunk("IDAT", zlibSync(scanlines, { level: 0 })),
    ...encodeChunk("IEND"),
  ]);
}

/**
 * Returns unpremultiplied RGBA `pixels`, converted from `profile` to sRGB, as an image that the
 * caller disposes. The Skia binding accepts a profile only inside an encoded image.
 */
export function convertFromProfile(
  graphics: Graphics,
  pixels: Uint8Array,
  size: Size,
  profile: ColorProfile,
): SkImage {
  const taggedImage = openEncodedImage(graphics, encodeUncompressedPng(pixels, size, profile));
  try {
    return renderImage(graphics, size, (canvas) => drawSrgbImage(graphics, canvas, taggedImage));
  } finally {
    taggedImage.dispose();
  }
}
