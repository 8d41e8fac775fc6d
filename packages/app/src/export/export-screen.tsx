import { constrainExportOptions, type ExportOptions } from "@filbert/engine/export/export-options";
import { fitSize } from "@filbert/engine/geometry/rect";
import ImageDown from "lucide-react-native/icons/image-down";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useArtworkEditor } from "../canvas/artwork-editor-context";
import { Button, ButtonRow } from "../components/ui/button";
import { Screen } from "../components/ui/screen";
import { useServices } from "../services/services-context";
import { useTierLimits } from "../subscription/entitlement-store";
import { deliverFile, type Destination } from "./deliver-file";
import { ExportForm } from "./export-form";
import { ExportPreview } from "./export-preview";
import { PreviewLayout } from "../components/ui/preview-layout";
import { useLongAction } from "./use-long-action";
import { getExportLimits, writeExport } from "./write-export";

const DEFAULT_JPEG_QUALITY = 0.9;

export function ExportScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const editor = useArtworkEditor();
  const artwork = useStore(editor.store, (state) => state.artwork);
  const limits = getExportLimits(useTierLimits());
  const { startAction, progressDialog } = useLongAction();

  // Only what the artist changed is kept, so the rest follows the format and the tier.
  const [choices, setChoices] = useState<Partial<ExportOptions>>({});
  const canvasLongSide = Math.max(artwork.width, artwork.height);
  const defaults: ExportOptions = {
    format: "png",
    longSide: canvasLongSide,
    isTransparent: choices.format === "psd" || artwork.background === "transparent",
    quality: DEFAULT_JPEG_QUALITY,
  };
  const options = constrainExportOptions({ ...defaults, ...choices }, artwork, limits);
  const isPsd = options.format === "psd";

  function updateChoices(change: Partial<ExportOptions>): void {
    // Each format starts with its own default for transparency.
    const { isTransparent: _isTransparent, ...sharedChoices } = choices;
    const isNewFormat = change.format !== undefined && change.format !== options.format;
    setChoices({ ...(isNewFormat ? sharedChoices : choices), ...change });
  }

  function startExport(destination: Destination): void {
    startAction({
      failureTitle: t("export.failed"),
      runAction: (runWithProgress) =>
        deliverFile(services, {
          destination,
          title: artwork.title,
          fileType: options.format,
          writeContent: (file) =>
            runWithProgress(t("export.exporting"), (task) =>
              writeExport({ services, editor, file, task }, options),
            ),
        }),
    });
  }

  const actions = (
    <ButtonRow>
      {!isPsd && (
        <Button
          label={t("export.saveToPhotos")}
          icon={ImageDown}
          isFlexible
          onPress={() => startExport("photos")}
        />
      )}
      <Button
        label={t("export.share")}
        icon={Share}
        variant="primary"
        isFlexible
        onPress={() => startExport("share")}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t("export.title")} isScrollable={false}>
      <PreviewLayout
        pictureSize={artwork}
        pictureLabel={t("export.preview")}
        renderPicture={() => <ExportPreview isTransparent={options.isTransparent} />}
        caption={t("export.outputSize", { ...fitSize(artwork, options.longSide) })}
        actions={actions}
      >
        <ExportForm
          options={options}
          limits={limits}
          canvasLongSide={canvasLongSide}
          onChange={updateChoices}
        />
      </PreviewLayout>
      {progressDialog}
    </Screen>
  );
}
