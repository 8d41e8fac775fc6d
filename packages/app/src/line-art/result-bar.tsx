import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "../components/ui/text";
import { ActionButton } from "../tools/controls/action-button";
import { OptionsBar, OptionsRow } from "../tools/controls/options-bar";
import type { TaskRunner } from "../tools/task-runner";

interface ResultBarProps {
  readonly runner: TaskRunner;
  readonly caption: string;
  readonly slider: ReactNode;
  readonly onCancel: () => void;
  /** The buttons that keep the result. */
  readonly children: ReactNode;
}

/** The contextual bar of an action whose result is tuned with one slider, then kept or canceled. */
export function ResultBar({ runner, caption, slider, onCancel, children }: ResultBarProps) {
  const { t } = useTranslation();
  return (
    <OptionsBar runner={runner}>
      <View style={styles.settings}>
        <Text aria-live="polite" variant="caption" tone="muted" isCentered>
          {caption}
        </Text>
        {slider}
      </View>
      <OptionsRow>
        <ActionButton icon={X} caption={t("common.cancel")} onPress={onCancel} />
        {children}
      </OptionsRow>
    </OptionsBar>
  );
}

const styles = StyleSheet.create((theme) => ({
  settings: { paddingHorizontal: theme.space.md, paddingTop: theme.space.sm },
}));
