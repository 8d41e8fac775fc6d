import {
  getSpacingRange,
  type Guide,
  GUIDE_KINDS,
  isPerspectiveGuide,
  resetGuide,
} from "@filbert/engine/guides/guide";
import Check from "lucide-react-native/icons/check";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Magnet from "lucide-react-native/icons/magnet";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import {
  useArtworkEditor,
  useCanvasSize,
  useToolController,
} from "../canvas/artwork-editor-context";
import { ModeBar, ModeBarSlider } from "../canvas/controls/mode-bar";
import { SegmentedControl } from "../components/ui/segmented-control";
import { ActionButton } from "../tools/controls/action-button";
import { OptionsRow } from "../tools/controls/options-bar";
import { commitGuide, previewGuide, useDisplayedGuide, useIsGuideSnapEnabled } from "./guide-state";

export function GuideBar() {
  const { t } = useTranslation();
  const editor = useArtworkEditor();
  const controller = useToolController();
  const canvasSize = useCanvasSize();
  const guide = useDisplayedGuide(editor);
  const isSnapping = useIsGuideSnapEnabled(editor);
  if (guide === null) return null;

  function applyChanges(changes: Partial<Guide>) {
    controller.runAfterCommit(() => commitGuide(editor, changes));
  }

  return (
    <ModeBar>
      <SegmentedControl
        label={t("guides.kind")}
        options={GUIDE_KINDS.map((value) => ({ value, label: t(`guides.kinds.${value}`) }))}
        value={guide.kind}
        onChange={(kind) => applyChanges({ kind })}
      />
      <OptionsRow>
        <ActionButton
          icon={X}
          caption={t("guides.turnOff")}
          onPress={() => applyChanges({ isVisible: false })}
        />
        <ActionButton
          icon={LocateFixed}
          caption={t("guides.reset")}
          onPress={() => applyChanges(resetGuide(guide, canvasSize))}
        />
        {!isPerspectiveGuide(guide) && (
          <ModeBarSlider
            {...getSpacingRange(canvasSize)}
            exponent={3}
            label={t("guides.spacing")}
            caption={t("tools.pixels", { value: guide.spacing })}
            value={guide.spacing}
            onChange={(spacing) => previewGuide({ ...guide, spacing })}
            onCommit={(spacing) => applyChanges({ spacing })}
          />
        )}
        <ActionButton
          icon={Magnet}
          caption={t("guides.snap")}
          label={t("guides.snapStrokes")}
          isSelected={isSnapping}
          onPress={() => editor.setGuideSnap(!isSnapping)}
        />
        <ActionButton
          icon={Check}
          caption={t("common.done")}
          isPrimary
          onPress={() => controller.exitTool()}
        />
      </OptionsRow>
    </ModeBar>
  );
}
