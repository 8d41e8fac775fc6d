import type { ImageEncoder } from "@filbert/app/src/export/output-services";
import type { Size } from "@filbert/engine/geometry/rect";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import { decodeImage, renderImage } from "@filbert/engine/graphics/images";
import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  type SkImage,
} from "@shopify/react-native-skia/lib/module/skia/types";

import type { MemoryTemporaryFiles } from "./temporary-files";

export const IMAGE_FORMATS = { png: ImageFormat.PNG, jpeg: ImageFormat.JPEG };

/** Filters bilinearly without mipmaps, as Android does, so a careless resize aliases here too. */
function resizeImage(graphics: Graphics, image: SkImage, size: Size): SkImage {
  const resizedImage = renderImage(graphics, size, (canvas) => {
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
  });
  image.dispose();
  return resizedImage;
}

export function createFakeImageEncoder(
  graphics: Graphics,
  files: MemoryTemporaryFiles,
): ImageEncoder {
  return {
    async encodeImage({ sourceUri, destinationUri, resizeSteps, format, quality }) {
      let image = decodeImage(graphics, files.readFile(sourceUri).bytes);
      for (const size of resizeSteps) image = resizeImage(graphics, image, size);
      const bytes = image.encodeToBytes(IMAGE_FORMATS[format], Math.round(quality * 100));
      image.dispose();
      files.replaceFile(destinationUri, bytes);
    },
  };
}
