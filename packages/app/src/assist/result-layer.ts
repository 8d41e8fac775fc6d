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
import { buildBitmapInSlices } from "@filbert/engine/tiles/build-bitmap";

import type { DownloadedJob } from "./assist-store";
import { discardResult, getResultPath } from "./job-result";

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
