import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import type { EdgeInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { Capsule } from "../../components/ui/capsule";
import { IconButton } from "../../components/ui/icon-button";
import { Text } from "../../components/ui/text";
import { isFingerRejected, useSettingsStore } from "../../settings/settings-store";
import { dismissGestureHint } from "../canvas-preferences";
import { useCanvasStore } from "../canvas-store";
import type { ToolController } from "../tool-controller";
import { GestureDiagram } from "./gesture-diagram";

const GESTURES = ["undo", "redo", "zoom", "fullScreen", "eyedropper", "shapeSnap"] as const;
/** Two columns fit beside the sliders of a 360 pt screen. */
const MIN_COLUMN_WIDTH_PT = 128;

interface GestureHintProps {
  readonly controller: ToolController;
  /** The area at whose bottom edge the hint floats. */
  readonly insets: EdgeInsets;
}

/** Only its close button takes touches, and it hides under a pointer, so it blocks no stroke. */
export function GestureHint({ controller, insets }: GestureHintProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isPointerDown = useStore(controller.pointerDownStore);
  const isSheetOpen = useCanvasStore((state) => state.openSheet !== null);
  const canFingerPickColor = !useSettingsStore(isFingerRejected);
  if (isPointerDown || isSheetOpen) return null;
  const gestures = GESTURES.filter((gesture) => gesture !== "eyedropper" || canFingerPickColor);
  return (
    <View pointerEvents="box-none" style={[styles.area, insets]}>
      <View pointerEvents="box-none" style={styles.frame}>
        <Capsule isVertical pointerEvents="none" style={styles.card}>
          <Text role="heading" variant="label" style={styles.title}>
            {t("canvas.gestureHint.title")}
          </Text>
          <View style={styles.grid}>
            {gestures.map((gesture) => (
              <View
                key={gesture}
                accessible
                style={[styles.cell, { flexBasis: MIN_COLUMN_WIDTH_PT * fontScale }]}
              >
                <GestureDiagram gesture={gesture} />
                <View style={styles.labels}>
                  <Text variant="captionLabel">{t(`canvas.gestureHint.${gesture}.result`)}</Text>
                  <Text variant="caption" tone="muted">
                    {t(`canvas.gestureHint.${gesture}.gesture`)}
                  </Text>
                </View>
              </View>
            ))}
          </View>
        </Capsule>
        <View style={styles.closeButton}>
          <IconButton
            icon={X}
            label={t("canvas.gestureHint.dismiss")}
            onPress={dismissGestureHint}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  area: { alignItems: "center", justifyContent: "flex-end", position: "absolute" },
  frame: { maxWidth: 456, width: "100%" },
  card: {
    alignItems: "stretch",
    gap: theme.space.sm,
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.md,
  },
  title: { paddingLeft: theme.space.sm },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingLeft: theme.space.xs,
    rowGap: theme.space.sm,
  },
  cell: { alignItems: "center", flexDirection: "row", flexGrow: 1, gap: 6 },
  labels: { flex: 1 },
  closeButton: { position: "absolute", right: 2, top: 2 },
}));
