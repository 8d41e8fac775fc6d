import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Graphics } from "./graphics";

// The type and CRC of the IEND chunk, which ends every PNG file.
const PNG_TRAILER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** Skia draws the readable part of a truncated PNG without an error, so callers check first. */
export function hasPngTrailer(bytes: Uint8Array): boolean {
  const offset = bytes.length - PNG_TRAILER.length;
  return PNG_TRAILER.every((byte, index) => bytes[offset + index] === byte);
}

/** Returns a URI that an image view can show. Takes ownership of `image`. */
export async function encodeDataUri(graphics: Graphics, image: SkImage): Promise<string> {
  const base64 = await graphics.encodePngBase64(image).finally(() => image.dispose());
  return `data:image/png;base64,${base64}`;
}
