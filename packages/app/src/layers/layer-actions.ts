import { createLayer, type Layer } from "@filbert/engine/artwork/revision";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import {
  deleteLayer,
  duplicateLayer,
  insertLayer,
  moveLayer,
  updateLayer,
} from "@filbert/engine/layers/layer-commands";
import { t } from "i18next";

import { promptForText } from "../components/ui/dialog-requests";
import { checkLayerLimit } from "./layer-limit";
import { getNextLayerName } from "./layer-names";

const MAX_NAME_LENGTH = 60;

export function addEmptyLayer(editor: ArtworkEditor): void {
  const { revision, activeLayerId } = editor.store.getState();
  if (!checkLayerLimit(revision)) return;
  const layer = createLayer({ id: editor.host.createId(), name: getNextLayerName(revision) });
  editor.commit(insertLayer(revision, layer, { side: "above", layerId: activeLayerId }));
}

export function addLayerCopy(editor: ArtworkEditor, layer: Layer): void {
  const { revision } = editor.store.getState();
  if (!checkLayerLimit(revision)) return;
  const name = t("layers.copyName", { name: layer.name });
  editor.commit(duplicateLayer(revision, layer.id, { id: editor.host.createId(), name }));
}

export function commitLayerChanges(
  editor: ArtworkEditor,
  layer: Layer,
  changes: Partial<Layer>,
  undoGroup?: string,
): void {
  editor.commit(updateLayer(editor.store.getState().revision, layer.id, changes), { undoGroup });
}

export function commitLayerMove(editor: ArtworkEditor, layerId: string, targetIndex: number): void {
  editor.commit(moveLayer(editor.store.getState().revision, layerId, targetIndex));
}

export function commitLayerDeletion(editor: ArtworkEditor, layer: Layer): void {
  editor.commit(deleteLayer(editor.store.getState().revision, layer.id));
}

export async function promptForLayerName(editor: ArtworkEditor, layer: Layer): Promise<void> {
  const name = await promptForText({
    title: t("layers.renameTitle"),
    label: t("layers.nameLabel"),
    initialValue: layer.name,
    maxLength: MAX_NAME_LENGTH,
  });
  if (name !== null) commitLayerChanges(editor, layer, { name });
}
