import { canvasSideSchema, MAX_CANVAS_SIDE, MIN_CANVAS_SIDE } from "../artwork/artwork";
import { remapRevision } from "../artwork/canvas-basis";
import type { Layer, Revision } from "../artwork/revision";
import type { ArtworkEditor } from "../editor/artwork-editor";
import type { Rect } from "../geometry/rect";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";
import type { Bitmap } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { type CanvasEdit, getEditedSize, getEditMapping, mapPoint } from "./canvas-edit";
import { mapBitmap } from "./map-bitmap";

function validateCropRect({ x, y, width, height }: Rect): void {
  if (!Number.isInteger(x) || !Number.isInteger(y)) {
    throw new RangeError(`rect origin must be integers, received ${x}, ${y}`);
  }
  if (![width, height].every((side) => canvasSideSchema.safeParse(side).success)) {
    throw new RangeError(
      `rect sides must be integers from ${MIN_CANVAS_SIDE} to ${MAX_CANVAS_SIDE}, received ${width}×${height}`,
    );
  }
}

async function applyCanvasEdit(
  tileCache: TileCache,
  revision: Revision,
  edit: CanvasEdit,
  options: TaskOptions,
): Promise<Revision> {
  const mapping = getEditMapping(revision, edit);
  const targetSize = getEditedSize(revision, edit);
  const bitmapMapping = { ...mapping, sourceSize: revision, targetSize };
  const layerCount = revision.layers.length;
  // Duplicated layers keep sharing one bitmap.
  const mappedBitmaps = new Map<Bitmap, Bitmap>();
  const layers: Layer[] = [];
  for (const [index, layer] of revision.layers.entries()) {
    const layerOptions = getSubtaskOptions(options, index / layerCount, (index + 1) / layerCount);
    const bitmap =
      mappedBitmaps.get(layer.bitmap) ??
      (await mapBitmap(tileCache, layer.bitmap, bitmapMapping, layerOptions));
    mappedBitmaps.set(layer.bitmap, bitmap);
    layers.push({ ...layer, bitmap });
  }
  return { ...remapRevision(revision, (point) => mapPoint(mapping, point)), ...targetSize, layers };
}

/** Applies `edit` to every layer, hidden and locked ones included, and deselects, as one undo step. */
export async function editCanvas(
  editor: ArtworkEditor,
  edit: CanvasEdit,
  options: TaskOptions = {},
): Promise<void> {
  if (edit.kind === "crop") validateCropRect(edit.rect);
  await editor.runEdit((revision) => applyCanvasEdit(editor.tileCache, revision, edit, options), {
    selection: null,
  });
}
