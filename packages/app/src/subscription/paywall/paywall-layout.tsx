import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useIsLandscape } from "../../components/ui/use-is-landscape";
import { LegalLinks } from "./legal-links";

interface PaywallLayoutProps {
  readonly form: ReactNode;
  readonly children: ReactNode;
}

/** Keeps `form` and the legal links in view, below or beside the scrolling `children`. */
export function PaywallLayout({ form, children }: PaywallLayoutProps) {
  const isLandscape = useIsLandscape();
  return (
    <View style={[styles.pane, isLandscape && styles.sideBySide]}>
      <ScrollView style={styles.pane}>
        <View style={styles.content}>{children}</View>
      </ScrollView>
      <ScrollView
        alwaysBounceVertical={false}
        style={isLandscape ? styles.pane : styles.bottomPane}
      >
        <View style={styles.form}>{form}</View>
        <LegalLinks />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pane: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  bottomPane: {
    borderTopColor: theme.colors.border,
    borderTopWidth: 1,
    flexGrow: 0,
    maxHeight: "60%",
  },
  content: {
    gap: theme.space.xl,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
  },
  form: { gap: theme.space.sm, paddingHorizontal: theme.space.lg, paddingTop: theme.space.md },
}));
