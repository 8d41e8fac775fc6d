import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { launchTheme } from "../../styles/launch-theme";
import { Icon } from "./icon";
import { ProBadge, useLockableLabel } from "./pro-badge";
import { Text } from "./text";

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  /** A screen has at most one `primary` button, and `destructive` appears only in a dialog. */
  readonly variant?: "primary" | "secondary" | "outline" | "ghost" | "destructive";
  readonly icon?: LucideIcon;
  readonly isPending?: boolean;
  readonly isDisabled?: boolean;
  /** Shows the Pro badge. The button stays pressable, so that it can open the Paywall. */
  readonly isLocked?: boolean;
  /** Takes a share of the free width in a `ButtonRow`. */
  readonly isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "secondary",
  icon,
  isPending,
  isDisabled,
  isLocked = false,
  isFlexible,
}: ButtonProps) {
  const accessibilityLabel = useLockableLabel(label, isLocked);
  const isFilled = variant === "primary" || variant === "destructive";
  const tone = isFilled ? "onFill" : "default";
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variantStyles[variant],
        isFlexible && styles.flexible,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isPending && <ActivityIndicator color={launchTheme.colors[isFilled ? "onFill" : "text"]} />}
      {icon && !isPending && <Icon icon={icon} tone={tone} />}
      <Text variant="label" tone={tone} isCentered style={styles.label}>
        {label}
      </Text>
      {isLocked && <ProBadge />}
    </Pressable>
  );
}

/** Lays buttons out side by side, and wraps them when large text does not fit. */
export function ButtonRow({ children }: { readonly children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  button: {
    alignItems: "center",
    borderRadius: theme.radius.pill,
    flexDirection: "row",
    gap: theme.space.sm,
    justifyContent: "center",
    minHeight: theme.size.control,
    paddingHorizontal: theme.space.lg,
  },
  label: { flexShrink: 1 },
  flexible: { flexGrow: 1, minWidth: 96 },
  pressed: { opacity: theme.opacity.pressed },
  disabled: { opacity: theme.opacity.disabled },
  row: { flexDirection: "row", flexWrap: "wrap", gap: theme.space.sm },
}));

const variantStyles = StyleSheet.create((theme) => ({
  primary: { backgroundColor: theme.colors.accentFill },
  secondary: { backgroundColor: theme.colors.secondaryFill },
  outline: { borderColor: theme.colors.secondaryFill, borderWidth: 1 },
  ghost: { backgroundColor: "transparent" },
  destructive: { backgroundColor: theme.colors.destructiveFill },
}));
