import { ScreenComposite } from "@filbert/engine/compositor/screen-composite";
import { readCompositePixel } from "@filbert/engine/testing/pixels";
import { openFileCopy } from "@filbert/engine/testing/test-editor";
import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";

import { toggleCanvasMode } from "../canvas/canvas-store";
import * as drawingSurface from "../canvas/surface/drawing-surface";
import {
  dragStylus,
  getGestureConfig,
  liftStylus,
  renderCanvas,
} from "../canvas/testing/canvas-input";
import { confirmAction } from "../components/ui/dialog-requests";
import { pressButton } from "../components/ui/testing/press-button";
import { emitAppEvent } from "../testing/app-events";

const BLACK = [0, 0, 0, 255];

function throwTestError() {
  throw new Error("test error");
}

function failRender() {
  jest.spyOn(drawingSurface, "DrawingSurface").mockImplementation(throwTestError);
  toggleCanvasMode("isFullScreen");
}

function failGestureWorklet() {
  getGestureConfig().onTouchesMove({ changedTouches: null });
}

function failFrameCallback() {
  jest.spyOn(ScreenComposite.prototype, "recordNextFrame").mockImplementation(throwTestError);
  emitAppEvent("change", "active");
}

function failTimerCallback() {
  ErrorUtils.reportFatalError(new Error("test error"));
}

/** Opens a canvas with a stroke that is drawn on the screen, and neither committed nor saved. */
async function renderUnsavedStroke() {
  const canvas = await renderCanvas();
  await dragStylus();
  await waitFor(() => expect(canvas.editor.screen.isCurrent).toBe(true));
  await act(() => new Promise(requestAnimationFrame));
  return canvas;
}

async function expectStrokeInFiles(editor) {
  await waitFor(async () =>
    expect(readCompositePixel(await openFileCopy(editor), 200, 100)).toEqual(BLACK),
  );
}

beforeEach(() => AppState.addEventListener.mockClear());

afterEach(() => jest.restoreAllMocks());

describe("an error", () => {
  beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));

  test.each([
    ["rendering", failRender],
    ["a gesture worklet", failGestureWorklet],
    ["a frame callback", failFrameCallback],
    ["a timer callback", failTimerCallback],
  ])("in %s shows the recovery screen and saves the stroke under way", async (_, causeError) => {
    const { editor } = await renderUnsavedStroke();

    await act(causeError);

    expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
    await expectStrokeInFiles(editor);
  });

  test("keeps a stroke that did not fit on the disk, and saves it once there is room", async () => {
    const { editor, services } = await renderUnsavedStroke();
    services.fileStore.isFull = true;
    await liftStylus();
    await waitFor(() => expect(editor.store.getState().saveStatus).toBe("storageFull"));

    await act(failRender);
    services.fileStore.isFull = false;

    await expectStrokeInFiles(editor);
  });

  test("discards a dialog of the screen that it closed", async () => {
    await renderCanvas();
    await act(() => void confirmAction({ title: "Delete layer?", confirmLabel: "Delete" }));
    await act(failRender);

    await pressButton("Try again");

    await screen.findByLabelText("Settings", { includeHiddenElements: true });
    expect(screen.queryByText("Delete layer?")).not.toBeOnTheScreen();
  });

  test("that the canvas would throw again does not keep the artist from the Gallery", async () => {
    await renderUnsavedStroke();
    await act(failRender);

    await pressButton("Try again");

    expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen();
  });
});

test.each(["inactive", "background"])(
  "becoming %s saves the stroke under way",
  async (appState) => {
    const { editor } = await renderUnsavedStroke();

    await act(() => emitAppEvent("change", appState));

    await expectStrokeInFiles(editor);
  },
);

test("a memory warning keeps the pixels that are not saved yet", async () => {
  const { editor, services } = await renderUnsavedStroke();
  const evictStoredTiles = jest.spyOn(editor.tileCache, "evictStoredTiles");
  services.fileStore.isFull = true;
  await liftStylus();

  await act(() => emitAppEvent("memoryWarning"));

  expect(evictStoredTiles).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
  expect(readCompositePixel(editor, 200, 100)).toEqual(BLACK);
  // The editor retries its save until there is room, which would keep Jest running.
  services.fileStore.isFull = false;
  await act(() => editor.flush());
});
