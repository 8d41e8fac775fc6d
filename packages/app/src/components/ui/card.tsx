import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** A bordered group of rows with a divider between each two children. */
export function Card({ children }: { readonly children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.card}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    overflow: "hidden",
  },
  divider: { backgroundColor: theme.colors.border, height: 1 },
}));
