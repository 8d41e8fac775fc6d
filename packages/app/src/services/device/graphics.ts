import type { Graphics } from "@filbert/engine/graphics/graphics";
import { Skia, type SkImage } from "@shopify/react-native-skia";
import { createWorkletRuntime, runOnRuntimeAsync } from "react-native-worklets";

function encodeImage(image: SkImage): Uint8Array {
  "worklet";
  return image.encodeToBytes();
}

export function createDeviceGraphics(): Graphics {
  const encoderRuntime = createWorkletRuntime({ name: "png-encoder" });
  return {
    skia: Skia,
    createSurface(width, height) {
      const surface = Skia.Surface.Make(width, height);
      if (surface === null) throw new Error(`Surface.Make(${width}, ${height}) returned null`);
      return surface;
    },
    encodePng: (image) => runOnRuntimeAsync(encoderRuntime, encodeImage, image),
  };
}
