import type { SkColor, SkPaint } from "@shopify/react-native-skia/lib/module/skia/types";

import { getDistance, type Point } from "../../geometry/point";
import { interpolateValue } from "../../geometry/scalar";
import { readImagePixels } from "../../graphics/images";
import { TILE_SIZE } from "../../tiles/tile";
import { getTileIndexes } from "../../tiles/tile-grid";
import type { TileSurfaces } from "../buffer/tile-surfaces";
import type { StrokeTarget } from "../stroke-target";
import { type Dab, getDabBounds } from "./dab";

/** Relative pickup rate of each lane across the tip. Unequal rates leave streaks. */
const LANE_RATES = [1.3, 0.6, 1.1, 0.8, 1.5, 0.5, 1, 1.4, 0.7, 1.2, 0.55, 0.9, 1.35];
/** Travel between updates of the lanes, in diameters and at least in pixels. */
const UPDATE_SPACING = 0.12;
const MIN_UPDATE_DISTANCE = 10;
/** Travel, in diameters, over which a lane takes 63% of the color under it at full pickup. */
const PICKUP_LENGTH = 0.6;
/** Travel, in diameters, over which fresh paint replaces 63% of a lane's color. */
const RELOAD_LENGTH = 1.8;

/** Reads single pixels of the layer, converting each tile once. */
export class LayerSampler {
  private readonly tilePixels = new Map<number, Uint8Array | null>();

  constructor(readonly target: StrokeTarget) {}

  /** Returns premultiplied RGBA bytes, or null where there is no tile. */
  readPixel(point: Point): Uint8Array | null {
    const x = Math.floor(point.x);
    const y = Math.floor(point.y);
    const [tileIndex] = getTileIndexes(this.target.size, { x, y, width: 1, height: 1 });
    if (tileIndex === undefined) return null;
    if (!this.tilePixels.has(tileIndex)) {
      const image = this.target.getTileImage(tileIndex);
      this.tilePixels.set(tileIndex, image && readImagePixels(this.target.graphics, image));
    }
    const offset = ((y % TILE_SIZE) * TILE_SIZE + (x % TILE_SIZE)) * 4;
    return this.tilePixels.get(tileIndex)?.subarray(offset, offset + 4) ?? null;
  }
}

/** What the symmetry copies of one stroke share. */
export interface PickupContext {
  readonly sampler: LayerSampler;
  /** The color of the paint at each pixel, which the material reads. */
  readonly colorSurfaces: TileSurfaces;
  readonly paint: SkPaint;
  readonly color: SkColor;
  /** From 0 to 1. */
  readonly strength: number;
}

/** The paint on a tip, as parallel lanes that each mix with the layer under them. */
export class ColorPickup {
  private readonly lanes: { readonly rate: number; color: SkColor }[];
  private lastDab: Dab | null = null;

  constructor(private readonly context: PickupContext) {
    this.lanes = LANE_RATES.map((rate) => ({ rate, color: context.color }));
  }

  addDabs(dabs: readonly Dab[]): void {
    for (const dab of dabs) {
      this.lastDab ??= dab;
      // An end taper redraws dabs, and those keep the colors that they already have.
      if (dab.index <= this.lastDab.index) continue;
      const travel = getDistance(this.lastDab, dab);
      if (travel < Math.max(dab.diameter * UPDATE_SPACING, MIN_UPDATE_DISTANCE)) continue;
      this.advanceLanes(this.lastDab, dab, travel);
      this.lastDab = dab;
    }
  }

  private advanceLanes(start: Dab, end: Dab, travel: number): void {
    const { sampler, colorSurfaces, paint } = this.context;
    const diameter = Math.max(end.diameter, 1);
    const directionX = (end.x - start.x) / travel;
    const directionY = (end.y - start.y) / travel;
    const laneWidth = diameter / this.lanes.length;
    // Each lane also colors the front of the tip, which the next update overwrites.
    const front = diameter / 2;
    const back = Math.min(travel * 1.5, Math.max(front, MIN_UPDATE_DISTANCE));
    const tileIndexes = getTileIndexes(sampler.target.size, getDabBounds([start, end]));
    const tiles = tileIndexes.map((index) => colorSurfaces.getTile(index));

    paint.setStrokeWidth(laneWidth * 1.5);
    this.lanes.forEach((lane, laneIndex) => {
      const offset = (laneIndex + 0.5) * laneWidth - diameter / 2;
      const x = end.x - directionY * offset;
      const y = end.y + directionX * offset;
      lane.color = this.mixColor(lane.color, { x, y }, lane.rate, travel / diameter);
      paint.setColor(lane.color);
      for (const { canvas } of tiles) {
        canvas.drawLine(
          x - directionX * back,
          y - directionY * back,
          x + directionX * front,
          y + directionY * front,
          paint,
        );
      }
    });
  }

  private mixColor(laneColor: SkColor, point: Point, rate: number, diameterCount: number): SkColor {
    const { sampler, color, strength } = this.context;
    const pixel = sampler.readPixel(point);
    const reloadWeight = 1 - Math.exp(-diameterCount / (RELOAD_LENGTH * rate));
    const pickupWeight = 1 - Math.exp((-diameterCount * strength * rate) / PICKUP_LENGTH);
    const layerAlpha = (pixel?.[3] ?? 0) / 255;
    // Source-over of the premultiplied pixel, which leaves the alpha channel at 1.
    return laneColor.map((channel, index) => {
      const reloaded = interpolateValue(channel, color[index] ?? 1, reloadWeight);
      return (
        reloaded * (1 - layerAlpha * pickupWeight) + ((pixel?.[index] ?? 0) / 255) * pickupWeight
      );
    });
  }
}
