import type { BrushTool } from "@filbert/engine/brush/stroke-options";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import type { Point } from "@filbert/engine/geometry/point";
import type { PointerSample } from "@filbert/engine/input/input-event";
import type { Pinch } from "@filbert/engine/view/pinch";
import type { ViewTransform } from "@filbert/engine/view/view-transform";
import type { ReactNode } from "react";
import type { SharedValue } from "react-native-reanimated";
import type { StoreApi } from "zustand";

import type { Services } from "../services/services";

export type ToolId =
  | BrushTool
  | "fill"
  | "lasso"
  | "transform"
  | "adjust"
  | "crop"
  | "extractLines"
  | "autoFlat"
  | "eyedropper"
  | "symmetry"
  | "guides";

export interface ToolContext {
  readonly editor: ArtworkEditor;
  readonly services: Services;
  selectTool(toolId: ToolId): void;
  /** Returns to the last brush tool, or from the eyedropper to the tool before it. */
  exitTool(): void;
}

/** A sample whose position and azimuth are on the canvas. It can lie outside the canvas bounds. */
export interface ToolPointer extends PointerSample {
  readonly screenPoint: Point;
  /** Screen points per canvas pixel. */
  readonly viewScale: number;
}

/** What the canvas asks of the selected tool. One instance lives from selection to deselection. */
export interface CanvasTool {
  beginPointer?(pointer: ToolPointer): void;
  movePointer?(pointer: ToolPointer): void;
  /** The pointer has been still for 500 ms. `hasMoved` is false if it was still from touch-down. */
  holdPointer?(pointer: ToolPointer, hasMoved: boolean): void;
  endPointer?(): void;
  /** The pointer was a palm or the start of a gesture: revert everything since `beginPointer`. */
  cancelPointer?(): void;
  /** Returns true to receive the two-finger gesture that starts at `center` instead of the view. */
  beginPinch?(center: Point): boolean;
  /** `pinch` is in canvas coordinates and relative to the start of the gesture. */
  updatePinch?(pinch: Pinch): void;
  endPinch?(): void;
  /**
   * Turns pending work into an undo step. It runs before a change of tool, undo, redo, opening a
   * sheet, leaving the screen and leaving the foreground, and the tool can be used again after it.
   */
  commit?(): void | Promise<void>;
  /** Whether the tool shows a change that is not in the history yet, which enables Undo. */
  readonly pendingEditStore?: StoreApi<boolean>;
  /** Reverts a change that is still pending after `commit`. Undo calls it instead of the history. */
  discardPendingEdit?(): void;
  /** Releases resources after the last `commit`. */
  dispose?(): void;
  /** Returns Skia elements in canvas coordinates. They have no access to React context. */
  renderOverlay?(view: SharedValue<ViewTransform>): ReactNode;
  /** Returns the contextual bar, which the canvas shows above the toolbar. */
  renderBar?(): ReactNode;
  /** Returns a `Sheet`, which the canvas shows over all its controls. */
  renderSheet?(): ReactNode;
}
