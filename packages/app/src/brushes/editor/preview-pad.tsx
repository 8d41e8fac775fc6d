import type { BrushId } from "@filbert/engine/brush/brush-catalog";
import type { BrushPreset } from "@filbert/engine/brush/brush-preset";
import { Canvas, Picture } from "@shopify/react-native-skia";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { scheduleOnRN } from "react-native-worklets";

import { useInputGesture } from "../../canvas/surface/use-input-gesture";
import { Text } from "../../components/ui/text";
import { useServices } from "../../services/services-context";
import { useSettingsStore } from "../../settings/settings-store";
import { getPreviewColor } from "../preview-color";
import { createPadRenderer } from "./pad-renderer";

const WINDOW_HEIGHT_FRACTION = 0.18;
const MIN_HEIGHT_PT = 84;

/** The live preview of `brush`, in which the artist can also draw. */
export function PreviewPad({ brush }: { readonly brush: BrushPreset<BrushId> }) {
  const { t } = useTranslation();
  const { graphics } = useServices();
  const pressureSensitivity = useSettingsStore((settings) => settings.pressureSensitivity);
  const height = Math.max(
    Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION),
    MIN_HEIGHT_PT,
  );
  const [width, setWidth] = useState(0);
  const [{ picture, setOptions, handleCommand, releaseResources }] = useState(() =>
    createPadRenderer(graphics),
  );
  // Nothing here is kept, so a finger may draw even while palm rejection is on.
  const gesture = useInputGesture(true, (command) => {
    "worklet";
    scheduleOnRN(handleCommand, command);
  });

  useEffect(() => {
    if (width === 0) return;
    const color = getPreviewColor(brush);
    setOptions({ brush, color, width, height, pixelRatio: PixelRatio.get(), pressureSensitivity });
  }, [setOptions, brush, width, height, pressureSensitivity]);

  useEffect(() => releaseResources, [releaseResources]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t("brushes.editor.preview")}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.pad, { height }]}
      >
        <Canvas colorSpace="srgb" style={{ flex: 1 }}>
          <Picture picture={picture} />
        </Canvas>
        <View style={styles.frame}>
          <Text variant="caption" tone="muted">
            {t("brushes.editor.drawHint")}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  pad: {
    backgroundColor: theme.colors.screen,
    borderRadius: theme.radius.card,
    marginBottom: theme.space.sm,
    marginHorizontal: theme.space.lg,
    overflow: "hidden",
  },
  frame: {
    borderColor: theme.colors.border,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    inset: 0,
    justifyContent: "flex-end",
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.xs,
    pointerEvents: "none",
    position: "absolute",
  },
}));
