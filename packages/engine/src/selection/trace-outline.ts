import { combineRegions, forEachRun, type Region, SetOperation } from "../fill/region";
import type { Point } from "../geometry/point";
import { simplifyPolyline } from "./simplify-polyline";

/** Bounds the cost of drawing the outline of a grainy selection. */
const MAX_BOUNDARY_COUNT = 40_000;
/** Removes the pixel staircase from slanted edges. */
const SIMPLIFICATION_TOLERANCE_PX = 1;
/** A polygon with at most this many vertices is too small to simplify. */
const MAX_EXACT_VERTEX_COUNT = 32;
/** Greater than every x coordinate, so `y * VERTEX_STRIDE + x` identifies a pixel corner. */
const VERTEX_STRIDE = 8192;

/** Keeps the pixels with even coordinates. */
function halveRegion({ top, rows }: Region): Region {
  const evenRows = rows.filter((_row, rowIndex) => (top + rowIndex) % 2 === 0);
  return {
    top: Math.ceil(top / 2),
    rows: evenRows.map((row) => {
      const halvedRow: number[] = [];
      for (const x of row) {
        if (halvedRow.at(-1) === Math.ceil(x / 2)) halvedRow.pop();
        else halvedRow.push(Math.ceil(x / 2));
      }
      return halvedRow;
    }),
  };
}

/** Returns the clockwise boundary edges of `region`, as end vertices by start vertex. */
function findBoundaryEdges(region: Region): Map<number, number[]> {
  const edges = new Map<number, number[]>();
  function addEdge(startX: number, startY: number, endX: number, endY: number): void {
    const start = startY * VERTEX_STRIDE + startX;
    edges.set(start, [...(edges.get(start) ?? []), endY * VERTEX_STRIDE + endX]);
  }
  const topPixels = combineRegions(region, SetOperation.difference, region, { x: 0, y: 1 });
  const bottomPixels = combineRegions(region, SetOperation.difference, region, { x: 0, y: -1 });
  forEachRun(topPixels, (y, startX, endX) => addEdge(startX, y, endX, y));
  forEachRun(bottomPixels, (y, startX, endX) => addEdge(endX, y + 1, startX, y + 1));
  forEachRun(region, (y, startX, endX) => {
    addEdge(startX, y + 1, startX, y);
    addEdge(endX, y, endX, y + 1);
  });
  return edges;
}

/** Returns closed polygons around the pixels of `region`, each of which is `pixelSize` wide. */
export function traceOutline(region: Region, pixelSize = 1): Point[][] {
  const boundaryCount = region.rows.reduce((count, row) => count + row.length, 0);
  if (boundaryCount > MAX_BOUNDARY_COUNT) return traceOutline(halveRegion(region), 2 * pixelSize);

  const edges = findBoundaryEdges(region);
  const polygons: Point[][] = [];
  for (const [startVertex, endVertices] of edges) {
    if (endVertices.length === 0) continue;
    // As many edges enter each vertex as leave it, so the walk can only end where it started.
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
