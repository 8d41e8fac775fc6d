import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { encodeArtworkPng } from "@filbert/engine/export/export-image";
import {
  constrainExportOptions,
  type ExportLimits,
  type ExportOptions,
} from "@filbert/engine/export/export-options";
import { encodePsd } from "@filbert/engine/formats/psd-writer";
import { areSizesEqual, fitSize, type Size } from "@filbert/engine/geometry/rect";
import {
  getSubtaskOptions,
  processInSlices,
  type TaskOptions,
  throwIfCanceled,
} from "@filbert/engine/tasks/task";
import { t } from "i18next";

import { getTierLimits } from "../subscription/entitlement-store";
import { isFeatureLocked, type TierLimits } from "../subscription/tier-limits";
import type { OutputServices, TemporaryFile } from "./output-services";

/**
 * Android resizes bilinearly, which weighs every source pixel equally only at exactly 2:1. So the
 * compositor filters down to this multiple of the output size, and the encoder does the last step.
 */
const SUPERSAMPLING_FACTOR = 2;
/** The reported progress when the picture is rendered. The encoder reports none. */
const RENDERED_PROGRESS = 0.8;

interface ExportJob {
  readonly services: OutputServices;
  readonly editor: ArtworkEditor;
  readonly file: TemporaryFile;
  readonly task: TaskOptions;
}

export function getExportLimits(limits: TierLimits): ExportLimits {
  return {
    maxLongSide: limits.maxExportSidePx,
    allowsTransparency: !isFeatureLocked(limits, "transparentExport"),
    allowsPsd: !isFeatureLocked(limits, "psdExport"),
  };
}

function getResizeSteps(canvasSize: Size, longSide: number): Size[] {
  const outputSize = fitSize(canvasSize, longSide);
  if (areSizesEqual(outputSize, canvasSize)) return [];
  const width = outputSize.width * SUPERSAMPLING_FACTOR;
  const height = outputSize.height * SUPERSAMPLING_FACTOR;
  return [{ width, height }, outputSize];
}

async function writeImage(
  { services, editor, file, task }: ExportJob,
  format: "png" | "jpeg",
  { longSide, isTransparent, quality }: ExportOptions,
): Promise<void> {
  const resizeSteps = getResizeSteps(editor.store.getState().revision, longSide);
  const png = await encodeArtworkPng(editor, {
    ...getSubtaskOptions(task, 0, RENDERED_PROGRESS),
    maxSide: longSide * SUPERSAMPLING_FACTOR,
    isTransparent,
  });
  if (format === "png" && resizeSteps.length === 0) return file.writeBytes(png);

  const sourceFile = services.temporaryFiles.createFile("source.png");
  try {
    await sourceFile.writeBytes(png);
    const uris = { sourceUri: sourceFile.uri, destinationUri: file.uri };
    await services.imageEncoder.encodeImage({ ...uris, resizeSteps, format, quality });
  } finally {
    sourceFile.deleteFile();
  }
}

async function writePsd({ editor, file, task }: ExportJob, options: ExportOptions): Promise<void> {
  const { artwork, revision } = editor.store.getState();
  const chunks = await encodePsd(editor.tileCache, revision, {
    ...task,
    background: options.isTransparent ? "transparent" : "white",
    backgroundName: t("export.backgroundLayerName"),
    artworkBackground: artwork.background,
    cache: editor.screen,
  });
  await processInSlices(chunks, (chunk) => file.writeBytes(chunk), { signal: task.signal });
}

/** Writes the artwork to `job.file`, within the limits of the artist's current tier. */
export async function writeExport(job: ExportJob, requestedOptions: ExportOptions): Promise<void> {
  const limits = getExportLimits(getTierLimits());
  const options = constrainExportOptions(
    requestedOptions,
    job.editor.store.getState().revision,
    limits,
  );
  if (options.format !== requestedOptions.format) {
    throw new Error(`format ${requestedOptions.format} is locked in the current tier`);
  }
  if (options.format === "psd") await writePsd(job, options);
  else await writeImage(job, options.format, options);
  throwIfCanceled(job.task);
}
