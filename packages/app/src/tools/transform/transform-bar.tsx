import { flipPlacement, rotateQuarterTurn } from "@filbert/engine/transform/placement";
import Check from "lucide-react-native/icons/check";
import FlipHorizontal from "lucide-react-native/icons/triangles-centerline-dashed-vertical";
import FlipVertical from "lucide-react-native/icons/triangles-centerline-dashed-horizontal";
import RotateCwSquare from "lucide-react-native/icons/rotate-cw-square";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ActionButton } from "../controls/action-button";
import { OptionsBar, OptionsRow } from "../controls/options-bar";
import type { TransformSession } from "./transform-session";

interface TransformBarProps {
  readonly session: TransformSession;
  /** Leaves the tool, which commits the placement. */
  readonly onExit: () => void;
}

export function TransformBar({ session, onExit }: TransformBarProps) {
  const { t } = useTranslation();
  const isLoading = useStore(session.placementStore, (placement) => placement === null);

  function cancelTransform(): void {
    session.resetPlacement();
    onExit();
  }

  return (
    <OptionsBar runner={session.runner}>
      <OptionsRow>
        <ActionButton icon={X} caption={t("common.cancel")} onPress={cancelTransform} />
        <ActionButton
          icon={FlipHorizontal}
          caption={t("tools.transform.flipHorizontal")}
          label={t("tools.transform.flipHorizontalLabel")}
          isDisabled={isLoading}
          onPress={() =>
            session.updatePlacement((placement) => flipPlacement(placement, "horizontal"))
          }
        />
        <ActionButton
          icon={FlipVertical}
          caption={t("tools.transform.flipVertical")}
          label={t("tools.transform.flipVerticalLabel")}
          isDisabled={isLoading}
          onPress={() =>
            session.updatePlacement((placement) => flipPlacement(placement, "vertical"))
          }
        />
        <ActionButton
          icon={RotateCwSquare}
          caption={t("tools.transform.rotate")}
          label={t("tools.transform.rotateLabel")}
          isDisabled={isLoading}
          onPress={() => session.updatePlacement(rotateQuarterTurn)}
        />
        <ActionButton icon={Check} caption={t("common.apply")} isPrimary onPress={onExit} />
      </OptionsRow>
    </OptionsBar>
  );
}
