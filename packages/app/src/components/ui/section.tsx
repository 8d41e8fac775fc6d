import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "./text";

interface SectionProps {
  readonly title: string;
  readonly footnote?: string;
  readonly children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" tone="muted">
        {title}
      </Text>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" tone="muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ section: { gap: theme.space.sm } }));
