import { getLayer } from "@filbert/engine/artwork/revision";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { t } from "i18next";

import type { CanvasTool, ToolContext } from "../canvas/canvas-tool";
import { checkLayerVisible } from "../canvas/layer-visibility";
import { showToast } from "../components/ui/toast";
import { checkLayerLimit } from "../layers/layer-limit";
import { FlatsBar } from "./flats-bar";
import { FlatsSession } from "./flats-session";

/** Returns whether the active layer can be flatted. If not, says why or opens the Paywall. */
function checkLineLayer(editor: ArtworkEditor): boolean {
  const { revision, activeLayerId } = editor.store.getState();
  if (getLayer(revision, activeLayerId).bitmap.size === 0) {
    showToast({ message: t("lineArt.flats.emptyLayer") });
    return false;
  }
  return checkLayerVisible(editor) && checkLayerLimit(revision);
}

export function createFlatsTool(context: ToolContext): CanvasTool {
  if (!checkLineLayer(context.editor)) {
    context.exitTool();
    return {};
  }
  const session = new FlatsSession(context);
  return {
    commit: () => session.runner.waitUntilIdle(),
    dispose: () => session.dispose(),
    renderBar: () => (
      <FlatsBar
        session={session}
        onRecolor={() => context.selectTool("fill")}
        onDone={() => context.exitTool()}
      />
    ),
  };
}
