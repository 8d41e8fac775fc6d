import type { SkRuntimeEffect, SkShader } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Graphics } from "../graphics/graphics";
import type { Adjustments } from "./adjustments";

// A color matrix cannot rotate hue without changing lightness, so this works in HSL.
const SHADER_SOURCE = `
uniform shader image;
uniform float hueTurns;
uniform float saturation;
uniform float brightness;
uniform float inversion;

// Returns the hue in sixths of a turn.
float getHue(float3 color, float maximum, float chroma) {
  float3 sectors = (color.gbr - color.brg) / max(chroma, 0.0001) + float3(0, 2, 4);
  if (color.r == maximum) return sectors.x;
  return color.g == maximum ? sectors.y : sectors.z;
}

half4 main(float2 position) {
  float4 pixel = image.eval(position);
  float3 color = pixel.rgb / max(pixel.a, 0.0001);
  color = mix(color, 1 - color, inversion);

  float maximum = max(color.r, max(color.g, color.b));
  float chroma = maximum - min(color.r, min(color.g, color.b));
  float lightness = maximum - chroma / 2;
  float hue = getHue(color, maximum, chroma) + 6 * hueTurns;
  float3 pureColor = saturate(abs(mod(hue + float3(0, 4, 2), 6) - 3) - 1);
  chroma = min(chroma * (1 + saturation), 1 - abs(2 * lightness - 1));
  color = lightness + (pureColor - 0.5) * chroma;

  color = mix(color, float3(step(0, brightness)), abs(brightness));
  return half4(color * pixel.a, pixel.a);
}`;

const compiledEffects = new WeakMap<Graphics, SkRuntimeEffect>();

/** Returns `imageShader` with the color adjustments applied. The caller disposes both shaders. */
export function createColorShader(
  graphics: Graphics,
  imageShader: SkShader,
  { hue, saturation, brightness, isInverted }: Adjustments,
): SkShader {
  const effect = compiledEffects.get(graphics) ?? graphics.skia.RuntimeEffect.Make(SHADER_SOURCE);
  if (effect === null) throw new Error("RuntimeEffect.Make rejected the color adjustment shader");
  compiledEffects.set(graphics, effect);
  const uniforms = [hue / 360, saturation / 100, brightness / 100, Number(isInverted)];
  return effect.makeShaderWithChildren(uniforms, [imageShader]);
}
