/** A server that implements part of the OpenAI API. */
export interface ModelEndpoint {
  /** The address without `/v1`. */
  readonly url: string;
  readonly modelName?: string;
  readonly apiKey?: string;
}

export interface ModelRequest {
  readonly jobId: string;
  readonly prompt: string;
  /** A PNG. */
  readonly image: Buffer | null;
  readonly signal: AbortSignal;
}

/** `X-Request-Id` lets an operator find a job in the model server's log. */
export function createModelHeaders(
  { apiKey }: ModelEndpoint,
  jobId: string,
): Record<string, string> {
  return { "X-Request-Id": jobId, ...(apiKey && { Authorization: `Bearer ${apiKey}` }) };
}
