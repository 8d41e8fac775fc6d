import { processInSlices, type TaskOptions } from "../tasks/task";
import type { Adjacency } from "./adjacency";

type Rgb = readonly [number, number, number];

// Any two differ by at least 64 in a channel, so even their variants stay apart at fill's default
// threshold of 20%. None is a mix of two others, which fill would take for an antialiased edge.
const BASE_COLORS: readonly Rgb[] = [
  [236, 172, 108],
  [108, 172, 236],
  [172, 236, 108],
  [236, 108, 172],
  [172, 236, 236],
  [172, 108, 108],
  [236, 236, 172],
  [108, 108, 172],
  [108, 236, 172],
  [236, 172, 236],
  [108, 172, 108],
  [172, 108, 236],
];
const BACKGROUND_COLOR: Rgb = [236, 236, 236];
/** A variant adds less than this to each channel of its base color. */
const VARIANT_RANGE = 12;

function packVariant([red, green, blue]: Rgb, variantIndex: number): number {
  function getOffset(digitIndex: number): number {
    return Math.floor(variantIndex / VARIANT_RANGE ** digitIndex) % VARIANT_RANGE;
  }
  return (
    (red + getOffset(0)) |
    ((green + getOffset(1)) << 8) |
    ((blue + getOffset(2)) << 16) |
    (0xff << 24)
  );
}

/**
 * Degeneracy ordering: each label has fewer earlier neighbors than there are base colors. Regions
 * form a planar graph, which always has such an order.
 */
function getColoringOrder(adjacency: Adjacency): number[] {
  const degrees = new Map([...adjacency].map(([label, neighbors]) => [label, neighbors.size]));
  const removedLabels = new Set<number>();
  for (const [label, degree] of degrees) {
    if (degree < BASE_COLORS.length) removedLabels.add(label);
  }
  // The iterator also visits the labels that the loop adds.
  for (const label of removedLabels) {
    for (const neighbor of adjacency.get(label) ?? []) {
      const degree = (degrees.get(neighbor) ?? 0) - 1;
      degrees.set(neighbor, degree);
      if (degree < BASE_COLORS.length) removedLabels.add(neighbor);
    }
  }
  return [...removedLabels].reverse();
}

/** Returns an opaque packed pixel for each label. Adjacent regions never share a base color. */
export async function assignColors(
  adjacency: Adjacency,
  backgroundLabel: number | undefined,
  options: TaskOptions,
): Promise<Map<number, number>> {
  const pixels = new Map<number, number>();
  const baseColors = new Map<number, Rgb>();
  const useCounts = new Map<Rgb, number>();

  function getUseCount(color: Rgb): number {
    return useCounts.get(color) ?? 0;
  }

  function findLeastUsedColor(label: number): Rgb {
    const neighbors = [...(adjacency.get(label) ?? [])];
    const neighborColors = new Set(neighbors.map((neighbor) => baseColors.get(neighbor)));
    return BASE_COLORS.filter((color) => !neighborColors.has(color)).reduce((first, second) =>
      getUseCount(second) < getUseCount(first) ? second : first,
    );
  }

  function assignColor(label: number): void {
    const color = label === backgroundLabel ? BACKGROUND_COLOR : findLeastUsedColor(label);
    pixels.set(label, packVariant(color, getUseCount(color)));
    baseColors.set(label, color);
    useCounts.set(color, getUseCount(color) + 1);
  }

  await processInSlices(getColoringOrder(adjacency), assignColor, options);
  return pixels;
}
