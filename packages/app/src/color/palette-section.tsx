import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "../components/ui/text";

interface PaletteSectionProps {
  readonly name: string;
  readonly actions?: ReactNode;
  readonly children: ReactNode;
}

export function PaletteSection({ name, actions, children }: PaletteSectionProps) {
  return (
    <View role="group" aria-label={name}>
      <View style={styles.header}>
        <Text role="heading" variant="label" tone="muted" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    alignItems: "center",
    flexDirection: "row",
    minHeight: theme.space.xxl,
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.sm,
  },
  name: { flex: 1 },
}));
