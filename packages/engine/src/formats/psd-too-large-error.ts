/** An export would be larger than a PSD that can be held in memory, or imported again. */
export class PsdTooLargeError extends Error {
  constructor(readonly maxByteCount: number) {
    super(`PSD exceeds maxByteCount ${maxByteCount}`);
    this.name = "PsdTooLargeError";
  }
}
