import type { EntitlementResponse, Receipt } from "@filbert/protocol/entitlement";
import { ApiError } from "@filbert/protocol/errors";

import { SubscriptionRequiredError } from "../api-errors";
import type { Database } from "../database/tables";
import { cancelUndeliveredJobs } from "../jobs/job-transitions";
import type { RateLimits } from "../rate-limits";
import type { AccountService } from "../services";
import type { ReceiptVerifier, SubscriptionStatus } from "../stores/store-subscription";
import { lockUser } from "./lock-user";
import { getQuota } from "./quota";
import { getPeriodStart } from "./quota-period";
import { findOrCreateSubscription } from "./subscription-keys";

/** Bounds how long a refunded subscription keeps working. */
const ACTIVE_STATUS_MAX_AGE_MS = 3_600_000;
/** Bounds how long a recovered payment goes unnoticed. */
const INACTIVE_STATUS_MAX_AGE_MS = 60_000;

export const UNLINKED_ENTITLEMENT: EntitlementResponse = {
  tier: "free",
  plan: "none",
  periodEnd: null,
  assistUsed: 0,
  assistPeriodStart: null,
  assistResetsAt: null,
};

interface User extends SubscriptionStatus {
  readonly id: string;
  readonly subscriptionId: string;
  readonly receipt: Receipt;
  readonly verifiedAt: Date;
}

function isRenewalDue(user: User): boolean {
  return user.isActive && user.periodEnd <= new Date();
}

function isStatusStale(user: User): boolean {
  const maxAgeMs = user.isActive ? ACTIVE_STATUS_MAX_AGE_MS : INACTIVE_STATUS_MAX_AGE_MS;
  return isRenewalDue(user) || Date.now() - user.verifiedAt.getTime() > maxAgeMs;
}

export class PostgresAccountService implements AccountService {
  constructor(
    private readonly database: Database,
    private readonly rateLimits: RateLimits,
    private readonly verifyReceipt: ReceiptVerifier,
    private readonly hmacSecret: string,
  ) {}

  async linkSubscription(userId: string, receipt: Receipt): Promise<void> {
    const { storeIds, status } = await this.verifyReceipt(receipt);
    await this.database.transaction().execute(async (transaction) => {
      const subscriptionId = await findOrCreateSubscription(transaction, this.hmacSecret, storeIds);
      const link = { subscriptionId, receipt, ...status, verifiedAt: new Date() };
      await transaction
        .insertInto("users")
        .values({ id: userId, ...link })
        .onConflict((conflict) => conflict.column("id").doUpdateSet(link))
        .execute();
    });
  }

  async getEntitlement(userId: string): Promise<EntitlementResponse> {
    const user = await this.findVerifiedUser(userId);
    if (!user) return UNLINKED_ENTITLEMENT;
    const quota = await getQuota(this.database, user.subscriptionId);
    return {
      tier: user.isActive ? "pro" : "free",
      plan: user.plan,
      periodEnd: user.periodEnd.toISOString(),
      assistUsed: quota.usedCount,
      assistPeriodStart: getPeriodStart(quota.firstPeriodStart, quota.periodIndex).toISOString(),
      assistResetsAt: getPeriodStart(quota.firstPeriodStart, quota.periodIndex + 1).toISOString(),
    };
  }

  async authorizeJob(userId: string): Promise<void> {
    const user = await this.findVerifiedUser(userId);
    if (!user?.isActive) throw new SubscriptionRequiredError();
    await this.rateLimits.countSubscriptionJob(user.subscriptionId);
  }

  /** Foreign keys cascade to the user's jobs and images. The quota is not the user's. */
  async deleteUser(userId: string): Promise<void> {
    await this.database.transaction().execute(async (transaction) => {
      await lockUser(transaction, userId);
      await cancelUndeliveredJobs(transaction, userId);
      await transaction.deleteFrom("reports").where("userId", "=", userId).execute();
      await transaction.deleteFrom("users").where("id", "=", userId).execute();
    });
  }

  private async findVerifiedUser(userId: string): Promise<User | undefined> {
    const user = await this.database
      .selectFrom("users")
      .selectAll()
      .where("id", "=", userId)
      .executeTakeFirst();
    if (!user || !isStatusStale(user)) return user;
    try {
      const { status } = await this.verifyReceipt(user.receipt);
      return await this.saveStatus(user, status);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === "invalid_receipt") return this.saveStatus(user, { isActive: false });
      // A store outage neither ends a paid period early nor extends it.
      if (isRenewalDue(user)) throw error;
      return user;
    }
  }

  /** Changes no row if the user was deleted or sent another receipt during the store call. */
  private async saveStatus(user: User, status: Partial<SubscriptionStatus>): Promise<User> {
    await this.database
      .updateTable("users")
      .set({ ...status, verifiedAt: new Date() })
      .where("id", "=", user.id)
      .where("receipt", "=", user.receipt)
      .execute();
    return { ...user, ...status };
  }
}
