import { type Plan, PRODUCT_IDS, type Receipt } from "@filbert/protocol/entitlement";

import type {
  NativeSubscription,
  StoreBillingModule,
} from "../../modules/store-billing/store-billing-module";
import {
  type Billing,
  PLANS,
  type Product,
  type PurchaseResult,
  type RenewalStatus,
  type StoreAccount,
} from "./billing";
import type { StoreEntitlement } from "./entitlement";
import {
  createStoreEntitlement,
  findCurrentSubscription,
  getRenewalStatus,
  isSubscriptionEntitled,
} from "./native-subscriptions";

const ALL_PRODUCT_IDS = Object.values(PRODUCT_IDS);

const SUBSCRIPTION_PAGE_URLS: Record<Receipt["store"], string> = {
  apple: "https://apps.apple.com/account/subscriptions",
  google: "https://play.google.com/store/account/subscriptions",
};

interface StoreBillingHost {
  readonly nativeModule: StoreBillingModule;
  readonly store: Receipt["store"];
  readonly openUrl: (url: string) => Promise<void>;
}

/** Billing on the App Store or Google Play, through the store-billing native module. */
export class StoreBilling implements Billing, StoreAccount {
  constructor(private readonly host: StoreBillingHost) {}

  async getProducts(): Promise<Product[]> {
    const nativeProducts = await this.host.nativeModule.getProducts(ALL_PRODUCT_IDS);
    return PLANS.map((plan) => {
      const product = nativeProducts.find(({ productId }) => productId === PRODUCT_IDS[plan]);
      if (!product) throw new Error(`the store has no product with productId ${PRODUCT_IDS[plan]}`);
      return { plan, localizedPrice: product.localizedPrice };
    });
  }

  async purchase(plan: Plan): Promise<PurchaseResult> {
    // Google Play sells each plan as its own product, so it would charge a customer for both.
    if (this.host.store === "google") {
      const existingPurchase = await this.findPurchase();
      if (existingPurchase) return existingPurchase;
    }

    const productId = PRODUCT_IDS[plan];
    const status = await this.host.nativeModule.purchaseProduct(productId);
    if (status !== "purchased") return { status };

    const purchase = await this.findPurchase();
    if (!purchase) throw new Error(`productId ${productId} was purchased but is not active`);
    return purchase;
  }

  async restore(): Promise<StoreEntitlement | null> {
    const status = await this.host.nativeModule.syncPurchases?.();
    return status === "canceled" ? null : this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    const subscription = findCurrentSubscription(await this.loadSubscriptions());
    // An offline store with a cleared cache also reports no subscription. The product query
    // rejects in that case, so the cached entitlement stays in use.
    if (!subscription) await this.host.nativeModule.getProducts(ALL_PRODUCT_IDS);
    return createStoreEntitlement(subscription);
  }

  async getReceipt(): Promise<Receipt | null> {
    const subscription = (await this.loadSubscriptions()).find(isSubscriptionEntitled);
    if (!subscription) return null;
    const { store } = this.host;
    if (store === "apple") return { store, signedTransaction: subscription.proof };
    return { store, purchaseToken: subscription.proof };
  }

  async getRenewalStatus(): Promise<RenewalStatus> {
    return getRenewalStatus(findCurrentSubscription(await this.loadSubscriptions()));
  }

  openSubscriptionPage(): Promise<void> {
    return this.host.openUrl(SUBSCRIPTION_PAGE_URLS[this.host.store]);
  }

  addChangeListener(listener: () => void): () => void {
    const registration = this.host.nativeModule.addListener("onSubscriptionsChanged", listener);
    return () => registration.remove();
  }

  private async findPurchase(): Promise<PurchaseResult | null> {
    const subscriptions = await this.loadSubscriptions();
    const entitlement = createStoreEntitlement(findCurrentSubscription(subscriptions));
    if (entitlement.tier === "pro") return { status: "purchased", entitlement };
    if (subscriptions.some(({ state }) => state === "pending")) return { status: "pending" };
    if (subscriptions.some(({ state }) => state === "suspended")) return { status: "suspended" };
    return null;
  }

  /** Also acknowledges each payment: Google Play refunds one after three days otherwise. */
  private async loadSubscriptions(): Promise<NativeSubscription[]> {
    const { nativeModule } = this.host;
    const subscriptions = await nativeModule.getSubscriptions(ALL_PRODUCT_IDS);
    const acknowledgments = subscriptions
      .filter(({ state, isAcknowledged }) => state !== "pending" && !isAcknowledged)
      .map(({ id }) => nativeModule.acknowledgeSubscription(id));
    // A failed acknowledgment does not withhold Pro. The next load retries it.
    await Promise.allSettled(acknowledgments);
    return subscriptions;
  }
}
