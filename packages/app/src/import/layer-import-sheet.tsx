import { addImageLayer } from "@filbert/engine/import/import-image";
import { useTranslation } from "react-i18next";

import { useArtworkEditor, useToolController } from "../canvas/artwork-editor-context";
import { type RunWithProgress, useLongAction } from "../export/use-long-action";
import { checkLayerLimit } from "../layers/layer-limit";
import { useServices } from "../services/services-context";
import type { ImportSource } from "./import-services";
import { pickImage } from "./pick-image";
import { SourceSheet } from "./source-sheet";

interface LayerImportSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

/** Adds a picked image to the open artwork as a layer, and opens it in Transform. */
export function LayerImportSheet({ isOpen, onClose }: LayerImportSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const editor = useArtworkEditor();
  const controller = useToolController();
  const { startAction, progressDialog } = useLongAction();

  async function importLayer(source: ImportSource, runWithProgress: RunWithProgress) {
    const { revision } = editor.store.getState();
    if (!checkLayerLimit(revision)) return;
    const pickedImage = await pickImage(services, { source, maxSize: revision }, runWithProgress);
    if (pickedImage === null) return;
    const { name, image } = pickedImage;
    try {
      await runWithProgress(t("import.importing"), (task) =>
        addImageLayer(editor, image, name, task),
      );
    } finally {
      image.dispose();
    }
    controller.selectTool("transform");
  }

  function startImport(source: ImportSource) {
    startAction({
      failureTitle: t("import.failed"),
      runAction: (runWithProgress) => importLayer(source, runWithProgress),
    });
  }

  return (
    <>
      <SourceSheet
        isOpen={isOpen}
        title={t("import.newLayer")}
        onSelect={startImport}
        onClose={onClose}
      />
      {progressDialog}
    </>
  );
}
