export const TIERS = ["free", "pro"] as const;
export type Tier = (typeof TIERS)[number];

export const PLANS = ["monthly", "yearly"] as const;
export type Plan = (typeof PLANS)[number];

export interface Product {
  readonly plan: Plan;
  /** The price of one period, formatted by the store in the customer's currency. */
  readonly localizedPrice: string;
}

export interface StoreEntitlement {
  readonly tier: Tier;
  /** On the free tier, the plan that expired, or "none" if there never was one. */
  readonly plan: Plan | "none";
  /** ISO 8601. Null without a subscription, and on Google Play, whose client reports no date. */
  readonly periodEnd: string | null;
}

export const UNSUBSCRIBED_ENTITLEMENT: StoreEntitlement = {
  tier: "free",
  plan: "none",
  periodEnd: null,
};

export type PurchaseResult =
  | { readonly status: "purchased"; readonly entitlement: StoreEntitlement }
  | { readonly status: "pending" }
  | { readonly status: "canceled" };

/** The app store's billing. Each method rejects when the store fails or cannot be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}
