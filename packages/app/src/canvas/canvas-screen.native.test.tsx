import { ScreenComposite } from "@filbert/engine/compositor/screen-composite";
import { editCanvas } from "@filbert/engine/crop/edit-canvas";
import { updateLayer } from "@filbert/engine/layers/layer-commands";
import { StorageFullError } from "@filbert/engine/storage/file-store";
import { readCompositePixel, readLayerPixel } from "@filbert/engine/testing/pixels";
import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { act, fireEvent, renderHook, screen, waitFor } from "@testing-library/react-native";
import { useLayoutEffect } from "react";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { installBackButton } from "../components/ui/testing/back-button";
import { pressButton } from "../components/ui/testing/press-button";
import { recordStylusSeen } from "../settings/settings-store";
import { createTestServices, renderApp } from "../testing/render-app";
import { useCanvasPreferences } from "./canvas-preferences";
import { useCanvasStore } from "./canvas-store";
import { handleRejectedFinger } from "./surface/palm-rejection";
import { useCanvasView } from "./surface/use-canvas-view";
import {
  dragStylus,
  getGestureConfig,
  liftStylus,
  renderCanvas,
  STYLUS_POSE,
} from "./testing/canvas-input";
import { createBrushTool } from "./tools/brush-tool";

const HALF_SIZE_CROP = { kind: "crop", rect: { x: 0, y: 0, width: 256, height: 256 } };
const BLACK = [0, 0, 0, 255];
const TRANSPARENT = [0, 0, 0, 0];

async function renderAppLeftOnCanvas(services, openArtworkId) {
  await useCanvasPreferences.loadState(services.keyValueStore);
  useCanvasPreferences.setState({ openArtworkId });
  await renderApp({ services });
}

async function drawOnHiddenLayer() {
  const { editor } = await renderCanvas();
  const { revision, activeLayerId } = editor.store.getState();
  await act(() => editor.commit(updateLayer(revision, activeLayerId, { visible: false })));
  await dragStylus();
  await liftStylus();
  return editor;
}

afterEach(() => jest.restoreAllMocks());

test("a stylus stroke removes the notice that a palm raised", async () => {
  await renderCanvas();
  await act(handleRejectedFinger);

  await dragStylus();

  expect(screen.queryByText("Draw with finger")).not.toBeOnTheScreen();
});

test("a finger that may not paint still closes the Color sheet", async () => {
  await renderCanvas();
  await pressButton("Color");
  await screen.findByLabelText("Hex color");

  await act(handleRejectedFinger);

  expect(useCanvasStore.getState().openSheet).toBeNull();
});

test("with palm rejection on, the gesture hint leaves out the finger's eyedropper", async () => {
  await renderCanvas();
  const eyedropperHint = screen.getByText("Pick a color");

  await act(recordStylusSeen);

  expect(eyedropperHint).not.toBeOnTheScreen();
});

test.each([
  { name: "a stylus beside a palm", contactCount: 2, stylusData: STYLUS_POSE, failureCount: 0 },
  { name: "a stylus alone", contactCount: 1, stylusData: STYLUS_POSE, failureCount: 1 },
  { name: "a second finger", contactCount: 2, stylusData: undefined, failureCount: 1 },
])("the stylus probe fails $failureCount times for $name", async (contact) => {
  await renderCanvas();
  globalThis._setGestureStateSync = jest.fn();
  const changedTouches = Array.from({ length: contact.contactCount }, (_, id) => ({
    id,
    x: 0,
    y: 0,
  }));

  await act(() => {
    getGestureConfig().onTouchesDown({ changedTouches });
    getByGestureTestId("canvas-gesture-probe").config.onBegin({ stylusData: contact.stylusData });
  });

  expect(globalThis._setGestureStateSync).toHaveBeenCalledTimes(contact.failureCount);
});

