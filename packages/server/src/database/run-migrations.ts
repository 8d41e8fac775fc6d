import { Migrator } from "kysely/migration";

import { createTables } from "./migrations/001-create-tables";
import type { Database } from "./tables";

/** Applied in name order. A released migration is never edited; a change is a new entry. */
const MIGRATIONS = { "001-create-tables": createTables };

/** Kysely holds an advisory lock while it migrates, so processes can start concurrently. */
export async function runMigrations(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
