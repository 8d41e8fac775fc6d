import { ApiError, type ApiErrorCode } from "@filbert/protocol/errors";
import { z } from "zod";

import { NotFoundError } from "../api-errors";

export const idSchema = z.uuid().toLowerCase();

function getErrorCode({ issues }: z.ZodError): ApiErrorCode {
  const oversizedFields = issues
    .filter(({ code }) => code === "too_big")
    .map(({ path }) => path[0]);
  if (oversizedFields.includes("prompt")) return "prompt_too_long";
  if (oversizedFields.includes("note")) return "note_too_long";
  return "invalid_request";
}

export function parseInput<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  inputName: string,
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `${[inputName, ...path].join(".")}: ${message}`,
  );
  throw new ApiError(getErrorCode(result.error), problems.join("; "));
}

/** A malformed id in a path identifies no resource, so it is a 404 like an unknown id. */
export function parsePathId(value: string, resourceName: string): string {
  const id = idSchema.safeParse(value);
  if (!id.success) throw new NotFoundError(resourceName);
  return id.data;
}
