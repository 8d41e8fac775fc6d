import type { Artwork } from "@filbert/engine/artwork/artwork";
import type { EngineHost } from "@filbert/engine/editor/engine-host";
import type { ByteSource } from "@filbert/engine/formats/bytes";
import { isMetadataChange, type PsdChange } from "@filbert/engine/import/psd/changes/change-log";
import { createPsdArtwork } from "@filbert/engine/import/psd/create-psd-artwork";
import { planPsdImport } from "@filbert/engine/import/psd/plan-import";
import { PsdError } from "@filbert/engine/import/psd/psd-error";
import { MAX_PSD_BYTE_COUNT, MAX_PSD_SIDE } from "@filbert/engine/import/psd/psd-header";
import { readPsdDocument } from "@filbert/engine/import/psd/read-psd";
import { t } from "i18next";

import { showMessage } from "../../components/ui/dialog-requests";
import { showToast } from "../../components/ui/toast";
import type { RunWithProgress } from "../../export/use-long-action";
import { getTierLimits } from "../../subscription/entitlement-store";
import { requestImportMode } from "./mode-request";

function showRefusal({ reason }: PsdError): void {
  void showMessage({
    title: t(`psdImport.refusals.${reason}.title`),
    message: t(`psdImport.refusals.${reason}.message`, {
      maxMegabytes: MAX_PSD_BYTE_COUNT / 1e6,
      maxSide: MAX_PSD_SIDE.toLocaleString(),
    }),
  });
}

function showMetadataNotice(changes: readonly PsdChange[]): void {
  if (changes.length === 0) return;
  const onlyKind = changes[0]?.kind === "resolution" ? "resolution" : "fileInfo";
  showToast({ message: t(`psdImport.importedWithout.${changes.length > 1 ? "both" : onlyKind}`) });
}

/** Resolves with null when the artist declines the changes, or after showing why it is refused. */
export async function importPsdFile(
  host: EngineHost,
  file: ByteSource,
  title: string,
  runWithProgress: RunWithProgress,
): Promise<Artwork | null> {
  try {
    const psd = await runWithProgress(t("psdImport.opening"), (task) =>
      readPsdDocument(file, task),
    );
    const layerNames = t("psdImport.layerNames", { returnObjects: true });
    const plan = planPsdImport(psd, { ...getTierLimits(), layerNames });
    const keepsLayers = plan.changes.every(isMetadataChange);
    const mode = keepsLayers ? "layers" : await requestImportMode(plan);
    if (mode === null) return null;
    const artwork = await runWithProgress(t("import.importing"), (task) =>
      createPsdArtwork(host, plan, { ...task, title, mode }),
    );
    if (keepsLayers) showMetadataNotice(plan.changes);
    return artwork;
  } catch (error) {
    if (!(error instanceof PsdError)) throw error;
    showRefusal(error);
    return null;
  }
}
