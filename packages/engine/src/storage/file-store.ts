export interface DirectoryEntry {
  readonly name: string;
  readonly isDirectory: boolean;
  /** 0 for a directory. */
  readonly byteCount: number;
}

export class StorageFullError extends Error {
  constructor(path: string, options?: ErrorOptions) {
    super(`insufficient storage to write ${path}`, options);
    this.name = "StorageFullError";
  }
}

/** The app's private storage. Paths are relative to its root and separated by "/". */
export interface FileStore {
  /** Rejects when `path` does not exist. */
  readFile(path: string): Promise<Uint8Array>;
  /** Blocking read, for paging one tile in during a draw. Throws when `path` does not exist. */
  readFileSync(path: string): Uint8Array;
  /**
   * Creates `path` and its parent directories. Rejects when `path` exists, and with
   * StorageFullError when the disk is full. A failed write can leave a truncated file.
   */
  createFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns no entries when `path` does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Deletes a file, or a directory recursively. Does nothing when `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Returns a URI from which image views and native modules can read the file at `path`. */
  getUri(path: string): string;
}
