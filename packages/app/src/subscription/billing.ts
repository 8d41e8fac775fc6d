import type { Plan, Receipt } from "@filbert/protocol/entitlement";

import type { StoreEntitlement } from "./entitlement";

export const PLANS: readonly Plan[] = ["monthly", "yearly"];

export interface Product {
  readonly plan: Plan;
  /** The price of one period, formatted by the store in the customer's currency. */
  readonly localizedPrice: string;
}

/** With "suspended", nothing was sold: the customer has a plan that is paused or on hold. */
export type PurchaseResult =
  | { readonly status: "purchased"; readonly entitlement: StoreEntitlement }
  | { readonly status: "pending" | "canceled" | "suspended" };

/** The app store's billing. Each method rejects when the store fails or cannot be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  /** Returns null if the customer cancels the store's sign-in. */
  restore(): Promise<StoreEntitlement | null>;
  getEntitlement(): Promise<StoreEntitlement>;
}

export type RenewalStatus = "renewing" | "canceled" | "paymentFailed";

/** What the app needs from the customer's store account besides `Billing`. */
export interface StoreAccount {
  /** Returns the proof of purchase that the backend verifies, or null without Pro. */
  getReceipt(): Promise<Receipt | null>;
  getRenewalStatus(): Promise<RenewalStatus>;
  openSubscriptionPage(): Promise<void>;
  /** Reports approvals, renewals, cancellations and refunds. Returns the function that removes it. */
  addChangeListener(listener: () => void): () => void;
}
