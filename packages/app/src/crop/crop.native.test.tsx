import { openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../components/ui/testing/press-button";
import { createTestServices, renderApp } from "../testing/render-app";

async function renderCropTool() {
  const services = createTestServices();
  const { id } = await createTestArtwork(services, { width: 200, height: 100 });
  await renderApp({ services, url: `/artwork/${id}` });
  await pressButton("More");
  await pressButton("Crop and rotate");
  return openArtworkEditor(services, id);
}

async function submitWidth(text) {
  await pressButton("200 × 100 px");
  await fireEvent.changeText(await screen.findByLabelText("Width (px)"), text);
  await pressButton("Set size");
}

test("a typed width keeps the ratio when it is locked", async () => {
  const editor = await renderCropTool();
  await fireEvent.press(await screen.findByRole("switch", { name: "Keep ratio" }));

  await submitWidth("400");
  await pressButton("Apply");

  await waitFor(() =>
    expect(editor.store.getState().artwork).toMatchObject({ width: 400, height: 200 }),
  );
});

test("a width under 64 px shows the allowed range", async () => {
  await renderCropTool();

  await submitWidth("63");

  expect(screen.getByText("Enter a whole number from 64 to 2048.")).toBeOnTheScreen();
});

test("extending past the free limit opens the Paywall", async () => {
  const editor = await renderCropTool();

  await submitWidth("2049");
  await pressButton("Apply, Pro");

  expect(await screen.findByRole("heading", { name: "Filbert Pro" })).toBeOnTheScreen();
  expect(editor.store.getState().artwork.width).toBe(200);
});
