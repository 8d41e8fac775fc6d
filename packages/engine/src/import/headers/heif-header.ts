import { readText } from "../../formats/bytes";
import { assertMinLength, type ImageProperties } from "./header-fields";

/** The boxes that enclose an image's `ispe` size property, and the length of their headers. */
const CONTAINER_HEADER_LENGTHS = new Map([
  ["meta", 12],
  ["iprp", 8],
  ["ipco", 8],
]);

/** The auxiliary image types that hold alpha. Others hold depth or an HDR gain map. */
const ALPHA_URNS = ["urn:mpeg:hevc:2015:auxid:1", "urn:mpeg:mpegB:cicp:systems:auxiliary:alpha"];

function getBoxLength(view: DataView, offset: number): number {
  const length = view.getUint32(offset);
  // 0 means that the box extends to the end of the file, and 1 that a 64-bit length follows.
  if (length === 0) return view.byteLength - offset;
  if (length === 1)
    return Math.max(16, view.getUint32(offset + 8) * 2 ** 32 + view.getUint32(offset + 12));
  return length;
}

/** Returns the largest size, since a file also lists the sizes of its tiles and thumbnails. */
export function parseHeif(bytes: Uint8Array, view: DataView): ImageProperties {
  const missingBoxTypes = new Set(["ispe", "mdat"]);
  let size = { width: 0, height: 0 };
  let hasAlpha = false;
  let containerEnd = 0;
  let offset = 0;
  // Some cameras append data that is not a box, so the loop ends with the last required one.
  while (missingBoxTypes.size > 0 || offset < containerEnd) {
    const type = readText(bytes, offset + 4, 4);
    const length = getBoxLength(view, offset);
    if (type === "ispe") {
      const [width, height] = [view.getUint32(offset + 12), view.getUint32(offset + 16)];
      if (width * height > size.width * size.height) size = { width, height };
    }
    if (type === "auxC")
      hasAlpha ||= ALPHA_URNS.some((urn) => readText(bytes, offset + 12, urn.length) === urn);
    missingBoxTypes.delete(type);
    containerEnd = Math.max(containerEnd, offset + length);
    offset += CONTAINER_HEADER_LENGTHS.get(type) ?? length;
  }
  assertMinLength(bytes, offset);
  return { ...size, isOpaquePhoto: !hasAlpha };
}
