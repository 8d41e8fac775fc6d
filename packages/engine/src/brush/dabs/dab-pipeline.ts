import { StrokeBuffer } from "../buffer/stroke-buffer";
import { TileSurfaces } from "../buffer/tile-surfaces";
import { ColorMap } from "../materials/color-map";
import { MaterialRenderer } from "../materials/material-renderer";
import type { StrokeOptions } from "../stroke-options";
import type { StrokeTarget } from "../stroke-target";
import { type DabTransform, getSymmetryTransforms } from "../symmetry";
import { encodeCoverage } from "../tips/coverage-color";
import { ColorPickup } from "./color-pickup";
import type { Dab, DabRenderer } from "./dab";
import type { DabMethod } from "./dab-method";
import { LayerSampler } from "./layer-sampler";
import { SmudgeRenderer } from "./smudge-renderer";
import { StampRenderer } from "./stamp-renderer";
import { SweepRenderer } from "./sweep-renderer";

/** The parts that turn dabs into pixels, as the tool and the brush's data select them. */
interface PipelineStages {
  readonly buffer: StrokeBuffer;
  readonly renderer: DabRenderer;
  /** One for each symmetry copy, when the material picks up color. */
  readonly pickups?: readonly ColorPickup[];
}

function createSmudgeStages(target: StrokeTarget, options: StrokeOptions): PipelineStages {
  const { graphics, size } = target;
  const surfaces = new TileSurfaces(graphics, size, ({ canvas, rect }, tileIndex) => {
    const image = target.getTileImage(tileIndex);
    if (image !== null) canvas.drawImage(image, rect.x, rect.y);
  });
  const buffer = new StrokeBuffer(size, surfaces, null);
  return { buffer, renderer: new SmudgeRenderer(graphics, buffer, options) };
}

function createSweepStages(
  { graphics, size }: StrokeTarget,
  options: StrokeOptions,
): PipelineStages {
  const { tip, material } = options.brush;
  const color = graphics.skia.Color(options.color);
  // Opaque paint loses no precision as it accumulates, so it is drawn in color with no second pass.
  const isOpaque = material.kind === "flat" && material.opacity === 1;
  const materialRenderer = isOpaque ? null : new MaterialRenderer(graphics, size, options, null);
  const buffer = new StrokeBuffer(size, new TileSurfaces(graphics, size), materialRenderer);
  const dabColor = isOpaque ? color : encodeCoverage(1);
  const renderer = new SweepRenderer(graphics, buffer, tip, dabColor);
  return { buffer, renderer };
}

function createStampStages(
  target: StrokeTarget,
  options: StrokeOptions,
  copyCount: number,
): PipelineStages {
  const { graphics, size } = target;
  const { material } = options.brush;
  const color = graphics.skia.Color(options.color);
  const strength = material.kind === "pigment" && options.tool === "paint" ? material.pickup : 0;
  const colorMap = strength > 0 ? new ColorMap(graphics, size, color) : null;
  const materialRenderer = new MaterialRenderer(graphics, size, options, colorMap);
  const buffer = new StrokeBuffer(size, new TileSurfaces(graphics, size), materialRenderer);
  const renderer = new StampRenderer(graphics, buffer, options);
  if (colorMap === null) return { buffer, renderer };

  const context = { sampler: new LayerSampler(target), buffer, colorMap, color, strength };
  const pickups = Array.from({ length: copyCount }, () => new ColorPickup(context));
  return { buffer, renderer, pickups };
}

/** Draws dabs, and their symmetry copies, into a stroke buffer. */
export class DabPipeline {
  readonly stages: PipelineStages;
  private readonly transforms: DabTransform[];

  constructor(target: StrokeTarget, options: StrokeOptions, method: DabMethod) {
    this.transforms = getSymmetryTransforms(options.symmetry);
    if (method === "smudge") this.stages = createSmudgeStages(target, options);
    else if (method === "sweep") this.stages = createSweepStages(target, options);
    else this.stages = createStampStages(target, options, this.transforms.length);
  }

  drawDabs(dabs: readonly Dab[], previousDab: Dab | null): void {
    if (dabs.length === 0) return;
    const { renderer, pickups } = this.stages;
    this.transforms.forEach((transformDab, copyIndex) => {
      const copies = dabs.map(transformDab);
      renderer.drawDabs(copies, previousDab && transformDab(previousDab));
      pickups?.[copyIndex]?.addDabs(copies);
    });
  }

  dispose(): void {
    this.stages.renderer.dispose();
    this.stages.buffer.dispose();
  }
}
