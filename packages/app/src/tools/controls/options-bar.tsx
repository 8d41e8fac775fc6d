import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Capsule } from "../../components/ui/capsule";
import type { TaskRunner } from "../task-runner";
import { TaskProgress } from "./task-progress";

interface OptionsBarProps {
  readonly runner: TaskRunner;
  readonly children: ReactNode;
}

/** A tool's contextual bar: rows of controls under the progress of the tool's running task. */
export function OptionsBar({ runner, children }: OptionsBarProps) {
  return (
    <View pointerEvents="box-none" style={styles.container}>
      <TaskProgress runner={runner} />
      <Capsule isVertical role="toolbar" style={styles.bar}>
        {children}
      </Capsule>
    </View>
  );
}

export function OptionsRow({ children }: { readonly children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.space.sm },
  bar: { alignItems: "stretch" },
  row: { alignItems: "center", flexDirection: "row", padding: theme.space.xs },
}));
