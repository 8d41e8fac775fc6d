import type { SkImage, SkSurface } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Rect, Size } from "../geometry/rect";
import { reduceImage, sampleImage } from "../graphics/downscale";
import { copyImage } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { processInSlices, type TaskOptions } from "../tasks/task";
import { getClippedTileRect, getTileIndexes } from "../tiles/tile-grid";

/** How far a bilinear sample reads from its position, in source pixels. */
const FILTER_RADIUS = 1;

/**
 * Scales successive versions of an image to a size at least half as large, redoing only the blocks
 * that changed. Each pixel averages 2×2 bilinear samples, because one can fall beside a thin line.
 */
export class Resampler {
  private readonly surface: SkSurface;
  private readonly sampleGrid: Size;
  private readonly scaleX: number;
  private readonly scaleY: number;
  private readonly staleBlockIndexes = new Set<number>();

  /** `sourceSize` can be fractional, and the images are that size rounded up. */
  constructor(
    private readonly graphics: Graphics,
    sourceSize: Size,
    outputSize: Size,
  ) {
    this.surface = graphics.createSurface(outputSize.width, outputSize.height);
    this.sampleGrid = { width: outputSize.width * 2, height: outputSize.height * 2 };
    this.scaleX = this.sampleGrid.width / sourceSize.width;
    this.scaleY = this.sampleGrid.height / sourceSize.height;
  }

  /** Marks a part of the source as changed. */
  invalidateRect({ x, y, width, height }: Rect): void {
    const blockIndexes = getTileIndexes(this.sampleGrid, {
      x: (x - FILTER_RADIUS) * this.scaleX,
      y: (y - FILTER_RADIUS) * this.scaleY,
      width: (width + 2 * FILTER_RADIUS) * this.scaleX,
      height: (height + 2 * FILTER_RADIUS) * this.scaleY,
    });
    for (const blockIndex of blockIndexes) this.staleBlockIndexes.add(blockIndex);
  }

  /** The caller disposes `source` and the result. */
  async resampleImage(source: SkImage, task: TaskOptions): Promise<SkImage> {
    const blockIndexes = [...this.staleBlockIndexes];
    await processInSlices(blockIndexes, (index) => this.resampleBlock(source, index), task);
    return this.surface.makeImageSnapshot();
  }

  dispose(): void {
    this.surface.dispose();
  }

  private resampleBlock(source: SkImage, blockIndex: number): void {
    const { graphics } = this;
    const scaledSize = {
      width: source.width() * this.scaleX,
      height: source.height() * this.scaleY,
    };
    const rect = getClippedTileRect(this.sampleGrid, blockIndex);
    const block = reduceImage(graphics, sampleImage(graphics, source, scaledSize, rect), 2);
    copyImage(graphics, this.surface.getCanvas(), block, { x: rect.x / 2, y: rect.y / 2 });
    block.dispose();
    this.staleBlockIndexes.delete(blockIndex);
  }
}
