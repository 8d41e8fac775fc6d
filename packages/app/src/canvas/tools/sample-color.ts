import { renderCompositeRegion } from "@filbert/engine/compositor/render-composite";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import type { Point } from "@filbert/engine/geometry/point";
import { readImagePixels } from "@filbert/engine/graphics/images";
import { AlphaType, type SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

const REGION_RADIUS_PX = 6;
const REGION_SIDE_PX = 2 * REGION_RADIUS_PX + 1;

interface ColorSample {
  /** The hex color of the center pixel, or null where it is transparent or off the canvas. */
  readonly color: string | null;
  /** The composite around the pixel. The caller disposes it. */
  readonly region: SkImage;
}

/** Samples the composite of the visible layers, so no view mode affects the result. */
export function sampleColor(editor: ArtworkEditor, point: Point): ColorSample {
  const { artwork, revision } = editor.store.getState();
  const region = renderCompositeRegion(editor.tileCache, revision, {
    background: artwork.background,
    rect: {
      x: Math.floor(point.x) - REGION_RADIUS_PX,
      y: Math.floor(point.y) - REGION_RADIUS_PX,
      width: REGION_SIDE_PX,
      height: REGION_SIDE_PX,
    },
  });
  const pixels = readImagePixels(editor.tileCache.graphics, region, AlphaType.Unpremul);
  const offset = 4 * (REGION_RADIUS_PX * REGION_SIDE_PX + REGION_RADIUS_PX);
  const hexChannels = Array.from(pixels.subarray(offset, offset + 3), (channel) =>
    channel.toString(16).padStart(2, "0"),
  );
  return { region, color: pixels[offset + 3] === 0 ? null : `#${hexChannels.join("")}` };
}
