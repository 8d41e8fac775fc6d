import { StyleSheet } from "react-native-unistyles";

import { Capsule } from "../../components/ui/capsule";
import { Text } from "../../components/ui/text";

/** A contextual bar that only informs. Touches pass through it to the canvas. */
export function HintBar({ message }: { readonly message: string }) {
  return (
    <Capsule role="status" aria-live="polite" pointerEvents="none" style={styles.bar}>
      <Text isCentered>{message}</Text>
    </Capsule>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { alignSelf: "center", paddingHorizontal: theme.space.lg },
}));
