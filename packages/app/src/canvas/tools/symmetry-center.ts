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

/**
 * Keeps the axes on the same part of the artwork through a crop, flip or rotation and its undo,
 * until the returned function is called.
 */
export function startSymmetryTracking(editor: ArtworkEditor): () => void {
  return editor.store.subscribe(({ revision }, { revision: previousRevision }) => {
    const { symmetry } = useCanvasStore.getState();
    if (symmetry === null || revision.basis === previousRevision.basis) return;
    const mapPoint = createRevisionMapping(previousRevision, revision);
    updateSymmetry({
      center: mapPoint(symmetry.center),
      mode: areAxesSwapped(mapPoint) ? TRANSPOSED_MODES[symmetry.mode] : symmetry.mode,
    });
  });
}
