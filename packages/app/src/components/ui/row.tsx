import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { launchTheme } from "../../styles/launch-theme";
import { Icon } from "./icon";
import { ProBadge, useLockableLabel } from "./pro-badge";
import { Text } from "./text";

interface RowContentProps {
  readonly label: string;
  readonly description?: string;
  readonly icon?: LucideIcon;
  /** Muted text at the end of the row. */
  readonly value?: string;
  readonly trailing?: ReactNode;
  readonly hasChevron?: boolean;
  /** Shows a check mark. */
  readonly isSelected?: boolean;
  readonly isPending?: boolean;
  /** Shows the Pro badge. The row stays pressable, so that it can open the Paywall. */
  readonly isLocked?: boolean;
}

interface RowProps extends RowContentProps {
  readonly onPress?: () => void;
  readonly isDisabled?: boolean;
}

/** A row of a card or of a menu in a sheet. With `onPress`, the whole row is a button. */
export function Row({ onPress, isDisabled, ...content }: RowProps) {
  const accessibilityLabel = useLockableLabel(content.label, content.isLocked ?? false);
  if (onPress === undefined) return <RowContent {...content} />;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={content.isSelected}
      aria-busy={content.isPending}
      aria-valuetext={content.value}
      accessibilityHint={content.description}
      disabled={isDisabled || content.isPending}
      onPress={() => onPress()}
      style={({ pressed }) => [pressed && styles.pressed, isDisabled && styles.disabled]}
    >
      <RowContent {...content} />
    </Pressable>
  );
}

/** Gives custom content, such as a slider, the padding of a row. */
export function RowContainer({ children }: { readonly children: ReactNode }) {
  return <View style={styles.container}>{children}</View>;
}

function RowContent({
  label,
  description,
  icon,
  value,
  trailing,
  hasChevron,
  isSelected,
  isPending,
  isLocked,
}: RowContentProps) {
  return (
    <View style={[styles.container, styles.row]}>
      {icon && <Icon icon={icon} tone={isSelected ? "accent" : "default"} />}
      <View style={styles.labels}>
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text tone="muted" style={styles.value}>
          {value}
        </Text>
      )}
      {isLocked && <ProBadge />}
      {trailing}
      {isPending && <ActivityIndicator color={launchTheme.colors.mutedText} />}
      {isSelected && <Icon icon={Check} tone="accent" />}
      {hasChevron && <Icon icon={ChevronRight} tone="muted" />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
  },
  row: { alignItems: "center", flexDirection: "row", minHeight: theme.size.row },
  labels: { flex: 1, gap: 2 },
  value: { maxWidth: "55%", textAlign: "right" },
  pressed: { backgroundColor: theme.colors.pressedFill },
  disabled: { opacity: theme.opacity.disabled },
}));
