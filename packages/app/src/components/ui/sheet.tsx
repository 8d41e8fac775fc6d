import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { interceptBackButton } from "./back-button";
import { Backdrop } from "./backdrop";
import { useModalRegistration } from "./modal-background";
import { SheetTitleBar, type SheetTitleBarContent, SheetTitleBarContext } from "./sheet-title-bar";
import { useSheetLayout } from "./use-sheet-layout";

const SLIDE_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SheetProps extends SheetTitleBarContent {
  readonly isOpen: boolean;
  /**
   * A tap outside closes the sheet with `dimmed` and `clear`; `clear` keeps the artwork's colors
   * true. With `none`, touches outside reach the screen below.
   */
  readonly backdrop?: "dimmed" | "clear" | "none";
  /**
   * `padded` and `rows` scroll, with and without side padding. `custom` does neither: its children
   * shrink to the sheet's height and bring their own scroll view.
   */
  readonly layout?: "padded" | "rows" | "custom";
  /** The largest share of a portrait screen that the sheet covers. */
  readonly maxHeightFraction?: number;
  /** Set to false while `onClose` may leave the sheet open, because a swipe cannot be refused. */
  readonly isSwipeEnabled?: boolean;
  /** Called once the sheet has slid out of view. */
  readonly onHidden?: () => void;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/**
 * A bottom sheet over its parent view, which must fill the screen. It is not in a portal, so its
 * content has the screen's context, and a pushed screen such as the Paywall covers it.
 */
export function Sheet({ onHidden, ...props }: SheetProps) {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  const unmountSheet = useEffectEvent(() => {
    setIsMounted(false);
    onHidden?.();
  });

  useEffect(() => {
    if (isOpen || !isMounted) return undefined;
    const timer = setTimeout(() => unmountSheet(), SLIDE_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted ? <MountedSheet {...props} /> : null;
}

function MountedSheet({
  isOpen,
  backdrop = "dimmed",
  layout = "padded",
  maxHeightFraction = 0.85,
  isSwipeEnabled = true,
  footer,
  children,
  ...header
}: SheetProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const isScreenFocused = useIsFocused();
  const { frameStyle, contentStyle } = useSheetLayout(maxHeightFraction);
  const handleBackButton = useEffectEvent(header.onBack ?? header.onClose);
  const isModal = isOpen && backdrop !== "none";
  useModalRegistration("sheet", isModal && isScreenFocused);

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || !isScreenFocused) return undefined;
    return interceptBackButton(() => handleBackButton());
  }, [isOpen, isScreenFocused]);

  return (
    <View
      aria-hidden={!isOpen}
      aria-modal={isModal}
      onAccessibilityEscape={header.onClose}
      pointerEvents={isOpen ? "box-none" : "none"}
      style={styles.overlay}
    >
      {backdrop !== "none" && (
        <Backdrop isDimmed={isOpen && backdrop === "dimmed"} onPress={header.onClose} />
      )}
      <View
        role="dialog"
        aria-label={header.title}
        pointerEvents="box-none"
        style={[styles.frame, frameStyle]}
      >
        <SheetTitleBarContext value={header}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={SLIDE_ANIMATION}
            backgroundComponent={SheetFill}
            handleComponent={SheetTitleBar}
            // Only the header drags the sheet, which leaves the content its own gestures.
            enableContentPanningGesture={false}
            enableOverDrag={false}
            enablePanDownToClose={isSwipeEnabled}
            onClose={isOpen ? header.onClose : undefined}
          >
            <BottomSheetView>
              <View style={contentStyle}>
                {layout === "custom" ? (
                  children
                ) : (
                  <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                    <View style={layout === "padded" && styles.paddedContent}>{children}</View>
                  </ScrollView>
                )}
                {footer && <View style={styles.footer}>{footer}</View>}
              </View>
            </BottomSheetView>
          </BottomSheet>
        </SheetTitleBarContext>
      </View>
    </View>
  );
}

function SheetFill() {
  return <View style={styles.background} />;
}

const styles = StyleSheet.create((theme) => ({
  overlay: { inset: 0, overflow: "hidden", position: "absolute" },
  frame: { bottom: 0, position: "absolute", top: 0 },
  background: {
    backgroundColor: theme.colors.floating,
    borderColor: theme.colors.border,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    inset: 0,
    position: "absolute",
  },
  paddedContent: {
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
  },
  footer: {
    gap: theme.space.sm,
    paddingBottom: theme.space.xs,
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.sm,
  },
}));
