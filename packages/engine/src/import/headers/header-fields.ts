import type { Size } from "../../geometry/rect";

/** The size is as stored, before any orientation is applied. */
export interface ImageProperties extends Size {
  /** Set for lossy compression without transparency, which a JPEG copy can stand for. */
  readonly isOpaquePhoto?: boolean;
}

/** Throws the RangeError that a DataView throws for a read past the end. */
export function assertMinLength(bytes: Uint8Array, minLength: number): void {
  if (bytes.length < minLength) {
    throw new RangeError(`file has ${bytes.length} bytes, expected at least ${minLength}`);
  }
}
