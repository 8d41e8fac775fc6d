import { MemoryFileStore } from "@filbert/dev/fakes/memory-file-store";
import { MemoryPickedFile } from "@filbert/dev/fakes/output/document-picker";
import { unzipSync } from "fflate";
import { z } from "zod";

import { closeArtworkEditor, openArtworkEditor } from "../../editor/open-editors";
import { concatenateBytes } from "../../formats/bytes";
import { paintRect } from "../../testing/paint-rect";
import { createTestArtwork } from "../../testing/test-editor";
import { addLayer } from "../../testing/test-layers";
import { startTimelapseRecording } from "../../timelapse/recorder";
import { restoreBackup } from "../restore-backup";
import { writeBackup } from "../write-backup";

/** Stores an artwork with two painted layers of one tile each, and one time-lapse frame. */
export async function addPaintedArtwork(host, title) {
  const { id } = await createTestArtwork(host, { title, width: 64, height: 64 });
  const editor = await openArtworkEditor(host, id);
  startTimelapseRecording(editor);
  for (let x = 0; x < 9; x++) paintRect(editor, { x, y: 0, width: 1, height: 40 }, "#d0301080");
  addLayer(editor, "top", { name: "線画", blendMode: "multiply", opacity: 0.6, clipped: true });
  paintRect(editor, { x: 4, y: 20, width: 50, height: 30 }, "#1060c0");
  await closeArtworkEditor(editor);
  return id;
}

export async function createBackup(host, options = {}) {
  const chunks = [];
  const sink = { writeBytes: async (bytes) => void chunks.push(bytes) };
  const result = await writeBackup(host, sink, { preferences: {}, ...options });
  return { ...result, archive: concatenateBytes(chunks) };
}

export function restoreArchive(archive, host, options = {}) {
  const preferencesSchema = z.object({});
  return restoreBackup(host, new MemoryPickedFile(archive), { preferencesSchema, ...options });
}

export function unzipFileStore(archive) {
  return new MemoryFileStore(Object.entries(unzipSync(archive)));
}
