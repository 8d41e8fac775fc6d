import { TIER_LIMITS } from "@filbert/app/src/subscription/tier-limits";
import type { Artwork } from "@filbert/engine/artwork/artwork";
import { renderCompositeRegion } from "@filbert/engine/compositor/render-composite";
import type { EngineHost } from "@filbert/engine/editor/engine-host";
import { closeArtworkEditor, openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { areSizesEqual, type Size } from "@filbert/engine/geometry/rect";
import { readImagePixels } from "@filbert/engine/graphics/images";
import { getImportLayout } from "@filbert/engine/import/import-layout";
import sharp from "sharp";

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

/**
 * Returns the mean channel difference between an artwork imported under Pro limits and an image
 * file, or Infinity when the artwork has the wrong size.
 */
export async function compareArtwork(
  host: EngineHost,
  artwork: Artwork,
  expectedPath: string,
): Promise<number> {
  const maxSide = TIER_LIMITS.pro.maxCanvasSidePx;
  const { canvasSize, imageRect } = getImportLayout(await sharp(expectedPath).metadata(), maxSide);
  if (!areSizesEqual(artwork, canvasSize)) return Infinity;

  const editor = await openArtworkEditor(host, artwork.id);
  const options = { background: artwork.background, rect: imageRect };
  const image = renderCompositeRegion(editor.tileCache, editor.store.getState().revision, options);
  const pixels = readImagePixels(host.graphics, image);
  image.dispose();
  await closeArtworkEditor(editor);

  const expectedPixels = await readPremultipliedPixels(expectedPath, imageRect);
  const differences = pixels.map((value, index) => Math.abs(value - (expectedPixels[index] ?? 0)));
  return differences.reduce((sum, difference) => sum + difference, 0) / differences.length;
}
