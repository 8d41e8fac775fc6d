import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { File, type FileHandle, FileMode } from "expo-file-system";
import { Platform } from "react-native";

import type { DocumentPicker, PickedFile } from "../../export/output-services";
import { deviceTemporaryFiles } from "./temporary-files";
import { classifyWriteError } from "./write-errors";

function createPickedFile(handle: FileHandle, onClose: () => void): PickedFile {
  return {
    byteCount: handle.size ?? 0,
    readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    closeFile() {
      handle.close();
      onClose();
    },
  };
}

async function openCopy(original: File): Promise<PickedFile> {
  const copy = deviceTemporaryFiles.createFile("picked-file");
  try {
    await original.copy(new File(copy.uri), { overwrite: true });
    return createPickedFile(new File(copy.uri).open(FileMode.ReadOnly), copy.deleteFile);
  } catch (error) {
    const classifiedError = classifyWriteError(error, copy.uri, 0);
    copy.deleteFile();
    throw classifiedError;
  }
}

/** Opens a copy that a picker made for the app. Closing it deletes it. */
export function openTemporaryCopy(uri: string): PickedFile {
  const file = new File(uri);
  return createPickedFile(file.open(FileMode.ReadOnly), () => file.delete());
}

async function openFile(uri: string): Promise<PickedFile> {
  // iOS returns a temporary copy, and Android returns the user's original.
  if (Platform.OS === "ios") return openTemporaryCopy(uri);
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  // Some Android providers stream through a pipe, which has neither an offset nor a size.
  const isSeekable = handle.offset !== null && Boolean(handle.size);
  if (isSeekable) return createPickedFile(handle, () => {});
  handle.close();
  return openCopy(file);
}

export async function pickDocument(
  mimeTypes: readonly string[],
): Promise<DocumentPickerAsset | null> {
  const { assets } = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: false });
  return assets?.[0] ?? null;
}

async function pickFile(mimeTypes: readonly string[]): Promise<string | null> {
  return (await pickDocument(mimeTypes))?.uri ?? null;
}

export const deviceDocumentPicker: DocumentPicker = { pickFile, openFile };
