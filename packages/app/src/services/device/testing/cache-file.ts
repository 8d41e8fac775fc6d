import { File, Paths } from "expo-file-system";

export function createCacheFile(bytes) {
  const file = new File(Paths.cache, crypto.randomUUID());
  file.create();
  file.writeSync(Uint8Array.from(bytes));
  return file;
}
