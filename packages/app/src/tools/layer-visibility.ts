import { getLayer } from "@filbert/engine/artwork/revision";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { getEditTarget } from "@filbert/engine/selection/edit-target";
import { t } from "i18next";

import { showToast } from "../components/ui/toast";

/** Returns whether the active layer is visible, and tells the artist when it is not. */
export function checkLayerVisible(editor: ArtworkEditor): boolean {
  const { revision, layerId } = getEditTarget(editor);
  const { visible } = getLayer(revision, layerId);
  if (!visible) showToast({ message: t("tools.hiddenLayer") });
  return visible;
}
