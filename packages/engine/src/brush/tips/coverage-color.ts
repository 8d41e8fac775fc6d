import type { SkColor } from "@shopify/react-native-skia/lib/module/skia/types";

/**
 * Returns the color in which a tip is drawn: white, with the coverage as its alpha. What a channel
 * lacks tells the material how to vary the stroke color: red lightens it, green darkens it and blue
 * shifts its hue. `tone` is from −1 to 1, and `hueShift` from 0 to 1.
 */
export function encodeCoverage(alpha: number, tone = 0, hueShift = 0): SkColor {
  return Float32Array.of(1 - Math.max(tone, 0), 1 - Math.max(-tone, 0), 1 - hueShift, alpha);
}
