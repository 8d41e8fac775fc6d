import type {
  Billing,
  Product,
  PurchaseResult,
  RenewalStatus,
  StoreAccount,
} from "@filbert/app/src/subscription/billing";
import type { StoreEntitlement } from "@filbert/app/src/subscription/entitlement";
import { useEntitlementStore } from "@filbert/app/src/subscription/entitlement-store";
import type { Plan, Receipt } from "@filbert/protocol/entitlement";

import { createFakeReceipt } from "../backend/fake-receipt";

export const PURCHASE_OUTCOMES = [
  "purchased",
  "canceled",
  "failed",
  "pending",
  "suspended",
] as const;
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

const PRODUCTS: Product[] = [
  { plan: "monthly", localizedPrice: "$4.99" },
  { plan: "yearly", localizedPrice: "$29.99" },
];

const PERIOD_MONTH_COUNTS: Record<Plan, number> = { monthly: 1, yearly: 12 };

/** A store account in memory. */
export class FakeBilling implements Billing, StoreAccount {
  purchaseOutcome: PurchaseOutcome = "purchased";
  /** While true, each call to the store rejects. */
  isUnreachable = false;
  /** While true, `restore` finds a yearly plan that was bought on another device. */
  hasRestorablePlan = false;
  /** The dev backend keys its Studio Assist quota by this id. */
  readonly subscriptionId = Math.random().toString(36).slice(2);

  private entitlement: StoreEntitlement | null = null;
  private renewalStatus: RenewalStatus = "renewing";
  private readonly listeners = new Set<() => void>();

  async getProducts(): Promise<Product[]> {
    this.assertReachable();
    return PRODUCTS;
  }

  async purchase(plan: Plan): Promise<PurchaseResult> {
    this.assertReachable();
    const status = this.purchaseOutcome;
    if (status === "failed") throw new Error(`the payment for plan ${plan} was declined`);
    if (status !== "purchased") return { status };
    return { status, entitlement: this.startPeriod(plan) };
  }

  async restore(): Promise<StoreEntitlement> {
    this.assertReachable();
    if (this.hasRestorablePlan) this.startPeriod("yearly");
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    this.assertReachable();
    return this.readEntitlement();
  }

  async getReceipt(): Promise<Receipt | null> {
    const { tier, plan, periodEnd } = await this.getEntitlement();
    if (tier === "free" || plan === "none" || periodEnd === null) return null;
    return createFakeReceipt({ subscriptionId: this.subscriptionId, plan, periodEnd });
  }

  async getRenewalStatus(): Promise<RenewalStatus> {
    this.assertReachable();
    return this.renewalStatus;
  }

  /** Simulates a customer who switches the renewal off, or back on, on the store's page. */
  async openSubscriptionPage(): Promise<void> {
    this.assertReachable();
    this.setRenewalStatus(this.renewalStatus === "renewing" ? "canceled" : "renewing");
  }

  addChangeListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Starts a period outside the app, as the approval of a pending purchase does. */
  activatePlan(plan: Plan): void {
    this.startPeriod(plan);
    this.notifyListeners();
  }

  expirePlan(): void {
    const { tier, plan } = this.readEntitlement();
    if (tier === "free") return;
    this.entitlement = { tier: "free", plan, periodEnd: new Date().toISOString() };
    this.setRenewalStatus("canceled");
  }

  setRenewalStatus(renewalStatus: RenewalStatus): void {
    this.renewalStatus = renewalStatus;
    this.notifyListeners();
  }

  /** A real account outlives the app, so a new instance starts from the app's cached entitlement. */
  private readEntitlement(): StoreEntitlement {
    const { tier, plan, periodEnd } = this.entitlement ?? useEntitlementStore.getState();
    return { tier, plan, periodEnd };
  }

  private startPeriod(plan: Plan): StoreEntitlement {
    const periodEnd = new Date();
    periodEnd.setUTCMonth(periodEnd.getUTCMonth() + PERIOD_MONTH_COUNTS[plan]);
    this.entitlement = { tier: "pro", plan, periodEnd: periodEnd.toISOString() };
    this.renewalStatus = "renewing";
    return this.entitlement;
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }

  private assertReachable(): void {
    if (this.isUnreachable) throw new Error("the store is unreachable");
  }
}
