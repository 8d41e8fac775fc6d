export function getRegionBounds({ top, rows }) {
  const left = Math.min(...rows.flat());
  const right = Math.max(...rows.flat());
  return { x: left, y: top, width: right - left, height: rows.length };
}
