import type { DatabaseTransaction } from "../database/tables";

/** Serializes one user's job creation, cancellation and deletion. Call it before `lockQuota`. */
export function lockUser(transaction: DatabaseTransaction, userId: string) {
  return transaction
    .selectFrom("users")
    .select("subscriptionId")
    .where("id", "=", userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
