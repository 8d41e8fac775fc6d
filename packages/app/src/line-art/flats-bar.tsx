import Check from "lucide-react-native/icons/check";
import PaintBucket from "lucide-react-native/icons/paint-bucket";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ActionButton } from "../tools/controls/action-button";
import { InlineSlider } from "../tools/controls/inline-slider";
import { SEARCH_SETTING_MAXIMUMS } from "../tools/tool-preferences";
import type { FlatsSession } from "./flats-session";
import { ResultBar } from "./result-bar";

/** On a large canvas, the slider reaches this multiple of the default gap size. */
const MAX_GAP_FACTOR = 3;

interface FlatsBarProps {
  readonly session: FlatsSession;
  readonly onRecolor: () => void;
  readonly onDone: () => void;
}

export function FlatsBar({ session, onRecolor, onDone }: FlatsBarProps) {
  const { t } = useTranslation();
  const { gapSize, result } = useStore(session.store);

  function getCaption(): string {
    if (result === null) return t("lineArt.flats.searching");
    if (result.regionCount < 2) return t("lineArt.flats.noAreas");
    return t("lineArt.flats.areaCount", { count: result.regionCount });
  }

  return (
    <ResultBar
      runner={session.runner}
      caption={getCaption()}
      slider={
        <InlineSlider
          label={t("tools.fill.gapSize")}
          unit="pixels"
          maximum={Math.max(
            SEARCH_SETTING_MAXIMUMS.gapSize,
            MAX_GAP_FACTOR * session.defaultGapSize,
          )}
          value={gapSize}
          onChange={(value) => session.store.setState({ gapSize: value })}
          onCommit={(value) => void session.applyGapSize(value)}
        />
      }
      onCancel={() => session.cancelAndExit()}
    >
      <ActionButton
        icon={PaintBucket}
        caption={t("lineArt.flats.recolor")}
        isDisabled={result === null}
        onPress={onRecolor}
      />
      <ActionButton
        icon={Check}
        caption={t("common.done")}
        isPrimary
        isDisabled={result === null}
        onPress={onDone}
      />
    </ResultBar>
  );
}
