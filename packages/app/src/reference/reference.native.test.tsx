import { setTimeout } from "node:timers/promises";

import { MemoryImportFile } from "@filbert/dev/fakes/import-services";
import { openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { renderImage } from "@filbert/engine/graphics/images";
import { paintRect } from "@filbert/engine/testing/paint-rect";
import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { act, screen, waitFor } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { STYLUS_POSE } from "../canvas/testing/canvas-input";
import { useColorStore } from "../color/color-store";
import { pressButton } from "../components/ui/testing/press-button";
import { updateSettings } from "../settings/settings-store";
import { createTestServices, renderApp } from "../testing/render-app";

/** Opens the Reference sheet of an orange artwork. */
async function renderReferenceSheet() {
  const services = createTestServices();
  const { id } = await createTestArtwork(services, { width: 64, height: 64 });
  const editor = await openArtworkEditor(services, id);
  paintRect(editor, { x: 0, y: 0, width: 64, height: 64 }, "#d9480f");
  await renderApp({ services, url: `/artwork/${id}` });
  await pressButton("More");
  await pressButton("Reference");
  return { services, editor };
}

async function chooseBluePhoto({ graphics, importPicker }) {
  const color = graphics.skia.Color("#1c7ed6");
  const image = renderImage(graphics, { width: 8, height: 8 }, (canvas) => canvas.clear(color));
  importPicker.pickedFile = new MemoryImportFile("sky.png", await graphics.encodePng(image));
  await pressButton("Choose from Photos");
  await screen.findByRole("img", { name: "Reference image" });
}

/** The duration is in steps of 50 ms, because a hold needs timer ticks as well as time. */
async function touchWindow({ stylusData, stepCount = 0 } = {}) {
  const { config } = getByGestureTestId("reference-gesture");
  const event = { changedTouches: [{ id: 0, x: 70, y: 70 }] };
  await act(async () => {
    config.onTouchesDown(event);
    config.onBegin({ stylusData });
    for (let step = 0; step < stepCount; step++) await setTimeout(50);
    config.onTouchesUp(event);
    config.onFinalize();
  });
}

async function pickWindowColor() {
  await pressButton("Eyedropper");
  await touchWindow();
}

test.each([
  { name: "finger", stylusSeen: false, stylusData: undefined, expectedColor: "#d9480f" },
  { name: "stylus", stylusSeen: true, stylusData: STYLUS_POSE, expectedColor: "#d9480f" },
  { name: "palm", stylusSeen: true, stylusData: undefined, expectedColor: "#000000" },
])(
  "after a $name holds still on the window, the color is $expectedColor",
  async ({ stylusSeen, stylusData, expectedColor }) => {
    await renderReferenceSheet();
    await pressButton("Whole artwork");
    await act(() => updateSettings({ stylusSeen }));

    await touchWindow({ stylusData, stepCount: 12 });

    expect(useColorStore.getState().color).toBe(expectedColor);
  },
);

test("the eyedropper picks from the whole artwork", async () => {
  await renderReferenceSheet();
  await pressButton("Whole artwork");

  await pickWindowColor();

  await waitFor(() => expect(useColorStore.getState().color).toBe("#d9480f"));
});

test("the eyedropper picks from a chosen photo", async () => {
  const { services } = await renderReferenceSheet();
  await chooseBluePhoto(services);

  await pickWindowColor();

  await waitFor(() => expect(useColorStore.getState().color).toBe("#1c7ed6"));
});

test("choosing a photo leaves the artwork unchanged", async () => {
  const { services, editor } = await renderReferenceSheet();
  const { history } = editor.store.getState();

  await chooseBluePhoto(services);

  expect(editor.store.getState().history).toBe(history);
});

test("removing the image closes its window", async () => {
  const { services } = await renderReferenceSheet();
  await chooseBluePhoto(services);

  await pressButton("Change reference");
  await pressButton("Remove image");

  expect(screen.queryByLabelText("Move reference", { includeHiddenElements: true })).toBeNull();
});

test("the window hides while Layers is open", async () => {
  await renderReferenceSheet();
  await pressButton("Whole artwork");
  const content = await screen.findByRole("img", { name: "Whole artwork" });

  await pressButton("Layers");

  await waitFor(() => expect(content).not.toBeVisible());
});

test("a file that is not an image is refused with its cause", async () => {
  const { services } = await renderReferenceSheet();
  services.importPicker.pickedFile = new MemoryImportFile("notes.png", new Uint8Array(64).fill(65));

  await pressButton("Choose from Files");

  expect(await screen.findByText("This file isn't a supported image")).toBeOnTheScreen();
});
