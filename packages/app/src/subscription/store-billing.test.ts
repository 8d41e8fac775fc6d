import { describe, expect, test, vi } from "vitest";

import {
  APPLE_SUBSCRIPTION,
  createTestBilling,
  GOOGLE_SUBSCRIPTION,
  mockPayment,
} from "./testing/native-module";

describe("getProducts", () => {
  test("returns monthly and yearly with the store's price strings", async () => {
    const { billing } = createTestBilling("apple");

    expect(await billing.getProducts()).toEqual([
      { plan: "monthly", localizedPrice: "5,99 €" },
      { plan: "yearly", localizedPrice: "34,99 €" },
    ]);
  });

  test("rejects with the id of a product that the store lacks", async () => {
    const { billing, nativeModule } = createTestBilling("apple");
    nativeModule.getProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow("filbert.pro.monthly");
  });
});

describe("purchase", () => {
  test("requests the plan's product", async () => {
    const { billing, nativeModule } = createTestBilling("apple");
    mockPayment(nativeModule, APPLE_SUBSCRIPTION);

    await billing.purchase("yearly");

    expect(nativeModule.purchaseProduct).toHaveBeenCalledExactlyOnceWith("filbert.pro.yearly");
  });

  test.each([
    ["apple", APPLE_SUBSCRIPTION, "yearly", "2030-03-01T00:00:00.000Z"],
    ["google", GOOGLE_SUBSCRIPTION, "monthly", null],
  ])("returns the entitlement from store %s", async (store, subscription, plan, periodEnd) => {
    const { billing, nativeModule } = createTestBilling(store);
    mockPayment(nativeModule, subscription);

    const result = await billing.purchase(plan);

    expect(result).toEqual({ status: "purchased", entitlement: { tier: "pro", plan, periodEnd } });
  });

  test.each(["canceled", "pending"])("returns the payment sheet's status %s", async (status) => {
    const { billing, nativeModule } = createTestBilling("apple");
    nativeModule.purchaseProduct.mockResolvedValue(status);

    expect(await billing.purchase("monthly")).toEqual({ status });
  });

  test("rejects when the store does not list the purchased subscription", async () => {
    const { billing, nativeModule } = createTestBilling("google");
    nativeModule.purchaseProduct.mockResolvedValue("purchased");

    await expect(billing.purchase("monthly")).rejects.toThrow("is not active");
  });

  test.each(["active", "pending", "suspended"])(
    "does not sell a second plan while one is %s",
    async (state) => {
      const subscription = { ...GOOGLE_SUBSCRIPTION, state };
      const { billing, nativeModule } = createTestBilling("google", [subscription]);

      await billing.purchase("yearly");

      expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
    },
  );
});

describe("acknowledgment", () => {
  const unacknowledged = { ...GOOGLE_SUBSCRIPTION, isAcknowledged: false };

  test("a purchase is acknowledged", async () => {
    const { billing, nativeModule } = createTestBilling("apple");
    mockPayment(nativeModule, APPLE_SUBSCRIPTION);

    await billing.purchase("yearly");

    expect(nativeModule.acknowledgeSubscription).toHaveBeenCalledExactlyOnceWith("2000000123");
  });

  test.each([
    ["acknowledges a payment made outside the app", unacknowledged, 1],
    ["skips an acknowledged payment", GOOGLE_SUBSCRIPTION, 0],
    ["skips a pending payment", { ...unacknowledged, state: "pending" }, 0],
  ])("a refresh %s", async (_name, subscription, expectedCallCount) => {
    const { billing, nativeModule } = createTestBilling("google", [subscription]);

    await billing.getEntitlement();

    expect(nativeModule.acknowledgeSubscription).toHaveBeenCalledTimes(expectedCallCount);
  });

  test("a failure does not withhold Pro", async () => {
    const { billing, nativeModule } = createTestBilling("google", [unacknowledged]);
    nativeModule.acknowledgeSubscription.mockRejectedValue(new Error("network error"));

    expect(await billing.getEntitlement()).toMatchObject({ tier: "pro" });
  });
});

describe("getEntitlement", () => {
  test("is free without a subscription", async () => {
    const { billing } = createTestBilling("google");

    expect(await billing.getEntitlement()).toEqual({ tier: "free", plan: "none", periodEnd: null });
  });

  test("rejects when an offline store lists no subscription", async () => {
    const { billing, nativeModule } = createTestBilling("google");
    nativeModule.getProducts.mockRejectedValue(new Error("network error"));

    await expect(billing.getEntitlement()).rejects.toThrow("network error");
  });
});

describe("restore", () => {
  test("reads the App Store's transactions after synchronizing them", async () => {
    const { billing, nativeModule } = createTestBilling("apple");
    nativeModule.syncPurchases.mockImplementation(async () => {
      nativeModule.getSubscriptions.mockResolvedValue([APPLE_SUBSCRIPTION]);
      return "synced";
    });

    expect(await billing.restore()).toMatchObject({ tier: "pro", plan: "yearly" });
  });

  test("reads Google Play's purchases", async () => {
    const { billing } = createTestBilling("google", [GOOGLE_SUBSCRIPTION]);

    expect(await billing.restore()).toMatchObject({ tier: "pro", plan: "monthly" });
  });
});

describe("getReceipt", () => {
  test.each([
    ["apple", APPLE_SUBSCRIPTION, { signedTransaction: "header.payload.signature" }],
    ["google", GOOGLE_SUBSCRIPTION, { purchaseToken: "purchase-token" }],
  ])("returns the proof of purchase of store %s", async (store, subscription, expectedProof) => {
    const { billing } = createTestBilling(store, [subscription]);

    expect(await billing.getReceipt()).toEqual({ store, ...expectedProof });
  });

  test("is null after a refund", async () => {
    const { billing } = createTestBilling("apple", [{ ...APPLE_SUBSCRIPTION, state: "revoked" }]);

    expect(await billing.getReceipt()).toBeNull();
  });
});

test.each([
  ["apple", "https://apps.apple.com/account/subscriptions"],
  ["google", "https://play.google.com/store/account/subscriptions"],
])("the subscription page of store %s is %s", async (store, expectedUrl) => {
  const { billing, openUrl } = createTestBilling(store);

  await billing.openSubscriptionPage();

  expect(openUrl).toHaveBeenCalledExactlyOnceWith(expectedUrl);
});

test("a change listener is registered for the module's event", () => {
  const { billing, nativeModule } = createTestBilling("apple");
  const listener = vi.fn();

  billing.addChangeListener(listener);

  expect(nativeModule.addListener).toHaveBeenCalledWith("onSubscriptionsChanged", listener);
});
