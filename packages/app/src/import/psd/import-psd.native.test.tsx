import { MemoryImportFile } from "@filbert/dev/fakes/import-services";
import { listArtworks } from "@filbert/engine/gallery/gallery";
import { createPsdLayer, writeTestPsd } from "@filbert/engine/import/psd/testing/write-psd";
import { screen, waitFor } from "@testing-library/react-native";

import { useDialogQueue } from "../../components/ui/dialog-requests";
import { pressButton } from "../../components/ui/testing/press-button";
import { createTestServices, renderApp } from "../../testing/render-app";

const fourLayers = ["Paper", "Flats", "Shade", "Ink"].map((name) => createPsdLayer(name));

async function startImport(bytes) {
  const services = createTestServices();
  services.importPicker.pickedFile = new MemoryImportFile("Harbor.psd", bytes);
  await renderApp({ services });
  await pressButton("Import");
  await pressButton("Files");
  return services;
}

beforeEach(() => useDialogQueue.setState({ entries: [] }));

test("a PSD that needs no change opens without a question", async () => {
  await startImport(writeTestPsd([createPsdLayer("Ink")]));

  expect(await screen.findByRole("button", { name: "Layers" })).toBeOnTheScreen();
});

test("a PSD that loses only its author opens with a notice", async () => {
  const imageResources = { xmpMetadata: "<dc:creator>Ada</dc:creator>" };

  await startImport(writeTestPsd([createPsdLayer("Ink")], { imageResources }));

  expect(await screen.findByText(/^Imported without its author/)).toBeOnTheScreen();
});

test("declining the changes adds no artwork", async () => {
  const services = await startImport(writeTestPsd(fourLayers));
  await screen.findByText("This PSD needs 1 change");

  await pressButton("Close");

  await waitFor(() => expect(services.importPicker.pickedFile.isClosed).toBe(true));
  expect(await listArtworks(services)).toEqual([]);
});

test("a truncated PSD is refused with its cause", async () => {
  await startImport(writeTestPsd(fourLayers).subarray(0, 500));

  expect(await screen.findByText("This PSD is incomplete")).toBeOnTheScreen();
});
