import type { VideoEncoder } from "@filbert/engine/timelapse/video-encoder";
import { requireNativeModule } from "expo";

import { classifyWriteError } from "./write-errors";

function rethrowVideoError(error: unknown): never {
  throw classifyWriteError(error, "the video file", 0);
}

export function createDeviceVideoEncoder(): VideoEncoder {
  const nativeModule = requireNativeModule<VideoEncoder>("VideoEncoder");
  return {
    startVideo: (settings) => nativeModule.startVideo(settings).catch(rethrowVideoError),
    appendFrames: (pixels, timestampsUs) =>
      nativeModule.appendFrames(pixels, timestampsUs).catch(rethrowVideoError),
    finishVideo: () => nativeModule.finishVideo().catch(rethrowVideoError),
    cancelVideo: () => nativeModule.cancelVideo(),
  };
}
