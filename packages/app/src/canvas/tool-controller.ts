import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import type { InputCommand, PointerSample } from "@filbert/engine/input/input-event";
import { TaskQueue } from "@filbert/engine/tasks/task-queue";
import { getPairCenter, measurePinch, type PointPair } from "@filbert/engine/view/pinch";
import {
  IDENTITY_VIEW,
  mapScreenAngleToCanvas,
  mapScreenToCanvas,
  type ViewTransform,
} from "@filbert/engine/view/view-transform";
import { createStore, type StoreApi } from "zustand";

import type { Services } from "../services/services";
import { dismissGestureHint } from "./canvas-preferences";
import { type CanvasSheet, closeSheet, useCanvasStore } from "./canvas-store";
import type { CanvasTool, ToolContext, ToolId, ToolPointer } from "./canvas-tool";
import { SheetDismissal } from "./sheet-dismissal";

type StrokeCommand = Extract<InputCommand, { type: `${string}Stroke` }>;

interface ToolControllerOptions {
  readonly editor: ArtworkEditor;
  readonly services: Services;
  readonly createTool: (toolId: ToolId, context: ToolContext) => CanvasTool;
  readonly onError: (error: unknown) => void;
}

interface ToolSelection {
  readonly toolId: ToolId;
  /** Equals `toolId`, except that under the eyedropper it is the tool to return to. */
  readonly mainToolId: ToolId;
  readonly tool: CanvasTool;
}

export function isBrushTool(toolId: ToolId) {
  return toolId === "paint" || toolId === "erase" || toolId === "smudge";
}

function createToolPointer(sample: PointerSample, view: ViewTransform): ToolPointer {
  return {
    ...sample,
    ...mapScreenToCanvas(view, sample),
    azimuthAngle: mapScreenAngleToCanvas(view, sample.azimuthAngle),
    screenPoint: { x: sample.x, y: sample.y },
    viewScale: view.scale,
  };
}

function mapPairToCanvas(view: ViewTransform, [first, second]: PointPair): PointPair {
  return [mapScreenToCanvas(view, first), mapScreenToCanvas(view, second)];
}

/**
 * Owns the selected tool. Every call is queued behind the previous one, so a stroke that starts
 * during a slow commit is painted afterward instead of being lost.
 */
export class ToolController {
  readonly store: StoreApi<ToolSelection>;
  /** Whether the tool is between `beginPointer` and the end or cancellation of that pointer. */
  readonly pointerDownStore = createStore(() => false);
  private readonly options: ToolControllerOptions;
  private readonly queue = new TaskQueue();
  private readonly sheetDismissal = new SheetDismissal();
  /** The view when the stroke began. A later one, as after a rotation, would make it jump. */
  private strokeView = IDENTITY_VIEW;
  private isPinchCaptured = false;

  constructor(options: ToolControllerOptions) {
    this.options = options;
    const tool = this.createTool("paint");
    this.store = createStore(() => ({ toolId: "paint", mainToolId: "paint", tool }));
  }

  /** Ends a stroke that is under way, commits the tool's pending work, then runs `action`. */
  runAfterCommit(action: () => void): void {
    this.enqueueTask(async () => {
      if (this.pointerDownStore.getState()) this.releasePointer("endPointer");
      this.releasePinch();
      await this.tool.commit?.();
    });
    this.enqueueTask(action);
  }

  /** Runs `action` when the stroke under way ends, or at once if there is none. */
  runAfterStroke(action: () => void): void {
    if (!this.pointerDownStore.getState()) return action();
    const unsubscribe = this.pointerDownStore.subscribe(() => {
      unsubscribe();
      action();
    });
  }

  selectTool(toolId: ToolId): void {
    this.runAfterCommit(() => {
      const previous = this.store.getState();
      if (toolId === previous.toolId) return;
      closeSheet();
      if (isBrushTool(toolId)) useCanvasStore.setState({ brushTool: toolId });
      this.store.setState({
        toolId,
        mainToolId: toolId === "eyedropper" ? previous.mainToolId : toolId,
        tool: this.createTool(toolId),
      });
      previous.tool.dispose?.();
    });
  }

  exitTool(): void {
    const { toolId, mainToolId } = this.store.getState();
    this.selectTool(toolId === "eyedropper" ? mainToolId : useCanvasStore.getState().brushTool);
  }

  openSheet(sheet: CanvasSheet): void {
    this.runAfterCommit(() => useCanvasStore.setState({ openSheet: sheet }));
  }

  undo(): void {
    this.runAfterCommit(() => {
      if (this.tool.pendingEditStore?.getState()) this.tool.discardPendingEdit?.();
      else this.options.editor.undo();
    });
  }

  redo(): void {
    this.runAfterCommit(() => this.options.editor.redo());
  }

  handleStrokeCommand(command: StrokeCommand, view: ViewTransform): void {
    this.enqueueTask(() => {
      if (command.type === "beginStroke") {
        this.strokeView = view;
        this.pointerDownStore.setState(true);
      }
      if (!this.pointerDownStore.getState()) return;
      this.sheetDismissal.trackCommand(command);
      const { tool, strokeView } = this;
      switch (command.type) {
        case "beginStroke":
          return tool.beginPointer?.(createToolPointer(command.sample, strokeView));
        case "extendStroke":
          return tool.movePointer?.(createToolPointer(command.sample, strokeView));
        case "holdStroke":
          return tool.holdPointer?.(
            createToolPointer(command.sample, strokeView),
            command.hasMoved,
          );
        case "endStroke":
          if (this.sheetDismissal.isClosingTap) return this.releasePointer("cancelPointer");
          dismissGestureHint();
          return this.releasePointer("endPointer");
        case "cancelStroke":
          return this.releasePointer("cancelPointer");
      }
    });
  }

  /** Offers a two-finger gesture to the tool, and calls `onDecline` if the view should have it. */
  beginPinch(start: PointPair, view: ViewTransform, onDecline: () => void): void {
    this.enqueueTask(() => {
      const center = mapScreenToCanvas(view, getPairCenter(start));
      this.isPinchCaptured = this.tool.beginPinch?.(center) ?? false;
      if (!this.isPinchCaptured) onDecline();
    });
  }

  updatePinch(start: PointPair, current: PointPair, view: ViewTransform): void {
    this.enqueueTask(() => {
      if (!this.isPinchCaptured) return;
      this.tool.updatePinch?.(
        measurePinch(mapPairToCanvas(view, start), mapPairToCanvas(view, current)),
      );
    });
  }

  endPinch(): void {
    this.enqueueTask(() => this.releasePinch());
  }

  /** Resolves once pending work is committed, after which the editor can be closed. */
  async dispose(): Promise<void> {
    await new Promise<void>((resolve) => this.runAfterCommit(resolve));
    this.tool.dispose?.();
  }

  private get tool(): CanvasTool {
    return this.store.getState().tool;
  }

  private createTool(toolId: ToolId): CanvasTool {
    return this.options.createTool(toolId, {
      editor: this.options.editor,
      services: this.options.services,
      selectTool: (nextToolId) => this.selectTool(nextToolId),
      exitTool: () => this.exitTool(),
    });
  }

  private enqueueTask(task: () => void | Promise<void>): void {
    this.queue.runTask(async () => task()).catch(this.options.onError);
  }

  private releasePointer(method: "endPointer" | "cancelPointer"): void {
    this.pointerDownStore.setState(false);
    this.tool[method]?.();
  }

  private releasePinch(): void {
    if (!this.isPinchCaptured) return;
    this.isPinchCaptured = false;
    this.tool.endPinch?.();
  }
}
