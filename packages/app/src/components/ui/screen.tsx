import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { IconButton } from "./icon-button";
import { ModalBackground } from "./modal-background";
import { Text } from "./text";
import { useIsLandscape } from "./use-is-landscape";

/** Space that stays free below the focused field, for its error. */
const ERROR_CLEARANCE_PT = 44;
const FOOTER_HEIGHT_PT = 68;

interface ScreenProps {
  readonly title: string;
  /** The button before the title. Both `back` and `close` leave the screen. */
  readonly navigation?: "back" | "close" | "none";
  readonly headerActions?: ReactNode;
  /** Stays below the content and, in portrait, above the keyboard. */
  readonly footer?: ReactNode;
  /** When false, `children` fill the screen without padding and do their own scrolling. */
  readonly isScrollable?: boolean;
  readonly children: ReactNode;
}

/** Goes back, or to the Gallery when a link opened this screen with no history. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** A `Sheet` goes beside its `Screen`, not inside it. */
export function Screen({
  title,
  navigation = "back",
  headerActions,
  footer,
  isScrollable = true,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  // In landscape, a footer above the keyboard would leave no room for the focused field.
  const isFooterSticky = !useIsLandscape();
  const safeAreaStyle = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <ModalBackground kind="sheet">
      <View style={[styles.screen, safeAreaStyle]}>
        <View style={styles.header}>
          {navigation !== "none" && (
            <IconButton
              icon={navigation === "back" ? ArrowLeft : X}
              label={t(`common.${navigation}`)}
              onPress={leaveScreen}
            />
          )}
          <Text
            role="heading"
            variant={navigation === "none" ? "display" : "title"}
            numberOfLines={1}
            style={[styles.title, navigation === "none" && styles.rootTitle]}
          >
            {title}
          </Text>
          {headerActions}
        </View>
        <View style={styles.body}>
          {isScrollable ? (
            <KeyboardAwareScrollView
              bottomOffset={ERROR_CLEARANCE_PT + (isFooterSticky ? FOOTER_HEIGHT_PT : 0)}
              keyboardShouldPersistTaps="handled"
            >
              <View style={[styles.column, styles.content]}>{children}</View>
            </KeyboardAwareScrollView>
          ) : (
            children
          )}
        </View>
        {footer && (
          <KeyboardStickyView enabled={isFooterSticky} offset={{ opened: bottom }}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </KeyboardStickyView>
        )}
      </View>
    </ModalBackground>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { backgroundColor: theme.colors.screen, flex: 1 },
  header: {
    alignItems: "center",
    flexDirection: "row",
    minHeight: 56,
    paddingHorizontal: theme.space.xs,
  },
  title: { flex: 1, paddingHorizontal: theme.space.xs },
  rootTitle: { paddingHorizontal: theme.space.md },
  body: { flex: 1 },
  column: {
    alignSelf: "center",
    maxWidth: theme.size.maxContentWidth,
    paddingHorizontal: theme.space.lg,
    width: "100%",
  },
  content: { gap: theme.space.xl, paddingBottom: theme.space.xl, paddingTop: theme.space.sm },
  footer: {
    backgroundColor: theme.colors.screen,
    gap: theme.space.sm,
    paddingVertical: theme.space.md,
  },
}));
