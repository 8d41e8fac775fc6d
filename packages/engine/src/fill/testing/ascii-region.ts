import { containsPixel, createRegion } from "../region";
import { getRegionBounds } from "./region-bounds";

/** Returns the region of the "#" characters, with the first character at the origin. */
export function parseRegion(lines) {
  const rows = lines.map((line) =>
    [...line.matchAll(/#+/g)].flatMap((match) => [match.index, match.index + match[0].length]),
  );
  return createRegion(0, rows);
}

/** Returns the bounding box of `region` as lines of "#" and ".". */
export function formatRegion(region) {
  const { x, y, width, height } = getRegionBounds(region);
  return Array.from({ length: height }, (_line, row) =>
    Array.from({ length: width }, (_character, column) =>
      containsPixel(region, { x: x + column, y: y + row }) ? "#" : ".",
    ).join(""),
  );
}
