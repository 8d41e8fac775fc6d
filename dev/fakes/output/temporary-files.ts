import type { TemporaryFile, TemporaryFiles } from "@filbert/app/src/export/output-services";
import { concatenateBytes } from "@filbert/engine/formats/bytes";
import { StorageFullError } from "@filbert/engine/storage/file-store";

const MAX_FILE_NAME_BYTES = 255;

export interface OutputFile {
  readonly name: string;
  readonly bytes: Uint8Array<ArrayBuffer>;
}

export interface SimulatedDisk {
  readonly isFull: boolean;
}

export class MemoryTemporaryFiles implements TemporaryFiles {
  private readonly chunksByUri = new Map<string, Uint8Array[]>();
  private nextDirectoryIndex = 0;

  constructor(private readonly disk: SimulatedDisk) {}

  get fileCount(): number {
    return this.chunksByUri.size;
  }

  createFile(fileName: string): TemporaryFile {
    if (fileName.includes("/") || new TextEncoder().encode(fileName).length > MAX_FILE_NAME_BYTES) {
      throw new Error(`fileName is invalid: ${fileName}`);
    }
    const uri = `memory:///cache/${this.nextDirectoryIndex++}/${fileName}`;
    this.chunksByUri.set(uri, []);
    return {
      uri,
      writeBytes: async (bytes) => this.appendBytes(uri, bytes),
      deleteFile: () => this.chunksByUri.delete(uri),
    };
  }

  deleteStaleFiles(): void {
    // As on iOS, where no file is in use once the next delivery starts.
    this.chunksByUri.clear();
  }

  readFile(uri: string): OutputFile {
    const name = uri.slice(uri.lastIndexOf("/") + 1);
    return { name, bytes: concatenateBytes(this.getChunks(uri)) };
  }

  replaceFile(uri: string, bytes: Uint8Array): void {
    this.getChunks(uri).length = 0;
    this.appendBytes(uri, bytes);
  }

  private appendBytes(uri: string, bytes: Uint8Array): void {
    if (this.disk.isFull) throw new StorageFullError(uri);
    this.getChunks(uri).push(bytes.slice());
  }

  private getChunks(uri: string): Uint8Array[] {
    const chunks = this.chunksByUri.get(uri);
    if (chunks === undefined) throw new Error(`file ${uri} does not exist`);
    return chunks;
  }
}
