import { ApiError, errorResponseSchema } from "@filbert/protocol/errors";
import { type AxiosRequestConfig, isAxiosError } from "axios";

import { useSettingsStore } from "../settings/settings-store";
import type { BackendConnection } from "./backend-connection";

const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestConfig extends AxiosRequestConfig {
  readonly headers?: Record<string, string>;
}

/** The request got no response from the API, so the server may or may not have acted on it. */
export class BackendUnreachableError extends Error {
  constructor(url: string | undefined, options: ErrorOptions) {
    super(`no API response for ${url}`, options);
    this.name = "BackendUnreachableError";
  }
}

/**
 * Sends a request with the anonymous ID as its bearer and returns the response body. Rejects with
 * ApiError or BackendUnreachableError.
 */
export async function sendRequest<Body = unknown>(
  backend: BackendConnection,
  config: RequestConfig,
): Promise<Body> {
  const headers = {
    ...config.headers,
    Authorization: `Bearer ${useSettingsStore.getState().anonId}`,
  };
  try {
    const response = await backend.httpClient.request<Body>({
      timeout: REQUEST_TIMEOUT_MS,
      ...config,
      headers,
    });
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const refusal = errorResponseSchema.safeParse(error.response?.data).data?.error;
    if (refusal === undefined) throw new BackendUnreachableError(config.url, { cause: error });
    throw new ApiError(refusal.code, refusal.message);
  }
}
