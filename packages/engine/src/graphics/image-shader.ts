import {
  FilterMode,
  MipmapMode,
  type SkImage,
  type SkShader,
  TileMode,
} from "@shopify/react-native-skia/lib/module/skia/types";

const SAMPLING_MODES = {
  nearest: [FilterMode.Nearest, MipmapMode.None],
  bilinear: [FilterMode.Linear, MipmapMode.None],
  trilinear: [FilterMode.Linear, MipmapMode.Linear],
} as const;

export type Sampling = keyof typeof SAMPLING_MODES;

/** Returns a shader that extends the edge pixels of `image`. The caller disposes it. */
export function createImageShader(image: SkImage, sampling: Sampling = "nearest"): SkShader {
  const [filterMode, mipmapMode] = SAMPLING_MODES[sampling];
  return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filterMode, mipmapMode);
}
