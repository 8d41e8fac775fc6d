import type { Skia, SkImage, SkSurface } from "@shopify/react-native-skia/lib/module/skia/types";

/** The Skia binding and the operations whose implementation depends on the host. */
export interface Graphics {
  // Skia ships its declarations twice, and the two copies of `Recorder` are not assignable.
  readonly skia: Omit<Skia, "Recorder">;
  /** Returns a transparent, premultiplied RGBA raster surface. The caller disposes it. */
  createSurface(width: number, height: number): SkSurface;
  /** Encodes `image` losslessly. `image` must not be disposed until the promise settles. */
  encodePng(image: SkImage): Promise<Uint8Array>;
  /** Like `encodePng`, as Base64 text. */
  encodePngBase64(image: SkImage): Promise<string>;
  /** Like `encodePng`, for an opaque `image`. `quality` is from 0 to 100. */
  encodeJpeg(image: SkImage, quality: number): Promise<Uint8Array>;
}
