import { vi } from "vitest";

import { StoreBilling } from "../store-billing";

export const APPLE_SUBSCRIPTION = {
  id: "2000000123",
  productId: "filbert.pro.yearly",
  state: "active",
  expirationTimeMs: Date.parse("2030-03-01T00:00:00Z"),
  gracePeriodEndTimeMs: null,
  revocationTimeMs: null,
  isAutoRenewing: true,
  isAcknowledged: true,
  proof: "header.payload.signature",
};

export const GOOGLE_SUBSCRIPTION = {
  id: "purchase-token",
  productId: "filbert.pro.monthly",
  state: "active",
  isAutoRenewing: true,
  isAcknowledged: true,
  proof: "purchase-token",
};

/** Creates a StoreBilling on a mock of the contract in store-billing-module.ts. */
export function createTestBilling(store, subscriptions = []) {
  const nativeModule = {
    getProducts: vi.fn().mockResolvedValue([
      { productId: "filbert.pro.yearly", localizedPrice: "34,99 €" },
      { productId: "filbert.pro.monthly", localizedPrice: "5,99 €" },
    ]),
    getSubscriptions: vi.fn().mockResolvedValue(subscriptions),
    purchaseProduct: vi.fn(),
    acknowledgeSubscription: vi.fn().mockResolvedValue(undefined),
    syncPurchases: store === "apple" ? vi.fn() : undefined,
    addListener: vi.fn(),
  };
  const openUrl = vi.fn();
  return { billing: new StoreBilling({ nativeModule, store, openUrl }), nativeModule, openUrl };
}

/** Makes the payment sheet succeed, after which the store lists `subscription`. */
export function mockPayment(nativeModule, subscription) {
  nativeModule.purchaseProduct.mockImplementation(async () => {
    nativeModule.getSubscriptions.mockResolvedValue([{ ...subscription, isAcknowledged: false }]);
    return "purchased";
  });
}
