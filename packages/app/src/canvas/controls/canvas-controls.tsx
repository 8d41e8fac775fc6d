import Minimize from "lucide-react-native/icons/minimize-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { Capsule } from "../../components/ui/capsule";
import { IconButton } from "../../components/ui/icon-button";
import { useSettingsStore } from "../../settings/settings-store";
import { launchTheme } from "../../styles/launch-theme";
import { toggleCanvasMode, useCanvasStore } from "../canvas-store";
import type { CanvasView } from "../surface/use-canvas-view";
import type { ToolController } from "../tool-controller";
import { SaveErrorBanner } from "./save-error-banner";
import { SideControls } from "./side-controls";
import { StatusChips } from "./status-chips";
import { Toolbar } from "./toolbar";
import { TopBar } from "./top-bar";

const MARGIN_PT = launchTheme.space.sm;
/** The width from which the toolbar fits between the top bar's capsules. */
const SINGLE_ROW_MIN_WIDTH_PT = 600;
const CONTEXTUAL_BAR_MAX_WIDTH_PT = 400;

interface CanvasControlsProps {
  readonly controller: ToolController;
  readonly canvasView: CanvasView;
}

/** Lays out everything that floats over the drawing surface. */
export function CanvasControls({ controller, canvasView }: CanvasControlsProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const sliderEdge = useSettingsStore((state) => state.sliderEdge);
  const isFullScreen = useCanvasStore((state) => state.isFullScreen);
  const { toolId, tool } = useStore(controller.store);

  const safeArea = {
    top: insets.top + MARGIN_PT,
    right: insets.right + MARGIN_PT,
    bottom: insets.bottom + MARGIN_PT,
    left: insets.left + MARGIN_PT,
  };
  const isSingleRow = frame.width - safeArea.left - safeArea.right >= SINGLE_ROW_MIN_WIDTH_PT;
  const controlExtent = isFullScreen ? 0 : launchTheme.size.capsule + MARGIN_PT;
  const viewportArea = {
    ...safeArea,
    top: safeArea.top + controlExtent,
    bottom: safeArea.bottom + (isSingleRow ? 0 : controlExtent),
    [sliderEdge]: safeArea[sliderEdge] + controlExtent,
  };
  const toolbar = <Toolbar controller={controller} />;

  return (
    <>
      <View
        testID="canvas-viewport"
        pointerEvents="none"
        onLayout={(event) => canvasView.changeViewport(event.nativeEvent.layout)}
        style={[styles.overlay, viewportArea]}
      />
      <View pointerEvents="box-none" style={[styles.overlay, safeArea]}>
        {isFullScreen ? (
          <Capsule style={styles.exitButton}>
            <IconButton
              icon={Minimize}
              label={t("canvas.exitFullScreen")}
              onPress={() => toggleCanvasMode("isFullScreen")}
            />
          </Capsule>
        ) : (
          <>
            <TopBar controller={controller} onFitToScreen={canvasView.fitToScreen}>
              {isSingleRow && toolbar}
            </TopBar>
            <View
              pointerEvents="box-none"
              style={[
                styles.side,
                { top: controlExtent, bottom: isSingleRow ? 0 : controlExtent, [sliderEdge]: 0 },
              ]}
            >
              <SideControls controller={controller} view={canvasView.view} edge={sliderEdge} />
            </View>
          </>
        )}
        <SaveErrorBanner />
        <StatusChips controller={controller} />
        <View pointerEvents="box-none" style={styles.bottom}>
          <View key={toolId} pointerEvents="box-none" style={styles.contextualBar}>
            {tool.renderBar?.()}
          </View>
          {!isFullScreen && !isSingleRow && toolbar}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute" },
  exitButton: { alignSelf: "flex-end" },
  side: { justifyContent: "center", position: "absolute" },
  bottom: { alignItems: "center", gap: MARGIN_PT, marginTop: "auto" },
  contextualBar: { gap: MARGIN_PT, maxWidth: CONTEXTUAL_BAR_MAX_WIDTH_PT, width: "100%" },
});
