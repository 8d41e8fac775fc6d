import { Fragment, useState } from "react";
import { useStore } from "zustand";

import { ReportSheet } from "../../assist/report-sheet";
import { BrushSheet } from "../../brushes/brush-sheet";
import { ColorSheet } from "../../color/color-sheet";
import { LayerImportSheet } from "../../import/layer-import-sheet";
import { LayersSheet } from "../../layers/layers-sheet";
import { ReferenceSheet } from "../../reference/reference-sheet";
import { useArtworkEditor } from "../artwork-editor-context";
import { closeSheet, useCanvasStore } from "../canvas-store";
import { isBrushTool, type ToolController } from "../tool-controller";
import { CanvasMenu } from "./canvas-menu";

export function CanvasSheets({ controller }: { readonly controller: ToolController }) {
  const editor = useArtworkEditor();
  const { toolId, tool } = useStore(controller.store);
  const brushTool = useCanvasStore((state) => state.brushTool);
  const openSheet = useCanvasStore((state) => state.openSheet);
  const [reportedJobId, setReportedJobId] = useState<string | null>(null);
  return (
    <>
      <Fragment key={toolId}>{tool.renderSheet?.()}</Fragment>
      <BrushSheet tool={brushTool} isOpen={openSheet === "brushes"} onClose={closeSheet} />
      <LayersSheet
        editor={editor}
        isOpen={openSheet === "layers"}
        // Another tool could begin a pending edit of a layer that the sheet then deletes.
        isCanvasTouchable={isBrushTool(toolId)}
        onClose={closeSheet}
        onReportLayer={setReportedJobId}
      />
      <ColorSheet isOpen={openSheet === "color"} onClose={closeSheet} />
      <LayerImportSheet isOpen={openSheet === "import"} onClose={closeSheet} />
      <CanvasMenu controller={controller} />
      <ReferenceSheet isOpen={openSheet === "reference"} onClose={closeSheet} />
      <ReportSheet jobId={reportedJobId} onClose={() => setReportedJobId(null)} />
    </>
  );
}
