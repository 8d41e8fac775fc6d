import type { ImageConverter, ImageFile } from "@filbert/engine/import/decode-image-file";

import type { PickedFile } from "../export/output-services";

export type ImportSource = "photos" | "files";

export interface ImportFile extends ImageFile, PickedFile {
  /** Empty when the photo library gives none. */
  readonly name: string;
}

export interface ImportPicker {
  /** Resolves with the open file, which the caller closes, or with null when canceled. */
  pickFile(source: ImportSource): Promise<ImportFile | null>;
}

export interface ImportServices {
  readonly importPicker: ImportPicker;
  readonly imageConverter: ImageConverter;
}
