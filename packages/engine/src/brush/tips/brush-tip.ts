// Lengths are fractions of the dab's diameter. A tip that follows the direction of travel moves
// along its x axis.

/** How many versions of a tip with random details exist. */
export const TIP_VARIANT_COUNT = 16;

interface RoundTip {
  readonly shape: "round";
  /** The fraction of the radius that is opaque. */
  readonly hardness: number;
}

/** A flat edge along the y axis. */
export interface NibTip {
  readonly shape: "nib";
  readonly thickness: number;
}

/** Many small marks: bristles when they keep their layout, or specks when they do not. */
export interface ParticleTip {
  readonly shape: "particles";
  readonly particleCount: number;
  readonly particleSize: readonly [minimum: number, maximum: number];
  readonly particleAlpha: readonly [minimum: number, maximum: number];
  /** Added to each particle's extent along the x axis, so that successive dabs join into streaks. */
  readonly particleLength: number;
  /** `oval` and `bar` spread evenly across the stroke, and `cloud` is a `disc` with a dense middle. */
  readonly layout: "oval" | "bar" | "disc" | "cloud";
  /** Extent of the layout along the x axis. */
  readonly thickness: number;
  /** How far a particle can be lighter or darker than the stroke color, from 0 to 1. */
  readonly toneVariation: number;
  /** Whether each dab has its own layout. Otherwise only each particle's load of paint drifts. */
  readonly variesPerDab: boolean;
}

/** A narrow opaque center in a wide, faint halo. */
interface BeamTip {
  readonly shape: "beam";
}

interface StarTip {
  readonly shape: "star";
}

/** An out-of-focus point of light: a translucent disc with a brighter rim. */
interface LensTip {
  readonly shape: "lens";
}

export type BrushTip = RoundTip | NibTip | ParticleTip | BeamTip | StarTip | LensTip;
