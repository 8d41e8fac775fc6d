import type { ViewTransform } from "@filbert/engine/view/view-transform";
import { Shader, Skia } from "@shopify/react-native-skia";
import { type SharedValue, useDerivedValue } from "react-native-reanimated";

const TARGET_CELL_SIZE_PT = 8;

const CHECKERBOARD_EFFECT = Skia.RuntimeEffect.Make(`
  uniform float cellSize;

  half4 main(float2 position) {
    float2 cell = floor(position / cellSize);
    return half4(half3(1.0 - 0.1 * mod(cell.x + cell.y, 2.0)), 1.0);
  }
`);

/** Shows transparency. A cell is a power of two of canvas pixels, so it never splits a pixel. */
export function CheckerboardShader({ view }: { readonly view: SharedValue<ViewTransform> }) {
  const uniforms = useDerivedValue(() => ({
    cellSize: 2 ** Math.max(Math.round(Math.log2(TARGET_CELL_SIZE_PT / view.get().scale)), 0),
  }));
  if (CHECKERBOARD_EFFECT === null) throw new Error("CHECKERBOARD_EFFECT failed to compile");
  return <Shader source={CHECKERBOARD_EFFECT} uniforms={uniforms} />;
}
