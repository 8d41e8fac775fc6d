import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { FakeVideoEncoder } from "@filbert/dev/fakes/output/video-encoder";
import { describe, expect, it, vi } from "vitest";

import { editCanvas } from "../crop/edit-canvas";
import { deleteArtwork } from "../gallery/gallery";
import { getImageSize, readImagePixels } from "../graphics/images";
import { getArtworkPath } from "../storage/artwork-paths";
import { TaskCanceledError } from "../tasks/task";
import { paintRect } from "../testing/paint-rect";
import { createTestEditor, reopenEditor } from "../testing/test-editor";
import { exportVideo } from "./export-video";
import { listFrames } from "./frames";
import { startTimelapseRecording } from "./recorder";
import { openTimelapse } from "./timelapse";

const graphics = await loadGraphics();
const [BLACK, WHITE, RED, GREEN, BLUE] = [
  [0, 0, 0],
  [255, 255, 255],
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
];

async function createRecordingEditor(size = { width: 64, height: 64 }) {
  const editor = await createTestEditor(graphics, size);
  startTimelapseRecording(editor);
  return editor;
}

function paintStrokes(editor, strokeCount, color = RED) {
  for (let index = 0; index < strokeCount; index++) {
    paintRect(editor, { x: 0, y: 0, width: 32 + index, height: 32 }, `rgb(${color.join()})`);
  }
}

function listEditorFrames(editor) {
  return listFrames(editor.host.fileStore, editor.store.getState().artwork);
}

/** Returns the top left color, with each channel rounded to 0 or 255 to ignore JPEG's error. */
function getCornerColor(pixels) {
  return [...pixels.subarray(0, 3)].map((channel) => Math.round(channel / 255) * 255);
}

async function readPictureColor(timelapse, pictureIndex) {
  return getCornerColor(readImagePixels(graphics, await timelapse.loadPicture(pictureIndex)));
}

describe("recording", () => {
  it("captures a frame every 10 strokes", async () => {
    const editor = await createRecordingEditor();

    paintStrokes(editor, 29);

    expect(await listEditorFrames(editor)).toMatchObject([
      { seq: 0, strokeIndex: 10 },
      { seq: 1, strokeIndex: 20 },
    ]);
  });

  it("counts strokes across reopening", async () => {
    const editor = await createRecordingEditor();
    paintStrokes(editor, 7);
    const reopenedEditor = await reopenEditor(editor);
    startTimelapseRecording(reopenedEditor);

    paintStrokes(reopenedEditor, 3, BLUE);

    expect(await listEditorFrames(reopenedEditor)).toHaveLength(1);
  });

  it("limits a frame to 720 px", async () => {
    const editor = await createRecordingEditor({ width: 1440, height: 200 });
    paintStrokes(editor, 10);

    const image = await (await openTimelapse(editor)).loadPicture(0);

    expect(getImageSize(image)).toEqual({ width: 720, height: 100 });
  });

  it("captures at the new size after a crop", async () => {
    const editor = await createRecordingEditor();
    paintStrokes(editor, 10);
    await editCanvas(editor, { kind: "crop", rect: { x: 0, y: 0, width: 100, height: 64 } });
    paintStrokes(editor, 10, BLUE);

    const image = await (await openTimelapse(editor)).loadPicture(1);

    expect(getImageSize(image)).toEqual({ width: 100, height: 64 });
  });

  it("skips a frame while the disk is full, and resumes afterward", async () => {
    const editor = await createRecordingEditor();
    editor.host.fileStore.isFull = true;
    paintStrokes(editor, 10);
    await listEditorFrames(editor);

    editor.host.fileStore.isFull = false;
    paintStrokes(editor, 10, BLUE);

    expect(await listEditorFrames(editor)).toMatchObject([{ strokeIndex: 20 }]);
  });

  it("leaves no file behind when the artwork is deleted during a capture", async () => {
    const editor = await createRecordingEditor();
    paintStrokes(editor, 10);

    await deleteArtwork(editor.host, editor.store.getState().artwork.id);

    expect(await listEditorFrames(editor)).toEqual([]);
  });
});

