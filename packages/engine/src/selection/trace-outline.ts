import {
  buildRegion,
  forEachRun,
  getRegionBottom,
  getRegionRow,
  type Region,
} from "../fill/region";
import { subtractRegion } from "../fill/region-operations";
import type { Point } from "../geometry/point";
import { simplifyPolyline } from "../geometry/simplify-polyline";
import type { TaskOptions } from "../tasks/task";

/** Bounds the cost of drawing the outline of a grainy selection. */
const MAX_BOUNDARY_COUNT = 40_000;
/** Removes the pixel staircase from slanted edges. */
const SIMPLIFICATION_TOLERANCE_PX = 1;
/** A polygon with at most this many vertices is too small to simplify. */
const MAX_EXACT_VERTEX_COUNT = 32;
/** Greater than every x coordinate, so `y * VERTEX_STRIDE + x` identifies a pixel corner. */
const VERTEX_STRIDE = 8192;

/** Keeps the pixels with even coordinates. */
function halveRegion(region: Region, options: TaskOptions): Promise<Region> {
  function getHalvedRow(y: number): number[] {
    const row: number[] = [];
    for (const x of getRegionRow(region, 2 * y)) {
      if (row.at(-1) === Math.ceil(x / 2)) row.pop();
      else row.push(Math.ceil(x / 2));
    }
    return row;
  }
  const bottom = Math.ceil(getRegionBottom(region) / 2);
  return buildRegion(Math.ceil(region.top / 2), bottom, getHalvedRow, options);
}

/** Returns the clockwise boundary edges of `region`, as end vertices by start vertex. */
async function findBoundaryEdges(
  region: Region,
  options: TaskOptions,
): Promise<Map<number, number[]>> {
  const edges = new Map<number, number[]>();
  function addEdge(startX: number, startY: number, endX: number, endY: number): void {
    const start = startY * VERTEX_STRIDE + startX;
    edges.set(start, [...(edges.get(start) ?? []), endY * VERTEX_STRIDE + endX]);
  }
  function addSideEdges(y: number, startX: number, endX: number): void {
    addEdge(startX, y + 1, startX, y);
    addEdge(endX, y, endX, y + 1);
  }
  const topPixels = await subtractRegion(region, { ...region, top: region.top + 1 }, options);
  const bottomPixels = await subtractRegion(region, { ...region, top: region.top - 1 }, options);
  await forEachRun(topPixels, (y, startX, endX) => addEdge(startX, y, endX, y), options);
  await forEachRun(bottomPixels, (y, startX, endX) => addEdge(endX, y + 1, startX, y + 1), options);
  await forEachRun(region, addSideEdges, options);
  return edges;
}

/** Returns closed polygons around the pixels of `region`, each of which is `pixelSize` wide. */
export async function traceOutline(
  region: Region,
  options: TaskOptions,
  pixelSize = 1,
): Promise<Point[][]> {
  const boundaryCount = region.rows.reduce((count, row) => count + row.length, 0);
  if (boundaryCount > MAX_BOUNDARY_COUNT) {
    return traceOutline(await halveRegion(region, options), options, 2 * pixelSize);
  }

  const edges = await findBoundaryEdges(region, options);
  const polygons: Point[][] = [];
  for (const [startVertex, endVertices] of edges) {
    if (endVertices.length === 0) continue;
    // As many edges enter each vertex as leave it, so the traversal ends at `startVertex`.
    const points: Point[] = [];
    let vertex: number | undefined = startVertex;
    for (; vertex !== undefined; vertex = edges.get(vertex)?.pop()) {
      const y = Math.floor(vertex / VERTEX_STRIDE);
      points.push({ x: (vertex % VERTEX_STRIDE) * pixelSize, y: y * pixelSize });
    }
    const tolerance = points.length > MAX_EXACT_VERTEX_COUNT ? SIMPLIFICATION_TOLERANCE_PX : 0;
    polygons.push(simplifyPolyline(points, tolerance * pixelSize).slice(0, -1));
  }
  return polygons;
}
