import type { SkImage, SkSurface } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Background } from "../artwork/artwork";
import type { Revision } from "../artwork/revision";
import { areSizesEqual, fitSize } from "../geometry/rect";
import { getReductionFactor, reduceImage, resampleImage } from "../graphics/downscale";
import { clipCanvas } from "../graphics/drawing";
import {
  getSubtaskOptions,
  processInSlices,
  type TaskOptions,
  throwIfCanceled,
} from "../tasks/task";
import { TaskQueue } from "../tasks/task-queue";
import { TILE_SIZE } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getAllTileIndexes, getTileRect } from "../tiles/tile-grid";
import { renderCompositeTile } from "./render-composite";
import { getChangedTileIndexes } from "./revision-diff";

interface ScaledCompositeOptions {
  readonly background: Background;
  /** The longest side of the output in pixels. Defaults to full resolution. */
  readonly maxSide?: number;
}

/** The share of reported progress that compositing takes. Resampling takes the rest. */
const COMPOSITING_PROGRESS = 0.8;

/**
 * Renders successive revisions at a reduced size. It keeps the composite reduced by a power of
 * two, where tiles still align with pixels, so that each call redoes only the changed tiles.
 */
export class ScaledComposite {
  private readonly queue = new TaskQueue();
  private readonly staleTileIndexes = new Set<number>();
  private reduced: { readonly surface: SkSurface; readonly revision: Revision } | null = null;

  constructor(
    private readonly tileCache: TileCache,
    private readonly options: ScaledCompositeOptions,
  ) {}

  /** The caller disposes the image. */
  render(revision: Revision, task: TaskOptions = {}): Promise<SkImage> {
    return this.queue.runTask(() => this.renderRevision(revision, task));
  }

  /** Frees the reduced composite once the renders that were requested have finished. */
  dispose(): void {
    void this.queue.runTask(async () => {
      this.reduced?.surface.dispose();
      this.reduced = null;
    });
  }

  private async renderRevision(revision: Revision, task: TaskOptions): Promise<SkImage> {
    throwIfCanceled(task);
    const longSide = Math.max(revision.width, revision.height);
    const maxSide = Math.min(this.options.maxSide ?? longSide, longSide);
    const factor = getReductionFactor(maxSide / longSide);
    const surface = this.invalidateTiles(revision, factor);
    await processInSlices(
      [...this.staleTileIndexes],
      (tileIndex) => this.updateTile(surface, revision, tileIndex, factor),
      getSubtaskOptions(task, 0, COMPOSITING_PROGRESS),
    );

    const image = surface.makeImageSnapshot();
    const sourceSize = { width: revision.width / factor, height: revision.height / factor };
    const outputSize = fitSize(revision, maxSide);
    if (areSizesEqual(sourceSize, outputSize)) {
      task.onProgress?.(1);
      return image;
    }
    return resampleImage(this.tileCache.graphics, image, {
      sourceSize,
      outputSize,
      ...getSubtaskOptions(task, COMPOSITING_PROGRESS, 1),
    }).finally(() => image.dispose());
  }

  private invalidateTiles(revision: Revision, factor: number): SkSurface {
    const previous = this.reduced;
    if (previous !== null && areSizesEqual(previous.revision, revision)) {
      const tileIndexes = getChangedTileIndexes(previous.revision, revision);
      for (const tileIndex of tileIndexes) this.staleTileIndexes.add(tileIndex);
      this.reduced = { surface: previous.surface, revision };
      return previous.surface;
    }
    previous?.surface.dispose();
    this.staleTileIndexes.clear();
    for (const tileIndex of getAllTileIndexes(revision)) this.staleTileIndexes.add(tileIndex);
    const width = Math.ceil(revision.width / factor);
    const height = Math.ceil(revision.height / factor);
    this.reduced = { surface: this.tileCache.graphics.createSurface(width, height), revision };
    return this.reduced.surface;
  }

  private updateTile(surface: SkSurface, revision: Revision, tileIndex: number, factor: number) {
    const { graphics } = this.tileCache;
    const { background } = this.options;
    const image = renderCompositeTile(this.tileCache, revision, { background, tileIndex });
    const { x, y } = getTileRect(revision, tileIndex);
    const side = TILE_SIZE / factor;
    const canvas = surface.getCanvas();
    canvas.save();
    clipCanvas(canvas, { x: x / factor, y: y / factor, width: side, height: side });
    canvas.clear(graphics.skia.Color(background));
    canvas.restore();
    if (image !== null) {
      const reducedImage = reduceImage(graphics, image, factor);
      canvas.drawImage(reducedImage, x / factor, y / factor);
      reducedImage.dispose();
    }
    this.staleTileIndexes.delete(tileIndex);
  }
}

/** Renders one revision. The caller disposes the image. */
export function renderComposite(
  tileCache: TileCache,
  revision: Revision,
  options: ScaledCompositeOptions & TaskOptions,
): Promise<SkImage> {
  const composite = new ScaledComposite(tileCache, options);
  return composite.render(revision, options).finally(() => composite.dispose());
}