test("the stylus probe restarts when the stylus lifts before a later palm contact", async () => {
  await renderCanvas();
  globalThis._setGestureStateSync = jest.fn();
  const probeConfig = getByGestureTestId("canvas-gesture-probe").config;
  const [palm, stylus, laterPalm] = [0, 1, 2].map((id) => ({
    changedTouches: [{ id, x: 0, y: 0 }],
  }));
  await act(() => {
    getGestureConfig().onTouchesDown(palm);
    getGestureConfig().onBegin({});
    getGestureConfig().onTouchesDown(stylus);
    probeConfig.onBegin({ stylusData: STYLUS_POSE });
    getGestureConfig().onTouchesDown(laterPalm);
  });

  await act(() => probeConfig.onTouchesUp({ ...stylus, numberOfTouches: 1 }));

  expect(globalThis._setGestureStateSync).toHaveBeenCalledTimes(1);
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

test("the stroke after a snapped shape that failed to commit is painted", async () => {
  const { editor } = await renderCanvas();
  jest.spyOn(editor, "commitStroke").mockImplementationOnce(() => {
    throw new StorageFullError("tile.png");
  });
  await dragStylus();
  await screen.findByText("Line · drag to resize");
  await liftStylus();

  await dragStylus({ y: 300 });
  await liftStylus({ y: 300 });

  expect(readLayerPixel(editor, 200, 300)).toEqual(BLACK);
});

test("a stroke on a hidden layer paints nothing", async () => {
  const editor = await drawOnHiddenLayer();

  await screen.findByText("This layer is hidden.");

  expect(readLayerPixel(editor, 200, 100)).toEqual(TRANSPARENT);
});

test("a stroke on a hidden layer offers to show the layer", async () => {
  const editor = await drawOnHiddenLayer();

  await pressButton("Show layer");

  expect(editor.store.getState().revision.layers[0].visible).toBe(true);
});

test("the canvas shows a dismissed gesture hint again on request", async () => {
  await renderCanvas();
  await pressButton("Dismiss gesture hint");
  await pressButton("Gallery");
  await pressButton("Settings");

  await fireEvent.press(await screen.findByRole("switch", { name: "Show gesture hint" }));
  await pressButton("Back");
  await pressButton(/^Open /);

  expect(await screen.findByText("Two-finger tap")).toBeOnTheScreen();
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

test("the view fits a viewport that is laid out before the effects of a resize run", async () => {
  function useResizedView(side) {
    const canvasView = useCanvasView({ width: side, height: side });
    useLayoutEffect(() => {
      if (canvasView.viewport?.width === side) return;
      canvasView.changeViewport({ x: 0, y: 0, width: side, height: side });
    });
    return canvasView.view;
  }
  const { result, rerender } = await renderHook(useResizedView, { initialProps: 100 });

  await rerender(200);

  expect(result.current.get().scale).toBe(1);
});

// These canvases are laid out, so each tool's overlay renders and its worklets are checked.
test.each([
  [["Fill"], "More options"],
  [["Lasso"], "Freehand"],
  [["More", "Transform"], "Flip horizontally"],
  [["More", "Symmetry"], "Recenter"],
  [["More", "Guides"], "Grid"],
  [["More", "Crop and rotate"], "Keep ratio"],
  [["More", "Full screen"], "Exit full screen"],
])("pressing %j shows %s", async (buttonNames, expectedLabel) => {
  const { services } = await renderCanvas();
  await act(async () => services.billing.activatePlan("monthly"));
  await dragStylus();
  await liftStylus();

  for (const name of buttonNames) await pressButton(name);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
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
  const recordNextFrame = jest.spyOn(ScreenComposite.prototype, "recordNextFrame");

  await renderCanvas();
  await waitFor(() => expect(recordNextFrame).toHaveBeenCalled());

  expect(useCanvasPreferences.getState().openArtworkId).toBeNull();
});

test("an artwork that failed to open is not opened at the next launch", async () => {
  const services = createTestServices();

  await renderAppLeftOnCanvas(services, services.createId());
  await screen.findByText("This artwork can't be opened");

  expect(useCanvasPreferences.getState().openArtworkId).toBeNull();
});
