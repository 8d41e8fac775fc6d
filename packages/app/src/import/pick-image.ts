import type { Size } from "@filbert/engine/geometry/rect";
import { decodeImageFile } from "@filbert/engine/import/decode-image-file";
import { ImageImportError } from "@filbert/engine/import/image-import-error";
import type { SkImage } from "@shopify/react-native-skia";
import { t } from "i18next";

import { showMessage } from "../components/ui/dialog-requests";
import type { RunWithProgress } from "../export/use-long-action";
import type { Services } from "../services/services";
import type { ImportFile, ImportSource } from "./import-services";
import { describeRefusal, getImportName } from "./import-text";

interface PickedImage {
  readonly name: string;
  /** Upright and in sRGB. The caller disposes it. */
  readonly image: SkImage;
}

/** Resolves with null when the picker is canceled, or after showing why the file is refused. */
export async function processPickedFile<Result>(
  { importPicker }: Services,
  source: ImportSource,
  processFile: (file: ImportFile) => Promise<Result>,
): Promise<Result | null> {
  const file = await importPicker.pickFile(source);
  if (file === null) return null;
  try {
    return await processFile(file);
  } catch (error) {
    if (!(error instanceof ImageImportError)) throw error;
    void showMessage(describeRefusal(error));
    return null;
  } finally {
    file.closeFile();
  }
}

/** Lets the artist pick an image, and decodes it. Resolves with null when there is none to use. */
export function pickImage(
  services: Services,
  { source, maxSize }: { readonly source: ImportSource; readonly maxSize: Size },
  runWithProgress: RunWithProgress,
): Promise<PickedImage | null> {
  return processPickedFile(services, source, async (file) => {
    const { image } = await runWithProgress(t("import.opening"), (task) =>
      decodeImageFile(services, file, maxSize, task),
    );
    return { name: getImportName(file.name), image };
  });
}
