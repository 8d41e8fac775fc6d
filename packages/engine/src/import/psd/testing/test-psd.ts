import { MemoryImportFile } from "@filbert/dev/fakes/import-services";

import { openArtworkEditor } from "../../../editor/open-editors";
import { createTestHost } from "../../../testing/test-editor";
import { createPsdArtwork } from "../create-psd-artwork";
import { planPsdImport } from "../plan-import";
import { readPsdDocument } from "../read-psd";

export async function planTestImport(bytes, limits = {}) {
  return planPsdImport(await readPsdDocument(new MemoryImportFile("test.psd", bytes)), {
    maxLayerCount: 24,
    maxCanvasSidePx: 4096,
    layerNames: { unnamed: "Unnamed", merged: "Merged", flattened: "Picture" },
    ...limits,
  });
}

/** Imports `bytes` and opens the artwork. `options` can also override the limits. */
export async function importTestPsd(graphics, bytes, options = {}) {
  const { mode = "layers", host = createTestHost(graphics), signal, ...limits } = options;
  const plan = await planTestImport(bytes, limits);
  const artwork = await createPsdArtwork(host, plan, { title: "Test", mode, signal });
  return openArtworkEditor(host, artwork.id);
}

export function getLayerNames({ layers }) {
  return layers.map(({ name }) => name);
}
