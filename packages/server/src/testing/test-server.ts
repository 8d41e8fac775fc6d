import { startLoopbackServer } from "@filbert/dev/backend/loopback-server";
import { startFakeProviders } from "@filbert/dev/backend/providers/fake-providers";
import { startServerProcess } from "@filbert/dev/backend/server-process";
import { createTemporaryDatabase } from "@filbert/dev/backend/temporary-database";
import { beforeAll, beforeEach, onTestFinished } from "vitest";

import { parseConfig } from "../config";
import { createLogger } from "../logger";
import { startBackend } from "../start-backend";

/** For `expect.poll`, whose default timeout of 1 s is too short on a loaded machine. */
export const POLL_OPTIONS = { timeout: 20_000 };

/** Gives a test file a database and fake providers. Each test starts the servers that it needs. */
export function setUpServerFixture() {
  let providers;

  function createEnvironment(overrides) {
    return {
      ...providers.environment,
      DATABASE_URL: fixture.database.url,
      IMAGE_LONG_SIDE_PX: "256",
      ...overrides,
    };
  }

  /** Releases pending jobs first, because shutdown waits for them. */
  function closeAfterTest(server) {
    onTestFinished(async () => {
      fixture.outcome = "failed";
      await server.close();
    });
    return server;
  }

  const fixture = {
    database: undefined,
    /** How the fake models treat every job. */
    outcome: "done",
    async startServer(overrides) {
      const config = parseConfig(createEnvironment(overrides));
      const backend = closeAfterTest(await startBackend(config, createLogger("silent")));
      return closeAfterTest(await startLoopbackServer(backend.app)).url;
    },
    async startProcess(overrides) {
      return closeAfterTest(await startServerProcess(createEnvironment(overrides)));
    },
    async countJobRows(table, jobId) {
      return (await fixture.database.runQuery(`select 1 from ${table} where job_id = $1`, [jobId]))
        .length;
    },
    /** Sets the age of every row of `table`, which stands in for waiting. */
    setRowAge(table, interval, column = "created_at") {
      return fixture.database.runQuery(`update ${table} set ${column} = now() - $1::interval`, [
        interval,
      ]);
    },
  };

  beforeAll(async () => {
    fixture.database = await createTemporaryDatabase();
    providers = await startFakeProviders(async () => fixture.outcome);
    return async () => {
      await providers.close();
      await fixture.database.drop();
    };
  });
  beforeEach(() => {
    fixture.outcome = "done";
  });
  return fixture;
}
