import { createHash } from "node:crypto";

import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { BLEND_MODES } from "../artwork/revision";
import { deleteLayer, duplicateLayer, moveLayer } from "../layers/layer-commands";
import { clearLayer, fillLayer } from "../layers/layer-content";
import { getMergeRestriction, mergeLayerDown } from "../layers/merge-layers";
import { readCompositePixels, readLayerPixels, readScreenPixels } from "../testing/pixels";
import { createTestEditor } from "../testing/test-editor";
import { addLayer, createSoftDiscOperation, updateActiveLayer } from "../testing/test-layers";
import { closeArtworkEditor, openArtworkEditor } from "./open-editors";

const graphics = await loadGraphics();

const SIZE = { width: 280, height: 64 };
const RUN_OPTIONS = { seed: 20_270_107, numRuns: 12 };

/** Each action runs on the active layer. One that does not apply to it does nothing. */
const ACTIONS = {
  paint({ editor }, { disc, color, mode, opacity }) {
    const operation = createSoftDiscOperation(editor, disc, color, { mode, opacity });
    editor.previewPaint(operation, { ...disc, width: 8, height: 8 });
    readScreenPixels(editor);
    editor.commitStroke(operation);
  },
  add: ({ editor }) => addLayer(editor, editor.host.createId()),
  update: ({ editor }, { changes }) => updateActiveLayer(editor, changes),
  duplicate: (session) =>
    editActiveLayer(session, (revision, layerId) =>
      duplicateLayer(revision, layerId, { id: session.editor.host.createId(), name: "Copy" }),
    ),
  delete: (session) =>
    editActiveLayer(session, (revision, layerId) =>
      revision.layers.length > 1 ? deleteLayer(revision, layerId) : revision,
    ),
  move: (session, { targetIndex }) =>
    editActiveLayer(session, (revision, layerId) =>
      moveLayer(revision, layerId, targetIndex % revision.layers.length),
    ),
  merge: (session) =>
    editActiveLayer(session, (revision, layerId) =>
      getMergeRestriction(revision, layerId)
        ? revision
        : mergeLayerDown(session.editor.tileCache, revision, layerId),
    ),
  fill: (session, { color }) =>
    editActiveLayer(session, (revision, layerId) =>
      fillLayer(session.editor.tileCache, revision, { layerId, selection: null, color }),
    ),
  clear: (session) =>
    editActiveLayer(session, (revision, layerId) =>
      clearLayer(session.editor.tileCache, revision, { layerId, selection: null }),
    ),
  undo: ({ editor }) => editor.undo(),
  redo: ({ editor }) => editor.redo(),
  async save({ editor }) {
    await editor.flush();
    editor.tileCache.evictStoredTiles();
  },
  async reopen(session) {
    const { host, store } = session.editor;
    await closeArtworkEditor(session.editor);
    session.editor = await openArtworkEditor(host, store.getState().artwork.id);
  },
};

const opacityArbitrary = fc.constantFrom(1, 0.7, 0.25);

const stepsArbitrary = fc.array(
  fc.noBias(
    fc.record({
      action: fc.constantFrom(...Object.keys(ACTIONS), "paint", "paint", "paint", "update", "add"),
      layerIndex: fc.nat(23),
      targetIndex: fc.nat(23),
      disc: fc.record({
        x: fc.integer({ min: 200, max: SIZE.width }),
        y: fc.nat(SIZE.height),
        radius: fc.integer({ min: 4, max: 50 }),
      }),
      color: fc.constantFrom("crimson", "teal", "gold", "rgba(20, 40, 200, 0.3)"),
      mode: fc.constantFrom("paint", "paint", "erase", "multiply", "replace"),
      opacity: opacityArbitrary,
      changes: fc.oneof(
        fc.record({ opacity: opacityArbitrary }),
        fc.record({ blendMode: fc.constantFrom(...BLEND_MODES) }),
        fc.record({ visible: fc.boolean() }),
        fc.record({ alphaLock: fc.boolean() }),
        fc.record({ clipped: fc.constant(true) }),
      ),
    }),
  ),
  { minLength: 30, maxLength: 30 },
);

function editActiveLayer({ editor }, edit) {
  return editor.runEdit(async (revision) => edit(revision, editor.store.getState().activeLayerId));
}

async function runStep(session, step) {
  const { layers } = session.editor.store.getState().revision;
  session.editor.setActiveLayer(layers[step.layerIndex % layers.length].id);
  await ACTIONS[step.action](session, step);
}

function hashPixels(pixels) {
  return createHash("sha1").update(pixels).digest("hex");
}

function describeLayers(editor) {
  const { layers } = editor.store.getState().revision;
  return layers.map((layer) => ({
    ...layer,
    bitmap: hashPixels(readLayerPixels(editor, layer.id)),
  }));
}

function getUndoDepth(editor) {
  return editor.store.getState().history.undoStack.length;
}

describe("random edits with saves and reopens between them", () => {
  it("undo returns the exact earlier layers and pixels at every step", async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const session = { editor: await createTestEditor(graphics, SIZE) };
      const statesByDepth = [describeLayers(session.editor)];
      const undoSteps = steps.map((step) => ({ ...step, action: "undo" }));

      for (const step of [...steps, ...undoSteps]) {
        const previousDepth = getUndoDepth(session.editor);
        await runStep(session, step);
        const depth = getUndoDepth(session.editor);
        const state = describeLayers(session.editor);
        const isNewEdit = depth > previousDepth && step.action !== "redo";
        if (isNewEdit) statesByDepth[depth] = state;
        else expect(state).toEqual(statesByDepth[depth]);
      }
    });

    await fc.assert(property, RUN_OPTIONS);
  });

  it("the screen shows the current composite after every step", async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const session = { editor: await createTestEditor(graphics, SIZE) };

      for (const step of steps) {
        await runStep(session, step);
        const expectedHash = hashPixels(readCompositePixels(session.editor));
        expect(hashPixels(readScreenPixels(session.editor))).toBe(expectedHash);
      }
    });

    await fc.assert(property, RUN_OPTIONS);
  });
});
