import { z } from "zod";

export const BRUSH_SIZE_RANGE = { minimum: 1, maximum: 512 } as const;

/** The range of each Brush Editor slider. */
export const TUNING_RANGES = {
  spacing: { minimum: 0.02, maximum: 2, step: 0.01 },
  flow: { minimum: 0.01, maximum: 1, step: 0.01 },
  taper: { minimum: 0, maximum: 1, step: 0.01 },
  jitter: { minimum: 0, maximum: 1, step: 0.01 },
  scatter: { minimum: 0, maximum: 1, step: 0.01 },
  pressureResponse: { minimum: 0, maximum: 1, step: 0.01 },
  stabilization: { minimum: 0, maximum: 10, step: 1 },
} as const;

function createRangeSchema(parameter: keyof typeof TUNING_RANGES) {
  const { minimum, maximum } = TUNING_RANGES[parameter];
  return z.number().min(minimum).max(maximum);
}

const fractionSchema = z.number().min(0).max(1);

const brushTuningSchema = z.object({
  /** Distance between dabs, as a fraction of their diameter. */
  spacing: createRangeSchema("spacing"),
  /** Coverage that one dab adds. */
  flow: createRangeSchema("flow"),
  /** Length of the narrowing at both ends of a stroke. */
  taper: createRangeSchema("taper"),
  /** Random variation of each dab's size and flow. */
  jitter: createRangeSchema("jitter"),
  /** Random offset of each dab from the path. */
  scatter: createRangeSchema("scatter"),
  pressureCurve: z
    .tuple([fractionSchema, fractionSchema, fractionSchema, fractionSchema])
    .readonly(),
  /** Level n averages the last 2n points. */
  stabilization: createRangeSchema("stabilization").int(),
});

export const brushOverrideSchema = brushTuningSchema.extend({
  brushId: z.string(),
  updatedAt: z.iso.datetime(),
});

/** The parameters that an artist can change. */
export type BrushTuning = z.infer<typeof brushTuningSchema>;
export type BrushOverride = z.infer<typeof brushOverrideSchema>;

/** Returns only the tunable fields of a preset or an override. */
export function getBrushTuning(source: BrushTuning): BrushTuning {
  const { spacing, flow, taper, jitter, scatter, pressureCurve, stabilization } = source;
  return { spacing, flow, taper, jitter, scatter, pressureCurve, stabilization };
}

/** Returns `brush` with the tunable fields of `tuning`, or unchanged when there is no override. */
export function applyBrushTuning<Brush extends BrushTuning>(
  brush: Brush,
  tuning: BrushTuning | undefined,
): Brush {
  return tuning === undefined ? brush : { ...brush, ...getBrushTuning(tuning) };
}
