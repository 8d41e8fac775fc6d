import { getActiveLayer } from "@filbert/engine/editor/editor-state";
import { countLiveSkiaObjects } from "@filbert/engine/testing/skia-object-tracker";

import { commitLayerChanges } from "../layers/layer-actions";
import { CanvasDriver } from "./testing/canvas-driver";
import { drawStrokes, renderTrackedApp, STRESS_ACTIONS } from "./testing/stress-workload";

const PREVIEW_TOOL_IDS = ["extractLines", "autoFlat", "crop", "guides", "symmetry"];

function clearLayer(editor) {
  commitLayerChanges(editor, getActiveLayer(editor.store.getState()), { bitmap: new Map() });
}

async function runSession({ services, artworkId }) {
  const driver = await CanvasDriver.openArtwork(services, artworkId);
  await driver.runAction(() => clearLayer(driver.editor));
  for (const tool of ["paint", "erase", "smudge"]) await drawStrokes(driver, { tool });
  for (const runAction of Object.values(STRESS_ACTIONS)) await runAction(driver);
  for (const toolId of PREVIEW_TOOL_IDS) await driver.selectTool(toolId);
  await driver.closeArtwork();
}

test("a session that uses every tool and panel leaves no more Skia objects than the one before", async () => {
  // With equal pixels and stroke seeds, the first session fills every cache that the second one uses.
  jest.spyOn(Math, "random").mockReturnValue(0.5);
  const app = await renderTrackedApp({ width: 128, height: 128 });
  await runSession(app);
  const expectedCounts = countLiveSkiaObjects();

  await runSession(app);

  expect(countLiveSkiaObjects()).toEqual(expectedCounts);
});
