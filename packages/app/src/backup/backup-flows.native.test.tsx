import { MemoryPickedFile } from "@filbert/dev/fakes/output/document-picker";
import { addPaintedArtwork, createBackup } from "@filbert/engine/backup/testing/test-gallery";
import { closeArtworkEditor, openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { listArtworks } from "@filbert/engine/gallery/gallery";
import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { addLayer } from "@filbert/engine/testing/test-layers";
import { screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../components/ui/testing/press-button";
import { readBackupPreferences } from "../settings/backup-preferences";
import { useSettingsStore } from "../settings/settings-store";
import { createTestServices, renderApp } from "../testing/render-app";

async function startBackup(services) {
  await renderApp({ services });
  await pressButton("Backup and restore");
  await pressButton("Backup");
}

/** Backs up `source`, and starts restoring that into an empty gallery. */
async function startRestore(source, manifestFields = {}) {
  const preferences = { ...readBackupPreferences(), ...manifestFields };
  const { archive } = await createBackup(source, { preferences });
  const services = await renderApp();
  services.documentPicker.pickedFile = new MemoryPickedFile(archive);
  await pressButton("Restore");
  return services;
}

test("a backup does not contain the anonymous ID", async () => {
  const services = createTestServices();
  await createTestArtwork(services);
  await startBackup(services);

  await pressButton("Save backup");

  await waitFor(() => expect(services.shareSheet.receivedFiles).toHaveLength(1));
  const archive = Buffer.from(services.shareSheet.receivedFiles[0].bytes);
  expect(archive.includes(useSettingsStore.getState().anonId)).toBe(false);
});

test("a backup's result names a damaged artwork", async () => {
  const services = createTestServices();
  await createTestArtwork(services);
  const { id } = await createTestArtwork(services, { title: "Harbor" });
  await services.fileStore.deletePath(`artworks/${id}/revisions`);

  await startBackup(services);

  expect(await screen.findByText(/damaged and was left out: “Harbor”/)).toBeOnTheScreen();
});

test("a backup's result names the layers that have a damaged tile", async () => {
  const services = createTestServices();
  const id = await addPaintedArtwork(services, "Harbor");
  for (const path of services.fileStore.getFilePaths(`artworks/${id}/tiles`)) {
    services.fileStore.files.get(path).fill(0);
  }

  await startBackup(services);

  expect(await screen.findByText(/layers are missing: “Layer 1”, “線画”/)).toBeOnTheScreen();
});

test("a free artist restores a Pro artwork whole", async () => {
  const source = createTestServices();
  const { id } = await createTestArtwork(source, { width: 4096, height: 64 });
  const editor = await openArtworkEditor(source, id);
  for (const name of ["b", "c", "d", "e"]) addLayer(editor, name);
  await closeArtworkEditor(editor);

  const services = await startRestore(source);

  await screen.findByText("1 artwork restored");
  const [{ artwork }] = await listArtworks(services);
  expect([artwork.width, artwork.layerOrder.length]).toEqual([4096, 5]);
});

test("a backup of a newer version asks for an update", async () => {
  await startRestore(createTestServices(), { format: "filbert-backup", version: 2 });

  expect(await screen.findByText(/^Update the app/)).toBeOnTheScreen();
});

test("the picked file is closed after a failed restore", async () => {
  const { documentPicker } = await startRestore(createTestServices(), { artworks: null });

  await screen.findByText("Backup can't be read.");

  expect(documentPicker.pickedFile.isClosed).toBe(true);
});
