import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "./text";

export function ProBadge() {
  const { t } = useTranslation();
  return (
    <View style={styles.badge}>
      <Text variant="captionLabel" tone="accent">
        {t("common.pro")}
      </Text>
    </View>
  );
}

/** Returns the accessibility label of a control, which names the badge when `isLocked` is set. */
export function useLockableLabel(label: string, isLocked: boolean): string {
  const { t } = useTranslation();
  return isLocked ? t("common.proLabel", { label }) : label;
}

const styles = StyleSheet.create((theme) => ({
  badge: {
    backgroundColor: theme.colors.badgeFill,
    borderRadius: theme.radius.pill,
    paddingHorizontal: theme.space.sm,
    paddingVertical: 1,
  },
}));
