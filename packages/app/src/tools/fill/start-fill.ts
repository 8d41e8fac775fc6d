import { getLayer, type Layer } from "@filbert/engine/artwork/revision";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { getActiveLayer } from "@filbert/engine/editor/editor-state";
import { applyFloodFill } from "@filbert/engine/fill/flood-fill";
import type { Point } from "@filbert/engine/geometry/point";
import { t } from "i18next";

import { useColorStore } from "../../color/color-store";
import { showToast } from "../../components/ui/toast";
import type { RepeatableEdit } from "../repeatable-edit";
import { getSearchSettingsStore } from "./search-settings";

/** Whether a fill would cover an empty layer although another layer shows lines to stop at. */
function isFillUnbounded(editor: ArtworkEditor): boolean {
  const state = editor.store.getState();
  const layer = getActiveLayer(state);
  return (
    getSearchSettingsStore(layer).getState().sampleMode === "activeLayer" &&
    state.selection === null &&
    layer.bitmap.size === 0 &&
    state.revision.layers.some(({ visible, bitmap }) => visible && bitmap.size > 0)
  );
}

function showUnboundedFillNotice(edit: RepeatableEdit, layer: Layer): void {
  function sampleVisibleLayers(): void {
    getSearchSettingsStore(layer).setState({ sampleMode: "visibleLayers" });
    edit.repeatEdit();
  }
  showToast({
    message: t("tools.fill.wholeLayer"),
    action: { label: t("tools.fill.stopAtLines"), onPress: sampleVisibleLayers },
  });
}

/** Fills the area at `point` with the current color, as the edit that `edit` repeats. */
export function startFill(editor: ArtworkEditor, edit: RepeatableEdit, point: Point): void {
  const { color } = useColorStore.getState();
  edit.startEdit(async ({ revision, layerId, selection }, options) => {
    const layer = getLayer(revision, layerId);
    const settings = getSearchSettingsStore(layer).getState();
    const request = { ...settings, layerId, point, color, selection: selection?.mask ?? null };
    const filledRevision = await applyFloodFill(editor.tileCache, revision, request, options);
    if (filledRevision !== revision && isFillUnbounded(editor)) {
      showUnboundedFillNotice(edit, layer);
    }
    return { revision: filledRevision, isStroke: true };
  });
}
