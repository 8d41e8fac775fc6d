export function clampValue(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
