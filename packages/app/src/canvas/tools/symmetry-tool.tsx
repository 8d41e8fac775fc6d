import { updateSymmetry, useCanvasStore } from "../canvas-store";
import type { CanvasTool, ToolContext } from "../canvas-tool";
import { addDragHandles, type DragHandle } from "./drag-handles";
import { SymmetryBar } from "./symmetry-bar";
import { getCanvasCenter, moveSymmetryCenter } from "./symmetry-center";
import { SymmetryCenterHandle } from "./symmetry-guides";

const DEFAULT_SEGMENT_COUNT = 6;

/** Turns symmetry on and edits it. A drag moves the center handle, or else goes to `brushTool`. */
export function createSymmetryTool(
  { editor, exitTool }: ToolContext,
  brushTool: CanvasTool,
): CanvasTool {
  const symmetry = useCanvasStore.getState().symmetry ?? {
    mode: "vertical",
    center: getCanvasCenter(editor),
    segmentCount: DEFAULT_SEGMENT_COUNT,
  };
  useCanvasStore.setState({ symmetry });

  function createCenterHandle(): DragHandle {
    const center = useCanvasStore.getState().symmetry?.center ?? getCanvasCenter(editor);
    return {
      position: center,
      moveDrag: ({ x, y }) => moveSymmetryCenter(editor, { x: center.x + x, y: center.y + y }),
      cancelDrag: () => updateSymmetry({ center }),
    };
  }

  return {
    ...addDragHandles(brushTool, () => [createCenterHandle()]),
    renderOverlay: (view) => (
      <>
        <SymmetryCenterHandle view={view} />
        {brushTool.renderOverlay?.(view)}
      </>
    ),
    renderBar: () => (
      <>
        {brushTool.renderBar?.()}
        <SymmetryBar
          onRecenter={() => updateSymmetry({ center: getCanvasCenter(editor) })}
          onClose={exitTool}
        />
      </>
    ),
  };
}
