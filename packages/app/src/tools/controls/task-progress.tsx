import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Capsule } from "../../components/ui/capsule";
import { IconButton } from "../../components/ui/icon-button";
import { ProgressBar, useHasProgress } from "../../components/ui/progress-bar";
import type { TaskRunner } from "../task-runner";

/** The progress of a long task with a button that cancels it, or nothing while there is none. */
export function TaskProgress({ runner }: { readonly runner: TaskRunner }) {
  const { t } = useTranslation();
  const hasProgress = useHasProgress(runner.progressStore);
  if (!hasProgress) return null;
  return (
    <Capsule style={styles.capsule}>
      <View style={styles.track}>
        <ProgressBar label={t("tools.working")} progressStore={runner.progressStore} />
      </View>
      <IconButton icon={X} label={t("tools.stop")} onPress={() => runner.cancelTasks()} />
    </Capsule>
  );
}

const styles = StyleSheet.create((theme) => ({
  capsule: { alignSelf: "center" },
  track: { marginLeft: theme.space.lg, width: 144 },
}));
