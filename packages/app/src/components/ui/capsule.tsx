import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface CapsuleProps extends ViewProps {
  readonly isVertical?: boolean;
}

/** A group of controls that floats over the artwork. */
export function Capsule({ isVertical = false, style, ...viewProps }: CapsuleProps) {
  return <View {...viewProps} style={[styles.capsule, !isVertical && styles.horizontal, style]} />;
}

const styles = StyleSheet.create((theme) => ({
  capsule: {
    alignItems: "center",
    backgroundColor: theme.colors.floating,
    borderRadius: theme.size.capsule / 2,
    boxShadow: theme.shadow.floating,
    minHeight: theme.size.capsule,
    minWidth: theme.size.capsule,
    padding: (theme.size.capsule - theme.size.control) / 2,
  },
  horizontal: { flexDirection: "row" },
}));
