import { createLayer, type Layer } from "../../artwork/revision";
import { compositeTile } from "../../compositor/composite-layers";
import type { Rect } from "../../geometry/rect";
import { clipCanvas } from "../../graphics/drawing";
import { createBitmapSource } from "../../paint/tile-sources";
import { getSubtaskOptions, type TaskOptions, yieldToEventLoop } from "../../tasks/task";
import { buildBitmapInSlices } from "../../tiles/build-bitmap";
import type { Bitmap } from "../../tiles/tile";
import type { TileCache } from "../../tiles/tile-cache";
import { getTileIndexes, getTileRect } from "../../tiles/tile-grid";
import type { TileSource } from "../../tiles/tile-source";
import { createFillPainter } from "./fills";
import { createMaskPainter } from "./masks";
import type { PsdImportPlan } from "./plan-import";
import type { PlannedGroup, PlannedLayer } from "./planned-layer";
import { type Painter, RasterPainter } from "./raster-painter";

/** Decodes planned layers into tiles, one layer at a time. */
export class LayerDecoder {
  private readonly scaleX: number;
  private readonly scaleY: number;

  constructor(
    private readonly tileCache: TileCache,
    private readonly plan: PsdImportPlan,
    private readonly createId: () => string,
  ) {
    this.scaleX = plan.imageRect.width / plan.documentSize.width;
    this.scaleY = plan.imageRect.height / plan.documentSize.height;
  }

  async decodeLayers(plannedLayers: readonly PlannedLayer[], task: TaskOptions): Promise<Layer[]> {
    const layers: Layer[] = [];
    for (const [plannedLayer, subtask] of splitTask(task, plannedLayers, countSources)) {
      const { content: _content, masks: _masks, ...properties } = plannedLayer;
      // Each layer starts a new time slice, so many small ones would otherwise never yield.
      await yieldToEventLoop();
      const bitmap = await this.decodeBitmap(plannedLayer, subtask);
      layers.push({ ...properties, id: this.createId(), bitmap });
    }
    return layers;
  }

  private async decodeBitmap({ content, masks }: PlannedLayer, task: TaskOptions): Promise<Bitmap> {
    const { graphics } = this.tileCache;
    const { canvasSize, documentSize, colorProfile } = this.plan;
    const scale = Math.min(this.scaleX, this.scaleY);
    if (content.kind === "empty") return new Map();
    const painters: Painter[] = [];
    try {
      for (const mask of masks)
        painters.push(createMaskPainter(graphics, mask, scale, documentSize));
      if (content.kind === "merged") {
        const bitmap = await this.mergeGroups(content.groups, task);
        if (masks.length === 0) return bitmap;
        const source = createBitmapSource(this.tileCache, canvasSize, bitmap);
        return await this.paintTiles(source, painters, { signal: task.signal });
      }
      const isRaster = content.kind === "raster";
      painters.unshift(
        isRaster
          ? new RasterPainter(graphics, content.raster, scale, colorProfile)
          : createFillPainter(graphics, content, documentSize),
      );
      const bounds = isRaster ? this.mapToArtwork(content.raster.rect) : this.plan.imageRect;
      const blankSource = {
        tileIndexes: new Set(getTileIndexes(canvasSize, bounds)),
        drawTile() {},
      };
      return await this.paintTiles(blankSource, painters, task);
    } finally {
      for (const painter of painters) painter.dispose?.();
    }
  }

  /** Runs `painters` in order over each tile of `backdrop`. */
  private paintTiles(
    backdrop: TileSource,
    painters: readonly Painter[],
    task: TaskOptions,
  ): Promise<Bitmap> {
    const { canvasSize, imageRect } = this.plan;
    const source: TileSource = {
      // In row order, each band of a raster is decoded once.
      tileIndexes: new Set([...backdrop.tileIndexes].sort((first, second) => first - second)),
      prepareTile: async (tileIndex) => {
        const rect = this.mapToDocument(getTileRect(canvasSize, tileIndex));
        for (const painter of painters) await painter.prepareRect?.(rect);
      },
      drawTile: (canvas, tileIndex) => {
        clipCanvas(canvas, imageRect);
        backdrop.drawTile(canvas, tileIndex);
        canvas.translate(imageRect.x, imageRect.y);
        canvas.scale(this.scaleX, this.scaleY);
        const rect = this.mapToDocument(getTileRect(canvasSize, tileIndex));
        for (const painter of painters) painter.drawRect(canvas, rect);
      },
    };
    return buildBitmapInSlices(this.tileCache, canvasSize, source, task);
  }

  /** Blends one clipping group at a time into the result, so that only that group is decoded. */
  private async mergeGroups(groups: readonly PlannedGroup[], task: TaskOptions): Promise<Bitmap> {
    const { canvasSize } = this.plan;
    const visibleGroups = groups
      .filter(([base]) => base.visible)
      .map((group) => group.filter(({ visible }) => visible));
    let bitmap: Bitmap = new Map();
    for (const [group, subtask] of splitTask(task, visibleGroups, ({ length }) => length)) {
      const layers = await this.decodeLayers(group, subtask);
      const lowerLayer = createLayer({ id: this.createId(), name: "", bitmap });
      const revision = { ...canvasSize, layers: [lowerLayer, ...layers] };
      const source: TileSource = {
        tileIndexes: new Set(layers[0]?.bitmap.keys()),
        drawTile: (canvas, tileIndex) => {
          compositeTile(this.tileCache, canvas, revision, { tileIndex, background: "transparent" });
        },
      };
      bitmap = await buildBitmapInSlices(this.tileCache, canvasSize, source, {
        signal: task.signal,
        base: bitmap,
      });
    }
    return bitmap;
  }

  private mapToArtwork({ x, y, width, height }: Rect): Rect {
    const { imageRect } = this.plan;
    return {
      x: imageRect.x + x * this.scaleX,
      y: imageRect.y + y * this.scaleY,
      width: width * this.scaleX,
      height: height * this.scaleY,
    };
  }

  private mapToDocument({ x, y, width, height }: Rect): Rect {
    const { imageRect } = this.plan;
    return {
      x: (x - imageRect.x) / this.scaleX,
      y: (y - imageRect.y) / this.scaleY,
      width: width / this.scaleX,
      height: height / this.scaleY,
    };
  }
}

/** Returns how many of the file's layers go into a planned layer, as a measure of its cost. */
function countSources({ content }: PlannedLayer): number {
  return content.kind === "merged" ? Math.max(1, content.groups.flat().length) : 1;
}

/** Pairs each item with a share of the task's progress in proportion to its weight. */
function splitTask<Item>(
  task: TaskOptions,
  items: readonly Item[],
  getWeight: (item: Item) => number,
): [Item, TaskOptions][] {
  const totalWeight = items.reduce((sum, item) => sum + getWeight(item), 0);
  let endWeight = 0;
  return items.map((item) => {
    const startWeight = endWeight;
    endWeight += getWeight(item);
    return [item, getSubtaskOptions(task, startWeight / totalWeight, endWeight / totalWeight)];
  });
}
