import type { Size } from "@filbert/engine/geometry/rect";
import { getViewMatrix } from "@filbert/engine/view/view-transform";
import { Canvas, Fill, Group, Picture, Rect } from "@shopify/react-native-skia";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useDerivedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { GuideLines } from "../../guides/guide-overlay";
import { launchTheme } from "../../styles/launch-theme";
import { SelectionOutline } from "../../tools/lasso/selection-outline";
import { useArtworkEditor } from "../artwork-editor-context";
import { useCanvasStore } from "../canvas-store";
import type { ToolController } from "../tool-controller";
import { SymmetryGuides } from "../tools/symmetry-guides";
import { CheckerboardShader } from "./checkerboard-shader";
import { useArtworkPicture } from "./use-artwork-picture";
import { useCanvasGesture } from "./use-canvas-gesture";
import type { CanvasView } from "./use-canvas-view";

const CANVAS_STYLE = { flex: 1 };

interface DrawingSurfaceProps {
  readonly controller: ToolController;
  readonly canvasView: CanvasView;
  readonly canvasSize: Size;
}

export function DrawingSurface({ controller, canvasView, canvasSize }: DrawingSurfaceProps) {
  const { t } = useTranslation();
  const { view, viewport } = canvasView;
  const editor = useArtworkEditor();
  const background = useStore(editor.store, (state) => state.artwork.background);
  const { toolId, tool } = useStore(controller.store);
  const isGrayscale = useCanvasStore((state) => state.isGrayscale);
  const picture = useArtworkPicture(view);
  const gesture = useCanvasGesture(controller, canvasView);
  const matrix = useDerivedValue(() => getViewMatrix(view.get()));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t("canvas.surface")}
        collapsable={false}
        style={styles.surface}
      >
        {viewport !== null && (
          <Canvas colorSpace="srgb" style={CANVAS_STYLE}>
            <Fill color={launchTheme.colors.canvasSurround} />
            <Group matrix={matrix}>
              <Rect x={0} y={0} {...canvasSize} color="white" antiAlias={false}>
                {background === "transparent" && <CheckerboardShader view={view} />}
              </Rect>
              <Picture picture={picture} />
              {/* Blending in a saturation of zero keeps each pixel's luminosity. */}
              {isGrayscale && <Fill color="black" blendMode="saturation" />}
              <GuideLines editor={editor} canvasSize={canvasSize} view={view} />
              <SymmetryGuides canvasSize={canvasSize} view={view} />
              <SelectionOutline editor={editor} view={view} />
              <Group key={toolId}>{tool.renderOverlay?.(view)}</Group>
            </Group>
          </Canvas>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
