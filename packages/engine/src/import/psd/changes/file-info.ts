// Photoshop's File Info, such as the author and copyright, is stored as XMP, IPTC and EXIF. Each
// also has fields that an editor fills in by itself. Any other field counts as the artist's.
import { strFromU8 } from "fflate";

import { listExifTags } from "../../headers/tiff-header";

/** An element or an attribute, as `prefix:name`. */
const XMP_PROPERTY_PATTERN = /<(\w+:\w+)|\s(\w+:\w+)=/g;

const AUTOMATIC_XMP_PATTERNS = [
  /^(x|xml|xmlns|rdf|filbert):/,
  /^(xmpMM|xapMM|stEvt|stRef):/,
  /^(xmp|xap):(CreateDate|CreatorTool|MetadataDate|ModifyDate)$/,
  /^photoshop:(ColorMode|DocumentAncestors|History|ICCProfile|LegacyIPTCDigest)$/,
  // Copies of the text layers, the copyright flag, the size and the resolution.
  /^photoshop:(TextLayers|LayerName|LayerText)$/,
  /^(dc:format|xmpRights:Marked)$/,
  /^exif:(ColorSpace|NativeDigest|Pixel[XY]Dimension)$/,
  /^tiff:(NativeDigest|Orientation|ResolutionUnit|[XY]Resolution)$/,
];

const AUTOMATIC_EXIF_TAGS = new Set(
  Object.values({
    pixelFormat: [256, 257, 258, 259, 262, 274, 277, 284],
    resolution: [282, 283, 296],
    softwareAndDate: [305, 306],
    exifDirectory: [34_665],
  }).flat(),
);

const IPTC_TAG_MARKER = 0x1c;
const IPTC_APPLICATION_RECORD = 2;
const IPTC_VERSION_DATASET = 0;

export function hasXmpFileInfo(data: Uint8Array): boolean {
  return [...strFromU8(data, true).matchAll(XMP_PROPERTY_PATTERN)]
    .map(([, elementName, attributeName]) => elementName ?? attributeName ?? "")
    .some((name) => !AUTOMATIC_XMP_PATTERNS.some((pattern) => pattern.test(name)));
}

export function hasIptcFileInfo(data: Uint8Array): boolean {
  return data.some(
    (byte, offset) =>
      byte === IPTC_TAG_MARKER &&
      data[offset + 1] === IPTC_APPLICATION_RECORD &&
      data[offset + 2] !== IPTC_VERSION_DATASET,
  );
}

export function hasExifFileInfo(data: Uint8Array): boolean {
  return listExifTags(data).some((tag) => !AUTOMATIC_EXIF_TAGS.has(tag));
}
