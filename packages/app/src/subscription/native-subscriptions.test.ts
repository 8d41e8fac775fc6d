import { afterAll, beforeAll, expect, test, vi } from "vitest";

import {
  createStoreEntitlement,
  findCurrentSubscription,
  getRenewalStatus,
} from "./native-subscriptions";
import { APPLE_SUBSCRIPTION, GOOGLE_SUBSCRIPTION } from "./testing/native-module";

beforeAll(() => vi.setSystemTime("2030-03-05T00:00:00Z"));
afterAll(() => vi.useRealTimers());

test.each([
  ["active", true, "pro"],
  ["active", false, "pro"],
  ["gracePeriod", true, "pro"],
  ["billingRetry", true, "free"],
  ["suspended", true, "free"],
  ["revoked", true, "free"],
  ["expired", false, "free"],
])("state %s with isAutoRenewing %s gives tier %s", (state, isAutoRenewing, expectedTier) => {
  const subscription = { ...APPLE_SUBSCRIPTION, state, isAutoRenewing };

  expect(createStoreEntitlement(subscription).tier).toBe(expectedTier);
});

test.each([
  [4, "2030-03-01", "pro"],
  [32, "2030-02-01", "free"],
])("a renewal that is unconfirmed %i days after %s gives tier %s", (_days, date, expectedTier) => {
  const expirationTimeMs = Date.parse(date);
  const subscription = { ...APPLE_SUBSCRIPTION, state: "expired", expirationTimeMs };

  expect(createStoreEntitlement(subscription).tier).toBe(expectedTier);
});

test.each([
  ["gracePeriod", "gracePeriodEndTimeMs", "2030-03-17T00:00:00.000Z"],
  ["revoked", "revocationTimeMs", "2030-02-10T00:00:00.000Z"],
])("in state %s, periodEnd is %s", (state, field, expectedPeriodEnd) => {
  const subscription = { ...APPLE_SUBSCRIPTION, state, [field]: Date.parse(expectedPeriodEnd) };

  expect(createStoreEntitlement(subscription).periodEnd).toBe(expectedPeriodEnd);
});

test("an active subscription is preferred to a revoked one", () => {
  const revokedSubscription = { ...APPLE_SUBSCRIPTION, state: "revoked" };

  const subscription = findCurrentSubscription([revokedSubscription, APPLE_SUBSCRIPTION]);

  expect(subscription).toBe(APPLE_SUBSCRIPTION);
});

test("a pending payment is not a subscription", () => {
  expect(findCurrentSubscription([{ ...GOOGLE_SUBSCRIPTION, state: "pending" }])).toBeUndefined();
});

test.each([
  ["active", true, "renewing"],
  ["active", false, "canceled"],
  ["gracePeriod", true, "paymentFailed"],
])("state %s with isAutoRenewing %s has renewal status %s", (state, isAutoRenewing, expected) => {
  expect(getRenewalStatus({ ...APPLE_SUBSCRIPTION, state, isAutoRenewing })).toBe(expected);
});
