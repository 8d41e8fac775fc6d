import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Graphics } from "../../graphics/graphics";
import type { ImageHeader } from "../headers/image-header";
import { findWebpBitstreamEnd } from "../headers/webp-header";
import { hasJpegUnderrun } from "./jpeg-underrun";

/** These checks decode at full size, which takes 4 bytes a pixel. */
const MAX_CHECKED_PIXEL_COUNT = 52_000_000;
/** More than an encoder adds when it flushes its last bits. */
const MAX_WEBP_PADDING_BYTE_COUNT = 64;

/** Skia's animation decoder returns null for an incomplete first frame, unlike its image decoder. */
function hasIncompleteFrame({ skia }: Graphics, bytes: Uint8Array): boolean {
  const data = skia.Data.fromBytes(bytes);
  const animation = skia.AnimatedImage.MakeAnimatedImageFromEncoded(data);
  data.dispose();
  animation?.dispose();
  return animation === null;
}

/** Any bits decode as WebP, but damaged ones rarely cover the picture in exactly their length. */
function hasWebpLengthMismatch(graphics: Graphics, bytes: Uint8Array): boolean {
  if (hasIncompleteFrame(graphics, bytes)) return true;
  const endOffset = findWebpBitstreamEnd(bytes) ?? 0;
  if (endOffset <= MAX_WEBP_PADDING_BYTE_COUNT) return false;
  return !hasIncompleteFrame(graphics, bytes.slice(0, endOffset - MAX_WEBP_PADDING_BYTE_COUNT));
}

/** Whether the decoder that turned `bytes` into `image` stopped early, which it does not report. */
export function isPartlyDecoded(
  graphics: Graphics,
  { format, width, height }: ImageHeader,
  bytes: Uint8Array,
  image: SkImage,
): boolean {
  if (width * height > MAX_CHECKED_PIXEL_COUNT) return false;
  if (format === "jpeg") return hasJpegUnderrun(graphics, bytes, image);
  if (format === "webp") return hasWebpLengthMismatch(graphics, bytes);
  return format === "gif" && hasIncompleteFrame(graphics, bytes);
}
