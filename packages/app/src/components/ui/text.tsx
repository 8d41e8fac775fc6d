import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export type Tone = "default" | "muted" | "accent" | "error" | "onFill";

interface TextProps extends NativeTextProps {
  readonly variant?:
    | "caption"
    | "captionLabel"
    | "body"
    | "label"
    | "subtitle"
    | "title"
    | "display";
  readonly tone?: Tone;
  readonly isCentered?: boolean;
}

export function Text({
  variant = "body",
  tone = "default",
  isCentered = false,
  style,
  ...textProps
}: TextProps) {
  return (
    <NativeText
      {...textProps}
      style={[variantStyles[variant], toneStyles[tone], isCentered && styles.centered, style]}
    />
  );
}

const variantStyles = StyleSheet.create((theme) => ({
  caption: {
    fontFamily: theme.fontFamily.regular,
    fontSize: theme.fontSize.caption,
    lineHeight: 17,
  },
  captionLabel: {
    fontFamily: theme.fontFamily.medium,
    fontSize: theme.fontSize.caption,
    lineHeight: 17,
  },
  body: { fontFamily: theme.fontFamily.regular, fontSize: theme.fontSize.body, lineHeight: 21 },
  label: { fontFamily: theme.fontFamily.medium, fontSize: theme.fontSize.body, lineHeight: 21 },
  subtitle: {
    fontFamily: theme.fontFamily.medium,
    fontSize: theme.fontSize.subtitle,
    lineHeight: 22,
  },
  title: { fontFamily: theme.fontFamily.medium, fontSize: theme.fontSize.title, lineHeight: 24 },
  display: {
    fontFamily: theme.fontFamily.medium,
    fontSize: theme.fontSize.display,
    lineHeight: 28,
  },
}));

const toneStyles = StyleSheet.create((theme) => ({
  default: { color: theme.colors.text },
  muted: { color: theme.colors.mutedText },
  accent: { color: theme.colors.accentText },
  error: { color: theme.colors.errorText },
  onFill: { color: theme.colors.onFill },
}));

const styles = StyleSheet.create({ centered: { textAlign: "center" } });
