import { isLayerHidden } from "@filbert/engine/artwork/revision";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { getActiveLayer } from "@filbert/engine/editor/editor-state";
import { getMergeRestriction } from "@filbert/engine/layers/merge-layers";
import type { LucideIcon } from "lucide-react-native";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import Copy from "lucide-react-native/icons/copy";
import Eraser from "lucide-react-native/icons/eraser";
import Flag from "lucide-react-native/icons/flag";
import LayersPlus from "lucide-react-native/icons/layers-plus";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import PaintBucket from "lucide-react-native/icons/paint-bucket";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Row } from "../components/ui/row";
import { SwitchRow } from "../components/ui/switch-row";
import type { layersMessages } from "../i18n/en/layers";
import { useTierLimits } from "../subscription/entitlement-store";
import type { TaskRunner } from "../tools/task-runner";
import {
  addLayerCopy,
  commitLayerChanges,
  commitLayerDeletion,
  promptForLayerName,
} from "./layer-actions";
import { requiresUpgrade } from "./layer-limit";
import {
  clearActiveLayer,
  copyVisibleLayers,
  fillActiveLayer,
  mergeActiveLayerDown,
  type PixelAction,
} from "./pixel-actions";

interface LayerMenuProps {
  readonly editor: ArtworkEditor;
  readonly taskRunner: TaskRunner;
  /** Called when an item is chosen. */
  readonly onDone: () => void;
  readonly onReportLayer?: (assistJobId: string) => void;
}

interface MenuItem {
  readonly label: string;
  readonly icon: LucideIcon;
  /** Disables the item, and names the message that says why. */
  readonly restriction?: keyof typeof layersMessages.restrictions | null;
  readonly isLocked?: boolean;
  readonly onSelect: () => void;
}

/** The actions for the active layer. */
export function LayerMenu({ editor, taskRunner, onDone, onReportLayer }: LayerMenuProps) {
  const { t } = useTranslation();
  const layer = useStore(editor.store, getActiveLayer);
  const revision = useStore(editor.store, (state) => state.revision);
  const hasSelection = useStore(editor.store, (state) => state.selection !== null);
  const isAddingLocked = requiresUpgrade(useTierLimits(), revision.layers.length);
  const hiddenRestriction = isLayerHidden(revision, layer.id) ? "hidden" : null;

  function startAction(action: PixelAction) {
    void taskRunner.runTask((options) => action(editor, options));
  }

  const items: MenuItem[] = [
    {
      label: t("common.rename"),
      icon: Pencil,
      onSelect: () => void promptForLayerName(editor, layer),
    },
    {
      label: t("common.duplicate"),
      icon: Copy,
      isLocked: isAddingLocked,
      onSelect: () => addLayerCopy(editor, layer),
    },
    {
      label: t(hasSelection ? "layers.copyVisibleSelection" : "layers.copyVisible"),
      icon: LayersPlus,
      isLocked: isAddingLocked,
      onSelect: () => startAction(copyVisibleLayers),
    },
    {
      label: t("layers.mergeDown"),
      icon: ArrowDownToLine,
      restriction: getMergeRestriction(revision, layer.id),
      onSelect: () => startAction(mergeActiveLayerDown),
    },
    {
      label: t(hasSelection ? "layers.fillSelection" : "layers.fill"),
      icon: PaintBucket,
      restriction: hiddenRestriction,
      onSelect: () => startAction(fillActiveLayer),
    },
    {
      label: t(hasSelection ? "layers.clearSelection" : "layers.clear"),
      icon: Eraser,
      restriction: layer.alphaLock ? "alphaLock" : hiddenRestriction,
      onSelect: () => startAction(clearActiveLayer),
    },
    {
      label: t("common.delete"),
      icon: Trash2,
      restriction: revision.layers.length === 1 ? "lastLayer" : null,
      onSelect: () => commitLayerDeletion(editor, layer),
    },
  ];
  const { assistJobId } = layer;
  if (assistJobId !== null && onReportLayer) {
    items.push({
      label: t("layers.report"),
      icon: Flag,
      onSelect: () => onReportLayer(assistJobId),
    });
  }

  return (
    <>
      {items.map(({ restriction, onSelect, ...rowProps }) => (
        <Row
          key={rowProps.label}
          {...rowProps}
          description={restriction ? t(`layers.restrictions.${restriction}`) : undefined}
          isDisabled={Boolean(restriction)}
          onPress={() => {
            onDone();
            onSelect();
          }}
        />
      ))}
      <SwitchRow
        label={t("layers.reference")}
        description={t("layers.referenceDescription")}
        icon={LocateFixed}
        value={layer.reference}
        onChange={(reference) => commitLayerChanges(editor, layer, { reference })}
      />
    </>
  );
}
