import path from "node:path";

import { fitShape } from "@filbert/engine/shapes/fit-shape";
import type { Shape } from "@filbert/engine/shapes/shape";
import { z } from "zod";

import type { Target } from "../../benchmarks/benchmark";
import { readJsonLines } from "../read-json-lines";

const shapeCaseSchema = z.object({
  datasetName: z.string(),
  label: z.string(),
  expectedShape: z.enum(["line", "ellipse", "polygon", "freehand"]),
  vertexCount: z.number().nullish(),
  points: z.array(z.tuple([z.number(), z.number()])),
});
type ShapeCase = z.infer<typeof shapeCaseSchema>;

function isExpectedShape(shape: Shape | null, { expectedShape, vertexCount }: ShapeCase): boolean {
  if (shape === null) return expectedShape === "freehand";
  if (shape.kind === "line") return expectedShape === "line";
  if ("vertices" in shape)
    return expectedShape === "polygon" && shape.vertices.length === vertexCount;
  return expectedShape === "ellipse";
}

function getRequiredPercent({ datasetName, expectedShape }: ShapeCase): number {
  if (expectedShape === "freehand") return 98;
  return datasetName === "dollar1" ? 95 : 90;
}

export async function scoreCorpusSet(setDirectory: string): Promise<Target[]> {
  const shapeCases = await readJsonLines(path.join(setDirectory, "strokes.jsonl"), shapeCaseSchema);
  const groups = new Map<string, { bound: number; caseCount: number; correctCount: number }>();
  for (const shapeCase of shapeCases) {
    const name = `${shapeCase.datasetName} ${shapeCase.label}`;
    const group = groups.get(name) ?? {
      bound: getRequiredPercent(shapeCase),
      caseCount: 0,
      correctCount: 0,
    };
    const shape = fitShape(shapeCase.points.map(([x, y]) => ({ x, y })));
    group.caseCount++;
    if (isExpectedShape(shape, shapeCase)) group.correctCount++;
    groups.set(name, group);
  }
  return [...groups].map(([name, { bound, caseCount, correctCount }]) => ({
    label: `${name}, % of ${caseCount} strokes`,
    value: (100 * correctCount) / caseCount,
    comparison: ">=",
    bound,
  }));
}
