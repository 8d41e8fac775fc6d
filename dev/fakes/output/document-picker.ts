import type { DocumentPicker, PickedFile } from "@filbert/app/src/export/output-services";

export class MemoryPickedFile implements PickedFile {
  readonly byteCount: number;
  isClosed = false;

  constructor(private readonly bytes: Uint8Array) {
    this.byteCount = bytes.length;
  }

  async readBytes(offset: number, length: number): Promise<Uint8Array> {
    if (this.isClosed) throw new Error("the file is closed");
    return this.bytes.slice(offset, offset + length);
  }

  closeFile(): void {
    this.isClosed = true;
  }
}

export class FakeDocumentPicker implements DocumentPicker {
  /** The file that the artist picks. While null, the artist cancels the picker. */
  pickedFile: MemoryPickedFile | null = null;

  async pickFile(_mimeTypes: readonly string[]): Promise<string | null> {
    return this.pickedFile && "memory:///picked-file";
  }

  async openFile(uri: string): Promise<PickedFile> {
    if (this.pickedFile === null) throw new Error(`file ${uri} does not exist`);
    return this.pickedFile;
  }
}
