import { BRUSH_PRESETS } from "@filbert/engine/brush/brush-catalog";
import { getRandomValue } from "@filbert/engine/brush/random";
import { getActiveLayer } from "@filbert/engine/editor/editor-state";
import { saveReferenceImage } from "@filbert/engine/gallery/reference-image";
import { renderImage } from "@filbert/engine/graphics/images";
import { mergeLayerDown } from "@filbert/engine/layers/merge-layers";
import { trackGraphics, trackSkiaApi } from "@filbert/engine/testing/skia-object-tracker";
import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { Skia } from "@shopify/react-native-skia";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { selectBrush } from "../../brushes/brush-selection-store";
import { setColor } from "../../color/color-store";
import { pressButton } from "../../components/ui/testing/press-button";
import {
  addEmptyLayer,
  addLayerCopy,
  commitLayerChanges,
  commitLayerDeletion,
} from "../../layers/layer-actions";
import { closeReference, useReferenceStore } from "../../reference/reference-store";
import { createTestServices, renderApp } from "../../testing/render-app";
import { closeSheet } from "../canvas-store";

const COLORS = ["#d9480f", "#1c7ed6", "#2f9e44", "#f59f00", "#212529"];
const STROKE_SAMPLE_COUNT = 12;
/** As a fraction of the canvas's width. */
const STROKE_LENGTH = 0.125;

/** Renders the Gallery of a Pro artist with one empty artwork, and tracks the app's Skia objects. */
export async function renderTrackedApp(canvasSize) {
  const services = createTestServices();
  trackGraphics(services.graphics);
  trackSkiaApi(Skia);
  services.billing.activatePlan("yearly");
  const { id } = await createTestArtwork(services, { ...canvasSize, background: "white" });
  await renderApp({ services });
  return { services, artworkId: id };
}

/** Converts pairs of fractions of the canvas's width and height to points. */
function getPoints({ editor }, ...fractions) {
  const { width, height } = editor.store.getState().revision;
  return fractions.map(([x, y]) => ({ x: x * width, y: y * height }));
}

/** Returns an arc at a random position, whose pressure rises and falls. */
function createStrokePoints({ editor }, seed, strokeIndex) {
  const { width, height } = editor.store.getState().revision;
  const [x, y, turn] = [0, 1, 2].map((channel) => getRandomValue(seed, strokeIndex, channel));
  return Array.from({ length: STROKE_SAMPLE_COUNT }, (_, index) => {
    const fraction = index / (STROKE_SAMPLE_COUNT - 1);
    const angle = 2 * Math.PI * turn + fraction;
    const distance = fraction * STROKE_LENGTH * width;
    return {
      x: x * width + distance * Math.cos(angle),
      y: y * height + distance * Math.sin(angle),
      pressure: 0.3 + 0.7 * Math.sin(Math.PI * fraction),
    };
  });
}

/** Draws `strokeCount` strokes. Consecutive values of `brushIndex` cycle through every brush. */
export async function drawStrokes(driver, options = {}) {
  const { tool = "paint", seed = 1, brushIndex = 0, strokeCount = 1 } = options;
  await driver.selectTool(tool);
  await driver.runAction(() => {
    selectBrush(tool, BRUSH_PRESETS[brushIndex % BRUSH_PRESETS.length].id);
    setColor(COLORS[brushIndex % COLORS.length]);
  });
  for (let index = 0; index < strokeCount; index++) {
    await driver.dragStylus(createStrokePoints(driver, seed, brushIndex * strokeCount + index));
  }
}

async function cancelStroke(driver) {
  await driver.selectTool("paint");
  await driver.dragStylus(getPoints(driver, [0.2, 0.2], [0.4, 0.3]), "cancelStroke");
}

async function undoAndRedo(driver) {
  for (const command of ["undo", "undo", "undo", "redo"]) {
    await driver.runAction(() => driver.controller[command]());
  }
}

async function tapWithTool(driver, toolId) {
  await driver.selectTool(toolId);
  await driver.dragStylus(getPoints(driver, [0.5, 0.5]));
  await driver.commitTool();
}

/** Selects the middle of the canvas and fills it, runs `edit`, and deselects. */
async function editSelection(driver, edit) {
  await driver.selectTool("lasso");
  await driver.dragStylus(getPoints(driver, [0.3, 0.4], [0.7, 0.4], [0.6, 0.6], [0.4, 0.6]));
  await tapWithTool(driver, "fill");
  await edit();
  await tapWithTool(driver, "lasso");
}

function transformSelection(driver) {
  return editSelection(driver, async () => {
    await driver.selectTool("transform");
    const { pendingEditStore } = driver.controller.store.getState().tool;
    // A drag is ignored until the pixels are lifted.
    while (!pendingEditStore.getState()) {
      expect(driver.controller.store.getState().toolId).toBe("transform");
      await driver.dragStylus(getPoints(driver, [0.5, 0.5], [0.55, 0.55]));
    }
  });
}

function adjustSelection(driver) {
  return editSelection(driver, async () => {
    await driver.selectTool("adjust");
    await pressButton("Invert");
    await pressButton("Apply");
    await driver.commitTool();
  });
}

async function editLayers(driver) {
  const { editor } = driver;
  const commands = [
    (layer) => addLayerCopy(editor, layer),
    (layer) => commitLayerChanges(editor, layer, { blendMode: "multiply", opacity: 0.5 }),
    (layer) => commitLayerDeletion(editor, layer),
    () => addEmptyLayer(editor),
  ];
  for (const command of commands) {
    await driver.runAction(() => command(getActiveLayer(editor.store.getState())));
  }
  await drawStrokes(driver);
  const { activeLayerId } = editor.store.getState();
  await driver.runAction(() =>
    editor.runEdit((revision) => mergeLayerDown(editor.tileCache, revision, activeLayerId)),
  );
}

async function showLayerThumbnails(driver) {
  await driver.runAction(() => driver.controller.openSheet("layers"));
  await driver.runAction(() => driver.editor.flush());
  await driver.runAction(closeSheet);
}

async function showBrushSamples(driver) {
  await driver.selectTool("paint");
  await driver.runAction(() => driver.controller.openSheet("brushes"));
  for (const sample of await screen.findAllByTestId("stroke-sample")) {
    await fireEvent(sample.parent, "layout", { nativeEvent: { layout: { width: 120 } } });
    await waitFor(() => expect(sample.props.source).toHaveLength(1));
  }
  await driver.runAction(closeSheet);
}

async function showReferences(driver) {
  const { host, store } = driver.editor;
  const image = renderImage(host.graphics, { width: 64, height: 64 }, () => {});
  let path;
  await driver.runAction(async () => {
    path = await saveReferenceImage(host, store.getState().artwork.id, image);
  });
  image.dispose();
  for (const source of [{ kind: "image", path }, { kind: "artwork" }]) {
    await driver.runAction(() => useReferenceStore.setState({ source }));
    await cancelStroke(driver);
  }
  await driver.runAction(closeReference);
}

/** What an artist does between strokes. Each leaves no selection, and the same number of layers. */
export const STRESS_ACTIONS = {
  cancelStroke,
  undoAndRedo,
  transformSelection,
  adjustSelection,
  editLayers,
  pickColor: (driver) => tapWithTool(driver, "eyedropper"),
  showLayerThumbnails,
  showBrushSamples,
  showReferences,
};
