import { randomUUID } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { MemoryFileStore } from "@filbert/dev/fakes/memory-file-store";
import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { BLEND_MODES, createLayer, type LayerBlendMode } from "@filbert/engine/artwork/revision";
import { renderComposite } from "@filbert/engine/compositor/scaled-composite";
import { decodeImage, getImageSize, readImagePixels } from "@filbert/engine/graphics/images";
import { createImageSource } from "@filbert/engine/paint/tile-sources";
import { buildBitmap } from "@filbert/engine/tiles/build-bitmap";
import { TileCache } from "@filbert/engine/tiles/tile-cache";
import { getCanvasRect } from "@filbert/engine/tiles/tile-grid";

import type { Target } from "../../benchmarks/benchmark";

const MAX_MEAN_DIFFERENCE = 1.5;
const EXPECTED_SUFFIX = ".expected.png";

function parseBlendMode(caseName: string): LayerBlendMode {
  const blendMode = BLEND_MODES.find((mode) => mode.toLowerCase() === caseName.replaceAll("-", ""));
  if (blendMode === undefined) throw new Error(`case ${caseName} does not name a blend mode`);
  return blendMode;
}

/** Returns the mean, over pixels, of the largest channel difference. */
function getMeanDifference(pixels: Uint8Array, expectedPixels: Uint8Array): number {
  const differences = pixels.map((value, index) => Math.abs(value - (expectedPixels[index] ?? 0)));
  let sum = 0;
  for (let offset = 0; offset < differences.length; offset += 4) {
    sum += Math.max(...differences.subarray(offset, offset + 4));
  }
  return sum / (differences.length / 4);
}

async function scoreCase(tileCache: TileCache, directory: string, name: string): Promise<number> {
  const { graphics } = tileCache;

  async function loadImage(role: string) {
    return decodeImage(graphics, await readFile(path.join(directory, `${name}.${role}.png`)));
  }

  async function loadLayer(role: string, blendMode: LayerBlendMode) {
    const image = await loadImage(role);
    const rect = getCanvasRect(getImageSize(image));
    const bitmap = buildBitmap(tileCache, rect, createImageSource(graphics, rect, image, rect));
    image.dispose();
    return createLayer({ id: role, name: role, blendMode, bitmap });
  }

  const expectedImage = await loadImage("expected");
  const layers = [
    await loadLayer("backdrop", "normal"),
    await loadLayer("source", parseBlendMode(name)),
  ];
  const revision = { ...getImageSize(expectedImage), layers };
  const image = await renderComposite(tileCache, revision, { background: "transparent" });
  const difference = getMeanDifference(
    readImagePixels(graphics, image),
    readImagePixels(graphics, expectedImage),
  );
  image.dispose();
  expectedImage.dispose();
  return difference;
}

export async function scoreCorpusSet(setDirectory: string): Promise<Target[]> {
  const graphics = await loadGraphics();
  const host = { graphics, fileStore: new MemoryFileStore(), createId: randomUUID };
  const tileCache = new TileCache(host, randomUUID());
  const fileNames = (await readdir(setDirectory)).filter((name) => name.endsWith(EXPECTED_SUFFIX));
  const targets: Target[] = [];
  for (const fileName of fileNames) {
    const caseName = path.basename(fileName, EXPECTED_SUFFIX);
    targets.push({
      label: `${caseName}, mean difference out of 255`,
      value: await scoreCase(tileCache, setDirectory, caseName),
      comparison: "<=",
      bound: MAX_MEAN_DIFFERENCE,
    });
  }
  return targets;
}
