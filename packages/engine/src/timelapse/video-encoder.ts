import type { Size } from "../geometry/rect";

/** `width` and `height` are even, as H.264 with 4:2:0 chroma requires. */
export interface VideoSettings extends Size {
  /** File URI of the MP4 to write. An existing file is replaced. */
  readonly uri: string;
  readonly frameRate: number;
  readonly bitsPerSecond: number;
}

/** Writes one H.264 MP4 at a time. Await each call before making the next. */
export interface VideoEncoder {
  startVideo(settings: VideoSettings): Promise<void>;
  /** Adds the opaque RGBA `pixels` once for each timestamp. Timestamps strictly increase. */
  appendFrames(pixels: Uint8Array, timestampsUs: readonly number[]): Promise<void>;
  finishVideo(): Promise<void>;
  /** Releases the encoder without completing the file. Does nothing when no video is started. */
  cancelVideo(): Promise<void>;
}
