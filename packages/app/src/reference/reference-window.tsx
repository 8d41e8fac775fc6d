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

import { useToolController } from "../canvas/artwork-editor-context";
import { PalmGuard } from "../canvas/controls/palm-guard";
import { Icon } from "../components/ui/icon";
import { IconButton } from "../components/ui/icon-button";
import { ContentView } from "./content-view";
import { FloatingMagnifier } from "./floating-magnifier";
import { FrameHandle } from "./frame-handle";
import { useReferenceContent } from "./reference-content";
import { closeReference, type ReferenceSource, useReferenceStore } from "./reference-store";
import { useWindowLayout } from "./use-window-layout";
import {
  constrainFrame,
  createInitialFrame,
  HEADER_HEIGHT_PT,
  moveFrame,
  resizeFrame,
} from "./window-frame";

const FRAME_STYLE: ViewStyle = { position: "absolute" };
/** A hidden window stays mounted, so that it keeps its decoded image and zoom. */
const HIDDEN_STYLE: ViewStyle = { transform: [{ scale: 0 }] };

/** Its parent must fill the screen. */
export function ReferenceWindow() {
  const source = useReferenceStore((state) => state.source);
  // A source belongs to the open artwork.
  useEffect(() => closeReference, []);
  return source && <OpenWindow source={source} />;
}

function OpenWindow({ source }: { readonly source: ReferenceSource }) {
  const { t } = useTranslation();
  const controller = useToolController();
  const { bounds, isHidden } = useWindowLayout();
  const content = useReferenceContent(source);
  // Turning the phone changes `bounds`, and turning it back restores this frame.
  const preferredFrame = useSharedValue(
    useReferenceStore.getState().frame ?? createInitialFrame(bounds),
  );
  const frame = useDerivedValue(() => constrainFrame(preferredFrame.get(), bounds));
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = frame.get();
    return { left: x, top: y, width, height };
  });

  return (
    <>
      <Animated.View
        aria-hidden={isHidden}
        pointerEvents={isHidden ? "none" : "auto"}
        style={[FRAME_STYLE, frameStyle, isHidden && HIDDEN_STYLE]}
      >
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
