// The arguments that CanvasKit accepts but Skia's native bindings reject or misread. Each rule comes
// from a file in cpp/api of @shopify/react-native-skia.
import { JsiSkCanvas } from "@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas";
import { JsiSkDataFactory } from "@shopify/react-native-skia/lib/module/skia/web/JsiSkDataFactory";
import { JsiSkPaint } from "@shopify/react-native-skia/lib/module/skia/web/JsiSkPaint";
import { JsiSkRect } from "@shopify/react-native-skia/lib/module/skia/web/JsiSkRect";
import { JsiSkRuntimeEffect } from "@shopify/react-native-skia/lib/module/skia/web/JsiSkRuntimeEffect";
import { JsiSkShaderFactory } from "@shopify/react-native-skia/lib/module/skia/web/JsiSkShaderFactory";

function addRule<Name extends string, Target extends Record<Name, (...values: never[]) => unknown>>(
  prototype: Target,
  methodName: Name,
  checkArguments: (values: Parameters<Target[Name]>, target: Target) => void,
): void {
  const method = prototype[methodName];
  Object.assign(prototype, {
    [methodName](this: Target, ...values: Parameters<Target[Name]>) {
      checkArguments(values, this);
      return method.apply(this, values);
    },
  });
}

function checkColor(color: Float32Array): void {
  if (color.every((channel) => channel >= 0 && channel <= 1)) return;
  // The phone draws opaque black for a channel above 1.
  throw new RangeError(`color channels must be between 0 and 1, received ${color.join(", ")}`);
}

function checkGradientColors(colors: Float32Array[]): void {
  if (colors.length < 2) throw new Error(`a gradient needs 2 colors, received ${colors.length}`);
  colors.forEach(checkColor);
}

function checkLastArgument(values: unknown[]): void {
  if (values.at(-1) === undefined) throw new TypeError("paint must be omitted, not undefined");
}

/** Makes CanvasKit's bindings throw for those arguments. Call it once. */
export function applyNativeSkiaRules(): void {
  const canvas = JsiSkCanvas.prototype;
  addRule(canvas, "clear", ([color]) => checkColor(color));
  addRule(canvas, "drawColor", ([color]) => checkColor(color));
  addRule(canvas, "drawImage", checkLastArgument);
  addRule(canvas, "drawImageCubic", checkLastArgument);
  addRule(canvas, "drawImageOptions", checkLastArgument);
  addRule(canvas, "drawImageRectCubic", checkLastArgument);
  addRule(canvas, "drawImageRectOptions", checkLastArgument);
  addRule(canvas, "saveLayer", ([, bounds]) => {
    // The phone frees its copy of a plain rectangle before it uses it.
    if (bounds && !(bounds instanceof JsiSkRect)) throw new TypeError("bounds must be an XYWHRect");
  });

  addRule(JsiSkPaint.prototype, "setColor", ([color]) => checkColor(color));

  const shaders = JsiSkShaderFactory.prototype;
  addRule(shaders, "MakeColor", ([color]) => checkColor(color));
  addRule(shaders, "MakeLinearGradient", ([, , colors]) => checkGradientColors(colors));
  addRule(shaders, "MakeRadialGradient", ([, , colors]) => checkGradientColors(colors));

  addRule(JsiSkRuntimeEffect.prototype, "makeShaderWithChildren", ([uniforms], effect) => {
    const expectedCount = effect.getUniformFloatCount();
    if (uniforms.length === expectedCount) return;
    throw new RangeError(`uniforms must have ${expectedCount} values, received ${uniforms.length}`);
  });

  addRule(JsiSkDataFactory.prototype, "fromBytes", ([bytes]) => {
    // The phone reads the whole buffer.
    if (bytes.byteLength !== bytes.buffer.byteLength)
      throw new Error("bytes must not be a subarray");
  });
}
