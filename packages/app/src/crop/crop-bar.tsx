import { resizeCropRect } from "@filbert/engine/crop/crop-rect";
import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCwSquare from "lucide-react-native/icons/rotate-cw-square";
import FlipVertical from "lucide-react-native/icons/triangles-centerline-dashed-horizontal";
import FlipHorizontal from "lucide-react-native/icons/triangles-centerline-dashed-vertical";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { Button } from "../components/ui/button";
import { useLockableLabel } from "../components/ui/pro-badge";
import { Text } from "../components/ui/text";
import { ToggleChip } from "../components/ui/toggle-chip";
import { useTierLimits } from "../subscription/entitlement-store";
import { openPaywall } from "../subscription/open-paywall";
import { ActionButton } from "../tools/controls/action-button";
import { OptionsBar, OptionsRow } from "../tools/controls/options-bar";
import { isCropLocked } from "./crop-limit";
import type { CropSession } from "./crop-session";
import { SizeDialog } from "./size-dialog";

const ORIENTATION_ACTIONS = [
  { kind: "flipHorizontal", icon: FlipHorizontal },
  { kind: "flipVertical", icon: FlipVertical },
  { kind: "rotate", icon: RotateCwSquare },
] as const;

export function CropBar({ session }: { readonly session: CropSession }) {
  const { t } = useTranslation();
  const limits = useTierLimits();
  const hasPendingCrop = useStore(session.pendingEditStore);
  const isLocked = useStore(session.store, ({ canvasSize, rect }) =>
    isCropLocked(limits, canvasSize, rect),
  );
  const applyCaption = t(hasPendingCrop ? "common.apply" : "common.done");
  const applyLabel = useLockableLabel(applyCaption, isLocked);

  return (
    <OptionsBar runner={session.runner}>
      {isLocked && (
        <Text role="status" variant="caption" tone="muted" isCentered style={styles.limitNote}>
          {t("crop.locked", { maximum: limits.maxCanvasSidePx })}
        </Text>
      )}
      <SizeControls session={session} isLocked={isLocked} />
      <OptionsRow>
        <ActionButton
          icon={RotateCcw}
          caption={t("common.reset")}
          label={t("crop.resetLabel")}
          isDisabled={!hasPendingCrop}
          onPress={() => session.resetRect()}
        />
        {ORIENTATION_ACTIONS.map(({ kind, icon }) => (
          <ActionButton
            key={kind}
            icon={icon}
            caption={t(`tools.transform.${kind}`)}
            label={t(`tools.transform.${kind}Label`)}
            onPress={() => void session.reorientCanvas(kind)}
          />
        ))}
        <ActionButton
          icon={isLocked ? Lock : Check}
          caption={applyCaption}
          label={applyLabel}
          isPrimary
          onPress={() => (isLocked ? openPaywall("canvasSize") : void session.applyCrop())}
        />
      </OptionsRow>
    </OptionsBar>
  );
}

interface SizeControlsProps {
  readonly session: CropSession;
  readonly isLocked: boolean;
}

function SizeControls({ session, isLocked }: SizeControlsProps) {
  const { t } = useTranslation();
  const { rect, isRatioLocked } = useStore(session.store);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <View style={styles.sizeRow}>
      <Button
        isFlexible
        label={t("crop.size", { width: rect.width, height: rect.height })}
        isLocked={isLocked}
        onPress={() => setIsDialogOpen(true)}
      />
      <ToggleChip
        role="switch"
        label={t("crop.lockRatio")}
        isChecked={isRatioLocked}
        onPress={() => session.store.setState({ isRatioLocked: !isRatioLocked })}
      />
      <SizeDialog
        isOpen={isDialogOpen}
        initialSize={rect}
        isRatioLocked={isRatioLocked}
        onSubmit={(size) => session.setRect(resizeCropRect(rect, size))}
        onClose={() => setIsDialogOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  limitNote: { paddingHorizontal: theme.space.lg, paddingTop: theme.space.xs },
  sizeRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: theme.space.xs,
    paddingHorizontal: theme.space.xs,
    paddingTop: theme.space.xs,
  },
}));
