import { PaintStyle } from "@shopify/react-native-skia/lib/module/skia/types";

import { paintRect } from "../../testing/paint-rect";
import { getAllTileIndexes, getCanvasRect } from "../../tiles/tile-grid";

/** Paints an antialiased disc, or a ring when `lineWidth` is given. */
export function paintCircle(editor, { x, y, radius, lineWidth }, cssColor) {
  const { skia } = editor.host.graphics;
  const { revision } = editor.store.getState();
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(skia.Color(cssColor));
  paint.setStyle(lineWidth ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(lineWidth ?? 0);
  const source = {
    tileIndexes: new Set(getAllTileIndexes(revision)),
    drawTile: (canvas) => canvas.drawCircle(x, y, radius, paint),
  };
  paintRect(editor, getCanvasRect(revision), cssColor, { source });
  paint.dispose();
}
