import { describe, expect, test } from "vitest";

import {
  applyBackendEntitlement,
  applyStoreEntitlement,
  getOfflineEntitlement,
  INITIAL_ENTITLEMENT,
  isSubscriptionExpired,
  UNSUBSCRIBED_ENTITLEMENT,
} from "./entitlement";

const PERIOD_END = "2030-03-01T00:00:00.000Z";
const BEFORE_PERIOD_END_MS = Date.parse("2030-02-20T00:00:00Z");
const AFTER_PERIOD_END_MS = Date.parse("2030-03-02T00:00:00Z");
const UNDATED_PRO = { tier: "pro", plan: "monthly", periodEnd: null };
const CACHED_PRO = { ...INITIAL_ENTITLEMENT, ...UNDATED_PRO, periodEnd: PERIOD_END };

describe("applyStoreEntitlement", () => {
  test("an artist who never subscribed is not expired", () => {
    const entitlement = applyStoreEntitlement(INITIAL_ENTITLEMENT, UNSUBSCRIBED_ENTITLEMENT, 0);

    expect(isSubscriptionExpired(entitlement)).toBe(false);
  });

  test("a subscription that the store no longer lists is expired", () => {
    const entitlement = applyStoreEntitlement(CACHED_PRO, UNSUBSCRIBED_ENTITLEMENT, 0);

    expect(isSubscriptionExpired(entitlement)).toBe(true);
  });

  test("a renewal replaces the cached periodEnd", () => {
    const renewal = { ...UNDATED_PRO, periodEnd: "2030-04-01T00:00:00.000Z" };

    const entitlement = applyStoreEntitlement(CACHED_PRO, renewal, BEFORE_PERIOD_END_MS);

    expect(entitlement.periodEnd).toBe("2030-04-01T00:00:00.000Z");
  });

  test.each([
    ["keeps it during the period", UNDATED_PRO, BEFORE_PERIOD_END_MS, PERIOD_END],
    ["clears it after a renewal", UNDATED_PRO, AFTER_PERIOD_END_MS, null],
    ["keeps it after expiry", UNSUBSCRIBED_ENTITLEMENT, AFTER_PERIOD_END_MS, PERIOD_END],
    ["clears it after a refund", UNSUBSCRIBED_ENTITLEMENT, BEFORE_PERIOD_END_MS, null],
  ])("a response without periodEnd %s", (_name, reported, nowMs, expectedPeriodEnd) => {
    expect(applyStoreEntitlement(CACHED_PRO, reported, nowMs).periodEnd).toBe(expectedPeriodEnd);
  });

  test("the Studio Assist quota is kept", () => {
    const entitlement = applyStoreEntitlement({ ...CACHED_PRO, assistUsed: 79 }, UNDATED_PRO, 0);

    expect(entitlement.assistUsed).toBe(79);
  });
});

describe("getOfflineEntitlement", () => {
  test.each([
    ["2030-02-28T00:00:00Z", "pro"],
    ["2030-03-31T00:00:00Z", "pro"],
    ["2030-03-31T00:00:01Z", "free"],
  ])("at %s, a period that ends on March 1 gives tier %s", (now, expectedTier) => {
    expect(getOfflineEntitlement(CACHED_PRO, Date.parse(now)).tier).toBe(expectedTier);
  });

  test("Pro without a periodEnd is kept", () => {
    const cached = { ...CACHED_PRO, periodEnd: null };

    expect(getOfflineEntitlement(cached, Date.parse("2040-01-01T00:00:00Z")).tier).toBe("pro");
  });
});

describe("applyBackendEntitlement", () => {
  test("the backend supplies the periodEnd that the store lacks", () => {
    const entitlement = applyBackendEntitlement({ ...CACHED_PRO, periodEnd: null }, CACHED_PRO);

    expect(entitlement.periodEnd).toBe(PERIOD_END);
  });

  test("the quota is recorded", () => {
    const quota = { assistUsed: 12, assistPeriodStart: "2030-02-01T00:00:00.000Z" };

    expect(applyBackendEntitlement(CACHED_PRO, { ...CACHED_PRO, ...quota })).toMatchObject(quota);
  });

  test("a backend without a linked subscription does not end Pro", () => {
    expect(applyBackendEntitlement(CACHED_PRO, INITIAL_ENTITLEMENT)).toEqual(CACHED_PRO);
  });
});
