import type { FileStore } from "./file-store";

interface NumberedFile {
  readonly number: number;
  readonly byteCount: number;
}

/** Lists the files in `directory` that are named `<number>.<extension>`, highest number first. */
export async function listNumberedFiles(
  fileStore: FileStore,
  directory: string,
  extension: string,
): Promise<NumberedFile[]> {
  const entries = await fileStore.listDirectory(directory);
  return entries
    .map(({ name, byteCount }) => ({ name, byteCount, number: Number.parseInt(name, 10) }))
    .filter(({ name, number }) => number >= 0 && name === `${number}.${extension}`)
    .sort((first, second) => second.number - first.number);
}
