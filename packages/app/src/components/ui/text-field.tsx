import { useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { launchTheme } from "../../styles/launch-theme";
import { Text } from "./text";

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  readonly label: string;
  /** Keeps `label` for screen readers only. */
  readonly isLabelHidden?: boolean;
  readonly error?: string;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" tone="muted">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        placeholderTextColor={launchTheme.colors.mutedText}
        cursorColor={launchTheme.colors.accentIcon}
        // Without these two, the keyboard of a multiline field has no key that closes it on iOS.
        returnKeyType={inputProps.multiline ? "done" : undefined}
        submitBehavior="blurAndSubmit"
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
      />
      {hasError && (
        <Text role="alert" aria-live="polite" variant="caption" tone="error">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.space.xs },
  input: {
    backgroundColor: theme.colors.input,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    color: theme.colors.text,
    fontFamily: theme.fontFamily.regular,
    fontSize: theme.fontSize.subtitle,
    minHeight: theme.size.control,
    outlineStyle: "solid",
    outlineWidth: 0,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
  },
  multiline: { minHeight: 2 * theme.size.control, textAlignVertical: "top" },
  focused: { borderColor: theme.colors.accentIcon },
  invalid: { borderColor: theme.colors.errorText },
}));
