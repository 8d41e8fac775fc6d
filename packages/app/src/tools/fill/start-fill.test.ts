import { createLayer } from "@filbert/engine/artwork/revision";
import { insertLayer } from "@filbert/engine/layers/layer-commands";
import { paintRect } from "@filbert/engine/testing/paint-rect";
import { readLayerPixel } from "@filbert/engine/testing/pixels";
import { beforeEach, expect, test } from "vitest";

import { dismissToast, useToastStore } from "../../components/ui/toast";
import { RepeatableEdit } from "../repeatable-edit";
import { TaskRunner } from "../task-runner";
import { createToolContext } from "../testing/tool-context";
import { useToolPreferences } from "../tool-preferences";
import { startFill } from "./start-fill";

const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];
const LINE_RECT = { x: 60, y: 0, width: 8, height: 128 };

let editor;
let runner;
let edit;

async function fillLeftOfLine() {
  startFill(editor, edit, { x: 10, y: 10 });
  await runner.waitUntilIdle();
}

function addEmptyLayer(properties = {}) {
  const { revision, activeLayerId } = editor.store.getState();
  const layer = createLayer({ id: "color", name: "Color", ...properties });
  editor.commit(insertLayer(revision, layer, { side: "below", layerId: activeLayerId }));
}

beforeEach(async () => {
  ({ editor } = await createToolContext());
  runner = new TaskRunner();
  edit = new RepeatableEdit(editor, runner);
  useToolPreferences.setState({ sampleMode: "activeLayer" });
  dismissToast();
});

test("the notice of a fill that covers an empty layer repeats it inside the lines", async () => {
  paintRect(editor, LINE_RECT, "black");
  addEmptyLayer();
  await fillLeftOfLine();

  useToastStore.getState().toast.action.onPress();
  await runner.waitUntilIdle();

  expect([10, 100].map((x) => readLayerPixel(editor, x, 10))).toEqual([BLACK, TRANSPARENT]);
});

test("a fill counts as one stroke of the time-lapse, also when it is repeated", async () => {
  await fillLeftOfLine();

  edit.repeatEdit();
  await runner.waitUntilIdle();

  expect(editor.store.getState().artwork.strokeCount).toBe(1);
});

test("a fill of a blank artwork shows no notice", async () => {
  await fillLeftOfLine();

  expect(useToastStore.getState().toast).toBeNull();
});

test("a fill on the layer of the lines shows no notice", async () => {
  paintRect(editor, LINE_RECT, "black");

  await fillLeftOfLine();

  expect(useToastStore.getState().toast).toBeNull();
});

test.each(["activeLayer", "visibleLayers"])(
  "a fill of one flat stops at a similar color when the preferred source is %s",
  async (sampleMode) => {
    useToolPreferences.setState({ sampleMode });
    paintRect(editor, { x: 0, y: 0, width: 128, height: 128 }, "red");
    addEmptyLayer({ isFlats: true });
    paintRect(editor, { x: 0, y: 0, width: 64, height: 128 }, "#ececec");
    paintRect(editor, { x: 64, y: 0, width: 64, height: 128 }, "white");

    await fillLeftOfLine();

    expect([63, 64].map((x) => readLayerPixel(editor, x, 10))).toEqual([BLACK, WHITE]);
  },
);
