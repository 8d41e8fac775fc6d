import { sql } from "kysely";

import type { DatabaseTransaction } from "../database/tables";
import { computeHmac } from "../hmac";

/** Returns the id of the subscription that any of `storeIds` belongs to, and links all of them to it. */
export async function findOrCreateSubscription(
  transaction: DatabaseTransaction,
  hmacSecret: string,
  storeIds: readonly string[],
): Promise<string> {
  const keys = storeIds.map((storeId) => computeHmac(hmacSecret, storeId));
  // A new subscription has no row to lock yet. Sorting gives all transactions one lock order.
  for (const key of keys.toSorted()) {
    await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
  }
  const existing = await transaction
    .selectFrom("subscriptionKeys")
    .innerJoin("subscriptions", "subscriptions.id", "subscriptionKeys.subscriptionId")
    .select("id")
    .where("key", "in", keys)
    .orderBy("firstPeriodStart")
    .executeTakeFirst();
  const { id } =
    existing ??
    (await transaction
      .insertInto("subscriptions")
      .defaultValues()
      .returning("id")
      .executeTakeFirstOrThrow());
  await transaction
    .insertInto("subscriptionKeys")
    .values(keys.map((key) => ({ key, subscriptionId: id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return id;
}
