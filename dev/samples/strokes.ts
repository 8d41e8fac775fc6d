import { EditorStroke } from "@filbert/engine/brush/editor-stroke";
import type { StrokeOptions } from "@filbert/engine/brush/stroke-options";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { createArtwork } from "@filbert/engine/gallery/gallery";
import type { Point } from "@filbert/engine/geometry/point";
import type { Size } from "@filbert/engine/geometry/rect";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import type { PointerSample } from "@filbert/engine/input/input-event";

import { MemoryFileStore } from "../fakes/memory-file-store";

// Generated strokes for tests, benchmarks and scripts.

const SAMPLE_INTERVAL_MS = 16;

export type StrokeParameters = Pick<StrokeOptions, "brush"> & Partial<StrokeOptions>;

/** `getSample` receives fractions from 0 to 1. The stylus defaults to upright at full pressure. */
export function createStylusSamples(
  sampleCount: number,
  getSample: (fraction: number) => Point & Partial<PointerSample>,
): PointerSample[] {
  return Array.from({ length: sampleCount }, (_, index) => ({
    kind: "stylus",
    timeMs: index * SAMPLE_INTERVAL_MS,
    pressure: 1,
    altitudeAngle: Math.PI / 2,
    azimuthAngle: 0,
    ...getSample(index / Math.max(1, sampleCount - 1)),
  }));
}

export function createStrokeOptions(parameters: StrokeParameters): StrokeOptions {
  return {
    tool: "paint",
    color: "#000000",
    size: parameters.brush.defaultSize,
    opacity: 1,
    pressureSensitivity: 1,
    viewScale: 1,
    symmetry: null,
    seed: 1,
    ...parameters,
  };
}

/** Paints and commits a stroke one sample at a time, as the Canvas screen does. */
export function paintStroke(
  editor: ArtworkEditor,
  samples: readonly PointerSample[],
  parameters: StrokeParameters,
): void {
  const stroke = new EditorStroke(editor, createStrokeOptions(parameters));
  for (const sample of samples) stroke.addSamples([sample]);
  stroke.finish();
}

/** Opens a new transparent artwork whose files are in memory. */
export async function openMemoryEditor(graphics: Graphics, size: Size): Promise<ArtworkEditor> {
  const host = { graphics, fileStore: new MemoryFileStore(), createId: () => crypto.randomUUID() };
  const { id } = await createArtwork(host, {
    ...size,
    title: "Strokes",
    layerName: "Layer 1",
    background: "transparent",
  });
  return openArtworkEditor(host, id);
}
