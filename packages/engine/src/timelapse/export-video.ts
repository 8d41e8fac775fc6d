import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Size } from "../geometry/rect";
import type { Graphics } from "../graphics/graphics";
import { readSurfacePixels, renderToSurface } from "../graphics/images";
import { processInSlices, type TaskOptions, throwIfCanceled } from "../tasks/task";
import { drawLetterboxedImage } from "./letterbox";
import type { Timelapse } from "./timelapse";
import { FRAME_RATE, getTimestampsUsByPicture } from "./timeline";
import type { VideoEncoder } from "./video-encoder";

const BITS_PER_SECOND = 8_000_000;
/** Hardware encoders reject very narrow frames. */
const MIN_VIDEO_SIDE = 64;

interface VideoOptions extends TaskOptions {
  readonly graphics: Graphics;
  readonly videoEncoder: VideoEncoder;
  readonly uri: string;
}

function getVideoSide(pictureSide: number): number {
  return Math.max(MIN_VIDEO_SIDE, pictureSide - (pictureSide % 2));
}

/** Centers `pictureSize` in `size` on white without scaling it, so an odd side loses one pixel. */
function readFramePixels(
  graphics: Graphics,
  image: SkImage,
  pictureSize: Size,
  size: Size,
): Uint8Array {
  const x = Math.trunc((size.width - pictureSize.width) / 2);
  const y = Math.trunc((size.height - pictureSize.height) / 2);
  return renderToSurface(
    graphics,
    size,
    (canvas) => {
      canvas.clear(graphics.skia.Color("white"));
      canvas.translate(x, y);
      drawLetterboxedImage(graphics, canvas, image, pictureSize);
    },
    (surface) => readSurfacePixels(surface, size),
  );
}

/** Writes `timelapse` as an MP4 file at `options.uri`. */
export async function exportVideo(timelapse: Timelapse, options: VideoOptions): Promise<void> {
  const { graphics, videoEncoder, uri } = options;
  const size = {
    width: getVideoSide(timelapse.size.width),
    height: getVideoSide(timelapse.size.height),
  };

  async function appendPicture([pictureIndex, timestampsUs]: [number, number[]]): Promise<void> {
    const image = await timelapse.loadPicture(pictureIndex);
    const pixels = readFramePixels(graphics, image, timelapse.size, size);
    image.dispose();
    await videoEncoder.appendFrames(pixels, timestampsUs);
  }

  const pictures = [...getTimestampsUsByPicture(timelapse.pictureCount).entries()];
  try {
    await videoEncoder.startVideo({
      ...size,
      uri,
      frameRate: FRAME_RATE,
      bitsPerSecond: BITS_PER_SECOND,
    });
    await processInSlices(pictures, appendPicture, options);
    await videoEncoder.finishVideo();
    throwIfCanceled(options);
  } catch (error) {
    await videoEncoder.cancelVideo();
    throw error;
  }
}
