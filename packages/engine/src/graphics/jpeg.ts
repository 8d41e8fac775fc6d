/** Skia draws the readable part of a truncated JPEG without an error, so callers check first. */
export function hasJpegTrailer(bytes: Uint8Array): boolean {
  return bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
}
