import { MemoryFileStore } from "@filbert/dev/fakes/memory-file-store";

import { openArtworkEditor } from "../editor/open-editors";
import { createArtwork } from "../gallery/gallery";

export function createTestHost(graphics, fileStore = new MemoryFileStore()) {
  return { graphics, fileStore, createId: () => crypto.randomUUID() };
}

/** Returns a host with a copy of the files of `host` as they are now. */
export function copyTestHost({ graphics, fileStore }) {
  return createTestHost(graphics, new MemoryFileStore(fileStore.files));
}

export function createTestArtwork(host, options = {}) {
  const defaults = { width: 512, height: 512, background: "transparent" };
  return createArtwork(host, { title: "Test", layerName: "Layer 1", ...defaults, ...options });
}

/** Opens a new artwork in its own file store. It defaults to 512×512 and transparent. */
export async function createTestEditor(graphics, options = {}) {
  const host = createTestHost(graphics);
  const artwork = await createTestArtwork(host, options);
  return openArtworkEditor(host, artwork.id);
}

/** Opens a copy of the editor's files as they are now, as a launch after a crash would. */
export function openFileCopy(editor) {
  return openArtworkEditor(copyTestHost(editor.host), editor.store.getState().artwork.id);
}

export async function reopenEditor(editor) {
  await editor.flush();
  return openFileCopy(editor);
}
