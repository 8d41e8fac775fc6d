import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { MemoryFileStore } from "@filbert/dev/fakes/memory-file-store";
import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { createLayer, getLayer } from "@filbert/engine/artwork/revision";
import { applyFloodFill } from "@filbert/engine/fill/flood-fill";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import { decodeImage, getImageSize } from "@filbert/engine/graphics/images";
import { createImageSource } from "@filbert/engine/paint/tile-sources";
import { buildBitmap } from "@filbert/engine/tiles/build-bitmap";
import { readTilePixels } from "@filbert/engine/tiles/draw-bitmap";
import { TileCache } from "@filbert/engine/tiles/tile-cache";
import { getCanvasRect } from "@filbert/engine/tiles/tile-grid";
import { z } from "zod";

import type { Target } from "../../benchmarks/benchmark";
import { readJsonLines } from "../read-json-lines";

const MAX_AREA_ERROR_PERCENT = 5;

const fillCaseSchema = z.object({
  image: z.string(),
  seedPoint: z.tuple([z.number(), z.number()]),
  threshold: z.number(),
  gapSize: z.number(),
  expectedArea: z.number(),
});
type FillCase = z.infer<typeof fillCaseSchema>;

/** Fills an empty layer under the line art, and counts its pixels with at least 50% coverage. */
async function measureFillArea(
  graphics: Graphics,
  imageBytes: Uint8Array,
  { seedPoint: [x, y], threshold, gapSize }: FillCase,
): Promise<number> {
  const host = { graphics, fileStore: new MemoryFileStore(), createId: randomUUID };
  const tileCache = new TileCache(host, randomUUID());
  const image = decodeImage(graphics, imageBytes);
  const size = getImageSize(image);
  const lineSource = createImageSource(graphics, size, image, getCanvasRect(size));
  const bitmap = buildBitmap(tileCache, size, lineSource);
  image.dispose();
  const layers = [
    createLayer({ id: "color", name: "Color" }),
    createLayer({ id: "lines", name: "Lines", reference: true, bitmap }),
  ];

  const revision = await applyFloodFill(
    tileCache,
    { ...size, layers },
    {
      layerId: "color",
      point: { x, y },
      color: "red",
      sampleMode: "referenceLayer",
      selection: null,
      threshold,
      gapSize,
      expansion: 0,
    },
  );

  let area = 0;
  for (const tile of getLayer(revision, "color").bitmap.values()) {
    const bytes = readTilePixels(tileCache, tile);
    area += bytes.filter((byte, index) => index % 4 === 3 && byte >= 128).length;
  }
  await tileCache.dispose();
  return area;
}

export async function scoreCorpusSet(setDirectory: string): Promise<Target[]> {
  const graphics = await loadGraphics();
  const fillCases = await readJsonLines(path.join(setDirectory, "cases.jsonl"), fillCaseSchema);
  const targets: Target[] = [];
  for (const fillCase of fillCases) {
    const { image, seedPoint, gapSize, expectedArea } = fillCase;
    const area = await measureFillArea(
      graphics,
      await readFile(path.join(setDirectory, image)),
      fillCase,
    );
    targets.push({
      label: `${image} at ${seedPoint.join()} with gap ${gapSize}, area error in percent`,
      value: (100 * Math.abs(area - expectedArea)) / expectedArea,
      comparison: "<=",
      bound: MAX_AREA_ERROR_PERCENT,
    });
  }
  return targets;
}
