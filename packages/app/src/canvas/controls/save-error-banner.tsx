import { useMutation } from "@tanstack/react-query";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { Button } from "../../components/ui/button";
import { Capsule } from "../../components/ui/capsule";
import { Icon } from "../../components/ui/icon";
import { Text } from "../../components/ui/text";
import { useArtworkEditor } from "../artwork-editor-context";

/** Stays until a save succeeds. The editor keeps the unsaved work and also retries by itself. */
export function SaveErrorBanner() {
  const { t } = useTranslation();
  const editor = useArtworkEditor();
  const failure = useStore(editor.store, ({ saveStatus }) =>
    saveStatus === "storageFull" || saveStatus === "failed" ? saveStatus : null,
  );
  const retry = useMutation({ mutationFn: () => editor.flush() });
  if (failure === null) return null;
  return (
    <Capsule role="alert" aria-live="assertive" style={styles.banner}>
      <Icon icon={CircleAlert} tone="error" />
      <Text variant="caption" style={styles.message}>
        {t(`canvas.save.${failure}`)}
      </Text>
      <Button label={t("common.retry")} isPending={retry.isPending} onPress={retry.mutate} />
    </Capsule>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: {
    alignSelf: "center",
    gap: theme.space.sm,
    maxWidth: 400,
    width: "100%",
    padding: 6,
    paddingLeft: theme.space.md,
  },
  message: { flex: 1 },
}));
