import {
  applyAdjustments,
  drawAdjustmentPreview,
  loadAdjustableContent,
} from "@filbert/engine/adjustments/adjust-layer";
import { isNeutral, NEUTRAL_ADJUSTMENTS } from "@filbert/engine/adjustments/adjustments";

import type { CanvasTool, ToolContext } from "../../canvas/canvas-tool";
import { PreviewSession } from "../preview-session";
import { AdjustSheet } from "./adjust-sheet";

/** Leaving the tool without Apply discards the preview, so `commit` only waits for a running Apply. */
export function createAdjustTool(context: ToolContext): CanvasTool {
  const session = new PreviewSession(context, {
    initialSettings: NEUTRAL_ADJUSTMENTS,
    isNeutral,
    loadContent: loadAdjustableContent,
    drawPreview: drawAdjustmentPreview,
    applyFilter: applyAdjustments,
  });
  return {
    commit: () => session.runner.waitUntilIdle(),
    pendingEditStore: session.pendingEditStore,
    discardPendingEdit: () => session.updateSettings(NEUTRAL_ADJUSTMENTS),
    dispose: () => session.dispose(),
    renderSheet: () => <AdjustSheet session={session} />,
  };
}
