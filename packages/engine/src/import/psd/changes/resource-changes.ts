// The ids are those of the image resources in Adobe's file format specification.
import { readText } from "../../../formats/bytes";
import { decodeInteger } from "../field-reader";
import type { ImageResource } from "../psd-blocks";
import type { ChangeKind } from "./change-log";
import { hasExifFileInfo, hasIptcFileInfo, hasXmpFileInfo } from "./file-info";

/** Editors assume this resolution for a file that states none, as Filbert's exports do. */
const DEFAULT_RESOLUTION_PPI = 72;
const SAVED_PATH_IDS = { first: 2000, last: 3000 };
const PLUGIN_IDS = { first: 4000, last: 4999 };
/** Frame animation, which `detectDocumentChanges` reads, and the Save for Web settings. */
const KNOWN_PLUGIN_KEYS = new Set(["mani", "mfri", "mopt", "ms4w", "mset"]);

/** The import applies these, or other functions report them from their parsed content. */
const PARSED_IDS = {
  channels: [1006, 1007, 1022, 1043, 1045, 1053, 1067, 1077],
  color: [1039, 1041, 1046, 1047],
  guidesAndSlices: [1032, 1050, 1092, 1097],
  layerComps: [1065],
  layerLinks: [1026, 1072],
  pixelAspectRatio: [1064],
  timeline: [1075],
  workPath: [1025],
};

/** An editor writes these by itself, and they hold nothing of the artist's. */
const EDITOR_STATE_IDS = {
  bookkeeping: [1044, 1057, 1061, 1086, 1087, 7006, 8000],
  effectDefaults: [1037, 1042, 1049],
  panelsAndSelections: [1024, 1069, 1070, 1076, 1078, 1088, 7002, 7003, 7004],
  printDialog: [1001, 1002, 1009, 1010, 1011, 1062, 1071, 1082, 1083, 1084, 1085, 10_000],
  printScreens: [1012, 1013, 1014, 1015, 1016, 1017, 1019],
  saveDialog: [1021, 1029, 1030, 7005],
  thumbnails: [1033, 1036],
};

const UNREPORTED_IDS = new Set(Object.values({ ...PARSED_IDS, ...EDITOR_STATE_IDS }).flat());

interface ResourceRule {
  readonly kind: ChangeKind;
  /** False for the default value, which an editor writes into every file. */
  hasContent(data: Uint8Array): boolean;
}

function hasNonzeroByte(data: Uint8Array): boolean {
  return data.some((byte) => byte !== 0);
}

/** The resource starts with the horizontal resolution in 16.16 fixed point. */
function hasCustomResolution(data: Uint8Array): boolean {
  return Math.round(decodeInteger(data.subarray(0, 4)) / 2 ** 16) !== DEFAULT_RESOLUTION_PPI;
}

const FILE_INFO_RULE: ResourceRule = { kind: "fileInfo", hasContent: hasNonzeroByte };
const MARKER_RULE: ResourceRule = { kind: "markers", hasContent: hasNonzeroByte };

const RULES = new Map<number, ResourceRule>([
  [1005, { kind: "resolution", hasContent: hasCustomResolution }],
  [1008, FILE_INFO_RULE], // Caption.
  [1028, { kind: "fileInfo", hasContent: hasIptcFileInfo }],
  [1034, FILE_INFO_RULE], // Copyright flag.
  [1035, FILE_INFO_RULE], // Copyright URL.
  [1038, MARKER_RULE], // Color samplers, before CS3.
  [1040, FILE_INFO_RULE], // Watermark flag.
  [1054, FILE_INFO_RULE], // URL list.
  [1058, { kind: "fileInfo", hasContent: hasExifFileInfo }],
  [1060, { kind: "fileInfo", hasContent: hasXmpFileInfo }],
  [1073, MARKER_RULE], // Color samplers.
  [1074, MARKER_RULE], // Measurement scale.
  [1080, MARKER_RULE], // Count marks.
]);

/** A resource that no table above names is reported as unknown. */
export function detectResourceChanges({ id, data }: ImageResource): ChangeKind[] {
  const rule = RULES.get(id);
  if (rule !== undefined) return rule.hasContent(data) ? [rule.kind] : [];
  if (id >= SAVED_PATH_IDS.first && id <= SAVED_PATH_IDS.last) return ["paths"];
  const isPlugin = id >= PLUGIN_IDS.first && id <= PLUGIN_IDS.last;
  const isKnown = isPlugin ? KNOWN_PLUGIN_KEYS.has(readText(data, 0, 4)) : UNREPORTED_IDS.has(id);
  return isKnown ? [] : ["unknownData"];
}
