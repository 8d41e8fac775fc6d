import { StrokeBuffer } from "../buffer/stroke-buffer";
import { TileSurfaces } from "../buffer/tile-surfaces";
import { MaterialRenderer } from "../materials/material-renderer";
import type { StrokeOptions } from "../stroke-options";
import type { StrokeTarget } from "../stroke-target";
import { type DabTransform, getSymmetryTransforms } from "../symmetry";
import { ColorPickup, LayerSampler } from "./color-pickup";
import type { Dab, DabRenderer } from "./dab";
import { hasSolidOutline, OutlineRenderer } from "./outline-renderer";
import { SmudgeRenderer } from "./smudge-renderer";
import { StampRenderer } from "./stamp-renderer";

// Shortest distance between dabs, in pixels, at which each renderer still gains from more of them.
const MIN_STAMP_STEP = 0.24;
const MIN_OUTLINE_STEP = 1.5;
const MIN_SMUDGE_STEP = 2;
/** A smudge dab costs three blends, so large ones keep this fraction of the size between them. */
const MIN_SMUDGE_SPACING = 0.05;

/** The parts that turn dabs into pixels, as the tool and the brush's data select them. */
interface PipelineStages {
  readonly buffer: StrokeBuffer;
  readonly renderer: DabRenderer;
  readonly minStep: number;
  /** One for each symmetry copy, when the material picks up color. */
  readonly pickups?: readonly ColorPickup[];
  readonly resources?: readonly { dispose(): void }[];
}

function createSmudgeStages(target: StrokeTarget, options: StrokeOptions): PipelineStages {
  const { graphics, size } = target;
  const surfaces = new TileSurfaces(graphics, size, ({ canvas, rect }, tileIndex) => {
    const image = target.getTileImage(tileIndex);
    if (image !== null) canvas.drawImage(image, rect.x, rect.y);
  });
  const buffer = new StrokeBuffer(size, surfaces, null);
  const minStep = Math.max(MIN_SMUDGE_STEP, options.size * MIN_SMUDGE_SPACING);
  return { buffer, renderer: new SmudgeRenderer(graphics, buffer, options), minStep };
}

function createOutlineStages(
  { graphics, size }: StrokeTarget,
  options: StrokeOptions,
): PipelineStages {
  const { tip, material } = options.brush;
  const color = graphics.skia.Color(options.color);
  // Opaque paint loses no precision as it accumulates, so it is drawn in color with no second pass.
  const isOpaque = material.kind === "flat" && material.opacity === 1;
  const materialRenderer = isOpaque
    ? null
    : new MaterialRenderer(graphics, size, material, color, null);
  const buffer = new StrokeBuffer(size, new TileSurfaces(graphics, size), materialRenderer);
  const dabColor = isOpaque ? color : graphics.skia.Color("black");
  const renderer = new OutlineRenderer(graphics, buffer, tip, dabColor);
  return { buffer, renderer, minStep: MIN_OUTLINE_STEP };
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
  const colorSurfaces =
    strength > 0 ? new TileSurfaces(graphics, size, ({ canvas }) => canvas.clear(color)) : null;
  const materialRenderer = new MaterialRenderer(graphics, size, material, color, colorSurfaces);
  const buffer = new StrokeBuffer(size, new TileSurfaces(graphics, size), materialRenderer);
  const stages = {
    buffer,
    renderer: new StampRenderer(graphics, buffer, options),
    minStep: MIN_STAMP_STEP,
  };
  if (colorSurfaces === null) return stages;

  const paint = graphics.skia.Paint();
  const sampler = new LayerSampler(target);
  const context = { sampler, buffer, colorSurfaces, paint, color, strength };
  const pickups = Array.from({ length: copyCount }, () => new ColorPickup(context));
  return { ...stages, pickups, resources: [colorSurfaces, paint] };
}

/** Draws dabs, and their symmetry copies, into a stroke buffer. */
export class DabPipeline {
  readonly stages: PipelineStages;
  private readonly transforms: DabTransform[];

  constructor(target: StrokeTarget, options: StrokeOptions) {
    this.transforms = getSymmetryTransforms(options.symmetry);
    if (options.tool === "smudge") this.stages = createSmudgeStages(target, options);
    else if (hasSolidOutline(options.brush)) this.stages = createOutlineStages(target, options);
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
    const { buffer, renderer, resources = [] } = this.stages;
    for (const resource of [renderer, buffer, ...resources]) resource.dispose();
  }
}
