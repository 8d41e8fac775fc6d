import type { z } from "zod";

/**
 * A failed call to a model or a store. It is logged, so it carries no URL, response body or
 * cause: those can contain a prompt or a purchase token.
 */
export class UpstreamError extends Error {
  override name = "UpstreamError";
  readonly httpStatus: number | undefined;

  constructor(serviceName: string, reason: string, httpStatus?: number) {
    super(`${serviceName} ${reason}`);
    this.httpStatus = httpStatus;
  }
}

function describeFetchError(error: unknown): string {
  if (!(error instanceof Error)) return "unknown error";
  const { cause } = error;
  return cause instanceof Error && "code" in cause ? String(cause.code) : error.name;
}

interface JsonRequest<Body> extends RequestInit {
  readonly serviceName: string;
  readonly responseSchema: z.ZodType<Body>;
}

export async function fetchJson<Body>(
  url: string,
  { serviceName, responseSchema, ...requestInit }: JsonRequest<Body>,
): Promise<Body> {
  function throwFetchError(error: unknown): never {
    throw new UpstreamError(serviceName, `request failed: ${describeFetchError(error)}`);
  }

  const response = await fetch(url, requestInit).catch(throwFetchError);
  if (!response.ok) {
    await response.body?.cancel().catch(throwFetchError);
    throw new UpstreamError(serviceName, `returned HTTP ${response.status}`, response.status);
  }
  const body = responseSchema.safeParse(await response.json().catch(throwFetchError));
  if (!body.success) throw new UpstreamError(serviceName, "returned an unexpected response body");
  return body.data;
}
