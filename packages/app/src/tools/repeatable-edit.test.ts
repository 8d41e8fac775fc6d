import { updateLayer } from "@filbert/engine/layers/layer-commands";
import { paintRect } from "@filbert/engine/testing/paint-rect";
import { expect, test } from "vitest";

import { RepeatableEdit } from "./repeatable-edit";
import { TaskRunner } from "./task-runner";
import { createToolContext } from "./testing/tool-context";

/** Starts an edit that names the layer "Run 1", then "Run 2", and so on at each computation. */
async function startCountingEdit() {
  const { editor } = await createToolContext();
  const runner = new TaskRunner();
  const edit = new RepeatableEdit(editor, runner);
  let runCount = 0;
  edit.startEdit(async ({ revision, layerId }) => ({
    revision: updateLayer(revision, layerId, { name: `Run ${++runCount}` }),
  }));
  await runner.waitUntilIdle();
  return { editor, edit };
}

function getLayerName(editor) {
  return editor.store.getState().revision.layers[0].name;
}

test("a burst of repeats is computed once", async () => {
  const { editor, edit } = await startCountingEdit();

  edit.repeatEdit();
  edit.repeatEdit();
  await edit.finishEdit();

  expect(getLayerName(editor)).toBe("Run 2");
});

test("a finished edit is not repeated", async () => {
  const { editor, edit } = await startCountingEdit();
  await edit.finishEdit();

  edit.repeatEdit();
  await edit.finishEdit();

  expect(getLayerName(editor)).toBe("Run 1");
});

test("a repeat does not revert a later edit", async () => {
  const { editor, edit } = await startCountingEdit();
  paintRect(editor, { x: 0, y: 0, width: 8, height: 8 }, "red");
  const { revision: expectedRevision } = editor.store.getState();

  edit.repeatEdit();
  await edit.finishEdit();

  expect(editor.store.getState().revision).toBe(expectedRevision);
});
