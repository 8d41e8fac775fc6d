import { isolateLayer } from "../artwork/revision";
import { renderCompositeRegion } from "../compositor/render-composite";
import { readImagePixels, renderImage } from "../graphics/images";
import { getCanvasRect } from "../tiles/tile-grid";

// Every function here returns premultiplied RGBA values.

function readRegionPixels(editor, revision, options) {
  const image = renderCompositeRegion(editor.tileCache, revision, options);
  const pixels = readImagePixels(editor.host.graphics, image);
  image.dispose();
  return pixels;
}

export function readCompositePixels(
  editor,
  rect = getCanvasRect(editor.store.getState().revision),
) {
  const { artwork, revision } = editor.store.getState();
  return readRegionPixels(editor, revision, { background: artwork.background, rect });
}

export function readCompositePixel(editor, x, y) {
  return [...readCompositePixels(editor, { x, y, width: 1, height: 1 })];
}

export function readLayerPixels(
  editor,
  layerId = editor.store.getState().activeLayerId,
  rect = getCanvasRect(editor.store.getState().revision),
) {
  const revision = isolateLayer(editor.store.getState().revision, layerId);
  return readRegionPixels(editor, revision, { background: "transparent", rect });
}

export function readLayerPixel(editor, x, y, layerId) {
  return [...readLayerPixels(editor, layerId, { x, y, width: 1, height: 1 })];
}

/** Returns the largest difference between corresponding channels of two equally long arrays. */
export function getMaxDifference(first, second) {
  if (first.length !== second.length) {
    throw new Error(`lengths must be equal, received ${first.length} and ${second.length}`);
  }
  let maxDifference = 0;
  for (let index = 0; index < first.length; index++) {
    maxDifference = Math.max(maxDifference, Math.abs(first[index] - second[index]));
  }
  return maxDifference;
}

export function getAlphaChannel(pixels) {
  return pixels.filter((_, index) => index % 4 === 3);
}

/** Draws one frame of the screen picture, after `transformCanvas`, into an image of `size`. */
export function readFramePixels(editor, view = {}) {
  const { size = editor.store.getState().revision, viewScale = 1, transformCanvas } = view;
  const picture = editor.screen.recordPicture(viewScale);
  const image = renderImage(editor.host.graphics, size, (canvas) => {
    transformCanvas?.(canvas);
    canvas.drawPicture(picture);
  });
  const pixels = readImagePixels(editor.host.graphics, image);
  image.dispose();
  picture.dispose();
  return pixels;
}

/** Like readFramePixels, once no compositing is pending. */
export function readScreenPixels(editor, view) {
  while (!editor.screen.isCurrent) editor.screen.recordPicture(1).dispose();
  return readFramePixels(editor, view);
}
