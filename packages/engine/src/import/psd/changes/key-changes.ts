// The keys are those of Adobe's file format specification, and some that only Photoshop's files show.
import { LAYER_LIST_KEYS, type LayerKeys } from "../psd-blocks";
import { type ChangeKind, selectKinds } from "./change-log";

/** The import applies these, or other functions report them from their parsed content. */
const PARSED_KEYS = {
  artboards: ["abdd", "artb", "artd"],
  blending: ["brst", "clbl", "iOpa", "knko", "tsly"],
  colorAdjustments: ["blnc", "blwh", "clrL", "grdm", "hue ", "hue2", "mixr", "phfl", "selc"],
  toneAdjustments: ["CgEd", "brit", "curv", "expA", "levl", "nvrt", "post", "thrs", "vibA"],
  effects: ["infx", "lfx2", "lfxs", "lmfx", "lmgm", "lrFX", "vmgm"],
  fills: ["GdFl", "Pat2", "Pat3", "Patt", "PtFl", "SoCo", "shpa"],
  groups: ["lsct", "lsdk"],
  layers: [...LAYER_LIST_KEYS, "lclr", "lspf", "luni"],
  notes: ["Anno"],
  paths: ["pths", "sn2P", "vmsk", "vogk", "vowv", "vscg", "vsms", "vstk"],
  smartFilters: ["FELS", "FEid", "FXid"],
  smartObjects: ["PlLd", "SoLE", "SoLd", "lnk2", "lnk3", "lnkD", "lnkE"],
  text: ["Txt2", "TySh", "tySh"],
  transparency: ["Mt16", "Mt32", "Mtrn"],
};

/** An editor writes these by itself, and they hold nothing of the artist's. */
const EDITOR_STATE_KEYS = {
  documentBookkeeping: ["CAI ", "GenI", "OCIO", "TlpD", "cinf"],
  exportDialog: ["extd", "extn"],
  layerBookkeeping: ["fxrp", "lnsr", "lyid", "lyvr", "shmd"],
  maskOverlayColors: ["FMsk", "LMsk"],
};

const KNOWN_INFO_KEYS = new Set(Object.values({ ...PARSED_KEYS, ...EDITOR_STATE_KEYS }).flat());

/** ag-psd reads any other mode as Normal. */
const KNOWN_BLEND_MODE_KEYS = new Set(
  [
    ["pass", "norm", "diss", "dark", "mul ", "idiv", "lbrn", "dkCl", "lite", "scrn"],
    ["div ", "lddg", "lgCl", "over", "sLit", "hLit", "vLit", "lLit", "pLit", "hMix"],
    ["diff", "smud", "fsub", "fdiv", "hue ", "sat ", "colr", "lum "],
  ].flat(),
);

/** A key that no table above names is reported as unknown. */
export function detectKeyChanges({ infoKeys, blendModeKeys }: LayerKeys): ChangeKind[] {
  return selectKinds({
    blendMode: [...blendModeKeys].some((key) => !KNOWN_BLEND_MODE_KEYS.has(key)),
    unknownData: [...infoKeys].some((key) => !KNOWN_INFO_KEYS.has(key)),
  });
}
