import { JOB_TIMEOUT_MS } from "@filbert/protocol/limits";
import { type RawBuilder, sql } from "kysely";

import type { Database } from "./tables";

/** Uses the database's clock, which all processes share. Unlike now(), it advances in a transaction. */
function createCutoff(interval: string): RawBuilder<Date> {
  return sql`statement_timestamp() - ${sql.lit(interval)}::interval`;
}

export const JOB_TIMEOUT_CUTOFF = createCutoff(`${JOB_TIMEOUT_MS} milliseconds`);
export const RESULT_CUTOFF = createCutoff("24 hours");
const CANCELED_REQUEST_CUTOFF = createCutoff("24 hours");
const REPORTED_RESULT_CUTOFF = createCutoff("30 days");

/** A result with an open report is kept longer, for moderators only. */
async function deleteExpiredResults(database: Database): Promise<void> {
  const reportedJobIds = database
    .selectFrom("reports")
    .select("jobId")
    .where("resolvedAt", "is", null);
  await database
    .deleteFrom("results")
    .where("createdAt", "<=", RESULT_CUTOFF)
    .where("jobId", "not in", reportedJobIds)
    .execute();
  await database.deleteFrom("results").where("createdAt", "<=", REPORTED_RESULT_CUTOFF).execute();
}

export async function deleteExpiredData(database: Database): Promise<void> {
  await deleteExpiredResults(database);
  await database
    .deleteFrom("canceledRequests")
    .where("createdAt", "<=", CANCELED_REQUEST_CUTOFF)
    .execute();
  await database.deleteFrom("rateLimits").where("expire", "<", Date.now()).execute();
}
