import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { getActiveLayer } from "@filbert/engine/editor/editor-state";
import type { Layer, Revision } from "@filbert/engine/artwork/revision";
import { clearLayer, fillLayer } from "@filbert/engine/layers/layer-content";
import { mergeLayerDown } from "@filbert/engine/layers/merge-layers";
import { copySelectedPixels, copyVisiblePixels } from "@filbert/engine/selection/copy-pixels";
import { getEditTarget } from "@filbert/engine/selection/edit-target";
import type { TaskOptions } from "@filbert/engine/tasks/task";
import { t } from "i18next";

import { checkLayerVisible } from "../canvas/layer-visibility";
import { useColorStore } from "../color/color-store";
import { showToast } from "../components/ui/toast";
import { checkLayerLimit } from "./layer-limit";
import { getNextLayerName } from "./layer-names";

/** A long-running action of the layer menu or the Lasso bar. */
export type PixelAction = (editor: ArtworkEditor, options: TaskOptions) => Promise<void>;

export async function fillActiveLayer(editor: ArtworkEditor, options: TaskOptions): Promise<void> {
  if (!checkLayerVisible(editor)) return;
  const { layerId, selection } = getEditTarget(editor);
  const { color } = useColorStore.getState();
  const request = { ...options, layerId, selection: selection?.mask ?? null, color };
  await editor.runEdit((revision) => fillLayer(editor.tileCache, revision, request));
}

export async function clearActiveLayer(editor: ArtworkEditor, options: TaskOptions): Promise<void> {
  if (!checkLayerVisible(editor)) return;
  if (getActiveLayer(editor.store.getState()).alphaLock) {
    showToast({ message: t("layers.alphaLocked") });
    return;
  }
  const { layerId, selection } = getEditTarget(editor);
  const request = { ...options, layerId, selection: selection?.mask ?? null };
  await editor.runEdit((revision) => clearLayer(editor.tileCache, revision, request));
}

export function mergeActiveLayerDown(editor: ArtworkEditor, options: TaskOptions): Promise<void> {
  const { activeLayerId } = editor.store.getState();
  return editor.runEdit((revision) =>
    mergeLayerDown(editor.tileCache, revision, activeLayerId, options),
  );
}

async function addCopiedLayer(
  editor: ArtworkEditor,
  emptyMessage: string,
  copyPixels: (revision: Revision, newLayer: Pick<Layer, "id" | "name">) => Promise<Revision>,
): Promise<void> {
  const startRevision = editor.store.getState().revision;
  if (!checkLayerLimit(startRevision)) return;
  const newLayer = { id: editor.host.createId(), name: getNextLayerName(startRevision) };
  await editor.runEdit((revision) => copyPixels(revision, newLayer));
  const isCopied = editor.store.getState().activeLayerId === newLayer.id;
  showToast({ message: isCopied ? t("layers.copied", newLayer) : emptyMessage });
}

export async function copyActiveSelection(
  editor: ArtworkEditor,
  options: TaskOptions,
): Promise<void> {
  const { layerId, selection } = getEditTarget(editor);
  if (selection === null) return;
  await addCopiedLayer(editor, t("tools.emptySelection"), (revision, newLayer) =>
    copySelectedPixels(editor.tileCache, revision, { layerId, selection, newLayer }, options),
  );
}

export function copyVisibleLayers(editor: ArtworkEditor, options: TaskOptions): Promise<void> {
  const { artwork, selection } = editor.store.getState();
  const request = { background: artwork.background, selection };
  return addCopiedLayer(editor, t("layers.nothingVisible"), (revision, newLayer) =>
    copyVisiblePixels(editor.tileCache, revision, { ...request, newLayer }, options),
  );
}
