import { renderCompositeRegion } from "@filbert/engine/compositor/render-composite";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import type { Point } from "@filbert/engine/geometry/point";
import type { Rect } from "@filbert/engine/geometry/rect";
import { copyImage } from "@filbert/engine/graphics/drawing";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import { readImagePixels, renderImage } from "@filbert/engine/graphics/images";
import { AlphaType, type SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

const REGION_RADIUS_PX = 6;
const REGION_SIDE_PX = 2 * REGION_RADIUS_PX + 1;

export interface ColorSample {
  /** The hex color of the center pixel, or null where it is transparent or off the canvas. */
  readonly color: string | null;
  /** The pixels around it. The caller disposes the image. */
  readonly region: SkImage;
}

function getRegionRect(point: Point): Rect {
  return {
    x: Math.floor(point.x) - REGION_RADIUS_PX,
    y: Math.floor(point.y) - REGION_RADIUS_PX,
    width: REGION_SIDE_PX,
    height: REGION_SIDE_PX,
  };
}

function createSample(graphics: Graphics, region: SkImage): ColorSample {
  const pixels = readImagePixels(graphics, region, AlphaType.Unpremul);
  const offset = 4 * (REGION_RADIUS_PX * REGION_SIDE_PX + REGION_RADIUS_PX);
  const hexChannels = Array.from(pixels.subarray(offset, offset + 3), (channel) =>
    channel.toString(16).padStart(2, "0"),
  );
  return { region, color: pixels[offset + 3] === 0 ? null : `#${hexChannels.join("")}` };
}

/** Samples the composite of the visible layers, so no view mode affects the result. */
export function sampleColor({ store, tileCache }: ArtworkEditor, point: Point): ColorSample {
  const { artwork, revision } = store.getState();
  const options = { background: artwork.background, rect: getRegionRect(point) };
  return createSample(tileCache.graphics, renderCompositeRegion(tileCache, revision, options));
}

export function sampleImageColor(graphics: Graphics, image: SkImage, point: Point): ColorSample {
  const rect = getRegionRect(point);
  const region = renderImage(graphics, rect, (canvas) =>
    copyImage(graphics, canvas, image, { x: -rect.x, y: -rect.y }),
  );
  return createSample(graphics, region);
}
