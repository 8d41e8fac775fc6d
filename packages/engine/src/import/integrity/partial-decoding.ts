import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import { MAX_CANVAS_SIDE } from "../../artwork/artwork";
import type { Graphics } from "../../graphics/graphics";
import type { ImageHeader } from "../headers/image-header";
import { hasJpegUnderrun } from "./jpeg-underrun";

/** These checks decode at full size in one call, so they allocate no more than a canvas does. */
const MAX_CHECKED_PIXEL_COUNT = MAX_CANVAS_SIDE ** 2;

/** Skia's animation decoder returns null for an incomplete first frame, unlike its image decoder. */
function hasIncompleteFrame({ skia }: Graphics, bytes: Uint8Array): boolean {
  const data = skia.Data.fromBytes(bytes);
  const animation = skia.AnimatedImage.MakeAnimatedImageFromEncoded(data);
  data.dispose();
  animation?.dispose();
  return animation === null;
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
  return (format === "gif" || format === "webp") && hasIncompleteFrame(graphics, bytes);
}
