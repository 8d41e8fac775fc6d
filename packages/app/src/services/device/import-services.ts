import type { ConversionRequest, ImageFile } from "@filbert/engine/import/decode-image-file";
import { ImageImportError } from "@filbert/engine/import/image-import-error";
import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import type { ImportFile, ImportServices } from "../../import/import-services";
import { deviceDocumentPicker, openTemporaryCopy, pickDocument } from "./document-picker";
import { saveImage } from "./save-image";
import { deviceTemporaryFiles } from "./temporary-files";

async function pickPhoto(): Promise<ImportFile | null> {
  // The system picker needs no permission. At quality 1 it copies the file without decoding it.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images", quality: 1 });
  const asset = assets?.[0];
  if (asset === undefined) return null;
  return { ...openTemporaryCopy(asset.uri), uri: asset.uri, name: asset.fileName ?? "" };
}

async function pickAnyFile(): Promise<ImportFile | null> {
  // Providers disagree on the type of a PSD or HEIC file, and a filter would disable those files.
  const asset = await pickDocument(["*/*"]);
  if (asset === null) return null;
  return { ...(await deviceDocumentPicker.openFile(asset.uri)), uri: asset.uri, name: asset.name };
}

async function convertImage(
  { uri }: ImageFile,
  { maxSize, outputFormat }: ConversionRequest,
): Promise<Uint8Array> {
  const output = deviceTemporaryFiles.createFile("converted-image");
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: maxSize.width,
    maxHeight: maxSize.height,
  });
  try {
    const image = await context.renderAsync().catch((error: unknown) => {
      throw new ImageImportError("undecodable", `platform cannot decode ${uri}`, { cause: error });
    });
    await saveImage(image, { destinationUri: output.uri, format: outputFormat, quality: 1 });
    return await new File(output.uri).bytes();
  } finally {
    context.release();
    output.deleteFile();
  }
}

export const deviceImportServices: ImportServices = {
  importPicker: { pickFile: (source) => (source === "photos" ? pickPhoto() : pickAnyFile()) },
  imageConverter: { convertImage },
};
