import { getPixel, type PixelSource } from "../fill/pixel-source";
import type { Point } from "../geometry/point";
import type { Rect } from "../geometry/rect";
import { createCheckpoint, type TaskOptions } from "../tasks/task";
import { getLuminance, getPaperLuminance, type PaperMap } from "./paper-map";

const SAMPLES_PER_SIDE = 160;
/** The darkest luminance that can be paper. */
const MIN_PAPER_LUMINANCE = 64;
/** The share of its bounds that paper covers at least, even when it is rotated or cut out. */
const MIN_PAPER_COVERAGE = 0.35;
/** Anything fainter is taken for paper grain when the ink is measured. */
const MIN_MARK_DARKNESS = 0.12;
/** Limits how much the grain of a nearly blank page is amplified. */
const MIN_INK_DARKNESS = 0.3;
const LEVEL_PERCENTILE = 0.9;
/** Light and shadow change a channel's share of the paper's color by less than this. */
const MAX_PAPER_TINT_DIFFERENCE = 0.06;
/** The share of a sketch's light pixels that can have another color, as colored pencil does. */
const MAX_COLORED_FRACTION = 0.05;

export interface SketchLevels {
  /** The luminance of well-lit paper, from 0 to 1. */
  readonly paperLuminance: number;
  /** The fraction of the paper's light that the strong lines absorb. */
  readonly inkDarkness: number;
}

interface Sample extends Point {
  /** From 0 to 255. */
  readonly luminance: number;
  /** The shares of red, green and blue, which brightness does not change. */
  readonly chromaticity: readonly number[];
  readonly isOpaque: boolean;
}

function getLevel(values: readonly number[], percentile = LEVEL_PERCENTILE): number {
  return Float32Array.from(values).sort()[Math.floor(values.length * percentile)] ?? 0;
}

/** Reads a regular grid of the pixels inside `bounds`. */
export async function sampleSketch(
  source: PixelSource,
  bounds: Rect,
  options: TaskOptions,
): Promise<Sample[]> {
  const step = Math.ceil(Math.sqrt(bounds.width * bounds.height) / SAMPLES_PER_SIDE);
  const passCheckpoint = createCheckpoint(options);
  const samples: Sample[] = [];
  for (let y = bounds.y; y < bounds.y + bounds.height; y += step) {
    await passCheckpoint((y - bounds.y) / bounds.height);
    for (let x = bounds.x; x < bounds.x + bounds.width; x += step) {
      const pixel = getPixel(source, x, y);
      const channels = [pixel & 0xff, (pixel >> 8) & 0xff, (pixel >> 16) & 0xff];
      const luminance = getLuminance(...channels);
      const chromaticity = channels.map((channel) => channel / Math.max(1, 3 * luminance));
      samples.push({ x, y, luminance, chromaticity, isOpaque: pixel >>> 24 === 0xff });
    }
  }
  return samples;
}

function isPaperSample({ isOpaque, luminance }: Sample): boolean {
  return isOpaque && luminance >= MIN_PAPER_LUMINANCE;
}

/** Tells a sketch on opaque paper from lines that are already on transparency. */
export function hasPaper(samples: readonly Sample[]): boolean {
  return samples.filter(isPaperSample).length >= MIN_PAPER_COVERAGE * samples.length;
}

/** Tells a painting from a sketch, whose paper has about one tint. */
export function hasPaintedAreas(samples: readonly Sample[]): boolean {
  const paperSamples = samples.filter(isPaperSample);
  return [0, 1, 2].some((channelIndex) => {
    const shares = paperSamples.map(({ chromaticity }) => chromaticity[channelIndex] ?? 0);
    const median = getLevel(shares, 0.5);
    const outliers = shares.filter((share) => Math.abs(share - median) > MAX_PAPER_TINT_DIFFERENCE);
    return outliers.length > MAX_COLORED_FRACTION * shares.length;
  });
}

export function measureLevels(samples: readonly Sample[], paper: PaperMap): SketchLevels {
  const paperLuminances: number[] = [];
  const markDarknesses: number[] = [];
  for (const sample of samples.filter(({ isOpaque }) => isOpaque)) {
    const paperLuminance = getPaperLuminance(paper, sample);
    const darkness = 1 - sample.luminance / paperLuminance;
    paperLuminances.push(paperLuminance);
    if (darkness >= MIN_MARK_DARKNESS) markDarknesses.push(darkness);
  }
  return {
    paperLuminance: getLevel(paperLuminances) / 255,
    inkDarkness: Math.max(MIN_INK_DARKNESS, getLevel(markDarknesses)),
  };
}
