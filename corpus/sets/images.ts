import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import type { Services } from "@filbert/app/src/services/services";
import { TIER_LIMITS } from "@filbert/app/src/subscription/tier-limits";
import { createFakeServices } from "@filbert/dev/fakes/fake-services";
import { MemoryImportFile } from "@filbert/dev/fakes/import-services";
import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { importImageArtwork } from "@filbert/engine/import/import-image";

import type { Target } from "../../benchmarks/benchmark";
import { compareArtwork } from "../compare-artwork";

const MAX_MEAN_DIFFERENCE = 3;

async function scoreCase(
  services: Services,
  inputPath: string,
  expectedPath: string,
): Promise<number> {
  const maxSide = TIER_LIMITS.pro.maxCanvasSidePx;
  const file = new MemoryImportFile(inputPath, await readFile(inputPath));
  const { artwork } = await importImageArtwork(services, file, {
    title: "Case",
    layerName: "Image",
    maxSide,
  });
  return compareArtwork(services, artwork, expectedPath);
}

export async function scoreCorpusSet(setDirectory: string): Promise<Target[]> {
  const services = createFakeServices(await loadGraphics());
  const fileNames = await readdir(setDirectory);
  const targets: Target[] = [];
  for (const fileName of fileNames.filter((name) => !name.includes(".expected."))) {
    const expectedPrefix = `${path.parse(fileName).name}.expected.`;
    const expectedName = fileNames.find((name) => name.startsWith(expectedPrefix));
    if (expectedName === undefined) throw new Error(`${fileName} has no ${expectedPrefix}* file`);
    targets.push({
      label: `${fileName}, mean difference out of 255`,
      value: await scoreCase(
        services,
        path.join(setDirectory, fileName),
        path.join(setDirectory, expectedName),
      ),
      comparison: "<=",
      bound: MAX_MEAN_DIFFERENCE,
    });
  }
  return targets;
}
