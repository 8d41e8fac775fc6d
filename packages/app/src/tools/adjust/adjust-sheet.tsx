import {
  ADJUSTMENT_RANGES,
  isNeutral,
  NEUTRAL_ADJUSTMENTS,
} from "@filbert/engine/adjustments/adjustments";
import { getLayer } from "@filbert/engine/artwork/revision";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { useArtworkEditor } from "../../canvas/artwork-editor-context";
import { Button, ButtonRow } from "../../components/ui/button";
import { IconButton } from "../../components/ui/icon-button";
import { ProgressBar } from "../../components/ui/progress-bar";
import { Sheet } from "../../components/ui/sheet";
import { SwitchRow } from "../../components/ui/switch-row";
import { InlineSlider } from "../controls/inline-slider";
import type { TaskRunner } from "../task-runner";
import type { AdjustSession } from "./adjust-session";

const SLIDERS = [
  { name: "hue", unit: "degrees", exponent: 1 },
  { name: "saturation", unit: "percent", exponent: 1 },
  { name: "brightness", unit: "percent", exponent: 1 },
  { name: "blurRadius", unit: "pixels", exponent: 2 },
] as const;

function AdjustProgress({ runner }: { readonly runner: TaskRunner }) {
  const { t } = useTranslation();
  const fraction = useStore(runner.progressStore);
  return fraction === null ? null : <ProgressBar label={t("tools.working")} fraction={fraction} />;
}

export function AdjustSheet({ session }: { readonly session: AdjustSession }) {
  const { t } = useTranslation();
  const { adjustments, isApplying } = useStore(session.store);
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
      maxHeightFraction={0.6}
      onClose={() => session.cancelAndExit()}
      headerActions={
        <IconButton
          icon={RotateCcw}
          label={t("common.reset")}
          isDisabled={isNeutral(adjustments) || isApplying}
          onPress={() => session.updateAdjustments(NEUTRAL_ADJUSTMENTS)}
        />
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
            onChange={(value) => session.updateAdjustments({ [name]: value })}
          />
        ))}
      </View>
      <SwitchRow
        label={t("tools.adjust.invert")}
        value={adjustments.isInverted}
        onChange={(isInverted) => session.updateAdjustments({ isInverted })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  sliders: { paddingHorizontal: theme.space.lg },
}));
