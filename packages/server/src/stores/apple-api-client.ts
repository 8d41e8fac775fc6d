import { AppStoreServerAPIClient, Environment } from "@apple/app-store-server-library";
import fetch, { type Response } from "node-fetch";

import type { AppleConfig } from "../config";

/** Apple's client with a timeout, which it lacks, and a configurable address. */
export class AppleApiClient extends AppStoreServerAPIClient {
  private readonly apiUrl: string;
  private readonly timeoutMs: number;

  constructor(config: AppleConfig, environment: Environment, timeoutMs: number) {
    const signingKey = config.APPLE_PRIVATE_KEY.export({ type: "pkcs8", format: "pem" }).toString();
    super(
      signingKey,
      config.APPLE_KEY_ID,
      config.APPLE_ISSUER_ID,
      config.APPLE_BUNDLE_ID,
      environment,
    );
    this.apiUrl =
      environment === Environment.PRODUCTION
        ? config.APPLE_PRODUCTION_API_URL
        : config.APPLE_SANDBOX_API_URL;
    this.timeoutMs = timeoutMs;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    const url = `${this.apiUrl}${path}?${query.toString()}`;
    return fetch(url, { method, body, headers, timeout: this.timeoutMs });
  }
}
