import {
  createLayer,
  getClippingBase,
  type Layer,
  type Revision,
} from "@filbert/engine/artwork/revision";
import { createMappedImageSource } from "@filbert/engine/crop/map-image";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { decodeImage } from "@filbert/engine/graphics/images";
import { insertLayer } from "@filbert/engine/layers/layer-commands";
import { getArtworkPath } from "@filbert/engine/storage/artwork-paths";
import type { FileStore } from "@filbert/engine/storage/file-store";
import { writeFile } from "@filbert/engine/storage/write-file";
import { buildBitmapInSlices } from "@filbert/engine/tiles/build-bitmap";

import {
  type DoneJob,
  type DownloadedJob,
  isJobCurrent,
  removeJob,
  storeJob,
} from "./assist-store";

/** The file is inside the artwork's directory, so that it is deleted with the artwork. */
export function getResultPath({ artworkId, jobId }: DoneJob | DownloadedJob): string {
  return getArtworkPath(artworkId, `assist/${jobId}.png`);
}

/** Keeps a downloaded result, which is already counted, until the artist adds or discards it. */
export async function storeResult(
  fileStore: FileStore,
  job: DoneJob,
  png: Uint8Array,
): Promise<void> {
  const path = getResultPath(job);
  await fileStore.deletePath(path);
  await writeFile(fileStore, path, png);
  if (isJobCurrent(job)) storeJob({ ...job, status: "downloaded" });
  else await fileStore.deletePath(path);
}

export async function discardResult(fileStore: FileStore, job: DownloadedJob): Promise<void> {
  removeJob(job);
  await fileStore.deletePath(getResultPath(job));
}

/** Colors go below their line layer, if it still exists. Any other result goes on top. */
function insertResultLayer(revision: Revision, layer: Layer, job: DownloadedJob): Revision {
  const hasLineLayer = revision.layers.some(({ id }) => id === job.layerId);
  if (job.request.mode === "colorize" && hasLineLayer) {
    const { id } = getClippingBase(revision, job.layerId);
    return insertLayer(revision, layer, { side: "below", layerId: id });
  }
  const topLayerId = revision.layers.at(-1)?.id ?? job.layerId;
  return insertLayer(revision, layer, { side: "above", layerId: topLayerId });
}

/** Adds the result, aligned with the pixels that the job started from, as one undo step. */
export async function addResultLayer(
  editor: ArtworkEditor,
  job: DownloadedJob,
  name: string,
): Promise<void> {
  const { graphics, fileStore, createId } = editor.host;
  const image = decodeImage(graphics, await fileStore.readFile(getResultPath(job)));
  try {
    await editor.runEdit(async (revision) => {
      const source = createMappedImageSource(graphics, revision, image, job.canvas);
      const bitmap = await buildBitmapInSlices(editor.tileCache, revision, source);
      const layer = createLayer({ id: createId(), name, assistJobId: job.jobId, bitmap });
      return insertResultLayer(revision, layer, job);
    });
  } finally {
    image.dispose();
  }
  await discardResult(fileStore, job);
}
