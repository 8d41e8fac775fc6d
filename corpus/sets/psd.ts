import { randomUUID } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { psdImportMessages } from "@filbert/app/src/i18n/en/psd-import";
import { TIER_LIMITS } from "@filbert/app/src/subscription/tier-limits";
import { MemoryImportFile } from "@filbert/dev/fakes/import-services";
import { MemoryFileStore } from "@filbert/dev/fakes/memory-file-store";
import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { readArtworkSnapshot } from "@filbert/engine/gallery/gallery";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import type { ChangeKind } from "@filbert/engine/import/psd/changes/change-log";
import { createPsdArtwork } from "@filbert/engine/import/psd/create-psd-artwork";
import { planPsdImport } from "@filbert/engine/import/psd/plan-import";
import { readPsdDocument } from "@filbert/engine/import/psd/read-psd";

import type { Target } from "../../benchmarks/benchmark";
import { compareArtwork } from "../compare-artwork";

const MAX_MEAN_DIFFERENCE = 3;
const BIT_DEPTH_OFFSET = 22;
const COLOR_MODE_OFFSET = 24;
const RGB_COLOR_MODE = 3;

/** Keys from the PSD specification, which reveal a feature without a parser. */
const FEATURE_PATTERNS: readonly (readonly [ChangeKind, RegExp])[] = [
  // A block of effects, which is under 400 bytes long, has blend mode keys of its own.
  ["blendMode", /8BIM(?<!lrFX[^]{0,400})(diss|lbrn|dkCl|lddg|lgCl|vLit|lLit|pLit|hMix|fsub|fdiv)/],
  [
    "adjustment",
    /8BIM(brit|levl|curv|expA|vibA|hue2|blnc|blwh|phfl|mixr|clrL|nvrt|post|thrs|grdm|selc)/,
  ],
  ["text", /8BIMTySh/],
  ["smartObject", /8BIM(SoLd|SoLE|PlLd)/],
  ["shape", /8BIM(SoCo|GdFl|PtFl|vscg)/],
];

function findFeatures(bytes: Buffer): ChangeKind[] {
  // A smart object embeds a whole PSD after the layers, and its features are not imported.
  const [text = ""] = bytes.toString("latin1").split(/8BIMlnk[23D]/, 1);
  const kinds = FEATURE_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(([kind]) => kind);
  if (bytes.readUInt16BE(BIT_DEPTH_OFFSET) > 8) kinds.push("bitDepth");
  if (bytes.readUInt16BE(COLOR_MODE_OFFSET) !== RGB_COLOR_MODE) kinds.push("colorMode");
  return kinds;
}

async function scoreCase(graphics: Graphics, directory: string, name: string): Promise<Target[]> {
  const host = { graphics, fileStore: new MemoryFileStore(), createId: randomUUID };
  const bytes = await readFile(path.join(directory, name));
  const psd = await readPsdDocument(new MemoryImportFile(name, bytes));
  const plan = planPsdImport(psd, { ...TIER_LIMITS.pro, layerNames: psdImportMessages.layerNames });
  const artwork = await createPsdArtwork(host, plan, { title: "Case", mode: "layers" });

  if (path.dirname(name) === "exact") {
    const expectedPath = path.join(directory, name.replace(/\.psd$/, ".expected.png"));
    const label = `${name}, mean difference out of 255`;
    const value = await compareArtwork(host, artwork, expectedPath);
    return [{ label, value, comparison: "<=", bound: MAX_MEAN_DIFFERENCE }];
  }

  const { layers } = await readArtworkSnapshot(host, artwork.id);
  const tileCount = layers.flatMap(({ tiles }) => tiles).length;
  const listedKinds = plan.changes.map(({ kind }) => kind);
  const features = plan.hasLayers ? findFeatures(bytes) : [];
  const unlistedCount = features.filter((kind) => !listedKinds.includes(kind)).length;
  const featureLabel = `${name}, features missing from [${listedKinds.join(", ")}]`;
  return [
    { label: `${name}, tiles with pixels`, value: tileCount, comparison: ">=", bound: 1 },
    { label: featureLabel, value: unlistedCount, comparison: "<=", bound: 0 },
  ];
}

export async function scoreCorpusSet(setDirectory: string): Promise<Target[]> {
  const graphics = await loadGraphics();
  const names = await readdir(setDirectory, { recursive: true });
  const targets: Target[] = [];
  for (const name of names.filter((candidate) => candidate.endsWith(".psd")).toSorted()) {
    try {
      targets.push(...(await scoreCase(graphics, setDirectory, name)));
    } catch (error) {
      targets.push({ label: `${name}, ${String(error)}`, value: 1, comparison: "<=", bound: 0 });
    }
  }
  return targets;
}
