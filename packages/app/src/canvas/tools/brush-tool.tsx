import { isLayerHidden } from "@filbert/engine/artwork/revision";
import { EditorStroke } from "@filbert/engine/brush/editor-stroke";
import { getVisibleGuide } from "@filbert/engine/guides/guide-commands";
import { StrokeSnapper } from "@filbert/engine/guides/stroke-snapper";
import { t } from "i18next";
import { createStore, type StoreApi, useStore } from "zustand";

import { useCanvasPreferences } from "../canvas-preferences";
import type { CanvasTool, ToolContext, ToolPointer } from "../canvas-tool";
import { HintBar } from "../controls/hint-bar";
import { createFrameTask } from "../frame-task";
import { checkLayerVisible } from "../layer-visibility";
import { dragSnappedShape, type SnappedShape, snapShape } from "./snapped-shape";
import { getStrokeOptions } from "./stroke-options";

function ShapeHint({ shapeStore }: { readonly shapeStore: StoreApi<SnappedShape | null> }) {
  const kind = useStore(shapeStore, (shape) => shape?.kind);
  if (kind === undefined) return null;
  return <HintBar message={t("canvas.shapes.resizeHint", { shape: t(`canvas.shapes.${kind}`) })} />;
}

/**
 * Paints, erases or smudges. The stroke follows a drawing guide that has snapping on, and otherwise
 * snaps to a shape when the pointer holds at its end.
 */
export function createBrushTool({ editor, services }: ToolContext): CanvasTool {
  const shapeStore = createStore<SnappedShape | null>(() => null);
  let stroke: EditorStroke | null = null;
  let guideSnapper: StrokeSnapper | null = null;
  let pointers: ToolPointer[] = [];

  function extendStroke(pointer: ToolPointer): void {
    pointers.push(pointer);
    const snapper = guideSnapper;
    if (snapper?.updateDirection(pointer)) {
      stroke?.cancel();
      stroke = new EditorStroke(editor, getStrokeOptions(pointer.viewScale));
      stroke.addSamples(pointers.map((sample) => snapper.snapSample(sample)));
    } else {
      stroke?.addSamples([snapper?.snapSample(pointer) ?? pointer]);
    }
  }

  function paintShape(): void {
    const shape = shapeStore.getState();
    if (shape !== null) stroke?.replaceWithPolyline(shape.outline);
  }
  const repaintTask = createFrameTask(paintShape);

  function resetStroke(): void {
    repaintTask.cancel();
    shapeStore.setState(null);
    stroke = null;
    guideSnapper = null;
    pointers = [];
  }

  return {
    beginPointer(pointer) {
      const { artwork, revision, activeLayerId } = editor.store.getState();
      if (isLayerHidden(revision, activeLayerId)) return;
      const guide = getVisibleGuide(revision);
      guideSnapper =
        guide !== null && artwork.isGuideSnapEnabled
          ? new StrokeSnapper(guide, pointer, pointer.viewScale)
          : null;
      stroke = new EditorStroke(editor, getStrokeOptions(pointer.viewScale));
      pointers = [pointer];
      stroke.addSamples([pointer]);
    },
    movePointer(pointer) {
      const shape = shapeStore.getState();
      if (shape === null) return extendStroke(pointer);
      const draggedShape = dragSnappedShape(shape, pointer);
      if (draggedShape === shape) return;
      shapeStore.setState(draggedShape);
      repaintTask.schedule();
    },
    holdPointer(pointer, hasMoved) {
      const canSnap =
        hasMoved && guideSnapper === null && useCanvasPreferences.getState().isShapeSnapEnabled;
      if (!canSnap || stroke === null || shapeStore.getState() !== null) return;
      const shape = snapShape(pointers, pointer);
      if (shape === null) return;
      shapeStore.setState(shape);
      paintShape();
      services.haptics.playTick();
    },
    endPointer() {
      // The notice waits for the lift, because the first finger of a pinch also begins a stroke.
      if (stroke === null) checkLayerVisible(editor);
      try {
        repaintTask.flush();
        stroke?.finish();
      } finally {
        resetStroke();
      }
    },
    cancelPointer() {
      stroke?.cancel();
      resetStroke();
    },
    renderBar: () => <ShapeHint shapeStore={shapeStore} />,
  };
}
