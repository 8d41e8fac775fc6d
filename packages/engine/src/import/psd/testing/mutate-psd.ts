import fc from "fast-check";

const EXTREME_LENGTHS = [0, 1, 30_000, 0xffff, 0x7fff_ffff, 0xffff_ffff];

/** Returns an arbitrary of `bytes` with one to three bytes replaced. */
export function replaceBytes(bytes) {
  const edit = fc.tuple(fc.nat(bytes.length - 1), fc.nat(255));
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map((edits) => {
    const copy = Buffer.from(bytes);
    for (const [offset, value] of edits) copy[offset] = value;
    return copy;
  });
}

/** Returns an arbitrary of `bytes` with a nearby or an extreme value in one 32-bit field. */
export function replaceLength(bytes, fieldOffsets) {
  return fc.constantFrom(...fieldOffsets).chain((offset) => {
    const length = bytes.readUInt32BE(offset);
    const nearbyLength = fc.integer({ min: -40, max: 40 }).map((change) => (length + change) >>> 0);
    return fc.oneof(nearbyLength, fc.constantFrom(...EXTREME_LENGTHS)).map((value) => {
      const copy = Buffer.from(bytes);
      copy.writeUInt32BE(value, offset);
      return copy;
    });
  });
}
