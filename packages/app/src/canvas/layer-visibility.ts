import { getClippingBase, isLayerHidden } from "@filbert/engine/artwork/revision";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { updateLayer } from "@filbert/engine/layers/layer-commands";
import { t } from "i18next";

import { showToast } from "../components/ui/toast";

function showActiveLayer(editor: ArtworkEditor): void {
  const { revision, activeLayerId } = editor.store.getState();
  const baseId = getClippingBase(revision, activeLayerId).id;
  const withVisibleBase = updateLayer(revision, baseId, { visible: true });
  editor.commit(updateLayer(withVisibleBase, activeLayerId, { visible: true }));
}

/** Returns whether the active layer is visible, and tells the artist if it is not. */
export function checkLayerVisible(editor: ArtworkEditor): boolean {
  const { revision, activeLayerId } = editor.store.getState();
  if (!isLayerHidden(revision, activeLayerId)) return true;
  showToast({
    message: t("canvas.notices.hiddenLayer"),
    action: { label: t("canvas.notices.showLayer"), onPress: () => showActiveLayer(editor) },
  });
  return false;
}
