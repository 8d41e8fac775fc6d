import type { BlendMode } from "ag-psd";

import { BLEND_MODES, type LayerBlendMode } from "../../artwork/revision";
import { PSD_BLEND_MODES } from "../../formats/psd-writer";

/** The remaining modes without an equivalent, such as Dissolve, become Normal. */
const SUBSTITUTE_MODES: Partial<Record<BlendMode, LayerBlendMode>> = {
  "linear burn": "multiply",
  "darker color": "darken",
  "linear dodge": "screen",
  "lighter color": "lighten",
  "vivid light": "hardLight",
  "linear light": "hardLight",
  "pin light": "hardLight",
  "hard mix": "hardLight",
  subtract: "difference",
  divide: "colorDodge",
};

function findEquivalentMode(psdMode: BlendMode): LayerBlendMode | undefined {
  return BLEND_MODES.find((mode) => PSD_BLEND_MODES[mode] === psdMode);
}

export function isBlendModeSupported(psdMode: BlendMode = "normal"): boolean {
  return psdMode === "pass through" || findEquivalentMode(psdMode) !== undefined;
}

export function getClosestBlendMode(psdMode: BlendMode = "normal"): LayerBlendMode {
  return findEquivalentMode(psdMode) ?? SUBSTITUTE_MODES[psdMode] ?? "normal";
}
