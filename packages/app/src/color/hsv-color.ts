import { colorKit } from "reanimated-color-picker";

/** Hue in degrees; saturation and brightness (value) in percent. */
export interface HsvColor {
  readonly h: number;
  readonly s: number;
  readonly v: number;
}

export function parseHsvColor(cssColor: string): HsvColor {
  const { h, s, v } = colorKit.HSV(cssColor).object(false);
  return { h, s, v };
}

export function convertHsvToHex(hsvColor: HsvColor): string {
  return colorKit.HEX(hsvColor).toLowerCase();
}
