import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { getEditTarget } from "@filbert/engine/selection/edit-target";
import { clearLayer } from "@filbert/engine/layers/layer-content";
import { getLayer } from "@filbert/engine/artwork/revision";
import { copySelectedPixels } from "@filbert/engine/selection/selected-pixels";
import type { Selection } from "@filbert/engine/selection/selection";
import { invertSelection } from "@filbert/engine/selection/selection-commands";
import type { TaskOptions } from "@filbert/engine/tasks/task";
import { t } from "i18next";

import { showToast } from "../../components/ui/toast";
import { checkLayerLimit } from "../../layers/layer-limit";
import { getNextLayerName } from "../../layers/layer-names";
import { checkLayerVisible } from "../../canvas/layer-visibility";

/** Changes the selection as an undo step, which takes a revision of its own. */
export function commitSelection(editor: ArtworkEditor, selection: Selection | null): void {
  editor.commit({ ...editor.store.getState().revision }, { selection });
}

export async function invertActiveSelection(
  editor: ArtworkEditor,
  options: TaskOptions,
): Promise<void> {
  const { revision, selection } = getEditTarget(editor);
  if (selection === null) return;
  commitSelection(editor, await invertSelection(editor.tileCache, revision, selection, options));
}

export async function clearActiveSelection(
  editor: ArtworkEditor,
  options: TaskOptions,
): Promise<void> {
  const { revision: startRevision, layerId, selection } = getEditTarget(editor);
  if (selection === null || !checkLayerVisible(editor)) return;
  if (getLayer(startRevision, layerId).alphaLock) {
    showToast({ message: t("tools.lasso.alphaLocked") });
    return;
  }
  await editor.runEdit((revision) =>
    clearLayer(editor.tileCache, revision, { ...options, layerId, selection: selection.mask }),
  );
}

export async function copyActiveSelection(
  editor: ArtworkEditor,
  options: TaskOptions,
): Promise<void> {
  const { revision: startRevision, layerId, selection } = getEditTarget(editor);
  if (selection === null || !checkLayerLimit(startRevision)) return;
  const newLayer = { id: editor.host.createId(), name: getNextLayerName(startRevision) };
  await editor.runEdit((revision) =>
    copySelectedPixels(editor.tileCache, revision, { layerId, selection, newLayer }, options),
  );
  const isCopied = editor.store.getState().activeLayerId === newLayer.id;
  showToast({ message: isCopied ? t("tools.lasso.copied", newLayer) : t("tools.emptySelection") });
}
