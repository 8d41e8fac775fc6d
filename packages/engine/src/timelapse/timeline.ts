// A "picture" is a captured frame or the current artwork. A "video frame" is 1/60 s of the replay.

export const FRAME_RATE = 60;
const MIN_HISTORY_FRAME_COUNT = 3 * FRAME_RATE;
const FINAL_HOLD_FRAME_COUNT = 2 * FRAME_RATE;
const MICROSECONDS_PER_SECOND = 1_000_000;

/** Returns the length of the replay in video frames, without the final hold. */
export function getHistoryFrameCount(pictureCount: number): number {
  return Math.max(pictureCount, MIN_HISTORY_FRAME_COUNT);
}

/** Returns the length of the exported video in video frames. */
export function getVideoFrameCount(pictureCount: number): number {
  return getHistoryFrameCount(pictureCount) + FINAL_HOLD_FRAME_COUNT;
}

/** Returns the index of the picture that a video frame shows. */
export function getPictureIndex(pictureCount: number, frameIndex: number): number {
  const pictureIndex = Math.floor((frameIndex * pictureCount) / getHistoryFrameCount(pictureCount));
  return Math.min(pictureIndex, pictureCount - 1);
}

/** Returns, for each picture, the timestamps of the video frames that show it. */
export function getTimestampsUsByPicture(pictureCount: number): number[][] {
  const timestampsUs = Array.from({ length: pictureCount }, (): number[] => []);
  for (let frameIndex = 0; frameIndex < getVideoFrameCount(pictureCount); frameIndex++) {
    const timestampUs = Math.round((frameIndex * MICROSECONDS_PER_SECOND) / FRAME_RATE);
    timestampsUs[getPictureIndex(pictureCount, frameIndex)]?.push(timestampUs);
  }
  return timestampsUs;
}
