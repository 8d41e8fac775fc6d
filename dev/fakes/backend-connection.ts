import type { BackendConnection, Network } from "@filbert/app/src/backend/backend-connection";
import axios, { AxiosError } from "axios";

export class FakeNetwork implements Network {
  private isOffline = false;
  private readonly listeners = new Set<() => void>();

  readonly isOnline = (): boolean => !this.isOffline;

  readonly addChangeListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    for (const listener of this.listeners) listener();
  }
}

/** Sends real HTTP requests to `apiUrl`, and fails them while its network is offline. */
export function createFakeBackendConnection(apiUrl: string | undefined) {
  const network = new FakeNetwork();
  const httpClient = axios.create({ baseURL: apiUrl });
  httpClient.interceptors.request.use((config) => {
    if (apiUrl !== undefined && network.isOnline()) return config;
    throw new AxiosError("the fake network is offline", AxiosError.ERR_NETWORK, config);
  });
  return {
    httpClient,
    network,
    async appendPng(form, fieldName, bytes) {
      form.append(fieldName, new Blob([bytes.slice()], { type: "image/png" }), `${fieldName}.png`);
      return () => {};
    },
  } satisfies BackendConnection;
}
