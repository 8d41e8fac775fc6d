import { getLayer } from "../artwork/revision";
import type { ArtworkEditor } from "../editor/artwork-editor";
import type { Point } from "../geometry/point";
import type { PointerSample } from "../input/input-event";
import type { PaintMode, PaintOperation } from "../paint/paint-operation";
import { Stroke } from "./stroke";
import type { StrokeOptions } from "./stroke-options";

function getPaintMode({ tool, brush }: StrokeOptions): PaintMode {
  if (tool === "smudge") return "replace";
  return tool === "erase" ? "erase" : brush.mixing;
}

/** A stroke on the active layer, inside the selection. It ends with `finish` or `cancel`. */
export class EditorStroke {
  private readonly stroke: Stroke;
  private operation: PaintOperation;

  constructor(
    private readonly editor: ArtworkEditor,
    options: StrokeOptions,
  ) {
    const { tileCache } = editor;
    const { revision, activeLayerId, selection } = editor.store.getState();
    const { bitmap } = getLayer(revision, activeLayerId);
    function getTileImage(tileIndex: number) {
      const tile = bitmap.get(tileIndex);
      return tile === undefined ? null : tileCache.getImage(tile);
    }
    this.stroke = new Stroke(
      { graphics: tileCache.graphics, size: revision, getTileImage },
      options,
    );
    this.operation = {
      layerId: activeLayerId,
      source: this.stroke.buffer,
      mode: getPaintMode(options),
      // Smudge applies its strength to each dab.
      opacity: options.tool === "smudge" ? 1 : options.opacity,
      selection: selection?.mask ?? null,
    };
  }

  /** Sample positions are in canvas pixels. */
  addSamples(samples: readonly PointerSample[]): void {
    this.stroke.addSamples(samples);
    this.updatePreview();
  }

  /** Replaces the stroke with an untapered polyline of even width. Later samples are ignored. */
  replaceWithPolyline(vertices: readonly Point[]): void {
    this.stroke.replaceWithPolyline(vertices);
    this.updatePreview();
  }

  /** Commits the stroke as one undo step. */
  finish(): void {
    try {
      this.stroke.finish();
      this.updatePreview();
      this.editor.commitStroke(this.operation);
    } finally {
      this.cancel();
    }
  }

  cancel(): void {
    this.editor.clearPreview();
    this.stroke.dispose();
  }

  private updatePreview(): void {
    const { buffer } = this.stroke;
    if (this.operation.source !== buffer) {
      this.editor.clearPreview();
      this.operation = { ...this.operation, source: buffer };
    }
    for (const rect of buffer.takeDirtyRects()) this.editor.previewPaint(this.operation, rect);
  }
}
