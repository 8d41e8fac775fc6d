import type { RecordedVideo } from "../fakes/output/video-encoder";

/** Plays the frames into MediaRecorder in real time, so the file's timing is approximate. */
export async function encodeBrowserVideo({ settings, frames }: RecordedVideo): Promise<Uint8Array> {
  const { width, height, frameRate, bitsPerSecond } = settings;
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d", { alpha: false, willReadFrequently: true });
  if (context === null) throw new Error('canvas.getContext("2d") returned null');
  const stream = canvas.captureStream(frameRate);
  const recorder = new MediaRecorder(stream, { mimeType: "video/mp4", bitsPerSecond });
  const recording = new Promise<BlobEvent>((resolve, reject) => {
    recorder.addEventListener("dataavailable", resolve);
    recorder.addEventListener("error", reject);
  });

  recorder.start();
  const startMs = performance.now();
  for (const { pixels, timestampUs } of frames) {
    const delayMs = startMs + timestampUs / 1000 - performance.now();
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    context.putImageData(new ImageData(new Uint8ClampedArray(pixels), width, height), 0, 0);
  }
  recorder.stop();
  const { data } = await recording;
  return new Uint8Array(await data.arrayBuffer());
}
