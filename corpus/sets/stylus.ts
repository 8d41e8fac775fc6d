import { readdir } from "node:fs/promises";
import path from "node:path";

import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { createStrokeOptions, openMemoryEditor } from "@filbert/dev/samples/strokes";
import { getBrushPreset } from "@filbert/engine/brush/brush-catalog";
import { EditorStroke } from "@filbert/engine/brush/editor-stroke";
import type { StrokeOptions } from "@filbert/engine/brush/stroke-options";
import { renderCompositeRegion } from "@filbert/engine/compositor/render-composite";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { closeArtworkEditor, openArtworkEditor } from "@filbert/engine/editor/open-editors";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import { readImagePixels } from "@filbert/engine/graphics/images";
import type { PointerInputEvent, PointerSample } from "@filbert/engine/input/input-event";
import { INITIAL_INPUT_STATE, reduceInput } from "@filbert/engine/input/pointer-machine";
import { getCanvasRect } from "@filbert/engine/tiles/tile-grid";
import { z } from "zod";

import type { Target } from "../../benchmarks/benchmark";
import { readJsonLines } from "../read-json-lines";

const CANVAS_SIZE = { width: 2048, height: 2048 };
const CANVAS_MARGIN = 64;
/** One brush for each way of drawing: swept, stamped with a grain, and stamped and tinted. */
const BRUSH_IDS = ["inkPen", "softPencil", "softAirbrush"] as const;
const BRUSH_SIZE = 10;
const MAX_UNDO_COUNT = 20;

const recordedStrokeSchema = z.object({
  points: z.array(z.tuple([z.number(), z.number(), z.number(), z.number()])),
});

/** Samples are in canvas pixels, and the recording's own units count as screen points. */
interface Recording {
  readonly strokes: readonly PointerSample[][];
  readonly viewScale: number;
}

async function readRecording(filePath: string): Promise<Recording> {
  const recordedStrokes = await readJsonLines(filePath, recordedStrokeSchema);
  const strokes = recordedStrokes.map((stroke) => stroke.points);
  const points = strokes.flat();
  const left = points.reduce((minimum, [x]) => Math.min(minimum, x), Infinity);
  const top = points.reduce((minimum, [, y]) => Math.min(minimum, y), Infinity);
  const extent = points.reduce((maximum, [x, y]) => Math.max(maximum, x - left, y - top), 1);
  const viewScale = extent / (CANVAS_SIZE.width - 2 * CANVAS_MARGIN);
  function createSample([x, y, timeMs, pressure]: (typeof points)[number]): PointerSample {
    return {
      kind: "stylus",
      x: CANVAS_MARGIN + (x - left) / viewScale,
      y: CANVAS_MARGIN + (y - top) / viewScale,
      timeMs,
      pressure,
      altitudeAngle: Math.PI / 2,
      azimuthAngle: 0,
    };
  }
  return {
    strokes: strokes.filter(({ length }) => length > 0).map((stroke) => stroke.map(createSample)),
    viewScale,
  };
}

function replayStroke(
  editor: ArtworkEditor,
  samples: readonly PointerSample[],
  options: StrokeOptions,
): void {
  const events: PointerInputEvent[] = [
    ...samples.map(
      (sample, index) => ({ type: index === 0 ? "down" : "move", pointerId: 0, sample }) as const,
    ),
    ...samples.slice(-1).map((sample) => ({ type: "up", pointerId: 0, sample }) as const),
  ];
  const stroke = new EditorStroke(editor, options);
  let state = INITIAL_INPUT_STATE;
  for (const event of events) {
    const transition = reduceInput(state, event, { canFingerPaint: false });
    state = transition.state;
    for (const command of transition.commands) {
      if (command.type === "beginStroke" || command.type === "extendStroke")
        stroke.addSamples([command.sample]);
      if (command.type === "endStroke") stroke.finish();
    }
  }
}

function readPixels(editor: ArtworkEditor): Buffer {
  const { revision } = editor.store.getState();
  const rect = getCanvasRect(revision);
  const image = renderCompositeRegion(editor.tileCache, revision, {
    background: "transparent",
    rect,
  });
  const pixels = Buffer.from(readImagePixels(editor.host.graphics, image));
  image.dispose();
  return pixels;
}

function countDifferentBytes(first: Buffer, second: Buffer): number {
  if (first.equals(second)) return 0;
  return first.reduce((count, value, index) => count + Number(value !== second[index]), 0);
}

async function scoreRecording(graphics: Graphics, filePath: string): Promise<Target[]> {
  const { strokes, viewScale } = await readRecording(filePath);
  const editor = await openMemoryEditor(graphics, CANVAS_SIZE);
  const blankPixels = readPixels(editor);
  const undoCount = Math.min(MAX_UNDO_COUNT, Math.ceil(strokes.length / 2));
  let earlierPixels = blankPixels;
  for (const [index, samples] of strokes.entries()) {
    if (index === strokes.length - undoCount) earlierPixels = readPixels(editor);
    const brush = getBrushPreset(BRUSH_IDS[index % BRUSH_IDS.length] ?? BRUSH_IDS[0]);
    replayStroke(
      editor,
      samples,
      createStrokeOptions({ brush, size: BRUSH_SIZE, viewScale, seed: index }),
    );
  }
  const finalPixels = readPixels(editor);
  const { artwork } = editor.store.getState();
  await closeArtworkEditor(editor);

  const reopenedEditor = await openArtworkEditor(editor.host, artwork.id);
  const reopenedPixels = readPixels(reopenedEditor);
  for (let index = 0; index < undoCount; index++) reopenedEditor.undo();
  const undonePixels = readPixels(reopenedEditor);
  await reopenedEditor.discard();

  const { name } = path.parse(filePath);
  const faultCounts = {
    "bytes changed by reopening": countDifferentBytes(reopenedPixels, finalPixels),
    [`bytes not restored by ${undoCount} undos`]: countDifferentBytes(undonePixels, earlierPixels),
  };
  return [
    {
      label: `${name}: painted bytes`,
      value: countDifferentBytes(finalPixels, blankPixels),
      comparison: ">=",
      bound: 1,
    },
    ...Object.entries(faultCounts).map(([label, value]): Target => ({
      label: `${name}: ${label}`,
      value,
      comparison: "<=",
      bound: 0,
    })),
  ];
}

export async function scoreCorpusSet(setDirectory: string): Promise<Target[]> {
  const graphics = await loadGraphics();
  const fileNames = (await readdir(setDirectory)).filter((name) => name.endsWith(".jsonl"));
  const targets: Target[] = [];
  for (const fileName of fileNames) {
    targets.push(...(await scoreRecording(graphics, path.join(setDirectory, fileName))));
  }
  return targets;
}
