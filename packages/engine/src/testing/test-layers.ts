import { TileMode } from "@shopify/react-native-skia/lib/module/skia/types";

import { createLayer } from "../artwork/revision";
import { insertLayer, updateLayer } from "../layers/layer-commands";
import { buildBitmap } from "../tiles/build-bitmap";
import { getTileIndexes } from "../tiles/tile-grid";
import { createRectOperation, createRectSource } from "./paint-rect";

/** Adds a layer above the active one, whose name is also its id, and makes it active. */
export function addLayer(editor, name, properties = {}) {
  const { revision, activeLayerId: layerId } = editor.store.getState();
  const layer = createLayer({ id: name, name, ...properties });
  editor.commit(insertLayer(revision, layer, { side: "above", layerId }));
}

export function updateActiveLayer(editor, changes, commitOptions) {
  const { revision, activeLayerId } = editor.store.getState();
  editor.commit(updateLayer(revision, activeLayerId, changes), commitOptions);
}

export function createRectMask(editor, rect, coverage = 1) {
  const source = createRectSource(editor, rect, `rgba(255, 255, 255, ${coverage})`);
  return buildBitmap(editor.tileCache, editor.store.getState().revision, source);
}

/** Describes painting a disc that fades from `cssColor` at its center to transparent at its edge. */
export function createSoftDiscOperation(editor, { x, y, radius }, cssColor, overrides = {}) {
  const { skia } = editor.host.graphics;
  const rect = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
  const color = skia.Color(cssColor);
  const colors = [color, Float32Array.of(color[0], color[1], color[2], 0)];
  const paint = skia.Paint();
  paint.setShader(skia.Shader.MakeRadialGradient({ x, y }, radius, colors, null, TileMode.Clamp));
  const source = {
    tileIndexes: new Set(getTileIndexes(editor.store.getState().revision, rect)),
    drawTile: (canvas) => canvas.drawRect(rect, paint),
  };
  return createRectOperation(editor, rect, cssColor, { source, ...overrides });
}

export function paintSoftDisc(editor, disc, cssColor, overrides) {
  editor.commitStroke(createSoftDiscOperation(editor, disc, cssColor, overrides));
}

/** Covers the canvas with black vertical lines, one pixel wide and `period` pixels apart. */
export function paintStripes(editor, period) {
  const { width, height } = editor.store.getState().revision;
  const rect = { x: 0, y: 0, width, height };
  const paint = editor.host.graphics.skia.Paint();
  const source = {
    tileIndexes: new Set(getTileIndexes(rect, rect)),
    drawTile(canvas) {
      for (let x = 0; x < width; x += period) canvas.drawRect({ x, y: 0, width: 1, height }, paint);
    },
  };
  editor.commitStroke(createRectOperation(editor, rect, "black", { source }));
}
