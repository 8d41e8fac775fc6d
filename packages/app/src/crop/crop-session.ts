import { type CanvasEdit, getEditMapping, mapRect } from "@filbert/engine/crop/canvas-edit";
import { editCanvas } from "@filbert/engine/crop/edit-canvas";
import { areSizesEqual, type Rect, type Size, unionRects } from "@filbert/engine/geometry/rect";
import { getCanvasRect } from "@filbert/engine/tiles/tile-grid";
import { create, createStore, type StoreApi } from "zustand";

import type { ToolContext } from "../canvas/canvas-tool";
import { TaskRunner } from "../tools/task-runner";

interface CropState {
  readonly canvasSize: Size;
  /** The canvas that `applyCrop` makes, in the current canvas's coordinates. */
  readonly rect: Rect;
  readonly isRatioLocked: boolean;
}

/** The area that the view fits while cropping: the canvas and its pending extension. Null otherwise. */
export const useCropBounds = create<Rect | null>(() => null);

/** A crop is pending until it is applied. A flip or rotation is committed at once. */
export class CropSession {
  readonly runner = new TaskRunner();
  readonly store: StoreApi<CropState>;
  /** Whether the rectangle differs from the canvas. */
  readonly pendingEditStore = createStore(() => false);
  private readonly unsubscribe: () => void;

  constructor(private readonly context: ToolContext) {
    const rect = getCanvasRect(context.editor.store.getState().revision);
    this.store = createStore<CropState>(() => ({ canvasSize: rect, rect, isRatioLocked: false }));
    this.unsubscribe = context.editor.store.subscribe(({ revision }) => {
      if (areSizesEqual(revision, this.store.getState().canvasSize)) return;
      this.store.setState({ canvasSize: getCanvasRect(revision) });
      this.resetRect();
    });
    useCropBounds.setState(rect);
  }

  /** Leaves the view as it is, since refitting it would move the canvas under the pointer. */
  previewRect(rect: Rect): void {
    const { canvasSize } = this.store.getState();
    this.store.setState({ rect });
    this.pendingEditStore.setState(
      rect.x !== 0 || rect.y !== 0 || !areSizesEqual(rect, canvasSize),
    );
  }

  setRect(rect: Rect): void {
    this.previewRect(rect);
    useCropBounds.setState(unionRects(rect, getCanvasRect(this.store.getState().canvasSize)));
  }

  resetRect(): void {
    this.setRect(getCanvasRect(this.store.getState().canvasSize));
  }

  /** The pending rectangle turns with the canvas, so that it frames the same pixels. */
  reorientCanvas(kind: Exclude<CanvasEdit["kind"], "crop">): Promise<void> {
    return this.runner.runTask(async (options) => {
      const { canvasSize, rect } = this.store.getState();
      await editCanvas(this.context.editor, { kind }, options);
      this.setRect(mapRect(getEditMapping(canvasSize, { kind }), rect));
    });
  }

  /** Leaves the tool, unless the crop fails or is canceled. */
  applyCrop(): Promise<void> {
    return this.runner.runTask(async (options) => {
      const { rect } = this.store.getState();
      if (this.pendingEditStore.getState()) {
        await editCanvas(this.context.editor, { kind: "crop", rect }, options);
        this.resetRect();
      }
      this.context.exitTool();
    });
  }

  dispose(): void {
    this.unsubscribe();
    useCropBounds.setState(null);
  }
}
