import { createTemporaryDatabase } from "@filbert/dev/backend/temporary-database";
import { createProUser, TestUser } from "@filbert/dev/backend/test-user";
import { expect, it, onTestFinished } from "vitest";

import { createTestPng } from "./testing/images";
import { startRecordingServer } from "./testing/recording-server";
import { readError } from "./testing/responses";
import { POLL_OPTIONS, setUpServerFixture } from "./testing/test-server";

const fixture = setUpServerFixture();

/** Starts a process whose worker is waiting for the image model, which never answers by itself. */
async function startRunningJob() {
  const imageModel = await startRecordingServer(() => {});
  const server = await fixture.startProcess({ IMAGE_MODEL_URL: imageModel.url });
  const user = await createProUser(server.url);
  const job = await user.createJob({ mode: "colorize", image: await createTestPng() });
  await expect.poll(() => imageModel.requests.length, POLL_OPTIONS).toBe(1);
  return { server, userId: user.id, job, modelResponse: imageModel.requests[0].res };
}

it("completes exactly 80 of 200 concurrent requests across two processes", async () => {
  const servers = await Promise.all([fixture.startProcess(), fixture.startProcess()]);
  // Several devices share the subscription, so that only the subscription's lock orders them.
  const devices = await Promise.all(
    Array.from({ length: 20 }, (_, index) => createProUser(servers[index % 2].url, "shared")),
  );

  const submissions = await Promise.all(
    Array.from({ length: 200 }, async (_, index) => {
      const device = devices[index % devices.length];
      const { id, error } = await (await device.sendJob()).json();
      return { device, id, error };
    }),
  );
  // Polling 80 jobs at once would take more processor time than running them.
  const outcomes = [];
  for (const { device, id, error } of submissions) {
    outcomes.push(error?.code ?? (await device.waitForJob(id)).status);
  }

  expect(outcomes.filter((outcome) => outcome === "done")).toHaveLength(80);
  expect(outcomes.filter((outcome) => outcome === "quota_exceeded")).toHaveLength(120);
  expect(await devices[0].getUsedCount()).toBe(80);
});

it("exits with the name of an invalid setting", async () => {
  await expect(fixture.startProcess({ HMAC_SECRET: "" })).rejects.toThrow(
    /code 1:.*HMAC_SECRET: is required/s,
  );
});

it("finishes a running job before it exits on SIGTERM", async () => {
  const { server, job, modelResponse } = await startRunningJob();

  const exitCode = server.close("SIGTERM");
  await expect.poll(server.getOutput, POLL_OPTIONS).toContain("shutting down");
  modelResponse.json({ data: [{ b64_json: (await createTestPng()).toString("base64") }] });

  expect(await exitCode).toBe(0);
  expect(await fixture.countJobRows("results", job.id)).toBe(1);
});

it("fails a job after 80 s without a charge when its worker has died", async () => {
  const { server, userId, job } = await startRunningJob();
  await server.close("SIGKILL");
  const user = new TestUser(await fixture.startServer(), userId);

  await fixture.setRowAge("assist_jobs", "80 seconds");

  expect((await user.getJob(job.id)).status).toBe("failed");
  expect(await user.getUsedCount()).toBe(0);
});

it("logs no bearer ID, receipt or prompt, even when a provider echoes the prompt", async () => {
  const server = await fixture.startProcess({ LOG_LEVEL: "debug" });
  const user = await createProUser(server.url);
  fixture.outcome = "failed";

  await user.runJob({ mode: "reference", prompt: "confidential" });
  await user.sendRequest("PUT", "/me/entitlement", {
    store: "google",
    purchaseToken: "confidential",
  });
  await user.sendRequest("GET", `/unknown/${user.id}`);
  await server.close();

  expect(server.getOutput()).toContain("image model returned HTTP 500");
  expect(server.getOutput()).not.toMatch(
    new RegExp(`confidential|${user.id}|${user.subscriptionId}`),
  );
});

it("reports health while the database is reachable", async () => {
  const response = await fetch(`${await fixture.startServer()}/health`);

  expect([response.status, await response.json()]).toEqual([200, { status: "ok" }]);
});

it("keeps answering, with errors, after the database is lost", async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  const server = await fixture.startProcess({ DATABASE_URL: database.url });
  const user = await createProUser(server.url);

  await database.drop();

  expect((await fetch(`${server.url}/health`)).status).toBe(503);
  expect(await readError(await user.sendRequest("DELETE", "/me"))).toBe("500 internal_error");
});
