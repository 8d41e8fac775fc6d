import type { SkColor } from "@shopify/react-native-skia/lib/module/skia/types";

import { getDistance, type Point } from "../../geometry/point";
import { interpolateValue } from "../../geometry/scalar";
import type { ColorMap } from "../materials/color-map";
import type { Dab } from "./dab";
import type { LayerSampler } from "./layer-sampler";

/** Relative pickup rate of each lane across the tip. Unequal rates leave streaks. */
const LANE_RATES = [1.3, 0.6, 1.1, 0.8, 1.5, 0.5, 1, 1.4, 0.7, 1.2, 0.55, 0.9, 1.35];
/** A lane is drawn wider and longer by this factor, so that a turn opens no gaps. */
const LANE_OVERLAP = 1.5;
/** Travel between updates of the lanes, in diameters and at least in pixels. */
const UPDATE_SPACING = 0.12;
const MIN_UPDATE_DISTANCE = 10;
/** Travel, in diameters, over which a lane takes 63% of the color under it at full pickup. */
const PICKUP_LENGTH = 0.6;
/** Travel, in diameters, over which fresh paint replaces 63% of a lane's color. */
const RELOAD_LENGTH = 1.8;

/** What the symmetry copies of one stroke share. */
export interface PickupContext {
  readonly sampler: LayerSampler;
  readonly colorMap: ColorMap;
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
    const { colorMap } = this.context;
    const diameter = Math.max(end.diameter, 1);
    const directionX = (end.x - start.x) / travel;
    const directionY = (end.y - start.y) / travel;
    const laneWidth = diameter / this.lanes.length;
    // Each lane also colors the front of the tip, which the next update overwrites.
    const front = diameter / 2;
    const back = Math.min(travel * LANE_OVERLAP, Math.max(front, MIN_UPDATE_DISTANCE));

    colorMap.setLineWidth(laneWidth * LANE_OVERLAP);
    this.lanes.forEach((lane, laneIndex) => {
      const offset = (laneIndex + 0.5) * laneWidth - diameter / 2;
      const x = end.x - directionY * offset;
      const y = end.y + directionX * offset;
      lane.color = this.mixColor(lane.color, { x, y }, lane.rate, travel / diameter);
      colorMap.drawLine(
        { x: x - directionX * back, y: y - directionY * back },
        { x: x + directionX * front, y: y + directionY * front },
        lane.color,
      );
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
