import type { Size } from "../geometry/rect";

export const EXPORT_FORMATS = ["png", "jpeg", "psd"] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportOptions {
  readonly format: ExportFormat;
  /** The longer side of the output, in pixels. */
  readonly longSide: number;
  readonly isTransparent: boolean;
  /** JPEG quality, from 0 to 1. */
  readonly quality: number;
}

export interface ExportLimits {
  readonly maxLongSide: number;
  readonly allowsTransparency: boolean;
  readonly allowsPsd: boolean;
}

/** Returns the options closest to `requested` that both `limits` and the format allow. */
export function constrainExportOptions(
  requested: ExportOptions,
  canvasSize: Size,
  limits: ExportLimits,
): ExportOptions {
  const format = requested.format === "psd" && !limits.allowsPsd ? "png" : requested.format;
  const canvasLongSide = Math.max(canvasSize.width, canvasSize.height);
  const imageLongSide = Math.min(requested.longSide, limits.maxLongSide, canvasLongSide);
  return {
    format,
    longSide: format === "psd" ? canvasLongSide : imageLongSide,
    isTransparent: requested.isTransparent && limits.allowsTransparency && format !== "jpeg",
    quality: requested.quality,
  };
}
