import { createProUser, TestUser } from "@filbert/dev/backend/test-user";
import { describe, expect, it } from "vitest";

import { createTestPng } from "../testing/images";
import { startRecordingServer } from "../testing/recording-server";
import { readError } from "../testing/responses";
import { setUpServerFixture } from "../testing/test-server";

const fixture = setUpServerFixture();

/** Searches every table of every schema, including the queue's. */
async function findTablesContaining(text) {
  const rows = await fixture.database.runQuery(
    `select relname from pg_stat_user_tables
     where strpos(table_to_xml(relid, true, false, '')::text, $1) > 0 order by relname`,
    [text],
  );
  return rows.map(({ relname }) => relname);
}

describe("DELETE /me", () => {
  it("leaves no row that holds the user's ID, receipt or prompt", async () => {
    const user = await createProUser(await fixture.startServer());
    const job = await user.runJob({ mode: "reference", prompt: "confidential" });
    await user.sendRequest("POST", "/reports", { jobId: job.id, reason: "other" });
    await user.cancelRequest("key");
    fixture.outcome = "pending";
    await user.createJob({ mode: "colorize", image: await createTestPng() });
    expect(await findTablesContaining(user.id)).toEqual([
      "assist_jobs",
      "canceled_requests",
      "reports",
      "users",
    ]);

    await user.sendRequest("DELETE", "/me");

    expect(await findTablesContaining(user.id)).toEqual([]);
    expect(await findTablesContaining(user.subscriptionId)).toEqual([]);
    expect(await findTablesContaining("confidential")).toEqual([]);
  });

  it("leaves no row and fails no request when it races with the user's job requests", async () => {
    const user = await createProUser(await fixture.startServer());
    await user.runJob(undefined, "key");

    const responses = await Promise.all(
      Array.from({ length: 10 }).flatMap(() => [
        user.sendJob(),
        user.cancelRequest("key"),
        user.sendRequest("DELETE", "/me"),
      ]),
    );

    expect(responses.map(({ status }) => status)).not.toContain(500);
    expect(await findTablesContaining(user.id)).toEqual([]);
  });
});

describe("the quota period", () => {
  it("starts the count again in the next month", async () => {
    const user = await createProUser(await fixture.startServer());
    await fixture.database.runQuery("update subscriptions set used_count = 80");
    await fixture.setRowAge("subscriptions", "32 days", "first_period_start");

    await user.runJob();

    expect(await user.getUsedCount()).toBe(1);
  });

  it("reports the current period's start and reset date", async () => {
    const user = await createProUser(await fixture.startServer());
    await fixture.database.runQuery("update subscriptions set first_period_start = '2020-01-01Z'");
    const [year, month] = [new Date().getUTCFullYear(), new Date().getUTCMonth()];

    expect(await user.getEntitlement()).toMatchObject({
      assistPeriodStart: new Date(Date.UTC(year, month, 1)).toISOString(),
      assistResetsAt: new Date(Date.UTC(year, month + 1, 1)).toISOString(),
    });
  });

  it("does not refund an earlier period's image to the current period", async () => {
    const user = await createProUser(await fixture.startServer());
    await user.runJob(undefined, "earlier");
    await fixture.setRowAge("subscriptions", "32 days", "first_period_start");
    await user.runJob();

    await user.cancelRequest("earlier");

    expect(await user.getUsedCount()).toBe(1);
  });
});

describe("verification with the store", () => {
  /** The test changes the store's answer through the returned `store`. */
  async function createSubscriber() {
    const store = { httpStatus: 200, state: "ACTIVE" };
    const { url, requests } = await startRecordingServer((response) =>
      response.status(store.httpStatus).json({
        subscriptionState: `SUBSCRIPTION_STATE_${store.state}`,
        lineItems: [{ productId: "filbert.pro.monthly", expiryTime: "2100-01-01T00:00:00Z" }],
      }),
    );
    const user = await createProUser(await fixture.startServer({ GOOGLE_PLAY_API_URL: url }));
    return { user, store, requests };
  }

  it("reuses a recent status", async () => {
    const { user, requests } = await createSubscriber();

    await user.runJob();

    expect(requests).toHaveLength(1);
  });

  it("finds a renewal without a new receipt", async () => {
    const { user } = await createSubscriber();

    await fixture.setRowAge("users", "1 minute", "period_end");

    expect(await user.getEntitlement()).toMatchObject({
      tier: "pro",
      periodEnd: "2100-01-01T00:00:00.000Z",
    });
  });

  it("stores a refreshed status", async () => {
    const { user, requests } = await createSubscriber();
    await fixture.setRowAge("users", "61 minutes", "verified_at");

    await user.getEntitlement();
    await user.getEntitlement();

    expect(requests).toHaveLength(2);
  });

  it.each([{ state: "EXPIRED" }, { httpStatus: 410 }])(
    "refuses jobs an hour after the store's answer changes to %j",
    async (answer) => {
      const { user, store } = await createSubscriber();
      Object.assign(store, answer);

      await fixture.setRowAge("users", "61 minutes", "verified_at");

      expect(await readError(await user.sendJob())).toBe("403 subscription_required");
    },
  );

  it("keeps a paid period active during a store outage", async () => {
    const { user, store } = await createSubscriber();
    store.httpStatus = 503;

    await fixture.setRowAge("users", "61 minutes", "verified_at");

    expect((await user.sendJob()).status).toBe(202);
  });

  it("reports the outage when a renewal cannot be checked", async () => {
    const { user, store } = await createSubscriber();
    store.httpStatus = 503;

    await fixture.setRowAge("users", "1 minute", "period_end");

    expect(await readError(await user.sendJob())).toBe("503 store_unavailable");
  });

  it("reports a store without credentials as unavailable", async () => {
    const user = new TestUser(await fixture.startServer());

    const response = await user.sendRequest("PUT", "/me/entitlement", {
      store: "apple",
      signedTransaction: "a.b.c",
    });

    expect(await readError(response)).toBe("503 store_unavailable");
  });
});
