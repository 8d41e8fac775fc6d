import { intersectRects, type Rect, type Size } from "../geometry/rect";
import { TILE_SIZE } from "./tile";

// A tile index is row-major: row * columnCount + column.
function getColumnCount(canvasSize: Size): number {
  return Math.ceil(canvasSize.width / TILE_SIZE);
}

export function getTileCount(canvasSize: Size): number {
  return getColumnCount(canvasSize) * Math.ceil(canvasSize.height / TILE_SIZE);
}

/** Returns the tile's square in canvas coordinates. An edge tile extends past the canvas. */
export function getTileRect(canvasSize: Size, tileIndex: number): Rect {
  const columnCount = getColumnCount(canvasSize);
  const x = (tileIndex % columnCount) * TILE_SIZE;
  const y = Math.floor(tileIndex / columnCount) * TILE_SIZE;
  return { x, y, width: TILE_SIZE, height: TILE_SIZE };
}

export function getCanvasRect(canvasSize: Size): Rect {
  return { x: 0, y: 0, width: canvasSize.width, height: canvasSize.height };
}

/** Returns the indexes of the tiles that `rect` overlaps inside the canvas, in ascending order. */
export function getTileIndexes(canvasSize: Size, rect: Rect): number[] {
  const bounds = intersectRects(rect, getCanvasRect(canvasSize));
  if (bounds === null) return [];
  const columnCount = getColumnCount(canvasSize);
  const startColumn = Math.floor(bounds.x / TILE_SIZE);
  const endColumn = Math.ceil((bounds.x + bounds.width) / TILE_SIZE);
  const endRow = Math.ceil((bounds.y + bounds.height) / TILE_SIZE);
  const tileIndexes: number[] = [];
  for (let row = Math.floor(bounds.y / TILE_SIZE); row < endRow; row++) {
    for (let column = startColumn; column < endColumn; column++) {
      tileIndexes.push(row * columnCount + column);
    }
  }
  return tileIndexes;
}

export function getAllTileIndexes(canvasSize: Size): number[] {
  return getTileIndexes(canvasSize, getCanvasRect(canvasSize));
}

/** Returns the part of the tile's square that is inside the canvas. */
export function getClippedTileRect(canvasSize: Size, tileIndex: number): Rect {
  const rect = intersectRects(getTileRect(canvasSize, tileIndex), getCanvasRect(canvasSize));
  if (rect === null) {
    const { width, height } = canvasSize;
    throw new RangeError(`tileIndex ${tileIndex} is outside the ${width}×${height} canvas`);
  }
  return rect;
}
