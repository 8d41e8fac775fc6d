import type { Plan } from "@filbert/protocol/entitlement";

import type { Billing, PurchaseResult } from "./billing";
import { applyStoreEntitlement, getOfflineEntitlement, type StoreEntitlement } from "./entitlement";
import { useEntitlementStore } from "./entitlement-store";

// Closing the payment sheet starts a refresh. Without sequence numbers, its response could arrive
// after the purchase's and overwrite it.
let lastIssuedSequence = 0;
let lastRecordedSequence = 0;

function issueSequence(): number {
  lastIssuedSequence += 1;
  return lastIssuedSequence;
}

function recordStoreEntitlement(reported: StoreEntitlement, sequence: number): void {
  if (sequence < lastRecordedSequence) return;
  lastRecordedSequence = sequence;
  useEntitlementStore.setState((cached) => applyStoreEntitlement(cached, reported, Date.now()));
}

/** Updates the cache from the store. Never rejects: an unreachable store leaves the cache in use. */
export async function refreshEntitlement(billing: Billing): Promise<void> {
  const sequence = issueSequence();
  try {
    recordStoreEntitlement(await billing.getEntitlement(), sequence);
  } catch {
    useEntitlementStore.setState((cached) => getOfflineEntitlement(cached, Date.now()));
  }
}

export async function purchasePlan(
  billing: Billing,
  plan: Plan,
): Promise<PurchaseResult["status"]> {
  const result = await billing.purchase(plan);
  if (result.status === "purchased") recordStoreEntitlement(result.entitlement, issueSequence());
  return result.status;
}

export async function restorePurchases(
  billing: Billing,
): Promise<"restored" | "notFound" | "canceled"> {
  const entitlement = await billing.restore();
  if (entitlement === null) return "canceled";
  recordStoreEntitlement(entitlement, issueSequence());
  return entitlement.tier === "pro" ? "restored" : "notFound";
}
