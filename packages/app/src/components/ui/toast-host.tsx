import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";
import { dismissToast, useToastStore } from "./toast";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** Clears a screen's header and the canvas's top capsules. */
const TOP_OFFSET_PT = 64;

/** Only the action button takes touches, so that a toast over the canvas blocks no stroke. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null) return null;
  const { message, isError, action } = toast;
  return (
    <View
      pointerEvents="box-none"
      style={[
        styles.anchor,
        { left: insets.left, right: insets.right, top: insets.top + TOP_OFFSET_PT },
      ]}
    >
      <View
        role={isError ? "alert" : "status"}
        pointerEvents="box-none"
        style={[styles.toast, action && styles.toastWithAction]}
      >
        <View pointerEvents="none" style={styles.content}>
          {isError && <Icon icon={CircleAlert} tone="error" />}
          <Text style={styles.message}>{message}</Text>
        </View>
        {action && (
          <Button
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  anchor: { alignItems: "center", paddingHorizontal: theme.space.md, position: "absolute" },
  toast: {
    alignItems: "center",
    backgroundColor: theme.colors.floating,
    borderColor: theme.colors.border,
    borderRadius: theme.size.capsule / 2 + theme.space.xs,
    borderWidth: 1,
    boxShadow: theme.shadow.floating,
    flexDirection: "row",
    gap: theme.space.sm,
    maxWidth: theme.size.maxContentWidth,
    minHeight: theme.size.capsule,
    paddingHorizontal: theme.space.lg,
    paddingVertical: 6,
  },
  toastWithAction: { paddingRight: 6 },
  content: { alignItems: "center", flexDirection: "row", flexShrink: 1, gap: theme.space.sm },
  message: { flexShrink: 1 },
}));
