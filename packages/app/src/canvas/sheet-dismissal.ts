import { getDistance, type Point } from "@filbert/engine/geometry/point";
import type { InputCommand } from "@filbert/engine/input/input-event";
import { TAP_SLOP_PT } from "@filbert/engine/input/stroke-tracker";

import { closeSheet, useCanvasStore } from "./canvas-store";

/** Closes an open sheet when a stroke begins beside it. */
export class SheetDismissal {
  private tapPoint: Point | null = null;

  /** Whether the current stroke is only a tap that closed a sheet, which must not paint. */
  get isClosingTap(): boolean {
    return this.tapPoint !== null;
  }

  trackCommand(command: InputCommand): void {
    if (command.type === "beginStroke") {
      const isSheetOpen = useCanvasStore.getState().openSheet !== null;
      this.tapPoint = isSheetOpen ? command.sample : null;
      if (isSheetOpen) closeSheet();
    } else if (command.type === "holdStroke") {
      this.tapPoint = null;
    } else if (command.type === "extendStroke" && this.tapPoint !== null) {
      if (getDistance(this.tapPoint, command.sample) >= TAP_SLOP_PT) this.tapPoint = null;
    }
  }
}
