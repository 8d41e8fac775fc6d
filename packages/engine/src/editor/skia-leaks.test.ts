import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { FakeVideoEncoder } from "@filbert/dev/fakes/output/video-encoder";
import { createStrokeOptions, createStylusSamples } from "@filbert/dev/samples/strokes";
import { expect, it } from "vitest";

import { applyAdjustments, loadAdjustableContent } from "../adjustments/adjust-layer";
import { NEUTRAL_ADJUSTMENTS } from "../adjustments/adjustments";
import { addPaintedArtwork } from "../backup/testing/test-gallery";
import { BRUSH_PRESETS } from "../brush/brush-catalog";
import { EditorStroke } from "../brush/editor-stroke";
import { editCanvas } from "../crop/edit-canvas";
import { encodeArtworkPng } from "../export/export-image";
import { encodePsd } from "../formats/psd-writer";
import { getEditTarget } from "../selection/edit-target";
import { paintRect } from "../testing/paint-rect";
import { readScreenPixels } from "../testing/pixels";
import { countLiveSkiaObjects, trackGraphics } from "../testing/skia-object-tracker";
import { copyTestHost, createTestHost } from "../testing/test-editor";
import { exportVideo } from "../timelapse/export-video";
import { openTimelapse } from "../timelapse/timelapse";
import { closeArtworkEditor, openArtworkEditor } from "./open-editors";

const graphics = await loadGraphics();
trackGraphics(graphics);
const originalHost = createTestHost(graphics);
const artworkId = await addPaintedArtwork(originalHost, "Harbor");

async function runSession(runOperation) {
  const editor = await openArtworkEditor(copyTestHost(originalHost), artworkId);
  await runOperation(editor);
  readScreenPixels(editor);
  await closeArtworkEditor(editor);
}

function drawStroke(editor, options) {
  const stroke = new EditorStroke(editor, createStrokeOptions({ size: 12, ...options }));
  stroke.addSamples(createStylusSamples(4, (fraction) => ({ x: 10 + 30 * fraction, y: 30 })));
  readScreenPixels(editor);
  stroke.finish();
}

async function adjustLayer(editor) {
  const content = await loadAdjustableContent(editor.tileCache, getEditTarget(editor));
  const adjustments = { ...NEUTRAL_ADJUSTMENTS, hue: 40, blurRadius: 3 };
  editor.commit(await applyAdjustments(editor.tileCache, content, adjustments));
  content.image.dispose();
}

async function exportTimelapse(editor) {
  const options = { graphics, videoEncoder: new FakeVideoEncoder(), uri: "video.mp4" };
  await exportVideo(await openTimelapse(editor), options);
}

async function paintOnFullDisk(editor) {
  editor.host.fileStore.isFull = true;
  paintRect(editor, { x: 0, y: 0, width: 8, height: 8 }, "red");
  await editor.flush();
  editor.host.fileStore.isFull = false;
}

it("the tracker counts an object that is not disposed", () => {
  const { Paint: previousCount = 0 } = countLiveSkiaObjects();

  graphics.skia.Paint().copy().dispose();

  expect(countLiveSkiaObjects().Paint).toBe(previousCount + 1);
});

it.each([
  ...BRUSH_PRESETS.map((brush) => [
    `a stroke of ${brush.id}`,
    (editor) => drawStroke(editor, { brush }),
  ]),
  ["an adjustment", adjustLayer],
  ["a rotation of the canvas", (editor) => editCanvas(editor, { kind: "rotate" })],
  ["a PNG export", (editor) => encodeArtworkPng(editor, { maxSide: 20, isTransparent: false })],
  [
    "a PSD export",
    ({ tileCache, store }) =>
      encodePsd(tileCache, store.getState().revision, {
        background: "white",
        backgroundName: "Background",
        artworkBackground: "transparent",
      }),
  ],
  ["a video export", exportTimelapse],
  ["a failed save", paintOnFullDisk],
])("%s leaves no Skia object after closing", async (_name, runOperation) => {
  // The first session fills the caches that artworks share.
  await runSession(runOperation);
  const expectedCounts = countLiveSkiaObjects();

  await runSession(runOperation);

  expect(countLiveSkiaObjects()).toEqual(expectedCounts);
});
