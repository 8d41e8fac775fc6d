import { type EntitlementResponse, entitlementResponseSchema } from "@filbert/protocol/entitlement";

import type { Services } from "../services/services";
import { recordBackendEntitlement } from "../subscription/entitlement-store";
import type { BackendConnection } from "./backend-connection";
import { type RequestConfig, sendRequest } from "./send-request";

/** Reads the period and the quota from the backend, and caches them. */
export async function fetchEntitlement(
  backend: BackendConnection,
  config?: RequestConfig,
): Promise<EntitlementResponse> {
  const body = await sendRequest(backend, { url: "/me/entitlement", ...config });
  const entitlement = entitlementResponseSchema.parse(body);
  recordBackendEntitlement(entitlement);
  return entitlement;
}

/** Sends the store's proof of purchase, which links the subscription to the anonymous ID. */
export async function linkSubscription({
  backend,
  storeAccount,
}: Services): Promise<EntitlementResponse> {
  // While the store is unreachable, an earlier link is still valid.
  const receipt = await storeAccount.getReceipt().catch(() => null);
  if (receipt === null) return fetchEntitlement(backend);
  return fetchEntitlement(backend, { method: "PUT", data: receipt });
}
