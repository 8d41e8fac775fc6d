import { BlendMode } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Revision } from "../artwork/revision";
import { TRANSPARENT_PIXEL } from "../fill/pixel-source";
import { createRectRegion } from "../fill/region";
import { searchRegion } from "../fill/region-search";
import { createRowScanner, findMismatches } from "../fill/row-scanner";
import { sampleBitmap, type SampleMode, sampleRevision } from "../fill/sampling";
import type { Point } from "../geometry/point";
import type { Size } from "../geometry/rect";
import { createBitmapSource, createColorSource } from "../paint/tile-sources";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";
import { buildBitmap } from "../tiles/build-bitmap";
import type { Bitmap } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import type { TileSource } from "../tiles/tile-source";
import { blendBitmap } from "./blend-bitmap";
import { findContentBounds } from "./content-bounds";
import { createPolygonMaskSource, createRegionMaskSource } from "./mask-sources";
import type { Selection } from "./selection";
import { traceOutline } from "./trace-outline";

const OUTLINE_COVERAGE_PERCENT = 50;

export type SelectionShape =
  | { readonly kind: "polygon"; readonly points: readonly Point[] }
  | {
      readonly kind: "color";
      readonly point: Point;
      readonly layerId: string;
      readonly sampleMode: SampleMode;
      readonly threshold: number;
      readonly gapSize: number;
    };

export const SELECTION_MODES = ["replace", "add", "subtract"] as const;

/** How a shape combines with the current selection. Without one, every mode selects the shape. */
export type SelectionMode = (typeof SELECTION_MODES)[number];

interface SelectionRequest {
  readonly current: Selection | null;
  readonly mode: SelectionMode;
  readonly shape: SelectionShape;
}

/** Returns null when the mask would have no outline, so that no invisible selection blocks painting. */
export async function createSelection(
  tileCache: TileCache,
  size: Size,
  mask: Bitmap,
  options: TaskOptions,
): Promise<Selection | null> {
  const source = sampleBitmap(tileCache, size, mask);
  const bounds = await findContentBounds(source, getSubtaskOptions(options, 0, 0.3));
  if (bounds === null) return null;
  const scanRow = createRowScanner(source, TRANSPARENT_PIXEL, OUTLINE_COVERAGE_PERCENT);
  const scanOptions = getSubtaskOptions(options, 0.3, 1);
  const region = await findMismatches(createRectRegion(bounds), scanRow, scanOptions);
  const outline = await traceOutline(region, { signal: options.signal });
  return outline.length === 0 ? null : { mask, bounds, outline };
}

async function createShapeSource(
  tileCache: TileCache,
  revision: Revision,
  shape: SelectionShape,
  options: TaskOptions,
): Promise<TileSource> {
  const { graphics } = tileCache;
  if (shape.kind === "polygon") return createPolygonMaskSource(graphics, revision, shape.points);
  const sampled = sampleRevision(tileCache, revision, shape);
  const { interior } = await searchRegion(
    sampled,
    shape.point,
    { ...shape, expansion: 0 },
    options,
  );
  return createRegionMaskSource(graphics, revision, interior, options);
}

export async function selectShape(
  tileCache: TileCache,
  revision: Revision,
  { current, mode, shape }: SelectionRequest,
  options: TaskOptions = {},
): Promise<Selection | null> {
  const mask = await blendBitmap(
    tileCache,
    {
      size: revision,
      bitmap: current === null || mode === "replace" ? new Map() : current.mask,
      source: await createShapeSource(
        tileCache,
        revision,
        shape,
        getSubtaskOptions(options, 0, 0.3),
      ),
      blendMode: current !== null && mode === "subtract" ? BlendMode.DstOut : BlendMode.SrcOver,
    },
    getSubtaskOptions(options, 0.3, 0.7),
  );
  return createSelection(tileCache, revision, mask, getSubtaskOptions(options, 0.7, 1));
}

export async function invertSelection(
  tileCache: TileCache,
  size: Size,
  selection: Selection,
  options: TaskOptions = {},
): Promise<Selection | null> {
  const mask = await blendBitmap(
    tileCache,
    {
      size,
      bitmap: buildBitmap(tileCache, size, createColorSource(tileCache, size, "white")),
      source: createBitmapSource(tileCache, size, selection.mask),
      blendMode: BlendMode.DstOut,
    },
    getSubtaskOptions(options, 0, 0.5),
  );
  return createSelection(tileCache, size, mask, getSubtaskOptions(options, 0.5, 1));
}
