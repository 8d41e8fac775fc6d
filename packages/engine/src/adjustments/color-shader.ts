import type { SkShader } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Graphics } from "../graphics/graphics";
import { getRuntimeEffect } from "../graphics/runtime-effect";
import type { Adjustments } from "./adjustments";

// A color matrix cannot rotate hue without changing lightness, so this works in HSL.
const SHADER_SOURCE = `
uniform shader image;
uniform float hueTurns;
uniform float saturation;
uniform float brightness;
uniform float inversion;

// Hue is in sixths of a turn, and is computed from whichever channel is largest.
float3 rotateHue(float3 color, float maximum, float chroma) {
  float3 hues = (color.gbr - color.brg) / chroma + float3(0, 2, 4);
  float hue = hues.b;
  if (color.g == maximum) hue = hues.g;
  if (color.r == maximum) hue = hues.r;
  float3 ramps = abs(mod(hue + 6 * hueTurns + float3(0, 4, 2), 6) - 3);
  return maximum - chroma * saturate(2 - ramps);
}

// Every step scales with alpha, so the color stays premultiplied.
half4 main(float2 position) {
  float4 pixel = image.eval(position);
  float3 color = pixel.rgb;
  if (inversion != 0) color = pixel.a - color;

  float maximum = max(color.r, max(color.g, color.b));
  float chroma = maximum - min(color.r, min(color.g, color.b));
  if (chroma > 0) {
    if (hueTurns != 0) color = rotateHue(color, maximum, chroma);
    if (saturation != 0) {
      float lightness = maximum - chroma / 2;
      float chromaLimit = pixel.a - abs(2 * lightness - pixel.a);
      color = lightness + (color - lightness) * min(1 + saturation, chromaLimit / chroma);
    }
  }

  if (brightness != 0) color = mix(color, float3(pixel.a * step(0, brightness)), abs(brightness));
  return half4(color, pixel.a);
}`;

/** Returns `imageShader` with the color adjustments applied. The caller disposes both shaders. */
export function createColorShader(
  graphics: Graphics,
  imageShader: SkShader,
  { hue, saturation, brightness, isInverted }: Adjustments,
): SkShader {
  const effect = getRuntimeEffect(graphics, SHADER_SOURCE);
  const uniforms = [hue / 360, saturation / 100, brightness / 100, Number(isInverted)];
  return effect.makeShaderWithChildren(uniforms, [imageShader]);
}
