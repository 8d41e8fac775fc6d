import type { VideoEncoder, VideoSettings } from "@filbert/engine/timelapse/video-encoder";

interface RecordedFrame {
  readonly pixels: Uint8Array;
  readonly timestampUs: number;
}

export interface RecordedVideo {
  readonly settings: VideoSettings;
  readonly frames: RecordedFrame[];
}

/** Records frames, and rejects the calls that the native encoders reject. */
export class FakeVideoEncoder implements VideoEncoder {
  /** The video that is started and neither finished nor canceled. */
  activeVideo: RecordedVideo | null = null;
  finishedVideo: RecordedVideo | null = null;

  constructor(private readonly writeVideo?: (video: RecordedVideo) => Promise<void>) {}

  async startVideo(settings: VideoSettings): Promise<void> {
    const { width, height } = settings;
    if (width % 2 !== 0 || height % 2 !== 0) {
      throw new Error(`width and height must be even, received ${width}×${height}`);
    }
    this.activeVideo = { settings, frames: [] };
  }

  async appendFrames(pixels: Uint8Array, timestampsUs: readonly number[]): Promise<void> {
    const { settings, frames } = this.getActiveVideo();
    const expectedByteCount = settings.width * settings.height * 4;
    if (pixels.length !== expectedByteCount) {
      throw new Error(`pixels must have ${expectedByteCount} bytes, received ${pixels.length}`);
    }
    for (const timestampUs of timestampsUs) {
      const previousUs = frames.at(-1)?.timestampUs ?? -1;
      if (timestampUs <= previousUs) {
        throw new Error(`timestampUs must exceed ${previousUs}, received ${timestampUs}`);
      }
      frames.push({ pixels, timestampUs });
    }
  }

  async finishVideo(): Promise<void> {
    this.finishedVideo = this.getActiveVideo();
    this.activeVideo = null;
    await this.writeVideo?.(this.finishedVideo);
  }

  async cancelVideo(): Promise<void> {
    this.activeVideo = null;
  }

  private getActiveVideo(): RecordedVideo {
    if (this.activeVideo === null) throw new Error("startVideo has not been called");
    return this.activeVideo;
  }
}
