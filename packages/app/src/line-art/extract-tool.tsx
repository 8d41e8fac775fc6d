import {
  DEFAULT_LINE_STRENGTH,
  disposeSketch,
  drawExtractionPreview,
  extractLines,
  loadSketch,
  type SketchContent,
} from "@filbert/engine/line-art/extract-lines";
import { t } from "i18next";

import type { CanvasTool, ToolContext } from "../canvas/canvas-tool";
import { PreviewSession } from "../tools/preview-session";
import { ExtractBar, type ExtractSettings } from "./extract-bar";

/** Previews the active layer's sketch as lines on transparency, until Apply or Cancel. */
export function createExtractTool(context: ToolContext): CanvasTool {
  const session = new PreviewSession<SketchContent, ExtractSettings>(context, {
    initialSettings: { strength: DEFAULT_LINE_STRENGTH },
    loadContent: loadSketch,
    disposeContent: disposeSketch,
    noContentMessage: t("lineArt.extract.noPaper"),
    drawPreview: (tileCache, canvas, sketch, { strength }) =>
      drawExtractionPreview(tileCache, canvas, sketch, strength),
    applyFilter: (tileCache, sketch, { strength }, options) =>
      extractLines(tileCache, sketch, strength, options),
  });
  return {
    commit: () => session.runner.waitUntilIdle(),
    pendingEditStore: session.pendingEditStore,
    discardPendingEdit: () => session.cancelAndExit(),
    dispose: () => session.dispose(),
    renderBar: () => <ExtractBar session={session} />,
  };
}
