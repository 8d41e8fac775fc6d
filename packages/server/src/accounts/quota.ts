import { sql } from "kysely";

import type { Database, DatabaseTransaction } from "../database/tables";
import { getPeriodIndex } from "./quota-period";

/** A subscription's usage in its current period. */
interface Quota {
  readonly subscriptionId: string;
  readonly firstPeriodStart: Date;
  readonly periodIndex: number;
  readonly usedCount: number;
}

export async function getQuota(database: Database, subscriptionId: string): Promise<Quota> {
  const row = await database
    .selectFrom("subscriptions")
    .select([
      "firstPeriodStart",
      "periodIndex",
      "usedCount",
      sql<Date>`statement_timestamp()`.as("now"),
    ])
    .where("id", "=", subscriptionId)
    .executeTakeFirstOrThrow();
  const periodIndex = getPeriodIndex(row.firstPeriodStart, row.now);
  const usedCount = periodIndex === row.periodIndex ? row.usedCount : 0;
  return { subscriptionId, firstPeriodStart: row.firstPeriodStart, periodIndex, usedCount };
}

/** Serializes the reservations, charges and refunds of one subscription across processes. */
export async function lockQuota(
  transaction: DatabaseTransaction,
  subscriptionId: string,
): Promise<Quota> {
  await transaction
    .selectFrom("subscriptions")
    .select("id")
    .where("id", "=", subscriptionId)
    .forNoKeyUpdate()
    .execute();
  return getQuota(transaction, subscriptionId);
}

/** `quota` must come from `lockQuota` in the same transaction. */
export async function setUsedCount(
  transaction: DatabaseTransaction,
  quota: Quota,
  usedCount: number,
): Promise<void> {
  await transaction
    .updateTable("subscriptions")
    .set({ periodIndex: quota.periodIndex, usedCount })
    .where("id", "=", quota.subscriptionId)
    .execute();
}
