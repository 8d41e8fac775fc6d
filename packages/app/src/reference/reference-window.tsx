import type { Rect } from "@filbert/engine/geometry/rect";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Grip from "lucide-react-native/icons/grip-horizontal";
import MoveDiagonal from "lucide-react-native/icons/move-diagonal";
import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { useToolController } from "../canvas/artwork-editor-context";
import { PalmGuard } from "../canvas/controls/palm-guard";
import { Icon } from "../components/ui/icon";
import { IconButton } from "../components/ui/icon-button";
import { ContentView } from "./content-view";
import { FloatingMagnifier } from "./floating-magnifier";
import { FrameHandle } from "./frame-handle";
import { useReferenceContent } from "./reference-content";
import { closeReference, type ReferenceSource, useReferenceStore } from "./reference-store";
import { constrainFrame, HEADER_HEIGHT_PT, moveFrame, resizeFrame } from "./window-frame";

const FRAME_STYLE: ViewStyle = { position: "absolute" };

/** Floats inside `bounds`, the area that no control covers. Its parent must fill the screen. */
export function ReferenceWindow({ bounds }: { readonly bounds: Rect | null }) {
  const source = useReferenceStore((state) => state.source);
  const isCropping = useStore(useToolController().store, ({ toolId }) => toolId === "crop");
  // A source belongs to the open artwork.
  useEffect(() => closeReference, []);
  // The window would cover the crop handles.
  if (source === null || bounds === null || isCropping) return null;
  return <OpenWindow source={source} bounds={bounds} />;
}

interface OpenWindowProps {
  readonly source: ReferenceSource;
  readonly bounds: Rect;
}

function OpenWindow({ source, bounds }: OpenWindowProps) {
  const { t } = useTranslation();
  const controller = useToolController();
  const content = useReferenceContent(source);
  // A sheet can narrow `bounds`, and the window returns to this frame when the sheet closes.
  const preferredFrame = useSharedValue(useReferenceStore.getState().frame);
  const frame = useDerivedValue(() => constrainFrame(preferredFrame.get(), bounds));
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = frame.get();
    return { left: x, top: y, width, height };
  });

  return (
    <>
      <Animated.View style={[FRAME_STYLE, frameStyle]}>
        <PalmGuard style={styles.window}>
          <View style={styles.header}>
            <FrameHandle
              label={t("reference.move")}
              preferredFrame={preferredFrame}
              bounds={bounds}
              dragFrame={moveFrame}
              style={styles.moveHandle}
            >
              <Icon icon={Grip} tone="muted" />
            </FrameHandle>
            <IconButton
              icon={Ellipsis}
              label={t("reference.change")}
              onPress={() => controller.openSheet("reference")}
            />
            <IconButton icon={X} label={t("reference.close")} onPress={closeReference} />
          </View>
          {content && <ContentView content={content} frame={frame} />}
          <View style={styles.corner}>
            <FrameHandle
              label={t("reference.resize")}
              preferredFrame={preferredFrame}
              bounds={bounds}
              dragFrame={resizeFrame}
              style={styles.resizeHandle}
            >
              <View style={styles.resizeBadge}>
                <Icon icon={MoveDiagonal} size={12} />
              </View>
            </FrameHandle>
          </View>
        </PalmGuard>
      </Animated.View>
      {content && <FloatingMagnifier sampler={content.sampler} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  window: {
    backgroundColor: theme.colors.floating,
    borderRadius: theme.radius.sheet,
    boxShadow: theme.shadow.floating,
    flex: 1,
  },
  header: { flexDirection: "row", height: HEADER_HEIGHT_PT },
  moveHandle: { flex: 1, justifyContent: "center", paddingLeft: theme.space.md },
  corner: { bottom: 0, left: 0, position: "absolute" },
  resizeHandle: {
    alignItems: "flex-start",
    height: theme.size.control,
    justifyContent: "flex-end",
    padding: 5,
    width: theme.size.control,
  },
  resizeBadge: {
    backgroundColor: theme.colors.floating,
    borderRadius: theme.radius.pill,
    boxShadow: theme.shadow.paper,
    padding: 5,
  },
}));
