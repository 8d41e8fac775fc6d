import type { AxiosInstance } from "axios";

export interface Network {
  isOnline(): boolean;
  /** Calls `listener` after each change. Returns the function that removes it. */
  addChangeListener(listener: () => void): () => void;
}

export interface BackendConnection {
  /** Its `baseURL` is the API address. */
  readonly httpClient: AxiosInstance;
  readonly network: Network;
  /** Adds a PNG file to `form`. Returns the function that frees it after the request. */
  appendPng(form: FormData, fieldName: string, bytes: Uint8Array): Promise<() => void>;
}
