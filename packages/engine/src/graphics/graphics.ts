import type { Skia, SkImage, SkSurface } from "@shopify/react-native-skia/lib/module/skia/types";

/** The Skia binding and the two operations whose implementation depends on the host. */
export interface Graphics {
  // Skia ships its declarations twice, and the two copies of `Recorder` are not assignable.
  readonly skia: Omit<Skia, "Recorder">;
  /** Returns a transparent, premultiplied RGBA raster surface. The caller disposes it. */
  createSurface(width: number, height: number): SkSurface;
  /** Encodes `image` losslessly. `image` must not be disposed until the promise settles. */
  encodePng(image: SkImage): Promise<Uint8Array>;
}
