import type { SketchContent } from "@filbert/engine/line-art/extract-lines";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ActionButton } from "../tools/controls/action-button";
import { InlineSlider } from "../tools/controls/inline-slider";
import type { PreviewSession } from "../tools/preview-session";
import { ResultBar } from "./result-bar";

export interface ExtractSettings {
  readonly strength: number;
}

interface ExtractBarProps {
  readonly session: PreviewSession<SketchContent, ExtractSettings>;
}

export function ExtractBar({ session }: ExtractBarProps) {
  const { t } = useTranslation();
  const { settings, isApplying } = useStore(session.store);
  return (
    <ResultBar
      runner={session.runner}
      caption={t("lineArt.extract.hint")}
      slider={
        <InlineSlider
          label={t("lineArt.extract.strength")}
          unit="percent"
          maximum={100}
          value={settings.strength}
          onChange={(strength) => session.updateSettings({ strength })}
        />
      }
      onCancel={() => session.cancelAndExit()}
    >
      <ActionButton
        icon={Check}
        caption={t("common.apply")}
        isPrimary
        isDisabled={isApplying}
        onPress={() => void session.applyAndExit()}
      />
    </ResultBar>
  );
}
