import type { PhotoLibrary, ShareSheet } from "@filbert/app/src/export/output-services";

import type { MemoryTemporaryFiles, OutputFile } from "./temporary-files";

type FileListener = (file: OutputFile) => void;

class FakeDestination {
  readonly receivedFiles: OutputFile[] = [];

  constructor(
    private readonly files: MemoryTemporaryFiles,
    private readonly onFileReceived?: FileListener,
  ) {}

  protected receiveFile(uri: string): void {
    const file = this.files.readFile(uri);
    this.receivedFiles.push(file);
    this.onFileReceived?.(file);
  }
}

export class FakeShareSheet extends FakeDestination implements ShareSheet {
  async shareFile(uri: string): Promise<void> {
    this.receiveFile(uri);
  }
}

export class FakePhotoLibrary extends FakeDestination implements PhotoLibrary {
  isPermissionDenied = false;

  async requestPermission(): Promise<boolean> {
    return !this.isPermissionDenied;
  }

  async saveFile(uri: string): Promise<void> {
    if (this.isPermissionDenied) throw new Error("permission to add photos is denied");
    if (!/\.(png|jpg|mp4)$/.test(uri)) throw new Error(`${uri} is neither an image nor a video`);
    this.receiveFile(uri);
  }

  /** Acts as an artist who allows access in the system settings. */
  async openPermissionSettings(): Promise<void> {
    this.isPermissionDenied = false;
  }
}
