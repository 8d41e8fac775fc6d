import type {
  ImportFile,
  ImportPicker,
  ImportServices,
} from "@filbert/app/src/import/import-services";
import { drawImage } from "@filbert/engine/graphics/drawing";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import { decodeImage, getImageSize, renderImage } from "@filbert/engine/graphics/images";
import type { ImageConverter } from "@filbert/engine/import/decode-image-file";
import { ImageImportError } from "@filbert/engine/import/image-import-error";
import { fitSizeInside } from "@filbert/engine/import/import-layout";
import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import { MemoryPickedFile } from "./output/document-picker";
import { IMAGE_FORMATS } from "./output/image-encoder";

export class MemoryImportFile extends MemoryPickedFile implements ImportFile {
  readonly uri = "memory:///imported-file";

  constructor(
    readonly name: string,
    bytes: Uint8Array,
  ) {
    super(bytes);
  }
}

class FakeImportPicker implements ImportPicker {
  /** The file that the artist picks. While null, the artist cancels the picker. */
  pickedFile: MemoryImportFile | null = null;

  async pickFile(): Promise<ImportFile | null> {
    return this.pickedFile;
  }
}

function decodeOriginal(graphics: Graphics, bytes: Uint8Array): SkImage {
  try {
    return decodeImage(graphics, bytes);
  } catch (error) {
    throw new ImageImportError("undecodable", "CanvasKit cannot decode the file", { cause: error });
  }
}

/** Unlike the phone's decoder, CanvasKit holds the whole image and reads neither HEIF nor TIFF. */
function createFakeImageConverter(graphics: Graphics): ImageConverter {
  return {
    async convertImage(file, { maxSize, outputFormat }) {
      const original = decodeOriginal(graphics, await file.readBytes(0, file.byteCount));
      const size = fitSizeInside(getImageSize(original), maxSize);
      const image = renderImage(graphics, size, (canvas) => {
        canvas.scale(size.width / original.width(), size.height / original.height());
        drawImage(graphics, canvas, original, { isSmooth: true });
      });
      original.dispose();
      const bytes = image.encodeToBytes(IMAGE_FORMATS[outputFormat], 100);
      image.dispose();
      return bytes;
    },
  };
}

export function createFakeImportServices(graphics: Graphics) {
  return {
    importPicker: new FakeImportPicker(),
    imageConverter: createFakeImageConverter(graphics),
  } satisfies ImportServices;
}
