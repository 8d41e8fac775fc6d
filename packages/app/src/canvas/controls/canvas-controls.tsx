import Minimize from "lucide-react-native/icons/minimize-2";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { Capsule } from "../../components/ui/capsule";
import { IconButton } from "../../components/ui/icon-button";
import { useCanvasPreferences } from "../canvas-preferences";
import { toggleCanvasMode, useCanvasStore } from "../canvas-store";
import { GestureHint } from "../gesture-hint/gesture-hint";
import type { CanvasView } from "../surface/use-canvas-view";
import { isBrushTool, type ToolController } from "../tool-controller";
import { PalmGuard } from "./palm-guard";
import { SaveErrorBanner } from "./save-error-banner";
import { SideControls } from "./side-controls";
import { StatusChips } from "./status-chips";
import { Toolbar } from "./toolbar";
import { TopBar } from "./top-bar";
import {
  CAPSULE_EXTENT_PT,
  LANDSCAPE_OPTIONS_WIDTH_PT,
  useCanvasLayout,
} from "./use-canvas-layout";

interface CanvasControlsProps {
  readonly controller: ToolController;
  readonly canvasView: CanvasView;
}

/** Lays out everything that floats over the drawing surface. */
export function CanvasControls({ controller, canvasView }: CanvasControlsProps) {
  const { t } = useTranslation();
  const isFullScreen = useCanvasStore((state) => state.isFullScreen);
  const { toolId, mainToolId, tool } = useStore(controller.store);
  const { isLandscape, isWide, sideControlsEdge, controlInsets, viewportInsets } =
    useCanvasLayout(mainToolId);
  const isGestureHintEnabled = useCanvasPreferences((state) => state.isGestureHintEnabled);
  const toolbar = <Toolbar controller={controller} />;

  // A stroke that closes Layers enlarges the viewport, and the canvas must not move under it.
  function handleViewportLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    controller.runAfterStroke(() => canvasView.changeViewport(layout));
  }

  return (
    <>
      <View
        testID="canvas-viewport"
        pointerEvents="none"
        onLayout={handleViewportLayout}
        style={[styles.overlay, viewportInsets]}
      />
      {isGestureHintEnabled && isBrushTool(toolId) && !isFullScreen && (
        <GestureHint controller={controller} insets={viewportInsets} />
      )}
      <View pointerEvents="box-none" style={[styles.overlay, controlInsets]}>
        {isFullScreen ? (
          <PalmGuard style={styles.exitButton}>
            <Capsule>
              <IconButton
                icon={Minimize}
                label={t("canvas.exitFullScreen")}
                onPress={() => toggleCanvasMode("isFullScreen")}
              />
            </Capsule>
          </PalmGuard>
        ) : (
          <>
            <View pointerEvents="box-none" style={[styles.sideArea, isWide && styles.wideSideArea]}>
              <SideControls
                controller={controller}
                view={canvasView.view}
                edge={sideControlsEdge}
              />
            </View>
            <TopBar controller={controller} onFitToScreen={canvasView.fitToScreen}>
              {isWide && toolbar}
            </TopBar>
          </>
        )}
        <View pointerEvents="box-none" style={isLandscape && styles.landscapeChips}>
          <StatusChips controller={controller} />
        </View>
        <View pointerEvents="box-none" style={styles.bottomArea}>
          {/* At the top, a toast would cover the banner. */}
          <SaveErrorBanner />
          <PalmGuard key={toolId} style={[styles.options, isLandscape && styles.landscapeOptions]}>
            {tool.renderBar?.()}
          </PalmGuard>
          {!isFullScreen && !isWide && toolbar}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  overlay: { position: "absolute" },
  exitButton: { alignSelf: "flex-end" },
  sideArea: {
    bottom: CAPSULE_EXTENT_PT,
    justifyContent: "center",
    left: 0,
    position: "absolute",
    right: 0,
    top: CAPSULE_EXTENT_PT,
  },
  wideSideArea: { bottom: 0 },
  bottomArea: { alignItems: "center", gap: theme.space.sm, marginTop: "auto" },
  options: { gap: theme.space.sm, maxWidth: 400, width: "100%" },
  // The side controls reach up to the first row of chips.
  landscapeChips: { paddingHorizontal: CAPSULE_EXTENT_PT },
  landscapeOptions: { alignSelf: "flex-end", maxWidth: LANDSCAPE_OPTIONS_WIDTH_PT },
}));
