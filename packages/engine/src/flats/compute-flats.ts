import { type PixelSource, TRANSPARENT_PIXEL } from "../fill/pixel-source";
import { createRectRegion } from "../fill/region";
import { createRowScanner, findMismatches } from "../fill/row-scanner";
import type { Size } from "../geometry/rect";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";
import { TILE_SIZE } from "../tiles/tile";
import { getCanvasRect, getClippedTileRect } from "../tiles/tile-grid";
import { assignColors } from "./flat-colors";
import { forEachValueRun, getMapValue, type LabelMap } from "./label-map";
import { labelRegions } from "./label-regions";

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

function renderTilePixels(map: LabelMap, colors: Int32Array, tileIndex: number): Int32Array {
  const { x, y, width, height } = getClippedTileRect(map, tileIndex);
  const pixels = new Int32Array(TILE_SIZE ** 2);
  for (let row = 0; row < height; row++) {
    const offset = row * TILE_SIZE - x;
    forEachValueRun(map, { x, y: y + row, width }, (label, startX, endX) =>
      pixels.fill(colors[label] ?? TRANSPARENT_PIXEL, offset + startX, offset + endX),
    );
  }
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
  const labelOptions = getSubtaskOptions(options, 0.3, 0.95);
  const { map, adjacency } = await labelRegions(
    lines,
    openArea,
    { gapSize, minimumArea },
    labelOptions,
  );

  const backgroundLabel = getMapValue(map, { x: 0, y: 0 });
  const colors = await assignColors(
    adjacency,
    backgroundLabel,
    getSubtaskOptions(options, 0.95, 1),
  );
  return {
    width: lines.width,
    height: lines.height,
    regionCount: adjacency.size,
    getTilePixels: (tileIndex) => renderTilePixels(map, colors, tileIndex),
  };
}
