import { createStore, delMany, entries, set } from "idb-keyval";

import { MemoryFileStore } from "../fakes/memory-file-store";

const database = createStore("filbert", "files");

/** Serves reads from memory and mirrors writes to IndexedDB, so that a reload keeps artworks. */
export class IndexedDbFileStore extends MemoryFileStore {
  private readonly objectUrls = new Map<string, string>();

  static async load(): Promise<IndexedDbFileStore> {
    return new IndexedDbFileStore(await entries<string, Uint8Array>(database));
  }

  override async createFile(path: string, bytes: Uint8Array): Promise<void> {
    await super.createFile(path, bytes);
    await set(path, bytes.slice(), database);
  }

  override async deletePath(path: string): Promise<void> {
    const filePaths = this.getFilePaths(path);
    for (const filePath of filePaths) {
      URL.revokeObjectURL(this.objectUrls.get(filePath) ?? "");
      this.objectUrls.delete(filePath);
    }
    await super.deletePath(path);
    await delMany(filePaths, database);
  }

  override getUri(path: string): string {
    const bytes = this.files.get(path);
    if (bytes === undefined) return super.getUri(path);
    const objectUrl = this.objectUrls.get(path) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    this.objectUrls.set(path, objectUrl);
    return objectUrl;
  }
}
