import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { launchTheme } from "../../styles/launch-theme";
import { Button } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";
import { useIsLandscape } from "./use-is-landscape";

const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

interface StatusTextProps {
  readonly title: string;
  readonly message?: string;
  /** Buttons that offer the next step. */
  readonly children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: StatusTextProps & { readonly icon: LucideIcon }) {
  const isLandscape = useIsLandscape();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={SCROLL_CONTENT_STYLE}>
      <View style={styles.container}>
        {!isLandscape && (
          <View style={styles.iconFrame}>
            <Icon icon={icon} tone="muted" size={28} />
          </View>
        )}
        <View style={styles.texts}>
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          {message !== undefined && (
            <Text tone="muted" isCentered>
              {message}
            </Text>
          )}
        </View>
        {children}
      </View>
    </ScrollView>
  );
}

export function ErrorState({
  onRetry,
  children,
  ...texts
}: StatusTextProps & { readonly onRetry?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CircleAlert} {...texts}>
      {onRetry && <Button label={t("common.retry")} onPress={onRetry} />}
      {children}
    </EmptyState>
  );
}

export function PendingState({ message }: { readonly message?: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={message ?? t("common.loading")}
        color={launchTheme.colors.mutedText}
      />
      {message !== undefined && (
        <Text tone="muted" isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    alignItems: "center",
    flexGrow: 1,
    gap: theme.space.lg,
    justifyContent: "center",
    padding: theme.space.xl,
  },
  iconFrame: {
    backgroundColor: theme.colors.input,
    borderRadius: theme.radius.pill,
    padding: theme.space.lg,
  },
  texts: { gap: theme.space.xs, maxWidth: 440 },
}));
