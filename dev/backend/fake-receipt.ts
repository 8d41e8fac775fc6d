import type { Plan, Receipt } from "@filbert/protocol/entitlement";

export interface FakeSubscription {
  /** Receipts with the same id share one Studio Assist quota. */
  readonly subscriptionId: string;
  readonly plan: Plan;
  /** An ISO date. A past date makes the subscription expired. */
  readonly periodEnd: string;
}

const TOKEN_PATTERN = /^fake\.(?<plan>monthly|yearly)\.(?<periodEndMs>\d+)\.(?<subscriptionId>.+)$/;

/** A Google Play receipt whose token describes the subscription, so the fake store needs no state. */
export function createFakeReceipt({ subscriptionId, plan, periodEnd }: FakeSubscription): Receipt {
  return {
    store: "google",
    purchaseToken: `fake.${plan}.${Date.parse(periodEnd)}.${subscriptionId}`,
  };
}

export function parseFakePurchaseToken(purchaseToken: string): FakeSubscription | undefined {
  const { plan, periodEndMs, subscriptionId } = TOKEN_PATTERN.exec(purchaseToken)?.groups ?? {};
  if (subscriptionId === undefined) return undefined;
  return {
    subscriptionId,
    plan: plan === "yearly" ? "yearly" : "monthly",
    periodEnd: new Date(Number(periodEndMs)).toISOString(),
  };
}
