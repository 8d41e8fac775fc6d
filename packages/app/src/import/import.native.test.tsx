import { MemoryImportFile } from "@filbert/dev/fakes/import-services";
import { listArtworks } from "@filbert/engine/gallery/gallery";
import { renderImage } from "@filbert/engine/graphics/images";
import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { screen } from "@testing-library/react-native";

import { useDialogQueue } from "../components/ui/dialog-requests";
import { pressButton } from "../components/ui/testing/press-button";
import { createTestServices, renderApp } from "../testing/render-app";

function encodeWidePng({ graphics }) {
  return renderImage(graphics, { width: 5000, height: 10 }, () => {}).encodeToBytes();
}

async function startImport(services, bytes) {
  services.importPicker.pickedFile = new MemoryImportFile("Harbor.png", bytes);
  await renderApp({ services });
  await pressButton("Import");
  await pressButton("Files");
}

beforeEach(() => useDialogQueue.setState({ entries: [] }));

test("a refused file is closed", async () => {
  const services = createTestServices();

  await startImport(services, Buffer.from("plain text"));

  await screen.findByText("This file isn't a supported image");
  expect(services.importPicker.pickedFile.isClosed).toBe(true);
});

test("an import on a full disk says that storage is full", async () => {
  const services = createTestServices();
  services.fileStore.isFull = true;

  await startImport(services, encodeWidePng(services));

  expect(await screen.findByText(/^Storage is full/)).toBeOnTheScreen();
});

test("a Pro artist's import is scaled to 4096 px", async () => {
  const services = createTestServices();
  services.billing.activatePlan("monthly");

  await startImport(services, encodeWidePng(services));

  await screen.findByRole("button", { name: "Layers" });
  const [{ artwork }] = await listArtworks(services);
  expect(artwork.width).toBe(4096);
});

test("an import is numbered when an artwork already has its title", async () => {
  const services = createTestServices();
  await createTestArtwork(services, { title: "Harbor" });

  await startImport(services, encodeWidePng(services));

  await screen.findByRole("button", { name: "Layers" });
  const entries = await listArtworks(services);
  expect(entries.map(({ artwork }) => artwork.title)).toEqual(["Harbor 2", "Harbor"]);
});
