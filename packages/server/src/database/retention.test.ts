import { createProUser } from "@filbert/dev/backend/test-user";
import { PgBoss } from "pg-boss";
import { beforeEach, expect, it, onTestFinished } from "vitest";

import { failTimedOutJobs } from "../jobs/job-transitions";
import { createLogger } from "../logger";
import { readError } from "../testing/responses";
import { POLL_OPTIONS, setUpServerFixture } from "../testing/test-server";
import { connectDatabase } from "./connection";
import { deleteExpiredData } from "./retention";

const fixture = setUpServerFixture();
let database, user, job;

beforeEach(async () => {
  user = await createProUser(await fixture.startServer());
  job = await user.runJob();
  ({ database } = connectDatabase(fixture.database.url, createLogger("silent")));
  return () => database.destroy();
});

function sendReport() {
  return user.sendRequest("POST", "/reports", { jobId: job.id, reason: "other" });
}

it.each([
  ["23 hours 59 minutes", 1],
  ["24 hours", 0],
])("keeps a result aged %s in %i rows", async (age, expectedCount) => {
  await fixture.setRowAge("results", age);

  await deleteExpiredData(database);

  expect(await fixture.countJobRows("results", job.id)).toBe(expectedCount);
});

it("does not serve an expired result that awaits cleanup", async () => {
  await fixture.setRowAge("results", "24 hours");

  expect(await readError(await user.sendRequest("GET", job.resultUrl))).toBe("410 result_expired");
});

it.each([
  ["29 days", 1],
  ["30 days", 0],
])("keeps a reported result aged %s in %i rows", async (age, expectedCount) => {
  await sendReport();
  await fixture.setRowAge("results", age);

  await deleteExpiredData(database);

  expect(await fixture.countJobRows("results", job.id)).toBe(expectedCount);
});

it("does not serve the artist a result that is kept only for its report", async () => {
  await sendReport();
  await fixture.setRowAge("results", "24 hours");

  expect(await readError(await user.sendRequest("GET", job.resultUrl))).toBe("410 result_expired");
});

it("deletes an expired result once its report is resolved", async () => {
  await sendReport();
  await fixture.setRowAge("results", "24 hours");
  await fixture.setRowAge("reports", "1 second", "resolved_at");

  await deleteExpiredData(database);

  expect(await fixture.countJobRows("results", job.id)).toBe(0);
});

it.each([
  ["60 seconds", 1],
  ["80 seconds", 0],
])("keeps the upload of a job abandoned for %s in %i rows", async (age, expectedCount) => {
  await database
    .updateTable("assistJobs")
    .set({ status: "pending" })
    .where("id", "=", job.id)
    .execute();
  await database
    .insertInto("uploads")
    .values({ jobId: job.id, image: Buffer.from("png") })
    .execute();
  await fixture.setRowAge("assist_jobs", age);

  await failTimedOutJobs(database);

  expect(await fixture.countJobRows("uploads", job.id)).toBe(expectedCount);
});

it("deletes expired data from a queue that is scheduled every minute", async () => {
  const boss = await new PgBoss(fixture.database.url).start();
  onTestFinished(() => boss.stop());
  const [schedule] = await boss.getSchedules();
  await fixture.setRowAge("results", "24 hours");

  await boss.send(schedule.name);

  expect(schedule.cron).toBe("* * * * *");
  await expect.poll(() => fixture.countJobRows("results", job.id), POLL_OPTIONS).toBe(0);
});
