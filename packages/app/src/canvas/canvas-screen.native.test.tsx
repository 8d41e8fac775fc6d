import { ScreenComposite } from "@filbert/engine/compositor/screen-composite";
import { editCanvas } from "@filbert/engine/crop/edit-canvas";
import { openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { updateLayer } from "@filbert/engine/layers/layer-commands";
import { readCompositePixel } from "@filbert/engine/testing/pixels";
import { createTestArtwork, openFileCopy } from "@filbert/engine/testing/test-editor";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { installBackButton } from "../components/ui/testing/back-button";
import { pressButton } from "../components/ui/testing/press-button";
import { createTestServices, renderApp } from "../testing/render-app";
import { useCanvasPreferences } from "./canvas-preferences";
import { useCanvasStore } from "./canvas-store";
import { showFingerNotice } from "./surface/palm-rejection";
import { createBrushTool } from "./tools/brush-tool";

const STYLUS_POSE = { pressure: 1, altitudeAngle: Math.PI / 2, azimuthAngle: 0 };
const HALF_SIZE_CROP = { kind: "crop", rect: { x: 0, y: 0, width: 256, height: 256 } };
const BLACK = [0, 0, 0, 255];
const TRANSPARENT = [0, 0, 0, 0];

/** Opens a 512 px artwork in a viewport of the same size, so that a point is a canvas pixel. */
async function renderCanvas() {
  const services = createTestServices();
  const { id } = await createTestArtwork(services);
  await renderApp({ url: `/artwork/${id}`, services });
  await fireEvent(await screen.findByTestId("canvas-viewport"), "layout", {
    nativeEvent: { layout: { x: 0, y: 0, width: 512, height: 512 } },
  });
  return { services, editor: await openArtworkEditor(services, id) };
}

function getGestureConfig() {
  return getByGestureTestId("canvas-gesture").config;
}

function createTouchEvent(x) {
  return { changedTouches: [{ id: 0, x, y: 100 }] };
}

/** Drags a stylus along y = 100 without lifting it. */
async function dragStylus() {
  const config = getGestureConfig();
  const panEvent = { stylusData: STYLUS_POSE };
  await act(() => {
    config.onTouchesDown(createTouchEvent(50));
    config.onBegin(panEvent);
    for (const x of [150, 250, 350]) {
      config.onTouchesMove(createTouchEvent(x));
      config.onUpdate(panEvent);
    }
  });
}

async function liftStylus() {
  await act(() => {
    getGestureConfig().onTouchesUp(createTouchEvent(350));
    getGestureConfig().onFinalize();
  });
}

async function renderAppLeftOnCanvas(services, openArtworkId) {
  await useCanvasPreferences.loadState(services.keyValueStore);
  useCanvasPreferences.setState({ openArtworkId });
  await renderApp({ services });
}

/** Returns the values that `worklet` captures, at any depth, other than worklets. */
function findCapturedValues(worklet) {
  return Object.values(worklet.__closure ?? {}).flatMap((value) =>
    value?.__workletHash ? findCapturedValues(value) : [value],
  );
}

afterEach(() => jest.restoreAllMocks());

beforeEach(() => AppState.addEventListener.mockClear());

test("the gesture's worklets reach the JavaScript thread only to dispatch a command", async () => {
  await renderCanvas();

  const names = findCapturedValues(getGestureConfig().onBegin)
    .filter((value) => typeof value === "function")
    .map(({ name }) => name);

  expect(new Set(names)).toEqual(new Set(["scheduleOnRN", "dispatchCommand"]));
});

test("the gesture's worklets capture nothing before it is declared", async () => {
  await renderCanvas();

  expect(findCapturedValues(getGestureConfig().onBegin)).not.toContain(undefined);
});

test("leaving the foreground saves a stroke that is under way", async () => {
  const { editor } = await renderCanvas();
  await dragStylus();

  const changeCalls = AppState.addEventListener.mock.calls.filter(([type]) => type === "change");
  await act(() => changeCalls.forEach(([, listener]) => listener("background")));

  await waitFor(async () =>
    expect(readCompositePixel(await openFileCopy(editor), 200, 100)).toEqual(BLACK),
  );
});

test("a stylus stroke removes the notice that a palm raised", async () => {
  await renderCanvas();
  await act(showFingerNotice);

  await dragStylus();

  expect(screen.queryByText("Draw with finger")).not.toBeOnTheScreen();
});

test("a hold at the end of a stroke snaps it with a haptic tick", async () => {
  const { services } = await renderCanvas();
  const playTick = jest.spyOn(services.haptics, "playTick");

  await dragStylus();

  expect(await screen.findByText("Line · drag to resize")).toBeOnTheScreen();
  expect(playTick).toHaveBeenCalledTimes(1);
});

test("with Shape Snap turned off, a hold leaves the stroke freehand", async () => {
  const { editor, services } = await renderCanvas();
  const playTick = jest.spyOn(services.haptics, "playTick");
  const tool = createBrushTool({ editor, services });
  const start = { ...STYLUS_POSE, kind: "stylus", x: 50, y: 100, timeMs: 0, viewScale: 1 };
  const end = { ...start, x: 350, timeMs: 300 };

  await fireEvent.press(screen.getByRole("button", { name: "Shape Snap", selected: true }));
  tool.beginPointer(start);
  tool.movePointer(end);
  tool.holdPointer(end, true);

  expect(playTick).not.toHaveBeenCalled();
});

test("painting on a hidden layer paints nothing and offers to show it", async () => {
  const { editor } = await renderCanvas();
  const { revision, activeLayerId } = editor.store.getState();
  await act(() => editor.commit(updateLayer(revision, activeLayerId, { visible: false })));

  await dragStylus();
  await liftStylus();
  await fireEvent.press(await screen.findByRole("button", { name: "Show layer" }));

  expect(editor.store.getState().revision.layers[0].visible).toBe(true);
  expect(readCompositePixel(editor, 200, 100)).toEqual(TRANSPARENT);
});

test("the view fits a cropped canvas", async () => {
  const { editor } = await renderCanvas();
  await act(() => editCanvas(editor, HALF_SIZE_CROP));

  await dragStylus();
  await liftStylus();

  expect(readCompositePixel(editor, 100, 50)).toEqual(BLACK);
});

test("the view fits the canvas again when a crop is undone", async () => {
  const { editor } = await renderCanvas();
  await act(() => editCanvas(editor, HALF_SIZE_CROP));
  await pressButton("Undo");

  await dragStylus();
  await liftStylus();

  expect(readCompositePixel(editor, 200, 100)).toEqual(BLACK);
});

test("Back closes a sheet that stayed open under the Paywall", async () => {
  const pressBack = installBackButton();
  await renderCanvas();
  await pressButton("More");
  await pressButton(/^Adjust/);
  await screen.findByText("Filbert Pro");
  await pressBack();

  await pressBack();

  expect(useCanvasStore.getState().openSheet).toBeNull();
  expect(screen.getByRole("button", { name: "Brush" })).toBeOnTheScreen();
});

test("a launch returns to the canvas on which the app was left", async () => {
  const services = createTestServices();
  const { id } = await createTestArtwork(services);

  await renderAppLeftOnCanvas(services, id);

  expect(await screen.findByRole("button", { name: "Brush" })).toBeOnTheScreen();
});

test("after leaving the canvas, the next launch has no artwork to return to", async () => {
  await renderCanvas();
  await waitFor(() => expect(useCanvasPreferences.getState().openArtworkId).not.toBeNull());

  await pressButton("Gallery");
  await screen.findByRole("button", { name: "Sort" });

  expect(useCanvasPreferences.getState().openArtworkId).toBeNull();
});

test("an artwork whose tiles are still loading is not opened at the next launch", async () => {
  jest.spyOn(ScreenComposite.prototype, "isCurrent", "get").mockReturnValue(false);
  const recordPicture = jest.spyOn(ScreenComposite.prototype, "recordPicture");

  await renderCanvas();
  await waitFor(() => expect(recordPicture).toHaveBeenCalled());

  expect(useCanvasPreferences.getState().openArtworkId).toBeNull();
});

test("an artwork that fails to open shows an error and is not opened at the next launch", async () => {
  const services = createTestServices();

  await renderAppLeftOnCanvas(services, services.createId());

  expect(await screen.findByText("This artwork can't be opened")).toBeOnTheScreen();
  expect(useCanvasPreferences.getState().openArtworkId).toBeNull();
});
