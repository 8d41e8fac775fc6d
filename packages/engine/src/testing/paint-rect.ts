import { clipCanvas } from "../graphics/drawing";
import { getTileIndexes } from "../tiles/tile-grid";

export function createRectSource(editor, rect, cssColor) {
  return {
    tileIndexes: new Set(getTileIndexes(editor.store.getState().revision, rect)),
    drawTile(canvas) {
      clipCanvas(canvas, rect);
      canvas.drawColor(editor.host.graphics.skia.Color(cssColor));
    },
  };
}

/** Describes painting `rect` on the active layer, inside the selection. */
export function createRectOperation(editor, rect, cssColor, overrides = {}) {
  const { activeLayerId, selection } = editor.store.getState();
  return {
    layerId: activeLayerId,
    source: createRectSource(editor, rect, cssColor),
    mode: "paint",
    opacity: 1,
    selection: selection?.mask ?? null,
    ...overrides,
  };
}

/** Commits the rectangle as one stroke. */
export function paintRect(editor, rect, cssColor, overrides = {}) {
  editor.commitStroke(createRectOperation(editor, rect, cssColor, overrides));
}
