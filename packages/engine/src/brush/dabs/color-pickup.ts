import type { SkColor } from "@shopify/react-native-skia/lib/module/skia/types";

import { getDistance, type Point } from "../../geometry/point";
import { rotatePoint } from "../../geometry/rotation";
import { interpolateValue } from "../../geometry/scalar";
import type { StrokeBuffer } from "../buffer/stroke-buffer";
import type { ColorMap, ColorVertex } from "../materials/color-map";
import type { Dab } from "./dab";
import { getDabRegion } from "./dab-bounds";
import type { LayerSampler } from "./layer-sampler";

/** Relative pickup rate of each lane across the tip. Unequal rates leave streaks. */
const LANE_RATES = [
  1, 1.3, 0.6, 1.1, 1.25, 0.8, 1.5, 0.5, 1, 1.4, 0.7, 0.85, 1.2, 0.55, 1.45, 0.9, 0.65, 1.35, 1,
];
/** In diameters. The outermost lanes lie outside the tip, and the color fades out toward them. */
const MAX_LANE_OFFSET = 0.55;
/** In diameters. The lanes also color the front of the tip, which the next update overwrites. */
const FRONT_LENGTHS = { opaque: 0.4, faded: 0.5 };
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
  readonly buffer: StrokeBuffer;
  readonly colorMap: ColorMap;
  readonly color: SkColor;
  /** From 0 to 1. */
  readonly strength: number;
}

interface Lane {
  /** From −1 to 1 along the tip's y axis. */
  readonly position: number;
  readonly rate: number;
  color: SkColor;
}

/** `advance` is in diameters along the tip's x axis, and falls to 0 at the outermost lanes. */
function getLanePoint({ position }: Lane, dab: Dab, advance = 0): Point {
  const x = advance * Math.sqrt(1 - position ** 2);
  const y = MAX_LANE_OFFSET * (dab.isMirrored ? -position : position);
  const offset = rotatePoint({ x, y }, dab.angle);
  return { x: dab.x + offset.x * dab.diameter, y: dab.y + offset.y * dab.diameter };
}

function createLaneVertex(lane: Lane, dab: Dab, advance = 0, alpha = 1): ColorVertex {
  const color = lane.color.slice();
  color[3] = Math.abs(lane.position) === 1 ? 0 : alpha;
  const { x, y } = getLanePoint(lane, dab, advance);
  return { x, y, color };
}

/** The paint on a tip, as parallel lanes that each mix with the layer under them. */
export class ColorPickup {
  private readonly lanes: Lane[];
  /** Where the lanes were last updated, with an angle along the path. */
  private lastDab: Dab | null = null;

  constructor(private readonly context: PickupContext) {
    this.lanes = LANE_RATES.map((rate, index) => ({
      position: interpolateValue(-1, 1, index / (LANE_RATES.length - 1)),
      rate,
      color: context.color,
    }));
  }

  addDabs(dabs: readonly Dab[]): void {
    for (const dab of dabs) {
      this.lastDab ??= dab;
      // An end taper redraws dabs, and those keep the colors that they already have.
      if (dab.index <= this.lastDab.index) continue;
      const travel = getDistance(this.lastDab, dab);
      if (travel < Math.max(dab.diameter * UPDATE_SPACING, MIN_UPDATE_DISTANCE)) continue;
      this.advanceLanes(this.lastDab, dab, travel);
    }
  }

  private advanceLanes(start: Dab, dab: Dab, travel: number): void {
    const direction = Math.atan2(dab.y - start.y, dab.x - start.x);
    // The lanes keep their sides when the path reverses, so either end of the x axis can lead.
    const sign = Math.cos(direction - start.angle) < 0 ? -1 : 1;
    const end = { ...dab, angle: sign < 0 ? direction + Math.PI : direction };
    const diameterCount = travel / Math.max(end.diameter, 1);
    const traveledStrip: ColorVertex[] = [];
    const frontStrip: ColorVertex[] = [];
    const fadingStrip: ColorVertex[] = [];
    for (const lane of this.lanes) {
      const startVertex = createLaneVertex(lane, start);
      lane.color = this.mixColor(lane, getLanePoint(lane, end), diameterCount);
      const endVertex = createLaneVertex(lane, end);
      const frontVertex = createLaneVertex(lane, end, sign * FRONT_LENGTHS.opaque);
      traveledStrip.push(startVertex, endVertex);
      frontStrip.push(endVertex, frontVertex);
      fadingStrip.push(frontVertex, createLaneVertex(lane, end, sign * FRONT_LENGTHS.faded, 0));
    }
    for (const strip of [traveledStrip, frontStrip, fadingStrip]) {
      this.context.colorMap.drawTriangleStrip(strip);
    }
    // A small tip has already left the start of `traveledStrip`, which must be shaded again.
    this.context.buffer.editTiles(getDabRegion([start, end], 0));
    this.lastDab = end;
  }

  private mixColor({ color: laneColor, rate }: Lane, point: Point, diameterCount: number): SkColor {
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
