import { type BrushId, getBrushPreset } from "@filbert/engine/brush/brush-catalog";
import type { BrushPreset } from "@filbert/engine/brush/brush-preset";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button, ButtonRow } from "../../components/ui/button";
import { confirmAction } from "../../components/ui/dialog-requests";
import { showToast } from "../../components/ui/toast";
import { isTuningEqual, saveBrushOverride, useTunedBrush } from "../brush-override-store";
import { PreviewPad } from "./preview-pad";
import { TuningSliders } from "./tuning-sliders";

interface BrushEditorProps {
  /** The brush with the values of the sliders, which are not stored until Save. */
  readonly draft: BrushPreset<BrushId>;
  readonly onChangeDraft: (draft: BrushPreset<BrushId>) => void;
  readonly onSaved: () => void;
}

export function BrushEditor({ draft, onChangeDraft, onSaved }: BrushEditorProps) {
  const { t } = useTranslation();
  const preset = getBrushPreset(draft.id);
  const name = t(`brushes.names.${draft.id}`);
  const hasOverride = !isTuningEqual(useTunedBrush(draft.id), preset);

  function saveDraft() {
    saveBrushOverride(draft.id, draft);
    showToast({ message: t("brushes.editor.saved", { name }) });
    onSaved();
  }

  function confirmReset(): Promise<boolean> {
    return confirmAction({
      title: t("brushes.editor.resetTitle", { name }),
      message: t("brushes.editor.resetMessage"),
      confirmLabel: t("common.reset"),
      isDestructive: true,
    });
  }

  async function resetBrush() {
    if (hasOverride && !(await confirmReset())) return;
    saveBrushOverride(draft.id, preset);
    onChangeDraft(preset);
  }

  return (
    <>
      <PreviewPad brush={draft} />
      <ScrollView alwaysBounceVertical={false}>
        <TuningSliders
          tuning={draft}
          onChange={(changes) => onChangeDraft({ ...draft, ...changes })}
        />
      </ScrollView>
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            isFlexible
            label={t("common.reset")}
            isDisabled={!hasOverride && isTuningEqual(draft, preset)}
            onPress={resetBrush}
          />
          <Button isFlexible variant="primary" label={t("common.save")} onPress={saveDraft} />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: {
    borderTopColor: theme.colors.border,
    borderTopWidth: 1,
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.sm,
  },
}));
