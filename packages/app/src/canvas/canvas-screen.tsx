import { useIsFocused } from "expo-router";
import { useEffect, useLayoutEffect } from "react";
import { View } from "react-native";
import { SystemBars } from "react-native-edge-to-edge";
import { StyleSheet } from "react-native-unistyles";

import { interceptBackButton } from "../components/ui/back-button";
import { ModalBackground } from "../components/ui/modal-background";
import { leaveScreen } from "../components/ui/screen";
import { ReferenceWindow } from "../reference/reference-window";
import { useArtworkEditor, useCanvasSize, useToolController } from "./artwork-editor-context";
import { toggleCanvasMode, useCanvasStore } from "./canvas-store";
import { CanvasControls } from "./controls/canvas-controls";
import { CanvasSheets } from "./controls/canvas-sheets";
import { DamageNotice } from "./damage-notice";
import { DrawingSurface } from "./surface/drawing-surface";
import { useCanvasView } from "./surface/use-canvas-view";
import { isBrushTool, type ToolController } from "./tool-controller";
import { startSymmetryTracking } from "./tools/symmetry-center";
import { useToolInterruptions } from "./use-tool-interruptions";

/** Android's Back leaves one level at a time: full screen, then a tool, then the canvas. */
function handleBackButton(controller: ToolController): void {
  if (useCanvasStore.getState().isFullScreen) toggleCanvasMode("isFullScreen");
  else if (isBrushTool(controller.store.getState().toolId)) controller.runAfterCommit(leaveScreen);
  else controller.exitTool();
}

export function CanvasScreen() {
  const editor = useArtworkEditor();
  const canvasSize = useCanvasSize();
  const isFullScreen = useCanvasStore((state) => state.isFullScreen);
  const isFocused = useIsFocused();
  const controller = useToolController();
  const canvasView = useCanvasView(canvasSize);
  useToolInterruptions(controller);
  useEffect(() => startSymmetryTracking(editor), [editor]);

  // A layout effect runs before the effects of open sheets, so their listeners stay the newest.
  useLayoutEffect(
    () => (isFocused ? interceptBackButton(() => handleBackButton(controller)) : undefined),
    [controller, isFocused],
  );

  return (
    <View style={styles.screen}>
      {isFullScreen && isFocused && <SystemBars hidden />}
      <ModalBackground kind="sheet">
        <DrawingSurface controller={controller} canvasView={canvasView} canvasSize={canvasSize} />
        <ReferenceWindow />
        <CanvasControls controller={controller} canvasView={canvasView} />
      </ModalBackground>
      <CanvasSheets controller={controller} />
      <DamageNotice />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { backgroundColor: theme.colors.canvasSurround, flex: 1 },
}));
