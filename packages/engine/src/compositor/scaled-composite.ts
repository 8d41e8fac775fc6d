import type {
  SkCanvas,
  SkImage,
  SkSurface,
} from "@shopify/react-native-skia/lib/module/skia/types";

import type { Revision } from "../artwork/revision";
import { areSizesEqual, fitSize } from "../geometry/rect";
import { getReductionFactor, reduceImage } from "../graphics/downscale";
import { clipCanvas, drawImage } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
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
import { type CompositeOptions, renderCompositeTile } from "./render-composite";
import { Resampler } from "./resampler";
import { getChangedTileIndexes } from "./revision-diff";

/** The share of reported progress that compositing takes. Resampling takes the rest. */
const COMPOSITING_PROGRESS = 0.8;

interface ScaledCompositeOptions extends CompositeOptions {
  /** The longest side of the output in pixels. Defaults to full resolution. */
  readonly maxSide?: number;
  /** Adds white under the finished composite, where it does not affect blend modes. */
  readonly isOpaque?: boolean;
}

/** The composite reduced by a power of two, at which tiles still align with pixels. */
interface ReducedComposite {
  revision: Revision;
  readonly staleTileIndexes: Set<number>;
  readonly factor: number;
  readonly surface: SkSurface;
  /** Null when `surface` has the output size. */
  readonly resampler: Resampler | null;
}

/** Draws the averages of square blocks whose side is `factor`. Takes ownership of `image`. */
function drawReducedTile(
  graphics: Graphics,
  canvas: SkCanvas,
  image: SkImage,
  factor: number,
): void {
  // A whole tile's mipmaps hold those averages to within 1%, and cost less than repeated halving.
  const usesMipmaps = factor > 2 && image.width() === TILE_SIZE && image.height() === TILE_SIZE;
  const source = usesMipmaps ? image : reduceImage(graphics, image, factor);
  if (usesMipmaps) canvas.scale(1 / factor, 1 / factor);
  drawImage(graphics, canvas, source, { isSmooth: usesMipmaps });
  source.dispose();
}

/** Renders successive revisions at a reduced size, redoing only the tiles that changed. */
export class ScaledComposite {
  private readonly queue = new TaskQueue();
  private reduced: ReducedComposite | null = null;

  constructor(
    private readonly tileCache: TileCache,
    private readonly options: ScaledCompositeOptions,
  ) {}

  /** The caller disposes the image. */
  renderImage(revision: Revision, task: TaskOptions = {}): Promise<SkImage> {
    return this.queue.runTask(() => this.renderRevision(revision, task));
  }

  /** Frees the surfaces once the renders that were requested have finished. */
  dispose(): void {
    void this.queue.runTask(async () => this.disposeSurfaces());
  }

  private async renderRevision(revision: Revision, task: TaskOptions): Promise<SkImage> {
    throwIfCanceled(task);
    const reduced = this.invalidateTiles(revision);
    await processInSlices(
      [...reduced.staleTileIndexes],
      (tileIndex) => this.updateTile(reduced, tileIndex),
      getSubtaskOptions(task, 0, reduced.resampler ? COMPOSITING_PROGRESS : 1),
    );
    const image = reduced.surface.makeImageSnapshot();
    if (reduced.resampler === null) return image;
    return reduced.resampler
      .resampleImage(image, getSubtaskOptions(task, COMPOSITING_PROGRESS, 1))
      .finally(() => image.dispose());
  }

  private invalidateTiles(revision: Revision): ReducedComposite {
    if (this.reduced !== null && !areSizesEqual(this.reduced.revision, revision))
      this.disposeSurfaces();
    this.reduced ??= this.createReducedComposite(revision);
    for (const tileIndex of getChangedTileIndexes(this.reduced.revision, revision)) {
      this.reduced.staleTileIndexes.add(tileIndex);
    }
    this.reduced.revision = revision;
    return this.reduced;
  }

  private createReducedComposite(revision: Revision): ReducedComposite {
    const { graphics } = this.tileCache;
    const longSide = Math.max(revision.width, revision.height);
    const maxSide = Math.min(this.options.maxSide ?? longSide, longSide);
    const factor = getReductionFactor(maxSide / longSide);
    const size = { width: revision.width / factor, height: revision.height / factor };
    const outputSize = fitSize(revision, maxSide);
    return {
      revision,
      staleTileIndexes: new Set(getAllTileIndexes(revision)),
      factor,
      surface: graphics.createSurface(Math.ceil(size.width), Math.ceil(size.height)),
      resampler: areSizesEqual(size, outputSize) ? null : new Resampler(graphics, size, outputSize),
    };
  }

  private updateTile(reduced: ReducedComposite, tileIndex: number): void {
    const { graphics } = this.tileCache;
    const { revision, factor } = reduced;
    const image = renderCompositeTile(this.tileCache, revision, { ...this.options, tileIndex });
    const { x, y } = getTileRect(revision, tileIndex);
    const side = TILE_SIZE / factor;
    const rect = { x: x / factor, y: y / factor, width: side, height: side };
    const canvas = reduced.surface.getCanvas();
    canvas.save();
    clipCanvas(canvas, rect);
    canvas.clear(graphics.skia.Color(this.options.isOpaque ? "white" : this.options.background));
    canvas.translate(rect.x, rect.y);
    if (image !== null) drawReducedTile(graphics, canvas, image, factor);
    canvas.restore();
    reduced.resampler?.invalidateRect(rect);
    reduced.staleTileIndexes.delete(tileIndex);
  }

  private disposeSurfaces(): void {
    this.reduced?.surface.dispose();
    this.reduced?.resampler?.dispose();
    this.reduced = null;
  }
}

/** Renders one revision. The caller disposes the image. */
export function renderComposite(
  tileCache: TileCache,
  revision: Revision,
  options: ScaledCompositeOptions & TaskOptions,
): Promise<SkImage> {
  const composite = new ScaledComposite(tileCache, options);
  return composite.renderImage(revision, options).finally(() => composite.dispose());
}
