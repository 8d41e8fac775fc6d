import type { Graphics } from "@filbert/engine/graphics/graphics";
import { ImageFormat } from "@shopify/react-native-skia/lib/module/skia/types";
import { JsiSkApi } from "@shopify/react-native-skia/lib/module/skia/web";
import { JsiSkSurface } from "@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface";
import type { CanvasKit } from "canvaskit-wasm";

import { applyNativeSkiaRules } from "./native-skia-rules";

applyNativeSkiaRules();

/** Skia on CanvasKit, with the phone's premultiplied surfaces and argument rules. */
export function createCanvasKitGraphics(canvasKit: CanvasKit): Graphics {
  // CanvasKit.MakeSurface is always unpremultiplied, but a derived surface takes an alpha type.
  const parentSurface = canvasKit.MakeSurface(1, 1);
  if (parentSurface === null) throw new Error("CanvasKit.MakeSurface(1, 1) returned null");

  return {
    skia: JsiSkApi(canvasKit),
    createSurface(width, height) {
      const surface = parentSurface.makeSurface({
        width,
        height,
        alphaType: canvasKit.AlphaType.Premul,
        colorType: canvasKit.ColorType.RGBA_8888,
        colorSpace: canvasKit.ColorSpace.SRGB,
      });
      return new JsiSkSurface(canvasKit, surface);
    },
    // The phone encodes on another thread, so an image that is disposed early must fail here too.
    async encodePng(image) {
      await Promise.resolve();
      return image.encodeToBytes();
    },
    async encodePngBase64(image) {
      await Promise.resolve();
      return image.encodeToBase64();
    },
    async encodeJpeg(image, quality) {
      await Promise.resolve();
      return image.encodeToBytes(ImageFormat.JPEG, quality);
    },
  };
}
