import { BlendMode, type SkCanvas } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Background } from "../artwork/artwork";
import type { Layer, LayerBlendMode, Revision } from "../artwork/revision";
import type { Rect, Size } from "../geometry/rect";
import { type Drawable, drawGroup, drawImage, type DrawStyle } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import type { TileCache } from "../tiles/tile-cache";
import { getTileRect } from "../tiles/tile-grid";

const SKIA_BLEND_MODES: Record<LayerBlendMode, BlendMode> = {
  normal: BlendMode.SrcOver,
  multiply: BlendMode.Multiply,
  screen: BlendMode.Screen,
  overlay: BlendMode.Overlay,
  darken: BlendMode.Darken,
  lighten: BlendMode.Lighten,
  colorDodge: BlendMode.ColorDodge,
  colorBurn: BlendMode.ColorBurn,
  hardLight: BlendMode.HardLight,
  softLight: BlendMode.SoftLight,
  difference: BlendMode.Difference,
  exclusion: BlendMode.Exclusion,
  hue: BlendMode.Hue,
  saturation: BlendMode.Saturation,
  color: BlendMode.Color,
  luminosity: BlendMode.Luminosity,
};

/** An unclipped layer and the run of clipped layers directly above it. */
export interface ClippingGroup {
  readonly base: Layer;
  readonly clippedLayers: Layer[];
}

export function getClippingGroups(layers: readonly Layer[]): ClippingGroup[] {
  const groups: ClippingGroup[] = [];
  for (const layer of layers) {
    const group = groups.at(-1);
    if (layer.clipped && group !== undefined) group.clippedLayers.push(layer);
    else groups.push({ base: layer, clippedLayers: [] });
  }
  return groups;
}

function getLayerStyle(layer: Layer): DrawStyle {
  return { blendMode: SKIA_BLEND_MODES[layer.blendMode], opacity: layer.opacity };
}

interface LayerStack {
  readonly layers: readonly Layer[];
  readonly bounds: Rect;
  /** Returns null when the layer has no pixels inside `bounds`. */
  readonly getDrawable: (layer: Layer) => Drawable | null;
}

/** Blends `layers`, from bottom to top, onto what `canvas` already holds. */
export function compositeLayers(
  graphics: Graphics,
  canvas: SkCanvas,
  { layers, bounds, getDrawable }: LayerStack,
): void {
  function getVisibleDrawable(layer: Layer): Drawable | null {
    return layer.visible && layer.opacity > 0 ? getDrawable(layer) : null;
  }

  for (const { base, clippedLayers } of getClippingGroups(layers)) {
    const drawBase = getVisibleDrawable(base);
    if (drawBase === null) continue;
    if (!clippedLayers.some(getVisibleDrawable)) {
      drawBase(getLayerStyle(base));
      continue;
    }
    // As in Photoshop, clipped layers blend with the base's color alone, and the base's alpha is
    // applied once afterward, so that clipping does not thicken a soft edge.
    drawGroup(graphics, canvas, { ...getLayerStyle(base), bounds }, () => {
      drawBase({ isOpaque: true });
      for (const layer of clippedLayers) getVisibleDrawable(layer)?.(getLayerStyle(layer));
      drawBase({ blendMode: BlendMode.DstIn });
    });
  }
}

/** Returns a `getDrawable` option that draws each layer's tile at one position. */
export function createTileDrawables(
  tileCache: TileCache,
  canvas: SkCanvas,
  size: Size,
  tileIndex: number,
): LayerStack["getDrawable"] {
  const origin = getTileRect(size, tileIndex);
  return (layer) => {
    const tile = layer.bitmap.get(tileIndex);
    if (tile === undefined) return null;
    return (style) => {
      drawImage(tileCache.graphics, canvas, tileCache.getImage(tile), { ...style, origin });
    };
  };
}

/** Draws one position of the composite. `canvas` has artwork coordinates and is clipped to it. */
export function compositeTile(
  tileCache: TileCache,
  canvas: SkCanvas,
  revision: Revision,
  { tileIndex, background }: { readonly tileIndex: number; readonly background: Background },
): void {
  const { graphics } = tileCache;
  if (background === "white") canvas.drawColor(graphics.skia.Color("white"));
  compositeLayers(graphics, canvas, {
    layers: revision.layers,
    bounds: getTileRect(revision, tileIndex),
    getDrawable: createTileDrawables(tileCache, canvas, revision, tileIndex),
  });
}
