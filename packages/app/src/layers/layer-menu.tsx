import { isLayerHidden, type Revision } from "@filbert/engine/artwork/revision";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { getActiveLayer } from "@filbert/engine/editor/editor-state";
import { clearLayer, fillLayer } from "@filbert/engine/layers/layer-content";
import { getMergeRestriction, mergeLayerDown } from "@filbert/engine/layers/merge-layers";
import type { TaskOptions } from "@filbert/engine/tasks/task";
import type { LucideIcon } from "lucide-react-native";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import Copy from "lucide-react-native/icons/copy";
import Eraser from "lucide-react-native/icons/eraser";
import Flag from "lucide-react-native/icons/flag";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import PaintBucket from "lucide-react-native/icons/paint-bucket";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useColorStore } from "../color/color-store";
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
  const { tileCache } = editor;
  const layer = useStore(editor.store, getActiveLayer);
  const revision = useStore(editor.store, (state) => state.revision);
  const selection = useStore(editor.store, (state) => state.selection?.mask ?? null);
  const color = useColorStore((state) => state.color);
  const limits = useTierLimits();
  const target = { layerId: layer.id, selection };
  const hiddenRestriction = isLayerHidden(revision, layer.id) ? "hidden" : null;

  function startEdit(edit: (base: Revision, task: TaskOptions) => Promise<Revision>) {
    void taskRunner.runTask((task) => editor.runEdit((base) => edit(base, task)));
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
      isLocked: requiresUpgrade(limits, revision.layers.length),
      onSelect: () => addLayerCopy(editor, layer),
    },
    {
      label: t("layers.mergeDown"),
      icon: ArrowDownToLine,
      restriction: getMergeRestriction(revision, layer.id),
      onSelect: () => startEdit((base, task) => mergeLayerDown(tileCache, base, layer.id, task)),
    },
    {
      label: t(selection ? "layers.fillSelection" : "layers.fill"),
      icon: PaintBucket,
      restriction: hiddenRestriction,
      onSelect: () =>
        startEdit((base, task) => fillLayer(tileCache, base, { ...target, ...task, color })),
    },
    {
      label: t(selection ? "layers.clearSelection" : "layers.clear"),
      icon: Eraser,
      restriction: layer.alphaLock ? "alphaLock" : hiddenRestriction,
      onSelect: () =>
        startEdit((base, task) => clearLayer(tileCache, base, { ...target, ...task })),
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
