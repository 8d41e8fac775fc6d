import { Portal } from "@gorhom/portal";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { ScrollView, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { interceptBackButton } from "./back-button";
import { Backdrop } from "./backdrop";
import { useModalRegistration } from "./modal-background";
import { Text } from "./text";
import { useIsLandscape } from "./use-is-landscape";

interface DialogSurfaceProps {
  readonly title: string;
  readonly message?: string;
  /** Called for Android's Back button and, unless `isBackdropInert` is set, for a tap outside. */
  readonly onClose?: () => void;
  readonly isBackdropInert?: boolean;
  readonly children: ReactNode;
}

/**
 * A dialog above every screen. It is a view in a portal rather than a native modal, because iOS
 * presents no picker or share sheet while a modal is being dismissed.
 */
export function Dialog({
  isOpen,
  ...surfaceProps
}: DialogSurfaceProps & { readonly isOpen: boolean }) {
  if (!isOpen) return null;
  return (
    <Portal>
      <DialogSurface {...surfaceProps} />
    </Portal>
  );
}

export function DialogSurface({
  title,
  message,
  onClose,
  isBackdropInert,
  children,
}: DialogSurfaceProps) {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const handleBackButton = useEffectEvent(() => onClose?.());

  useEffect(() => interceptBackButton(() => handleBackButton()), []);
  useModalRegistration("dialog", true);

  return (
    <View aria-modal onAccessibilityEscape={onClose} style={styles.overlay}>
      <Backdrop isDimmed onPress={isBackdropInert ? undefined : onClose} />
      <View
        role="alertdialog"
        aria-label={title}
        style={[
          styles.dialog,
          isLandscape && styles.landscapeDialog,
          { marginTop: insets.top, marginBottom: Math.max(insets.bottom, keyboardHeight) },
        ]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <View style={styles.content}>
            <View style={styles.texts}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message !== undefined && <Text tone="muted">{message}</Text>}
            </View>
            {children}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  overlay: {
    alignItems: "center",
    inset: 0,
    justifyContent: "center",
    paddingHorizontal: theme.space.xl,
    paddingVertical: theme.space.sm,
    position: "absolute",
  },
  dialog: {
    backgroundColor: theme.colors.floating,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.sheet,
    borderWidth: 1,
    flexShrink: 1,
    maxWidth: 380,
    width: "100%",
  },
  landscapeDialog: { maxWidth: 520 },
  content: { gap: theme.space.lg, padding: 20 },
  texts: { gap: theme.space.sm },
}));
