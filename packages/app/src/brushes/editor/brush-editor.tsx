import { type BrushId, getBrushPreset } from "@filbert/engine/brush/brush-catalog";
import {
  applyBrushTuning,
  type BrushTuning,
  getBrushTuning,
} from "@filbert/engine/brush/brush-tuning";
import { useMemo } from "react";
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
  readonly brushId: BrushId;
  /** The values of the sliders, which are not stored until Save. */
  readonly draft: BrushTuning;
  readonly onChangeDraft: (draft: BrushTuning) => void;
  readonly onSaved: () => void;
}

export function BrushEditor({ brushId, draft, onChangeDraft, onSaved }: BrushEditorProps) {
  const { t } = useTranslation();
  const preset = getBrushPreset(brushId);
  const name = t(`brushes.names.${brushId}`);
  const hasOverride = !isTuningEqual(useTunedBrush(brushId), preset);
  const draftBrush = useMemo(
    () => applyBrushTuning(getBrushPreset(brushId), draft),
    [brushId, draft],
  );

  function saveDraft() {
    saveBrushOverride(brushId, draft);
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
    saveBrushOverride(brushId, preset);
    onChangeDraft(getBrushTuning(preset));
  }

  return (
    <>
      <PreviewPad brush={draftBrush} />
      <ScrollView alwaysBounceVertical={false}>
        <TuningSliders tuning={draft} onChange={onChangeDraft} />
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
