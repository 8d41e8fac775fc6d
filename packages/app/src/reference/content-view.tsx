import type { Rect as WindowRect } from "@filbert/engine/geometry/rect";
import { getViewMatrix } from "@filbert/engine/view/view-transform";
import { Canvas, Fill, Group, Picture, Rect } from "@shopify/react-native-skia";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { useArtworkEditor, useCanvasSize } from "../canvas/artwork-editor-context";
import { useCanvasStore } from "../canvas/canvas-store";
import { CheckerboardShader } from "../canvas/surface/checkerboard-shader";
import { launchTheme } from "../styles/launch-theme";
import type { ReferenceContent } from "./reference-content";
import { useContentGesture } from "./use-content-gesture";
import { getContentRect, MAX_WINDOW_SIDE_PT } from "./window-frame";

/** The window clips a canvas of constant size, so that resizing it reallocates no GPU surface. */
const CANVAS_STYLE = { height: MAX_WINDOW_SIDE_PT, width: MAX_WINDOW_SIDE_PT };

interface ContentViewProps {
  readonly content: ReferenceContent;
  readonly frame: DerivedValue<WindowRect>;
}

export function ContentView({ content: { imageSize, picture, sampler }, frame }: ContentViewProps) {
  const { t } = useTranslation();
  const canvasSize = useCanvasSize();
  const size = imageSize ?? canvasSize;
  const background = useStore(useArtworkEditor().store, (state) => state.artwork.background);
  const hasTransparency = imageSize !== null || background === "transparent";
  const isGrayscale = useCanvasStore((state) => state.isGrayscale);
  const contentRect = useDerivedValue(() => getContentRect(frame.get()));
  const { gesture, transform } = useContentGesture(contentRect, size, sampler);
  const matrix = useDerivedValue(() => getViewMatrix(transform.get()));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t(imageSize === null ? "reference.artwork" : "reference.image")}
        collapsable={false}
        style={styles.content}
      >
        <View pointerEvents="none" style={styles.canvas}>
          <Canvas colorSpace="srgb" style={CANVAS_STYLE}>
            <Fill color={launchTheme.colors.canvasSurround} />
            <Group matrix={matrix}>
              <Rect x={0} y={0} {...size} color="white" antiAlias={false}>
                {hasTransparency && <CheckerboardShader view={transform} />}
              </Rect>
              <Picture picture={picture} />
            </Group>
            {isGrayscale && <Fill color="black" blendMode="saturation" />}
          </Canvas>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: {
    borderBottomLeftRadius: theme.radius.sheet,
    borderBottomRightRadius: theme.radius.sheet,
    flex: 1,
    overflow: "hidden",
  },
  canvas: { left: 0, position: "absolute", top: 0 },
}));
