export const ADJUSTMENT_RANGES = {
  hue: { minimum: -180, maximum: 180 },
  saturation: { minimum: -100, maximum: 100 },
  brightness: { minimum: -100, maximum: 100 },
  blurRadius: { minimum: 0, maximum: 100 },
} as const;

export interface Adjustments {
  /** Rotation of the hue in degrees. */
  readonly hue: number;
  /** From -100, which gives gray, to 100, which doubles the saturation. */
  readonly saturation: number;
  /** From -100, which gives black, to 100, which gives white. */
  readonly brightness: number;
  /** In canvas pixels: two standard deviations of the Gaussian. */
  readonly blurRadius: number;
  readonly isInverted: boolean;
}

export const NEUTRAL_ADJUSTMENTS: Adjustments = {
  hue: 0,
  saturation: 0,
  brightness: 0,
  blurRadius: 0,
  isInverted: false,
};

/** Skia's Gaussian kernel extends three standard deviations. */
const BLUR_EXTENT_SIGMAS = 3;

export function isNeutral({
  hue,
  saturation,
  brightness,
  blurRadius,
  isInverted,
}: Adjustments): boolean {
  return hue === 0 && saturation === 0 && brightness === 0 && blurRadius === 0 && !isInverted;
}

export function getBlurSigma({ blurRadius }: Adjustments): number {
  return blurRadius / 2;
}

/** Returns how far the blur spreads a pixel, in whole pixels. */
export function getBlurExtent(adjustments: Adjustments): number {
  return Math.ceil(BLUR_EXTENT_SIGMAS * getBlurSigma(adjustments));
}
