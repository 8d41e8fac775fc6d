import { getLayer, type Revision } from "../artwork/revision";
import type { Point } from "../geometry/point";
import type { Graphics } from "../graphics/graphics";
import { applyPaintInSlices } from "../paint/apply-paint";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";
import { type Bitmap, TILE_SIZE } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getTileRect } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";
import { drawTilePixels } from "./draw-pixels";
import { blendEdgePixel } from "./edge-blending";
import { getPixel, TRANSPARENT_PIXEL } from "./pixel-source";
import { EMPTY_REGION, type Region } from "./region";
import { dilateRegion } from "./region-morphology";
import { intersectRegions, unionRegions } from "./region-operations";
import { type RegionSearchSettings, searchRegion } from "./region-search";
import { forEachTileRun, isWholeTile, splitRegionByTile } from "./region-tiles";
import { sampleBitmap, type SampleMode, sampleRevision } from "./sampling";

export interface FillRequest extends RegionSearchSettings {
  readonly layerId: string;
  readonly point: Point;
  /** An opaque CSS color. */
  readonly color: string;
  readonly sampleMode: SampleMode;
  readonly selection: Bitmap | null;
}

function packOpaqueColor({ skia }: Graphics, color: string): number {
  const [red = 0, green = 0, blue = 0] = skia.Color(color).map((value) => Math.round(value * 255));
  return red | (green << 8) | (blue << 16) | (0xff << 24);
}

/** The faintest pixels of a line are within the threshold, so the edge starts 1 px inside. */
async function findEdge(interior: Region, rim: Region, options: TaskOptions): Promise<Region> {
  const nearRim = await dilateRegion(rim, 1, options);
  return unionRegions([rim, await intersectRegions(nearRim, interior, options)], options);
}

/** Returns `revision` after a flood fill, or `revision` itself for a point outside the canvas. */
export async function applyFloodFill(
  tileCache: TileCache,
  revision: Revision,
  request: FillRequest,
  options: TaskOptions = {},
): Promise<Revision> {
  const { layerId, point, selection } = request;
  const sampled = sampleRevision(tileCache, revision, request);
  const searchOptions = getSubtaskOptions(options, 0, 0.6);
  const { seed, interior, rim } = await searchRegion(sampled, point, request, searchOptions);
  if (interior.rows.length === 0) return revision;

  const layer =
    request.sampleMode === "activeLayer"
      ? sampled
      : sampleBitmap(tileCache, revision, getLayer(revision, layerId).bitmap);
  const replacedPixel = getPixel(layer, seed.x, seed.y);
  const fillPixel = packOpaqueColor(tileCache.graphics, request.color);
  // Recoloring a shape of the layer itself must not grow it into the transparency around it.
  const isBehind =
    replacedPixel === TRANSPARENT_PIXEL || replacedPixel !== getPixel(sampled, seed.x, seed.y);
  const edgeBlend = { layer, replacedPixel, fillPixel, isBehind, threshold: request.threshold };

  // The lines of a separate reference layer are not on this layer, so no edge needs blending.
  const hasLines = request.sampleMode !== "referenceLayer" || getLayer(revision, layerId).reference;
  const solidArea = hasLines ? interior : await unionRegions([interior, rim], options);
  const edgeOptions = getSubtaskOptions(options, 0.6, 0.65);
  const edge = hasLines ? await findEdge(interior, rim, edgeOptions) : EMPTY_REGION;
  const solidRuns = await splitRegionByTile(revision, solidArea, options);
  const edgeRuns = await splitRegionByTile(revision, edge, options);

  const source: TileSource = {
    tileIndexes: new Set([...solidRuns.keys(), ...edgeRuns.keys()]),
    getTileKey: (tileIndex) =>
      isWholeTile(solidRuns.get(tileIndex)) && !edgeRuns.has(tileIndex)
        ? "solid"
        : String(tileIndex),
    drawTile(canvas, tileIndex) {
      const rect = getTileRect(revision, tileIndex);
      const pixels = layer.getTilePixels(tileIndex)?.slice() ?? new Int32Array(TILE_SIZE ** 2);
      forEachTileRun(solidRuns.get(tileIndex), (start, end) => pixels.fill(fillPixel, start, end));
      forEachTileRun(edgeRuns.get(tileIndex), (start, end) => {
        for (let index = start; index < end; index++) {
          const y = rect.y + Math.floor(index / TILE_SIZE);
          pixels[index] = blendEdgePixel(edgeBlend, rect.x + (index % TILE_SIZE), y);
        }
      });
      drawTilePixels(tileCache.graphics, canvas, pixels, rect);
    },
  };
  return applyPaintInSlices(
    tileCache,
    revision,
    { layerId, source, mode: "replace", opacity: 1, selection },
    getSubtaskOptions(options, 0.65, 1),
  );
}
