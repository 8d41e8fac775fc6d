import {
  type DirectoryEntry,
  type FileStore,
  StorageFullError,
} from "@filbert/engine/storage/file-store";

export class MemoryFileStore implements FileStore {
  /** While true, each write leaves a truncated file and rejects with StorageFullError. */
  isFull = false;
  readonly files: Map<string, Uint8Array>;

  constructor(files: Iterable<[string, Uint8Array]> = []) {
    this.files = new Map(files);
  }

  async readFile(path: string): Promise<Uint8Array> {
    return this.readFileSync(path);
  }

  readFileSync(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (bytes === undefined) throw new Error(`file ${path} does not exist`);
    return bytes.slice();
  }

  async createFile(path: string, bytes: Uint8Array): Promise<void> {
    if (this.files.has(path)) throw new Error(`file ${path} already exists`);
    if (this.isFull) {
      this.files.set(path, bytes.slice(0, bytes.length >> 1));
      throw new StorageFullError(path);
    }
    this.files.set(path, bytes.slice());
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    const prefix = `${path}/`;
    const entries = new Map<string, DirectoryEntry>();
    for (const [filePath, bytes] of this.files) {
      if (!filePath.startsWith(prefix)) continue;
      const separatorIndex = filePath.indexOf("/", prefix.length);
      const isDirectory = separatorIndex !== -1;
      const name = filePath.slice(prefix.length, isDirectory ? separatorIndex : undefined);
      entries.set(name, { name, isDirectory, byteCount: isDirectory ? 0 : bytes.length });
    }
    return [...entries.values()];
  }

  async deletePath(path: string): Promise<void> {
    for (const filePath of this.getFilePaths(path)) this.files.delete(filePath);
  }

  getUri(path: string): string {
    return `memory:///${path}`;
  }

  /** Returns `path` if it is a file, or the files below it if it is a directory. */
  getFilePaths(path: string): string[] {
    const filePaths = [...this.files.keys()];
    return filePaths.filter((filePath) => filePath === path || filePath.startsWith(`${path}/`));
  }
}
