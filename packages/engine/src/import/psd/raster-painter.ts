import {
  AlphaType,
  BlendMode,
  type SkCanvas,
  type SkImage,
} from "@shopify/react-native-skia/lib/module/skia/types";

import { concatenateBytes } from "../../formats/bytes";
import { intersectRects, type Rect, type Size } from "../../geometry/rect";
import { getReductionFactor, reduceImage } from "../../graphics/downscale";
import { copyImage, drawImage } from "../../graphics/drawing";
import type { Graphics } from "../../graphics/graphics";
import { createPixelImage, renderImage } from "../../graphics/images";
import { createCheckpoint } from "../../tasks/task";
import { type ColorProfile, convertFromProfile } from "./color-profile";
import { runDecoder } from "./psd-error";
import type { Raster, RowDecoder } from "./rasters";
import type { RowRange } from "./row-slicer";

/** The reduced pixels beyond a tile's edge that trilinear sampling can read. */
const FILTER_MARGIN_PX = 4;
/** ag-psd decodes this many pixels in about one time slice, without a JIT. */
const SLICE_PIXEL_COUNT = 2 ** 16;

/** Draws one part of a layer, a rectangle at a time. */
export interface Painter {
  /** Decodes what `drawRect` needs for `rect`. Await it before that call. */
  prepareRect?(rect: Rect): Promise<void>;
  /** `canvas` and `rect` are in document coordinates. */
  drawRect(canvas: SkCanvas, rect: Rect): void;
  dispose?(): void;
}

/** Takes ownership of `image`. Filtering unpremultiplied pixels would fringe their edges. */
function premultiplyImage(graphics: Graphics, image: SkImage, size: Size): SkImage {
  const result = renderImage(graphics, size, (canvas) => copyImage(graphics, canvas, image));
  image.dispose();
  return result;
}

/** Decodes the band of rows under each rectangle, and keeps it for the rest of that tile row. */
export class RasterPainter implements Painter {
  private readonly decodeRows: RowDecoder;
  private readonly reductionFactor: number;
  private band: (RowRange & { readonly image: SkImage }) | null = null;

  /** `scale` is the number of artwork pixels per document pixel, at most 1. */
  constructor(
    private readonly graphics: Graphics,
    private readonly raster: Raster,
    private readonly scale: number,
    private readonly colorProfile: ColorProfile | null = null,
  ) {
    this.decodeRows = runDecoder(raster.createDecoder);
    this.reductionFactor = getReductionFactor(scale);
  }

  async prepareRect(rect: Rect): Promise<void> {
    if (intersectRects(rect, this.raster.rect) === null) return;
    const range = this.getRowRange(rect);
    if (this.band?.start === range.start && this.band.end === range.end) return;
    this.dispose();
    this.band = { ...range, image: await this.decodeBand(range) };
  }

  drawRect(canvas: SkCanvas, rect: Rect): void {
    if (intersectRects(rect, this.raster.rect) === null) return;
    if (this.band === null) throw new Error("prepareRect must precede drawRect");
    canvas.save();
    canvas.translate(this.raster.rect.x, this.raster.rect.y + this.band.start);
    canvas.scale(this.reductionFactor, this.reductionFactor);
    drawImage(this.graphics, canvas, this.band.image, {
      blendMode: BlendMode.Src,
      isSmooth: this.scale < 1,
    });
    canvas.restore();
  }

  dispose(): void {
    this.band?.image.dispose();
    this.band = null;
  }

  /** Scaled bands overlap and start on one grid, so that they filter alike and leave no seam. */
  private getRowRange({ y, height }: Rect): RowRange {
    const margin = this.scale < 1 ? FILTER_MARGIN_PX * this.reductionFactor : 0;
    const alignment = Math.max(1, margin);
    const top = y - this.raster.rect.y;
    const start = Math.floor((top - margin) / alignment) * alignment;
    const end = Math.ceil((top + height + margin) / alignment) * alignment;
    return { start: Math.max(0, start), end: Math.min(this.raster.rect.height, end) };
  }

  private async decodeRowsInSlices(range: RowRange): Promise<Uint8Array> {
    const rowCount = Math.ceil(SLICE_PIXEL_COUNT / this.raster.rect.width);
    const passCheckpoint = createCheckpoint({});
    const slices: Uint8Array[] = [];
    for (let start = range.start; start < range.end; start += rowCount) {
      await passCheckpoint(0);
      const end = Math.min(range.end, start + rowCount);
      slices.push(runDecoder(() => this.decodeRows({ start, end })));
    }
    return concatenateBytes(slices);
  }

  private async decodeBand(range: RowRange): Promise<SkImage> {
    const { graphics } = this;
    const size = { width: this.raster.rect.width, height: range.end - range.start };
    const pixels = await this.decodeRowsInSlices(range);
    const image = this.colorProfile
      ? convertFromProfile(graphics, pixels, size, this.colorProfile)
      : createPixelImage(graphics, pixels, size, AlphaType.Unpremul);
    if (this.scale === 1) return image;
    return reduceImage(graphics, premultiplyImage(graphics, image, size), this.reductionFactor);
  }
}
