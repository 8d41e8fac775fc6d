import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { getActiveLayer } from "@filbert/engine/editor/editor-state";
import { applyFloodFill } from "@filbert/engine/fill/flood-fill";
import type { Point } from "@filbert/engine/geometry/point";
import { t } from "i18next";

import { useColorStore } from "../../color/color-store";
import { showToast } from "../../components/ui/toast";
import type { RepeatableEdit } from "../repeatable-edit";
import { useToolPreferences } from "../tool-preferences";

/** Whether a fill would cover an empty layer although another layer shows lines to stop at. */
function isFillUnbounded(editor: ArtworkEditor): boolean {
  const state = editor.store.getState();
  return (
    useToolPreferences.getState().sampleMode === "activeLayer" &&
    state.selection === null &&
    getActiveLayer(state).bitmap.size === 0 &&
    state.revision.layers.some(({ visible, bitmap }) => visible && bitmap.size > 0)
  );
}

function showUnboundedFillNotice(edit: RepeatableEdit): void {
  function sampleVisibleLayers(): void {
    useToolPreferences.setState({ sampleMode: "visibleLayers" });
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
    const settings = useToolPreferences.getState();
    const request = { ...settings, layerId, point, color, selection: selection?.mask ?? null };
    const filledRevision = await applyFloodFill(editor.tileCache, revision, request, options);
    if (filledRevision !== revision && isFillUnbounded(editor)) showUnboundedFillNotice(edit);
    return { revision: filledRevision, isStroke: true };
  });
}
