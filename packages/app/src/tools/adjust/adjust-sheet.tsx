import type { AdjustableContent } from "@filbert/engine/adjustments/adjust-layer";
import {
  ADJUSTMENT_RANGES,
  type Adjustments,
  isNeutral,
  NEUTRAL_ADJUSTMENTS,
} from "@filbert/engine/adjustments/adjustments";
import { getLayer } from "@filbert/engine/artwork/revision";
import Contrast from "lucide-react-native/icons/contrast";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { useArtworkEditor } from "../../canvas/artwork-editor-context";
import { Button, ButtonRow } from "../../components/ui/button";
import { ProgressBar, useHasProgress } from "../../components/ui/progress-bar";
import { Sheet } from "../../components/ui/sheet";
import { ActionButton } from "../controls/action-button";
import { InlineSlider } from "../controls/inline-slider";
import type { PreviewSession } from "../preview-session";
import type { TaskRunner } from "../task-runner";

type AdjustSession = PreviewSession<AdjustableContent, Adjustments>;

const NEUTRAL_SNAP_DISTANCE = 2;
const SLIDERS = [
  { name: "hue", unit: "degrees", exponent: 1 },
  { name: "saturation", unit: "percent", exponent: 1 },
  { name: "brightness", unit: "percent", exponent: 1 },
  { name: "blurRadius", unit: "pixels", exponent: 2 },
] as const;

/** A finger cannot stop on exactly zero in the middle of a track. */
function snapToNeutral(value: number): number {
  return Math.abs(value) <= NEUTRAL_SNAP_DISTANCE ? 0 : value;
}

function AdjustProgress({ runner }: { readonly runner: TaskRunner }) {
  const { t } = useTranslation();
  const hasProgress = useHasProgress(runner.progressStore);
  if (!hasProgress) return null;
  return <ProgressBar label={t("tools.working")} progressStore={runner.progressStore} />;
}

export function AdjustSheet({ session }: { readonly session: AdjustSession }) {
  const { t } = useTranslation();
  const { settings: adjustments, isApplying } = useStore(session.store);
  const targetName = useStore(useArtworkEditor().store, ({ revision, activeLayerId, selection }) =>
    selection === null ? getLayer(revision, activeLayerId).name : t("tools.adjust.selection"),
  );
  return (
    <Sheet
      isOpen
      title={t("tools.adjust.title")}
      detail={targetName}
      backdrop="none"
      layout="rows"
      onClose={() => session.cancelAndExit()}
      headerActions={
        <View style={styles.headerActions}>
          <ActionButton
            icon={Contrast}
            caption={t("tools.adjust.invert")}
            isSelected={adjustments.isInverted}
            onPress={() => session.updateSettings({ isInverted: !adjustments.isInverted })}
          />
          <ActionButton
            icon={RotateCcw}
            caption={t("common.reset")}
            isDisabled={isNeutral(adjustments)}
            onPress={() => session.updateSettings(NEUTRAL_ADJUSTMENTS)}
          />
        </View>
      }
      footer={
        <>
          <AdjustProgress runner={session.runner} />
          <ButtonRow>
            <Button isFlexible label={t("common.cancel")} onPress={() => session.cancelAndExit()} />
            <Button
              isFlexible
              variant="primary"
              label={t("common.apply")}
              isPending={isApplying}
              onPress={() => void session.applyAndExit()}
            />
          </ButtonRow>
        </>
      }
    >
      <View style={styles.sliders}>
        {SLIDERS.map(({ name, ...scale }) => (
          <InlineSlider
            key={name}
            {...scale}
            {...ADJUSTMENT_RANGES[name]}
            label={t(`tools.adjust.${name}`)}
            value={adjustments[name]}
            onChange={(value) =>
              session.updateSettings({
                [name]: name === "blurRadius" ? value : snapToNeutral(value),
              })
            }
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  headerActions: { flexDirection: "row", gap: theme.space.sm, marginRight: theme.space.sm },
  sliders: { paddingHorizontal: theme.space.lg },
}));
