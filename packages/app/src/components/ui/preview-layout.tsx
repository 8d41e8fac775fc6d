import type { Size } from "@filbert/engine/geometry/rect";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "./text";
import { useIsLandscape } from "./use-is-landscape";

const LANDSCAPE_PANEL_WIDTH_PT = 360;

interface PreviewLayoutProps {
  /** The picture is scaled to fit, with this size's aspect ratio. */
  readonly pictureSize: Size;
  /** `scale` is in points per pixel of `pictureSize`. */
  readonly renderPicture: (scale: number) => ReactNode;
  readonly pictureLabel: string;
  readonly caption: string;
  readonly actions: ReactNode;
  readonly children: ReactNode;
}

/** A picture with controls and actions below it, or beside it in landscape. */
export function PreviewLayout({
  pictureSize,
  renderPicture,
  pictureLabel,
  caption,
  actions,
  children,
}: PreviewLayoutProps) {
  const isLandscape = useIsLandscape();
  const [areaSize, setAreaSize] = useState<Size>({ width: 0, height: 0 });
  const scale = Math.min(areaSize.width / pictureSize.width, areaSize.height / pictureSize.height);
  const frameSize = { width: pictureSize.width * scale, height: pictureSize.height * scale };
  return (
    <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
      <View style={[styles.stage, isLandscape && styles.landscapeStage]}>
        <View
          style={styles.pictureArea}
          onLayout={(event) => setAreaSize(event.nativeEvent.layout)}
        >
          <View accessible role="img" aria-label={pictureLabel} style={[styles.frame, frameSize]}>
            {scale > 0 && renderPicture(scale)}
          </View>
        </View>
        <Text variant="label" isCentered>
          {caption}
        </Text>
      </View>
      <View style={isLandscape ? styles.landscapePanel : styles.panel}>
        <ScrollView alwaysBounceVertical={false}>
          <View style={[styles.controls, isLandscape && styles.landscapeControls]}>{children}</View>
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  layout: { flex: 1 },
  landscapeLayout: { flexDirection: "row" },
  stage: {
    backgroundColor: theme.colors.canvasSurround,
    flex: 1,
    gap: theme.space.sm,
    minHeight: 160,
    padding: theme.space.lg,
    paddingBottom: theme.space.sm,
  },
  landscapeStage: {
    borderRadius: theme.radius.card,
    marginBottom: theme.space.md,
    marginLeft: theme.space.lg,
  },
  pictureArea: { alignItems: "center", flex: 1, justifyContent: "center" },
  // Absolute, so that the frame does not hold its measured parent open when that shrinks.
  frame: { backgroundColor: theme.colors.paper, position: "absolute" },
  panel: {
    alignSelf: "center",
    flexShrink: 1,
    maxWidth: theme.size.maxContentWidth,
    width: "100%",
  },
  landscapePanel: { width: LANDSCAPE_PANEL_WIDTH_PT },
  controls: { gap: theme.space.md, paddingHorizontal: theme.space.lg, paddingTop: theme.space.lg },
  landscapeControls: { paddingTop: 0 },
  actions: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.md },
}));
