import { openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { paintCircle } from "@filbert/engine/fill/testing/paint-circle";
import { paintRect } from "@filbert/engine/testing/paint-rect";
import { readLayerPixel } from "@filbert/engine/testing/pixels";
import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { addLayer } from "@filbert/engine/testing/test-layers";
import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { createTestServices, renderApp } from "../testing/render-app";

function paintLines(editor) {
  paintCircle(editor, { x: 32, y: 32, radius: 20, lineWidth: 3 }, "black");
}

function paintSketch(editor) {
  paintRect(editor, { x: 0, y: 0, width: 64, height: 64 }, "tan");
  paintLines(editor);
}

/** Shows a 64×64 artwork that `paintArtwork` prepares, and selects a tool from the More sheet. */
async function renderTool(toolName, paintArtwork) {
  const services = createTestServices();
  const { id } = await createTestArtwork(services, { width: 64, height: 64 });
  const editor = await openArtworkEditor(services, id);
  paintArtwork(editor);
  await renderApp({ services, url: `/artwork/${id}` });
  await userEvent.press(await screen.findByRole("button", { name: "More" }));
  await userEvent.press(await screen.findByRole("button", { name: toolName }));
  return editor;
}

test("Extract line art removes the paper on Apply", async () => {
  const editor = await renderTool("Extract line art", paintSketch);

  await userEvent.press(await screen.findByRole("button", { name: "Apply" }));

  await waitFor(() => expect(readLayerPixel(editor, 32, 32)).toEqual([0, 0, 0, 0]));
});

test("Extract line art says that a layer has no paper", async () => {
  await renderTool("Extract line art", paintLines);

  expect(await screen.findByText(/There is no paper on this layer/)).toBeOnTheScreen();
});

test("Auto-flat shows how many areas it found", async () => {
  await renderTool("Auto-flat", paintLines);

  expect(await screen.findByText("2 areas")).toBeOnTheScreen();
});

test("Auto-flat says that a layer is empty", async () => {
  await renderTool("Auto-flat", () => {});

  expect(await screen.findByText(/This layer is empty/)).toBeOnTheScreen();
});

test("Auto-flat at the free layer limit opens the Paywall", async () => {
  const editor = await renderTool("Auto-flat", (newEditor) => {
    addLayer(newEditor, newEditor.host.createId());
    addLayer(newEditor, newEditor.host.createId());
    paintLines(newEditor);
  });

  expect(await screen.findByRole("heading", { name: "Filbert Pro" })).toBeOnTheScreen();
  expect(editor.store.getState().revision.layers).toHaveLength(3);
});
