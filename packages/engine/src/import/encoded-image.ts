import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Graphics } from "../graphics/graphics";
import { ImageImportError } from "./image-import-error";

/** Returns an image that keeps its color profile and decodes when drawn. The caller disposes it. */
export function openEncodedImage({ skia }: Graphics, bytes: Uint8Array): SkImage {
  const data = skia.Data.fromBytes(bytes);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (image === null) {
    throw new ImageImportError("undecodable", `Skia cannot decode the ${bytes.length} bytes`);
  }
  return image;
}
