import type { Point } from "../../geometry/point";

/** Whether `chain` still turns only clockwise, with y pointing down, when `point` is appended. */
function isConvexExtension(chain: readonly Point[], point: Point): boolean {
  const first = chain.at(-2);
  const second = chain.at(-1);
  if (first === undefined || second === undefined) return true;
  return (second.x - first.x) * (point.y - first.y) > (second.y - first.y) * (point.x - first.x);
}

function getHullChain(sortedPoints: readonly Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of sortedPoints) {
    while (!isConvexExtension(chain, point)) chain.pop();
    chain.push(point);
  }
  return chain.slice(0, -1);
}

/** Andrew's monotone chain algorithm. The hull is clockwise. */
export function getConvexHull(points: readonly Point[]): Point[] {
  const sortedPoints = [...points].sort(
    (first, second) => first.x - second.x || first.y - second.y,
  );
  return [...getHullChain(sortedPoints), ...getHullChain([...sortedPoints].reverse())];
}
