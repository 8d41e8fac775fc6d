// A material turns the coverage that dabs accumulate into pixels. Values are from 0 to 1.

export type GrainName = "smooth" | "drawing" | "laid" | "rough" | "coldPress" | "canvas" | "dots";

/** The stroke color with the coverage as its alpha. */
interface FlatMaterial {
  readonly kind: "flat";
  readonly opacity: number;
}

/** Pigment that sticks to the peaks of the grain first, and fills its valleys as coverage rises. */
export interface PigmentMaterial {
  readonly kind: "pigment";
  readonly grain: GrainName;
  /** Coverage below which nothing is deposited. */
  readonly threshold: number;
  /** Coverage that the deepest valley adds to `threshold`. */
  readonly grainDepth: number;
  /** Coverage above the threshold at which the deposit is complete. */
  readonly softness: number;
  readonly opacity: number;
  /** The fraction of the deposit that is fine enough to ignore the grain. */
  readonly dust: number;
  /** How strongly the grain lightens and darkens opaque paint that has no dust. */
  readonly relief: number;
  /** How strongly the brush takes up the color under it. */
  readonly pickup: number;
}

/** A pool of liquid, whose pigment gathers at its edge and settles into the grain. */
export interface WashMaterial {
  readonly kind: "wash";
  readonly grain: GrainName;
  /** At full flow, as is `edgeDarkening`. */
  readonly opacity: number;
  readonly edgeDarkening: number;
  /** How far the edge creeps along the grain. */
  readonly bleed: number;
  /** Coverage over which the edge fades in. */
  readonly softness: number;
  readonly granulation: number;
  /** Large-scale unevenness of the pigment. */
  readonly mottling: number;
}

/** A near-white core inside a halo of the stroke color. */
interface GlowMaterial {
  readonly kind: "glow";
}

/** The stroke color, which the tip can lighten to white and shift in hue. */
interface LightMaterial {
  readonly kind: "light";
}

export type BrushMaterial =
  | FlatMaterial
  | PigmentMaterial
  | WashMaterial
  | GlowMaterial
  | LightMaterial;
