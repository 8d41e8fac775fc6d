import { type PixelSource, TRANSPARENT_PIXEL } from "../fill/pixel-source";
import { countBoundaries, createRectRegion } from "../fill/region";
import { createRowScanner, findMismatches } from "../fill/row-scanner";
import type { Rect, Size } from "../geometry/rect";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";
import { TILE_SIZE } from "../tiles/tile";
import { getCanvasRect, getClippedTileRect } from "../tiles/tile-grid";
import { findAdjacency, mergeTinyRegions } from "./adjacency";
import { assignColors } from "./flat-colors";
import { labelRegions } from "./label-regions";
import type { LabelRow } from "./label-rows";

/** A pixel whose opacity is over this percentage is part of a line. */
const LINE_THRESHOLD = 25;
/** A region is tiny below the area of a square whose side is this fraction of the canvas's. */
const TINY_SIDE_RATIO = 1 / 200;
const MIN_TINY_SIDE_PX = 6;
const DEFAULT_GAP_RATIO = 1 / 80;
const MIN_DEFAULT_GAP_PX = 4;

/** One opaque color per region, with no antialiasing. It is transparent if there is no region. */
export interface Flats extends PixelSource {
  readonly regionCount: number;
  getTilePixels(tileIndex: number): Int32Array;
}

function getMeanSide({ width, height }: Size): number {
  return Math.sqrt(width * height);
}

export function getDefaultGapSize(size: Size): number {
  return Math.max(MIN_DEFAULT_GAP_PX, Math.round(getMeanSide(size) * DEFAULT_GAP_RATIO));
}

function renderTilePixels(rows: readonly LabelRow[], colors: Int32Array, rect: Rect): Int32Array {
  const pixels = new Int32Array(TILE_SIZE ** 2);
  const right = rect.x + rect.width;
  rows.slice(rect.y, rect.y + rect.height).forEach(({ labels, endXs }, rowIndex) => {
    const offset = rowIndex * TILE_SIZE - rect.x;
    let startX = rect.x;
    for (let index = countBoundaries(endXs, startX); startX < right; index++) {
      const endX = Math.min(endXs[index] ?? right, right);
      pixels.fill(colors[labels[index] ?? 0] ?? TRANSPARENT_PIXEL, offset + startX, offset + endX);
      startX = endX;
    }
  });
  return pixels;
}

/** Divides the canvas along `lines`, which are on transparency, closing gaps up to `gapSize` px. */
export async function computeFlats(
  lines: PixelSource,
  gapSize: number,
  options: TaskOptions = {},
): Promise<Flats> {
  const canvasArea = createRectRegion(getCanvasRect(lines));
  const scanRow = createRowScanner(lines, TRANSPARENT_PIXEL, LINE_THRESHOLD);
  // The mismatches of the inverted scanner are the pixels between the lines.
  const openArea = await findMismatches(
    canvasArea,
    (y, startX, limitX, isMatch) => scanRow(y, startX, limitX, !isMatch),
    getSubtaskOptions(options, 0, 0.3),
  );

  const minimumArea = Math.max(MIN_TINY_SIDE_PX, getMeanSide(lines) * TINY_SIDE_RATIO) ** 2;
  const { rows, labelCount, tinyLabels } = await labelRegions(
    lines,
    openArea,
    { gapSize, minimumArea },
    getSubtaskOptions(options, 0.3, 0.9),
  );
  const { regionLabels, adjacency } = await mergeTinyRegions(
    await findAdjacency(rows, labelCount, getSubtaskOptions(options, 0.9, 0.95)),
    tinyLabels,
    getSubtaskOptions(options, 0.95, 0.97),
  );

  const backgroundLabel = regionLabels.get(rows[0]?.labels[0] ?? 0);
  const colors = await assignColors(
    adjacency,
    backgroundLabel,
    getSubtaskOptions(options, 0.97, 1),
  );
  const labelColors = new Int32Array(labelCount + 1);
  for (const [label, regionLabel] of regionLabels) {
    labelColors[label] = colors.get(regionLabel) ?? TRANSPARENT_PIXEL;
  }
  return {
    width: lines.width,
    height: lines.height,
    regionCount: adjacency.size,
    getTilePixels: (tileIndex) =>
      renderTilePixels(rows, labelColors, getClippedTileRect(lines, tileIndex)),
  };
}
