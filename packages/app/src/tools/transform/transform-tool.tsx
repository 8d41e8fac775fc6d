import type { Point } from "@filbert/engine/geometry/point";
import type { Placement } from "@filbert/engine/transform/placement";
import { dragHandle, pinchPlacement } from "@filbert/engine/transform/transform-gestures";
import {
  findHandle,
  isInsideBox,
  type TransformHandle,
} from "@filbert/engine/transform/transform-handles";
import { makeMutable } from "react-native-reanimated";

import type { CanvasTool, ToolContext } from "../../canvas/canvas-tool";
import { useOutlineStore } from "../lasso/selection-outline";
import { TransformBar } from "./transform-bar";
import { TransformBox } from "./transform-box";
import { TransformSession } from "./transform-session";

interface Drag {
  readonly handle: TransformHandle;
  readonly start: Point;
  readonly startPlacement: Placement;
}

/** Moves, scales, stretches and rotates the selected pixels, or the whole layer. */
export function createTransformTool(context: ToolContext): CanvasTool {
  const session = new TransformSession(context);
  const sharedPlacement = makeMutable<Placement | null>(null);
  let drag: Drag | null = null;
  let pinchStartPlacement: Placement | null = null;

  session.placementStore.subscribe((placement) => sharedPlacement.set(placement));
  useOutlineStore.setState({ isHidden: true });

  function exitTransform(): void {
    if (context.editor.store.getState().selection === null) context.exitTool();
    else context.selectTool("lasso");
  }

  return {
    beginPointer(start) {
      const startPlacement = session.placementStore.getState();
      drag = startPlacement && {
        start,
        startPlacement,
        handle: findHandle(startPlacement, start, start.viewScale),
      };
    },
    movePointer(pointer) {
      if (drag === null) return;
      const { startPlacement, handle, start } = drag;
      session.updatePlacement(() => dragHandle(startPlacement, handle, start, pointer));
    },
    cancelPointer: () => session.updatePlacement((placement) => drag?.startPlacement ?? placement),
    beginPinch(center) {
      pinchStartPlacement = session.placementStore.getState();
      return pinchStartPlacement !== null && isInsideBox(pinchStartPlacement, center);
    },
    updatePinch: (pinch) =>
      session.updatePlacement((placement) =>
        pinchPlacement(pinchStartPlacement ?? placement, pinch),
      ),
    commit: () => session.commitPlacement(),
    pendingEditStore: session.pendingEditStore,
    discardPendingEdit: () => session.resetPlacement(),
    dispose() {
      session.dispose();
      useOutlineStore.setState({ isHidden: false });
    },
    renderOverlay: (view) => <TransformBox placement={sharedPlacement} view={view} />,
    renderBar: () => <TransformBar session={session} onExit={exitTransform} />,
  };
}
