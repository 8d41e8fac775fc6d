import type { Size } from "../geometry/rect";

export interface RgbaImage extends Size {
  readonly data: Uint8Array;
}

function equalsPreviousRow(pixels: Int32Array, startIndex: number, width: number): boolean {
  for (let index = startIndex, endIndex = startIndex + width; index < endIndex; index++) {
    if (pixels[index] !== pixels[index - width]) return false;
  }
  return true;
}

/** Returns the first row of each run of equal rows, and the length of each run. */
export function removeRepeatedRows({ width, height, data }: RgbaImage): {
  readonly distinctRows: RgbaImage;
  readonly repeatCounts: readonly number[];
} {
  const pixels = new Int32Array(data.buffer, data.byteOffset, width * height);
  const distinctPixels = new Int32Array(pixels.length);
  const rowIndexes: number[] = [];
  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    const startIndex = rowIndex * width;
    if (rowIndex > 0 && equalsPreviousRow(pixels, startIndex, width)) continue;
    distinctPixels.set(pixels.subarray(startIndex, startIndex + width), rowIndexes.length * width);
    rowIndexes.push(rowIndex);
  }
  const distinctData = new Uint8Array(distinctPixels.buffer, 0, 4 * width * rowIndexes.length);
  return {
    distinctRows: { width, height: rowIndexes.length, data: distinctData },
    repeatCounts: rowIndexes.map((rowIndex, index) => (rowIndexes[index + 1] ?? height) - rowIndex),
  };
}
