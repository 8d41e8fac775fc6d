import type { Graphics } from "@filbert/engine/graphics/graphics";
import { ImageFormat, Skia, type SkImage } from "@shopify/react-native-skia";
import { createWorkletRuntime, runOnRuntimeAsync } from "react-native-worklets";

function encodePng(image: SkImage): Uint8Array {
  "worklet";
  return image.encodeToBytes();
}

function encodePngBase64(image: SkImage): string {
  "worklet";
  return image.encodeToBase64();
}

function encodeJpeg(image: SkImage, quality: number): Uint8Array {
  "worklet";
  return image.encodeToBytes(ImageFormat.JPEG, quality);
}

export function createDeviceGraphics(): Graphics {
  const encoderRuntime = createWorkletRuntime({ name: "image-encoder" });
  return {
    skia: Skia,
    createSurface(width, height) {
      const surface = Skia.Surface.Make(width, height);
      if (surface === null) throw new Error(`Surface.Make(${width}, ${height}) returned null`);
      return surface;
    },
    encodePng: (image) => runOnRuntimeAsync(encoderRuntime, encodePng, image),
    encodePngBase64: (image) => runOnRuntimeAsync(encoderRuntime, encodePngBase64, image),
    encodeJpeg: (image, quality) => runOnRuntimeAsync(encoderRuntime, encodeJpeg, image, quality),
  };
}
