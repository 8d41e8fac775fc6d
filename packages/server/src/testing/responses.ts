import { errorResponseSchema } from "@filbert/protocol/errors";

/** Returns "<HTTP status> <error code>", and throws if the body is not a typed error. */
export async function readError(response) {
  const { error } = errorResponseSchema.parse(await response.json());
  return `${response.status} ${error.code}`;
}

export async function readBytes(response) {
  return Buffer.from(await response.arrayBuffer());
}
