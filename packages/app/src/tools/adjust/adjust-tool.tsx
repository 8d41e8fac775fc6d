import { NEUTRAL_ADJUSTMENTS } from "@filbert/engine/adjustments/adjustments";

import type { CanvasTool, ToolContext } from "../../canvas/canvas-tool";
import { AdjustSession } from "./adjust-session";
import { AdjustSheet } from "./adjust-sheet";

/** Leaving the tool without Apply discards the preview, so `commit` only waits for a running Apply. */
export function createAdjustTool(context: ToolContext): CanvasTool {
  const session = new AdjustSession(context);
  return {
    commit: () => session.runner.waitUntilIdle(),
    pendingEditStore: session.pendingEditStore,
    discardPendingEdit: () => session.updateAdjustments(NEUTRAL_ADJUSTMENTS),
    dispose: () => session.dispose(),
    renderSheet: () => <AdjustSheet session={session} />,
  };
}