describe("replay", () => {
  it("shows the current picture of a three-stroke sketch", async () => {
    const editor = await createRecordingEditor();
    paintStrokes(editor, 3, BLUE);

    expect(await readPictureColor(await openTimelapse(editor), 0)).toEqual(BLUE);
  });

  it("shows a transparent canvas as white", async () => {
    const editor = await createRecordingEditor();
    paintStrokes(editor, 10);

    const pixels = readImagePixels(graphics, await (await openTimelapse(editor)).loadPicture(0));

    expect([...pixels.subarray(-4)]).toEqual([255, 255, 255, 255]);
  });

  it("reads only the frame that is requested", async () => {
    const editor = await createRecordingEditor();
    paintStrokes(editor, 30);
    const readFile = vi.spyOn(editor.host.fileStore, "readFile");

    await (await openTimelapse(editor)).loadPicture(1);

    const framePaths = readFile.mock.calls.flat().filter((path) => path.endsWith(".jpg"));
    expect(framePaths).toEqual([expect.stringContaining("/20.jpg")]);
  });

  it("replaces a truncated frame with the next picture", async () => {
    const editor = await createRecordingEditor();
    paintStrokes(editor, 10, RED);
    paintStrokes(editor, 1, BLUE);
    const [{ artworkId, framePath }] = await listEditorFrames(editor);
    const { files } = editor.host.fileStore;
    const path = getArtworkPath(artworkId, framePath);
    files.set(path, files.get(path).slice(0, -20));

    expect(await readPictureColor(await openTimelapse(editor), 0)).toEqual(BLUE);
  });
});

describe("video", () => {
  async function recordVideo(editor, options = {}) {
    const { videoEncoder = new FakeVideoEncoder(), signal } = options;
    await exportVideo(await openTimelapse(editor), {
      graphics,
      videoEncoder,
      signal,
      uri: "a.mp4",
    });
    return videoEncoder.finishedVideo;
  }

  it("shows the frames in order and holds the current picture", async () => {
    const editor = await createRecordingEditor();
    paintStrokes(editor, 10, RED);
    paintStrokes(editor, 10, GREEN);
    paintStrokes(editor, 1, BLUE);

    const { frames } = await recordVideo(editor);

    expect(frames.map(({ pixels }) => getCornerColor(pixels))).toEqual([
      ...Array(60).fill(RED),
      ...Array(60).fill(GREEN),
      ...Array(180).fill(BLUE),
    ]);
  });

  it("letterboxes a frame from before a rotation", async () => {
    const editor = await createRecordingEditor({ width: 128, height: 64 });
    paintStrokes(editor, 10, RED);
    await editCanvas(editor, { kind: "rotate" });

    const [{ pixels }] = (await recordVideo(editor)).frames;

    // At half scale, the frame covers rows 48 to 79 of the 64×128 video.
    const colors = [47, 48, 79, 80].map((row) => getCornerColor(pixels.subarray(row * 64 * 4)));
    expect(colors).toEqual([BLACK, RED, WHITE, BLACK]);
  });

  it("has 60 frames a second", async () => {
    const { frames } = await recordVideo(await createRecordingEditor());

    expect([frames[0].timestampUs, frames[240].timestampUs]).toEqual([0, 4_000_000]);
  });

  it.each([
    [
      { width: 101, height: 75 },
      { width: 100, height: 74 },
    ],
    [
      { width: 64, height: 1440 },
      { width: 64, height: 720 },
    ],
  ])("encodes a canvas of %j at %j", async (canvasSize, expectedSize) => {
    const { settings } = await recordVideo(await createRecordingEditor(canvasSize));

    expect(settings).toMatchObject(expectedSize);
  });

  it("releases the encoder when canceled", async () => {
    const videoEncoder = new FakeVideoEncoder();
    const options = { videoEncoder, signal: AbortSignal.abort() };

    await expect(recordVideo(await createRecordingEditor(), options)).rejects.toThrow(
      TaskCanceledError,
    );

    expect(videoEncoder).toMatchObject({ activeVideo: null, finishedVideo: null });
  });
});
