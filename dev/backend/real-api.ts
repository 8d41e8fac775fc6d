import { lockQuota, setUsedCount } from "@filbert/server/accounts/quota";
import { findOrCreateSubscription } from "@filbert/server/accounts/subscription-keys";
import { parseConfig } from "@filbert/server/config";
import { connectDatabase } from "@filbert/server/database/connection";
import type { Database, DatabaseTransaction } from "@filbert/server/database/tables";
import { startBackend } from "@filbert/server/start-backend";
import { sql } from "kysely";
import type { Logger } from "pino";

import type { AssistOutcome } from "./control-client";
import type { DevApi } from "./dev-api";
import { getOriginalPurchaseToken } from "./providers/fake-google-play";
import { startFakeProviders } from "./providers/fake-providers";

/** Outcomes are stored in PostgreSQL, because any dev backend on the database can run a job. */
async function createOutcomeTable(database: Database): Promise<void> {
  await sql`
    create table if not exists dev_outcomes (subscription_id uuid primary key, outcome text not null)
  `.execute(database);
}

async function getJobOutcome(database: Database, jobId: string): Promise<AssistOutcome> {
  const { rows } = await sql<{ outcome: AssistOutcome }>`
    select outcome from dev_outcomes join assist_jobs using (subscription_id) where id = ${jobId}
  `.execute(database);
  return rows[0]?.outcome ?? "done";
}

/** The real server on PostgreSQL, connected to the fake models and store. */
export async function startRealApi(databaseUrl: string, logger: Logger): Promise<DevApi> {
  const { database } = connectDatabase(databaseUrl, logger);
  await createOutcomeTable(database).catch((cause: unknown) => {
    throw new Error("PostgreSQL at DATABASE_URL is not usable. Start it, or unset DATABASE_URL.", {
      cause,
    });
  });
  const providers = await startFakeProviders((jobId) => getJobOutcome(database, jobId));
  // A pending job occupies a worker until it times out.
  const config = parseConfig({
    ...providers.environment,
    DATABASE_URL: databaseUrl,
    WORKER_COUNT: "16",
  });
  const backend = await startBackend(config, logger);

  function getSubscriptionRowId(transaction: DatabaseTransaction, subscriptionId: string) {
    const storeId = `google:${getOriginalPurchaseToken(subscriptionId)}`;
    return findOrCreateSubscription(transaction, config.HMAC_SECRET, [storeId]);
  }

  return {
    handler: backend.app,
    setOutcome: (subscriptionId, outcome) =>
      database.transaction().execute(async (transaction) => {
        const rowId = await getSubscriptionRowId(transaction, subscriptionId);
        await sql`
          insert into dev_outcomes values (${rowId}, ${outcome})
          on conflict (subscription_id) do update set outcome = excluded.outcome
        `.execute(transaction);
      }),
    setAssistUsed: (subscriptionId, assistUsed) =>
      database.transaction().execute(async (transaction) => {
        const rowId = await getSubscriptionRowId(transaction, subscriptionId);
        await setUsedCount(transaction, await lockQuota(transaction, rowId), assistUsed);
      }),
    async close() {
      // Closing the models first fails the pending jobs that the backend would wait for.
      await providers.close();
      await backend.close();
      await database.destroy();
    },
  };
}
