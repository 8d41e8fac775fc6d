import { CamelCasePlugin, Kysely, PostgresDialect, sql } from "kysely";
import { Pool } from "pg";
import type { Logger } from "pino";

import type { Database } from "./tables";

const CONNECTION_TIMEOUT_MS = 20_000;

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
): { database: Database; pool: Pool } {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection emits "error" on its client, and on the pool too if the client is idle.
  // Either event ends the process unless it has a listener.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ error }, "database connection lost"));
  });
  pool.on("error", () => logger.debug("idle database connection removed"));
  const database: Database = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
  return { database, pool };
}

export async function checkConnection(database: Database): Promise<boolean> {
  try {
    await sql`select 1`.execute(database);
    return true;
  } catch {
    return false;
  }
}
