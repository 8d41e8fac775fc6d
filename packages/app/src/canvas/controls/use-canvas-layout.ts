import { useWindowDimensions } from "react-native";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsLandscape } from "../../components/ui/use-is-landscape";
import { useSheetLayout } from "../../components/ui/use-sheet-layout";
import { LAYERS_SHEET_HEIGHT_FRACTION } from "../../layers/layers-sheet";
import { useSettingsStore } from "../../settings/settings-store";
import { launchTheme } from "../../styles/launch-theme";
import { useCanvasSize } from "../artwork-editor-context";
import { useCanvasStore } from "../canvas-store";
import type { ToolId } from "../canvas-tool";
import { isBrushTool } from "../tool-controller";
import { getBarInset } from "./bar-inset";

const MARGIN_PT = launchTheme.space.sm;
/** The space that a capsule takes from the edge of the control area. */
export const CAPSULE_EXTENT_PT = launchTheme.size.capsule + MARGIN_PT;
/** The width from which the toolbar fits between the top bar's capsules. */
const WIDE_MIN_WIDTH_PT = 600;
export const LANDSCAPE_OPTIONS_WIDTH_PT = 344;
const FILL_BAR_EXTENT_PT = 60;
/** The tallest bar. Shorter ones share it, so the canvas stays still from Lasso to Transform. */
const TOOL_BAR_EXTENT_PT = 132;
const EXPANDED_FILL_BAR_EXTENT_PT = 200;
const EXPANDED_LASSO_BAR_EXTENT_PT = 264;
const ADJUST_SHEET_EXTENT_PT = 296;
const CROP_BAR_EXTENT_PT = 120;
/** Leaves room to extend the canvas, and keeps its handles out of the system's edge gestures. */
const CROP_MARGIN_PT = 36;

interface CanvasLayout {
  /** A landscape window is short, so a tool's options are on the right. */
  readonly isLandscape: boolean;
  /** A wide window has its toolbar at the top. */
  readonly isWide: boolean;
  readonly sideControlsEdge: "left" | "right";
  readonly controlInsets: EdgeInsets;
  /** The area that the fitted canvas fills. */
  readonly viewportInsets: EdgeInsets;
}

/** Returns the height that a tool's options cover in portrait. Crop reserves its own margins. */
function getBarExtent(toolId: ToolId, isBarExpanded: boolean): number {
  if (isBrushTool(toolId) || toolId === "crop") return 0;
  if (toolId === "fill") return isBarExpanded ? EXPANDED_FILL_BAR_EXTENT_PT : FILL_BAR_EXTENT_PT;
  return isBarExpanded ? EXPANDED_LASSO_BAR_EXTENT_PT : TOOL_BAR_EXTENT_PT;
}

export function useCanvasLayout(toolId: ToolId): CanvasLayout {
  const { width, height } = useWindowDimensions();
  const canvasSize = useCanvasSize();
  const isLandscape = useIsLandscape();
  const safeAreaInsets = useSafeAreaInsets();
  const sheetFrame = useSheetLayout(LAYERS_SHEET_HEIGHT_FRACTION).frameStyle;
  const sliderEdge = useSettingsStore((state) => state.sliderEdge);
  const isFullScreen = useCanvasStore((state) => state.isFullScreen);
  const openSheet = useCanvasStore((state) => state.openSheet);
  const isBarExpanded = useCanvasStore((state) => state.isBarExpanded);

  const controlInsets = {
    top: safeAreaInsets.top + MARGIN_PT,
    right: safeAreaInsets.right + MARGIN_PT,
    bottom: safeAreaInsets.bottom + MARGIN_PT,
    left: safeAreaInsets.left + MARGIN_PT,
  };
  const isWide =
    isLandscape && width - controlInsets.left - controlInsets.right >= WIDE_MIN_WIDTH_PT;
  const hasRightOptions = isLandscape && !isBrushTool(toolId);
  const sideControlsEdge = hasRightOptions ? "left" : sliderEdge;

  const viewportInsets = { ...controlInsets };
  if (!isFullScreen) {
    viewportInsets.top += CAPSULE_EXTENT_PT;
    if (toolId !== "crop") viewportInsets[sideControlsEdge] += CAPSULE_EXTENT_PT;
    if (!isWide) viewportInsets.bottom += CAPSULE_EXTENT_PT;
  }
  if (hasRightOptions) viewportInsets.right += LANDSCAPE_OPTIONS_WIDTH_PT + MARGIN_PT;
  if (!isLandscape) {
    const viewportSize = {
      width: width - viewportInsets.left - viewportInsets.right,
      height: height - viewportInsets.top - viewportInsets.bottom,
    };
    const barExtent = getBarExtent(toolId, isBarExpanded);
    viewportInsets.bottom += getBarInset(viewportSize, canvasSize, barExtent);
  }
  if (toolId === "crop") {
    for (const edge of ["top", "right", "bottom", "left"] as const) {
      viewportInsets[edge] += CROP_MARGIN_PT;
    }
    if (!isLandscape) viewportInsets.bottom += CROP_BAR_EXTENT_PT;
  }
  // Layers and Adjust change the artwork, so it stays visible beside them. In landscape, Color and
  // the Brush Library could cover all of it.
  const isToolbarSheetOpen =
    openSheet === "layers" || openSheet === "color" || openSheet === "brushes";
  if (isLandscape && (isToolbarSheetOpen || toolId === "adjust")) {
    viewportInsets.right = sheetFrame.right + sheetFrame.width + MARGIN_PT;
  } else if (openSheet === "layers") {
    viewportInsets.bottom = Math.round(height * LAYERS_SHEET_HEIGHT_FRACTION) + MARGIN_PT;
  } else if (toolId === "adjust") {
    viewportInsets.bottom = controlInsets.bottom + ADJUST_SHEET_EXTENT_PT;
  }
  return { isLandscape, isWide, sideControlsEdge, controlInsets, viewportInsets };
}
