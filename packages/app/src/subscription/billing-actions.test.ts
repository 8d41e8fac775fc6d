import { FakeBilling } from "@filbert/dev/fakes/billing";
import { MemoryKeyValueStore } from "@filbert/dev/fakes/memory-key-value-store";
import { beforeEach, expect, test, vi } from "vitest";

import { purchasePlan, refreshEntitlement, restorePurchases } from "./billing-actions";
import { UNSUBSCRIBED_ENTITLEMENT } from "./entitlement";
import { getTierLimits, recordBackendEntitlement, useEntitlementStore } from "./entitlement-store";
import { createTestBilling } from "./testing/native-module";
import { TIER_LIMITS } from "./tier-limits";

let billing;
let keyValueStore;

beforeEach(async () => {
  billing = new FakeBilling();
  keyValueStore = new MemoryKeyValueStore();
  await useEntitlementStore.loadState(keyValueStore);
});

async function simulateRestart() {
  await useEntitlementStore.loadState(new MemoryKeyValueStore());
  await useEntitlementStore.loadState(keyValueStore);
}

test.each([
  ["purchased", "pro"],
  ["canceled", "free"],
  ["pending", "free"],
])("purchase outcome %s gives the %s limits", async (outcome, expectedTier) => {
  billing.purchaseOutcome = outcome;

  await purchasePlan(billing, "yearly");

  expect(getTierLimits()).toBe(TIER_LIMITS[expectedTier]);
});

test("restoring applies a plan from another device", async () => {
  billing.hasRestorablePlan = true;

  await restorePurchases(billing);

  expect(useEntitlementStore.getState()).toMatchObject({ tier: "pro", plan: "yearly" });
});

test("restoring an expired plan finds nothing", async () => {
  billing.activatePlan("monthly");
  billing.expirePlan();

  expect(await restorePurchases(billing)).toBe("notFound");
});

test("canceling the App Store's sign-in cancels the restore", async () => {
  const { billing: appStoreBilling, nativeModule } = createTestBilling("apple");
  nativeModule.syncPurchases.mockResolvedValue("canceled");

  expect(await restorePurchases(appStoreBilling)).toBe("canceled");
});

test("a refresh after expiry applies the free limits", async () => {
  await purchasePlan(billing, "monthly");
  billing.expirePlan();

  await refreshEntitlement(billing);

  expect(getTierLimits()).toBe(TIER_LIMITS.free);
});

test("Pro survives a restart with an unreachable store", async () => {
  await purchasePlan(billing, "monthly");
  billing.isUnreachable = true;

  await simulateRestart();
  await refreshEntitlement(billing);

  expect(getTierLimits()).toBe(TIER_LIMITS.pro);
});

test("the backend's quota survives a restart", async () => {
  recordBackendEntitlement({ ...useEntitlementStore.getState(), assistUsed: 79 });

  await simulateRestart();

  expect(useEntitlementStore.getState().assistUsed).toBe(79);
});

test("a refresh that started before a purchase finished does not undo it", async () => {
  let resolveRefresh;
  const response = new Promise((resolve) => {
    resolveRefresh = resolve;
  });
  vi.spyOn(billing, "getEntitlement").mockReturnValueOnce(response);
  const refresh = refreshEntitlement(billing);
  await purchasePlan(billing, "monthly");

  resolveRefresh(UNSUBSCRIBED_ENTITLEMENT);
  await refresh;

  expect(getTierLimits()).toBe(TIER_LIMITS.pro);
});
