import type { EntitlementResponse, Receipt } from "@filbert/protocol/entitlement";
import { ApiError } from "@filbert/protocol/errors";
import { UNLINKED_ENTITLEMENT } from "@filbert/server/accounts/account-service";
import { getPeriodStart } from "@filbert/server/accounts/quota-period";
import { SubscriptionRequiredError } from "@filbert/server/api-errors";
import type { AccountService } from "@filbert/server/services";

import { parseFakePurchaseToken } from "../fake-receipt";
import { cancelMemoryJob, type MemoryState } from "./memory-state";

export class MemoryAccountService implements AccountService {
  constructor(private readonly state: MemoryState) {}

  async linkSubscription(userId: string, receipt: Receipt): Promise<void> {
    const purchase = receipt.store === "google" && parseFakePurchaseToken(receipt.purchaseToken);
    if (!purchase) throw new ApiError("invalid_receipt", "receipt is not from createFakeReceipt");
    this.state.purchasesByUserId.set(userId, purchase);
  }

  async getEntitlement(userId: string): Promise<EntitlementResponse> {
    const purchase = this.state.purchasesByUserId.get(userId);
    if (!purchase) return UNLINKED_ENTITLEMENT;
    const { periodStart, usedCount } = this.state.getSubscription(purchase.subscriptionId);
    return {
      tier: new Date(purchase.periodEnd) > new Date() ? "pro" : "free",
      plan: purchase.plan,
      periodEnd: purchase.periodEnd,
      assistUsed: usedCount,
      assistPeriodStart: periodStart.toISOString(),
      assistResetsAt: getPeriodStart(periodStart, 1).toISOString(),
    };
  }

  async authorizeJob(userId: string): Promise<void> {
    const { tier } = await this.getEntitlement(userId);
    if (tier !== "pro") throw new SubscriptionRequiredError();
  }

  async deleteUser(userId: string): Promise<void> {
    const { state } = this;
    state.purchasesByUserId.delete(userId);
    state.jobs.filter((job) => job.userId === userId).forEach(cancelMemoryJob);
    state.jobs = state.jobs.filter((job) => job.userId !== userId);
    state.reports = state.reports.filter((report) => report.userId !== userId);
    state.canceledRequests = state.canceledRequests.filter((request) => request.userId !== userId);
  }
}
