import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import { createPaint } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { getRuntimeEffect } from "../graphics/runtime-effect";
import { processInSlices, type TaskOptions } from "../tasks/task";
import { getAllTileIndexes, getTileRect } from "../tiles/tile-grid";
import { createHueSaturationShader } from "./color-adjustments";

/** One pixel for each pair of channel differences from −255 to 255. */
const TABLE_SIZE = { width: 511, height: 511 };

const COLOR_GRID_SKSL = `
half4 main(float2 position) {
  float2 differences = (position - 255.5) / 255;
  float3 color = float3(differences.x, 0, differences.y);
  return half4(saturate(color - min(color.r, min(color.g, color.b))), 1);
}`;

/**
 * Returns a lookup table of every color rotated by `hue` degrees. Gray that is added to a color does
 * not affect its rotation, so two axes suffice: x is red − green, y is blue − green, and each color's
 * smallest channel is 0. The caller disposes the image.
 */
export async function renderHueTable(
  graphics: Graphics,
  hue: number,
  options: TaskOptions,
): Promise<SkImage> {
  const gridShader = getRuntimeEffect(graphics, COLOR_GRID_SKSL).makeShader([]);
  const shader = createHueSaturationShader(graphics, gridShader, { hue, saturation: 0 });
  const paint = createPaint(graphics);
  paint.setShader(shader);
  const surface = graphics.createSurface(TABLE_SIZE.width, TABLE_SIZE.height);
  const canvas = surface.getCanvas();
  try {
    await processInSlices(
      getAllTileIndexes(TABLE_SIZE),
      (tileIndex) => canvas.drawRect(getTileRect(TABLE_SIZE, tileIndex), paint),
      options,
    );
    return surface.makeImageSnapshot();
  } finally {
    for (const resource of [surface, paint, shader, gridShader]) resource?.dispose();
  }
}
