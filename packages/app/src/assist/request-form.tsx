import { getLayer } from "@filbert/engine/artwork/revision";
import {
  type AssistMode,
  promptSchema,
  STYLE_PRESET_IDS,
  type StylePresetId,
} from "@filbert/protocol/assist";
import { MAX_PROMPT_LENGTH } from "@filbert/protocol/limits";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { useArtworkEditor } from "../canvas/artwork-editor-context";
import { SegmentedControl } from "../components/ui/segmented-control";
import { Text } from "../components/ui/text";
import { TextField } from "../components/ui/text-field";
import { ChoiceGrid } from "./choice-grid";

const ASSIST_MODES: readonly AssistMode[] = ["reference", "style", "colorize"];

/** The fields of all modes, so that a change of mode loses nothing that was entered. */
export interface RequestDraft {
  readonly mode: AssistMode;
  readonly prompt: string;
  readonly preset: StylePresetId;
}

interface RequestFormProps {
  readonly draft: RequestDraft;
  readonly isSourceBlank: boolean;
  readonly onChange: (changes: Partial<RequestDraft>) => void;
}

export function RequestForm({ draft, isSourceBlank, onChange }: RequestFormProps) {
  const { t } = useTranslation();
  const layerName = useStore(
    useArtworkEditor().store,
    (state) => getLayer(state.revision, state.activeLayerId).name,
  );
  const isPromptValid = promptSchema.safeParse(draft.prompt).success;
  const promptError = t("assist.textTooLong", { limit: MAX_PROMPT_LENGTH });
  return (
    <View style={styles.form}>
      <SegmentedControl
        label={t("assist.mode")}
        options={ASSIST_MODES.map((value) => ({ value, label: t(`assist.modes.${value}.name`) }))}
        value={draft.mode}
        onChange={(mode) => onChange({ mode })}
      />
      <Text tone="muted">{t(`assist.modes.${draft.mode}.description`, { layerName })}</Text>
      {isSourceBlank && draft.mode !== "reference" && (
        <Text>{t(`assist.modes.${draft.mode}.blankSource`)}</Text>
      )}
      {draft.mode === "style" ? (
        <ChoiceGrid
          label={t("assist.preset")}
          values={STYLE_PRESET_IDS}
          selectedValue={draft.preset}
          getLabel={(preset) => t(`assist.presets.${preset}`)}
          onChange={(preset) => onChange({ preset })}
        />
      ) : (
        <TextField
          multiline
          label={t(`assist.modes.${draft.mode}.promptLabel`)}
          placeholder={t(`assist.modes.${draft.mode}.promptExample`)}
          value={draft.prompt}
          error={isPromptValid ? undefined : promptError}
          onChangeText={(prompt) => onChange({ prompt })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ form: { gap: theme.space.lg } }));
