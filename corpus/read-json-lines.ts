import { readFile } from "node:fs/promises";

import type { z } from "zod";

/** Reads a file with one JSON value a line, and skips its blank lines. */
export async function readJsonLines<Value>(
  filePath: string,
  lineSchema: z.ZodType<Value>,
): Promise<Value[]> {
  const lines = (await readFile(filePath, "utf8")).split("\n").filter((line) => line.trim() !== "");
  return lines.map((line) => lineSchema.parse(JSON.parse(line)));
}
