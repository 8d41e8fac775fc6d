import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import type { Services } from "@filbert/app/src/services/services";
import { TIER_LIMITS } from "@filbert/app/src/subscription/tier-limits";
import { createFakeServices } from "@filbert/dev/fakes/fake-services";
import { MemoryImportFile } from "@filbert/dev/fakes/import-services";
import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { renderCompositeRegion } from "@filbert/engine/compositor/render-composite";
import { closeArtworkEditor, openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { areSizesEqual, type Size } from "@filbert/engine/geometry/rect";
import { readImagePixels } from "@filbert/engine/graphics/images";
import { importImageArtwork } from "@filbert/engine/import/import-image";
import { getImportLayout } from "@filbert/engine/import/import-layout";
import sharp from "sharp";

import type { Target } from "../../benchmarks/benchmark";

const MAX_MEAN_DIFFERENCE = 3;

/** Decodes with sharp, so that the expected pixels do not depend on the decoder under test. */
async function readPremultipliedPixels(
  filePath: string,
  { width, height }: Size,
): Promise<Uint8Array> {
  const image = sharp(filePath).resize(width, height, { fit: "fill" });
  const pixels = await image.toColorspace("srgb").ensureAlpha().raw().toBuffer();
  return pixels.map((value, index) => {
    const alphaIndex = index - (index % 4) + 3;
    return index === alphaIndex ? value : Math.round((value * pixels.readUInt8(alphaIndex)) / 255);
  });
}

/** Returns the mean channel difference, or Infinity when the artwork has the wrong size. */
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
  const { canvasSize, imageRect } = getImportLayout(await sharp(expectedPath).metadata(), maxSide);
  if (!areSizesEqual(artwork, canvasSize)) return Infinity;

  const editor = await openArtworkEditor(services, artwork.id);
  const options = { background: artwork.background, rect: imageRect };
  const image = renderCompositeRegion(editor.tileCache, editor.store.getState().revision, options);
  const pixels = readImagePixels(services.graphics, image);
  image.dispose();
  await closeArtworkEditor(editor);

  const expectedPixels = await readPremultipliedPixels(expectedPath, imageRect);
  const differences = pixels.map((value, index) => Math.abs(value - (expectedPixels[index] ?? 0)));
  return differences.reduce((sum, difference) => sum + difference, 0) / differences.length;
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
