import { openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { updateLayer } from "@filbert/engine/layers/layer-commands";
import { selectRect } from "@filbert/engine/selection/testing/select-rect";
import { paintRect } from "@filbert/engine/testing/paint-rect";
import { readLayerPixel, readScreenPixels } from "@filbert/engine/testing/pixels";
import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { addLayer } from "@filbert/engine/testing/test-layers";
import { act, screen, waitFor } from "@testing-library/react-native";

import { useCanvasStore } from "../canvas/canvas-store";
import { pressButton } from "../components/ui/testing/press-button";
import { createTestServices, renderApp } from "../testing/render-app";

const BLACK = [0, 0, 0, 255];
const RED = [255, 0, 0, 255];
const TRANSPARENT = [0, 0, 0, 0];

function createProServices() {
  const services = createTestServices();
  services.billing.activatePlan("monthly");
  return services;
}

/** Shows a 64×64 artwork whose active layer is red, with its left half selected. */
async function renderSelection({ layerCount = 1, services = createTestServices() } = {}) {
  const { id } = await createTestArtwork(services, { width: 64, height: 64 });
  const editor = await openArtworkEditor(services, id);
  for (let number = 2; number <= layerCount; number++) addLayer(editor, `Layer-${number}`);
  paintRect(editor, { x: 0, y: 0, width: 64, height: 64 }, "red");
  await selectRect(editor, { x: 0, y: 0, width: 32, height: 64 });
  await renderApp({ services, url: `/artwork/${id}` });
  return editor;
}

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

async function expectHalves(editor, expectedPixels) {
  await waitFor(() =>
    expect([10, 50].map((x) => readLayerPixel(editor, x, 10))).toEqual(expectedPixels),
  );
}

async function setFillReference(editor, reference) {
  const { revision, activeLayerId } = editor.store.getState();
  await act(() => editor.commit(updateLayer(revision, activeLayerId, { reference })));
}

test("Fill starts with the reference layer as its source", async () => {
  await setFillReference(await renderSelection(), true);

  await pressButtons("Fill", "More options");

  expect(screen.getByRole("radio", { name: "Reference" })).toBeChecked();
});

test("Fill returns to the active layer when the reference layer is gone", async () => {
  const editor = await renderSelection();
  await setFillReference(editor, true);
  await pressButtons("Fill", "More options");

  await setFillReference(editor, false);

  expect(screen.getByRole("radio", { name: "This layer" })).toBeChecked();
});

test("Clear erases the selected pixels", async () => {
  const editor = await renderSelection();

  await pressButtons("Lasso", "Clear");

  await expectHalves(editor, [TRANSPARENT, RED]);
});

test("Fill covers the selection with the current color", async () => {
  const editor = await renderSelection();

  await pressButtons("Lasso", "Fill selection");

  await expectHalves(editor, [BLACK, RED]);
});

test("Copy makes a new active layer of the selected pixels", async () => {
  const editor = await renderSelection();

  await pressButtons("Lasso", "Copy to new layer");

  await expectHalves(editor, [RED, TRANSPARENT]);
});

test("Copy at the free layer limit opens the Paywall", async () => {
  const editor = await renderSelection({ layerCount: 3 });

  await pressButtons("Lasso", "Copy to new layer");

  expect(await screen.findByRole("heading", { name: "Filbert Pro" })).toBeOnTheScreen();
  expect(editor.store.getState().revision.layers).toHaveLength(3);
});

test("Undo brings back a dropped selection", async () => {
  const editor = await renderSelection();
  const { selection: expectedSelection } = editor.store.getState();

  await pressButtons("Lasso", "Deselect", "Undo");

  await waitFor(() => expect(editor.store.getState().canRedo).toBe(true));
  expect(editor.store.getState().selection).toBe(expectedSelection);
});

test("Adjust inverts the selected pixels", async () => {
  const editor = await renderSelection({ services: createProServices() });

  await pressButtons("More", "Adjust", "Invert", "Apply");

  await expectHalves(editor, [[0, 255, 255, 255], RED]);
});

test("Undo during an Adjust preview resets the preview and keeps the last stroke", async () => {
  const editor = await renderSelection({ services: createProServices() });
  const { revision: expectedRevision } = editor.store.getState();

  await pressButtons("More", "Adjust", "Invert", "Undo");

  await waitFor(() => expect(screen.getByRole("button", { name: "Reset" })).toBeDisabled());
  expect(editor.store.getState().revision).toBe(expectedRevision);
});

test("an Adjust preview is discarded when Pro expires", async () => {
  const services = createProServices();
  const editor = await renderSelection({ services });
  await pressButtons("More", "Adjust", "Invert");

  await act(async () => services.billing.expirePlan());

  await waitFor(() => expect(screen.queryByRole("button", { name: "Apply" })).toBeNull());
  expect([...readScreenPixels(editor).subarray(0, 4)]).toEqual(RED);
});

test("symmetry turns off when Pro expires", async () => {
  const services = createProServices();
  await renderSelection({ services });
  await pressButtons("More", "Symmetry", "Recenter");

  await act(async () => services.billing.expirePlan());

  expect(await screen.findByRole("button", { name: "Brush", selected: true })).toBeOnTheScreen();
  expect(useCanvasStore.getState().symmetry).toBeNull();
});

test.each(["Symmetry", "Adjust"])("%s opens the Paywall on the free tier", async (toolName) => {
  await renderSelection();

  await pressButtons("More", `${toolName}, Pro`);

  expect(await screen.findByRole("heading", { name: "Filbert Pro" })).toBeOnTheScreen();
});
