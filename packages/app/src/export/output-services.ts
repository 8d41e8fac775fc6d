import type { ByteSink, ByteSource } from "@filbert/engine/formats/bytes";
import type { Size } from "@filbert/engine/geometry/rect";
import type { VideoEncoder } from "@filbert/engine/timelapse/video-encoder";

/** Starts empty. A write appends, and rejects with StorageFullError when the disk is full. */
export interface TemporaryFile extends ByteSink {
  readonly uri: string;
  deleteFile(): void;
}

export interface TemporaryFiles {
  /** Each file has a directory of its own, so `fileName` need not be unique. */
  createFile(fileName: string): TemporaryFile;
  /** Deletes old files that were left for another app to read, or left when the app was killed. */
  deleteStaleFiles(): void;
}

export interface ImageEncodingRequest {
  readonly sourceUri: string;
  /** An existing file, which is replaced. */
  readonly destinationUri: string;
  /** Applied in order. The filter can be as coarse as bilinear. */
  readonly resizeSteps: readonly Size[];
  readonly format: "png" | "jpeg";
  /** JPEG quality, from 0 to 1. */
  readonly quality: number;
}

export interface ImageEncoder {
  encodeImage(request: ImageEncodingRequest): Promise<void>;
}

export interface PhotoLibrary {
  /** Asks for permission to add photos, and resolves with whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Copies an image or a video into the library. */
  saveFile(uri: string): Promise<void>;
  openPermissionSettings(): Promise<void>;
}

export interface ShareSheet {
  /**
   * Does not report whether the file was shared. The file can be read after this resolves: by the
   * receiving app on Android, and by the sheet on iOS, which stays open when a target is canceled.
   */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface PickedFile extends ByteSource {
  /** Also deletes the copy, if one was made. The user's own file is never deleted. */
  closeFile(): void;
}

export interface DocumentPicker {
  /** Resolves with the file's URI, or with null when the picker is canceled. */
  pickFile(mimeTypes: readonly string[]): Promise<string | null>;
  openFile(uri: string): Promise<PickedFile>;
}

/** The services through which files leave and enter the app. */
export interface OutputServices {
  readonly temporaryFiles: TemporaryFiles;
  readonly imageEncoder: ImageEncoder;
  readonly videoEncoder: VideoEncoder;
  readonly photoLibrary: PhotoLibrary;
  readonly shareSheet: ShareSheet;
  readonly documentPicker: DocumentPicker;
}
