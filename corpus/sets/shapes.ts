import { readFileSync } from "node:fs";
import path from "node:path";

import { fitShape } from "@filbert/engine/shapes/fit-shape";
import type { Shape } from "@filbert/engine/shapes/shape";

import type { Target } from "../../benchmarks/benchmark";

interface ShapeCase {
  readonly datasetName: string;
  readonly label: string;
  readonly expectedShape: "line" | "ellipse" | "polygon" | "freehand";
  readonly vertexCount: number | null;
  readonly points: readonly (readonly [number, number])[];
}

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
  const lines = readFileSync(path.join(setDirectory, "strokes.jsonl"), "utf8").trim().split("\n");
  const shapeCases: ShapeCase[] = lines.map((line) => JSON.parse(line));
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
