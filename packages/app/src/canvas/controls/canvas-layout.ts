import { themes } from "../../styles/theme";

const MARGIN_PT = themes.light.space.sm;
/** The space that a capsule takes from the edge of the control area. */
export const CAPSULE_EXTENT_PT = themes.light.size.capsule + MARGIN_PT;
/** The width from which the toolbar fits between the top bar's capsules. */
const WIDE_MIN_WIDTH_PT = 600;
export const WIDE_OPTIONS_WIDTH_PT = 344;

type Insets = Readonly<Record<"top" | "right" | "bottom" | "left", number>>;

interface LayoutOptions {
  readonly windowWidth: number;
  readonly safeAreaInsets: Insets;
  readonly sliderEdge: "left" | "right";
  readonly isFullScreen: boolean;
  readonly hasToolOptions: boolean;
}

interface CanvasLayout {
  /** A wide window is short, so its toolbar is at the top and a tool's options are on the right. */
  readonly isWide: boolean;
  readonly controlInsets: Insets;
  /** The area that the fitted canvas fills. */
  readonly viewportInsets: Insets;
}

export function getCanvasLayout(options: LayoutOptions): CanvasLayout {
  const { windowWidth, safeAreaInsets, sliderEdge, isFullScreen, hasToolOptions } = options;
  const top = safeAreaInsets.top + MARGIN_PT;
  const right = safeAreaInsets.right + MARGIN_PT;
  const bottom = safeAreaInsets.bottom + MARGIN_PT;
  const left = safeAreaInsets.left + MARGIN_PT;
  const controlInsets = { top, right, bottom, left };
  const isWide = windowWidth - left - right >= WIDE_MIN_WIDTH_PT;
  if (isFullScreen) return { isWide, controlInsets, viewportInsets: controlInsets };

  const optionsExtent = isWide && hasToolOptions ? WIDE_OPTIONS_WIDTH_PT + MARGIN_PT : 0;
  const viewportInsets = {
    top: top + CAPSULE_EXTENT_PT,
    right: right + Math.max(sliderEdge === "right" ? CAPSULE_EXTENT_PT : 0, optionsExtent),
    bottom: bottom + (isWide ? 0 : CAPSULE_EXTENT_PT),
    left: left + (sliderEdge === "left" ? CAPSULE_EXTENT_PT : 0),
  };
  return { isWide, controlInsets, viewportInsets };
}
