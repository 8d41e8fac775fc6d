import { createRevisionMapping } from "@filbert/engine/artwork/canvas-basis";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { areAxesSwapped, type Point } from "@filbert/engine/geometry/point";
import { clampValue } from "@filbert/engine/geometry/scalar";

import { updateSymmetry, useCanvasStore } from "../canvas-store";

/** Reflection maps pixels onto pixels only across an axis at a multiple of half a pixel. */
function snapAxisPosition(position: number, canvasLength: number): number {
  return Math.round(clampValue(position, 0, canvasLength) * 2) / 2;
}

export function getCanvasCenter(editor: ArtworkEditor): Point {
  const { width, height } = editor.store.getState().revision;
  return { x: width / 2, y: height / 2 };
}

/** Moves the center to the position on the canvas that is nearest to the given one. */
export function moveSymmetryCenter(editor: ArtworkEditor, { x, y }: Point): void {
  const { width, height } = editor.store.getState().revision;
  updateSymmetry({ center: { x: snapAxisPosition(x, width), y: snapAxisPosition(y, height) } });
}

const TRANSPOSED_MODES = {
  vertical: "horizontal",
  horizontal: "vertical",
  both: "both",
  radial: "radial",
} as const;

/** An axis at or beyond an edge of the canvas would mirror every stroke out of view. */
function recenterAxis(position: number, canvasLength: number): number {
  return position > 0 && position < canvasLength ? position : canvasLength / 2;
}

/**
 * Keeps the axes on the same part of the artwork through a crop, flip or rotation and its undo,
 * until the returned function is called. An axis that is cropped away moves to the canvas's center.
 */
export function startSymmetryTracking(editor: ArtworkEditor): () => void {
  // The position of each center before recentering, which an undo of the crop maps back.
  const artworkPositions = new WeakMap<Point, Point>();
  return editor.store.subscribe(({ revision }, { revision: previousRevision }) => {
    const { symmetry } = useCanvasStore.getState();
    if (symmetry === null || revision.basis === previousRevision.basis) return;
    const mapPoint = createRevisionMapping(previousRevision, revision);
    const position = mapPoint(artworkPositions.get(symmetry.center) ?? symmetry.center);
    const center = {
      x: recenterAxis(position.x, revision.width),
      y: recenterAxis(position.y, revision.height),
    };
    artworkPositions.set(center, position);
    updateSymmetry({
      center,
      mode: areAxesSwapped(mapPoint) ? TRANSPOSED_MODES[symmetry.mode] : symmetry.mode,
    });
  });
}
