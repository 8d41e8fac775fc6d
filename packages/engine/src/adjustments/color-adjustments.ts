import type {
  SkColorFilter,
  SkImage,
  SkShader,
} from "@shopify/react-native-skia/lib/module/skia/types";

import { createMatrixFilter } from "../graphics/color-filters";
import type { Graphics } from "../graphics/graphics";
import { createImageShader } from "../graphics/image-shader";
import { getRuntimeEffect } from "../graphics/runtime-effect";
import type { Adjustments } from "./adjustments";

// A color matrix cannot change HSL hue or saturation, so these are SkSL. On the CPU a branch costs
// more than the work that it skips, so a program has none, and only the statements that it needs.
// Every step scales with alpha, so the color stays premultiplied.

/** Rotates the hue by 120°. */
const THIRD_TURN_SKSL = "pixel = pixel.brga;";

// Rotates the hue by `hueShift` × 60°, at most 60° either way. As a function of hue, each channel is
// a triangle wave clamped to the color's range. The wave is twice the channel minus the middle
// channel, and it rises or falls by the range's size in 60°.
const HUE_SKSL = `
  float middle = pixel.r + pixel.g + pixel.b - (maximum + minimum);
  pixel.rgb = clamp(
    2 * pixel.rgb - middle + (maximum - minimum) * mix(-hueShift, hueShift, step(pixel.gbr, pixel.brg)),
    minimum,
    maximum);`;

/** Rotates the hue with the table from `renderHueTable`, in about half the time. */
const HUE_LOOKUP_SKSL = `
  pixel.rgb = hueTable.eval((pixel.rb - pixel.g) * 255 + 255.5).rgb + minimum;`;

// The largest gain takes a channel to 0 or to alpha. The constant avoids dividing by 0 for gray.
const SATURATION_SKSL = `
  float lightness = (maximum + minimum) / 2;
  float maxGain = min(lightness, pixel.a - lightness) / (maximum - lightness + 1e-6);
  pixel.rgb = mix(float3(lightness), pixel.rgb, min(maxGain, saturationGain));`;

function createSksl(statements: string): string {
  return `
uniform shader image;
uniform shader hueTable;
uniform float3 hueShift;
uniform float saturationGain;

half4 main(float2 position) {
  float4 pixel = image.eval(position);
  float maximum = max(pixel.r, max(pixel.g, pixel.b));
  float minimum = min(pixel.r, min(pixel.g, pixel.b));
  ${statements}
  return pixel;
}`;
}

/** Returns null when hue and saturation are neutral. The caller disposes both shaders. */
export function createHueSaturationShader(
  graphics: Graphics,
  imageShader: SkShader,
  { hue, saturation }: Pick<Adjustments, "hue" | "saturation">,
  hueTable?: SkImage,
): SkShader | null {
  if (hue === 0 && saturation === 0) return null;
  const thirdTurnCount = Math.round(hue / 120);
  const hueSksl =
    hueTable === undefined
      ? THIRD_TURN_SKSL.repeat((thirdTurnCount + 3) % 3) + HUE_SKSL
      : HUE_LOOKUP_SKSL;
  const source = createSksl((hue === 0 ? "" : hueSksl) + (saturation === 0 ? "" : SATURATION_SKSL));
  const hueShift = hue / 60 - 2 * thirdTurnCount;
  const uniforms = [hueShift, hueShift, hueShift, 1 + saturation / 100];
  const tableShader = hueTable && createImageShader(hueTable);
  // A program needs a child for `hueTable` also when it does not read it.
  const children = [imageShader, tableShader ?? imageShader];
  const shader = getRuntimeEffect(graphics, source).makeShaderWithChildren(uniforms, children);
  tableShader?.dispose();
  return shader;
}

/**
 * Inverts, then changes the brightness. Returns null when both are neutral. Inversion gives the same
 * result before and after hue and saturation. The caller disposes the filter.
 */
export function createBrightnessFilter(
  graphics: Graphics,
  { brightness, isInverted }: Adjustments,
): SkColorFilter | null {
  if (brightness === 0 && !isInverted) return null;
  const black = Math.max(brightness / 100, 0);
  const white = Math.min(1 + brightness / 100, 1);
  const offset = isInverted ? white : black;
  const gain = isInverted ? black - white : white - black;
  return createMatrixFilter(graphics, {
    red: { red: gain, offset },
    green: { green: gain, offset },
    blue: { blue: gain, offset },
  });
}
