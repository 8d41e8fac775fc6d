import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { SELECTION_MODES, type SelectionMode } from "@filbert/engine/selection/selection-commands";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import Eraser from "lucide-react-native/icons/eraser";
import Lasso from "lucide-react-native/icons/lasso";
import Move from "lucide-react-native/icons/move";
import PaintBucket from "lucide-react-native/icons/paint-bucket";
import Square from "lucide-react-native/icons/square";
import SquareDashed from "lucide-react-native/icons/square-dashed";
import SquareDashedX from "lucide-react-native/icons/square-dashed-x";
import SquaresExclude from "lucide-react-native/icons/squares-exclude";
import SquaresSubtract from "lucide-react-native/icons/squares-subtract";
import SquaresUnite from "lucide-react-native/icons/squares-unite";
import Wand from "lucide-react-native/icons/wand";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type StoreApi, useStore } from "zustand";

import { Text } from "../../components/ui/text";
import {
  clearActiveLayer,
  copyActiveSelection,
  fillActiveLayer,
  type PixelAction,
} from "../../layers/pixel-actions";
import { ActionButton } from "../controls/action-button";
import { OptionsBar, OptionsRow } from "../controls/options-bar";
import { SearchOptions } from "../fill/search-options";
import type { RepeatableEdit } from "../repeatable-edit";
import type { TaskRunner } from "../task-runner";
import { LASSO_SHAPES, useToolPreferences } from "../tool-preferences";
import { commitSelection, invertActiveSelection } from "./selection-actions";

const SHAPE_ICONS = { freehand: Lasso, rectangle: SquareDashed, color: Wand };
const MODE_ICONS = { replace: Square, add: SquaresUnite, subtract: SquaresSubtract };

interface SelectionActionsProps {
  readonly editor: ArtworkEditor;
  readonly runner: TaskRunner;
  readonly onTransform: () => void;
}

function SelectionActions({ editor, runner, onTransform }: SelectionActionsProps) {
  const { t } = useTranslation();

  function startAction(action: PixelAction) {
    void runner.runTask((options) => action(editor, options));
  }

  return (
    <OptionsRow>
      <ActionButton icon={Move} caption={t("tools.lasso.transform")} onPress={onTransform} />
      <ActionButton
        icon={CopyPlus}
        caption={t("tools.lasso.copy")}
        label={t("tools.lasso.copyLabel")}
        onPress={() => startAction(copyActiveSelection)}
      />
      <ActionButton
        icon={PaintBucket}
        caption={t("tools.lasso.fill")}
        label={t("tools.lasso.fillLabel")}
        onPress={() => startAction(fillActiveLayer)}
      />
      <ActionButton
        icon={Eraser}
        caption={t("tools.lasso.clear")}
        onPress={() => startAction(clearActiveLayer)}
      />
      <ActionButton
        icon={SquaresExclude}
        caption={t("tools.lasso.invert")}
        onPress={() => startAction(invertActiveSelection)}
      />
      <ActionButton
        icon={SquareDashedX}
        caption={t("tools.lasso.deselect")}
        onPress={() => void runner.runTask(() => commitSelection(editor, null))}
      />
    </OptionsRow>
  );
}

interface LassoBarProps extends SelectionActionsProps {
  readonly edit: RepeatableEdit;
  readonly modeStore: StoreApi<SelectionMode>;
}

export function LassoBar({ edit, modeStore, ...actionProps }: LassoBarProps) {
  const { t } = useTranslation();
  const activeShape = useToolPreferences((state) => state.lassoShape);
  const activeMode = useStore(modeStore);
  const hasSelection = useStore(actionProps.editor.store, (state) => state.selection !== null);
  return (
    <OptionsBar runner={actionProps.runner}>
      {hasSelection ? (
        <SelectionActions {...actionProps} />
      ) : (
        <Text variant="caption" tone="muted" isCentered style={styles.hint}>
          {t(`tools.lasso.shapes.${activeShape}.hint`)}
        </Text>
      )}
      {activeShape === "color" && <SearchOptions edit={edit} />}
      <OptionsRow>
        {LASSO_SHAPES.map((lassoShape) => (
          <ActionButton
            key={lassoShape}
            icon={SHAPE_ICONS[lassoShape]}
            caption={t(`tools.lasso.shapes.${lassoShape}.caption`)}
            label={t(`tools.lasso.shapes.${lassoShape}.label`)}
            isSelected={lassoShape === activeShape}
            onPress={() => useToolPreferences.setState({ lassoShape })}
          />
        ))}
        <View style={styles.divider} />
        {SELECTION_MODES.map((mode) => (
          <ActionButton
            key={mode}
            icon={MODE_ICONS[mode]}
            caption={t(`tools.lasso.modes.${mode}.caption`)}
            label={t(`tools.lasso.modes.${mode}.label`)}
            isSelected={mode === activeMode}
            onPress={() => modeStore.setState(mode)}
          />
        ))}
      </OptionsRow>
    </OptionsBar>
  );
}

const styles = StyleSheet.create((theme) => ({
  hint: { paddingHorizontal: theme.space.md, paddingTop: theme.space.sm },
  divider: {
    backgroundColor: theme.colors.border,
    height: theme.space.xl,
    marginHorizontal: 2,
    width: 1,
  },
}));
