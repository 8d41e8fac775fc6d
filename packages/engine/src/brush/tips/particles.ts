import type { Point } from "../../geometry/point";
import type { Rect } from "../../geometry/rect";
import { interpolateValue } from "../../geometry/scalar";
import { getRandomValue } from "../random";
import { type ParticleTip, TIP_VARIANT_COUNT } from "./brush-tip";

const RANDOM_CHANNELS = { stratum: 0, position: 1, size: 2, alpha: 3, tone: 4, drift: 5 };
/** The outermost particles touch the surface this much more lightly. */
const RIM_ALPHA_LOSS = 0.6;
/** A prime above every particle count, so that its multiples visit each stratum once. */
const STRATUM_STRIDE = 7919;

interface Particle {
  readonly bounds: Rect;
  readonly alpha: number;
  /** From −1 for black to 1 for white. */
  readonly tone: number;
}

/** Maps two values from 0 to 1 to a position inside the circle of radius 1. */
function getPosition({ layout, thickness }: ParticleTip, first: number, second: number): Point {
  const x = (2 * second - 1) * thickness;
  const y = 2 * first - 1;
  if (layout === "bar") return { x, y: y * Math.sqrt(1 - thickness ** 2) };
  if (layout === "oval") return { x: x * Math.sqrt(1 - y * y), y };
  const radius = layout === "disc" ? Math.sqrt(first) : Math.sqrt(1 - (1 - first) ** 0.25);
  const angle = 2 * Math.PI * second;
  return { x: radius * Math.cos(angle) * thickness, y: radius * Math.sin(angle) };
}

/** Returns a value from 0 to 1. For a bristle it changes gradually from one variant to the next. */
function getVariantValue(
  tip: ParticleTip,
  variant: number,
  index: number,
  channel: number,
): number {
  if (tip.variesPerDab) return getRandomValue(variant, index, channel);
  const cycleCount = getRandomValue(0, index, RANDOM_CHANNELS.drift) < 0.6 ? 1 : 2;
  const phase = getRandomValue(0, index, channel) + (cycleCount * variant) / TIP_VARIANT_COUNT;
  return (1 + Math.sin(2 * Math.PI * phase)) / 2;
}

/** Returns one particle of a tip of diameter 1 around the origin. */
export function createParticle(tip: ParticleTip, variant: number, index: number): Particle {
  const seed = tip.variesPerDab ? variant : 0;
  // Stratified sampling leaves no gaps. The stride shuffles the order in which particles overlap.
  const stratum = (index * STRATUM_STRIDE) % tip.particleCount;
  const { x, y } = getPosition(
    tip,
    (stratum + getRandomValue(seed, index, RANDOM_CHANNELS.stratum)) / tip.particleCount,
    getRandomValue(seed, index, RANDOM_CHANNELS.position),
  );
  // Cubed, so that small particles outnumber large ones.
  const height = interpolateValue(
    ...tip.particleSize,
    getRandomValue(seed, index, RANDOM_CHANNELS.size) ** 3,
  );
  const width = height + tip.particleLength;
  const load = getVariantValue(tip, variant, index, RANDOM_CHANNELS.alpha) ** 2;
  return {
    bounds: {
      x: (x * (1 - height) - width) / 2,
      y: (y * (1 - height) - height) / 2,
      width,
      height,
    },
    alpha:
      interpolateValue(...tip.particleAlpha, load) * (1 - RIM_ALPHA_LOSS * (x * x + y * y) ** 3),
    tone: tip.toneVariation * (2 * getVariantValue(tip, variant, index, RANDOM_CHANNELS.tone) - 1),
  };
}
