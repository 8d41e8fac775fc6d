import { createProUser, TestUser } from "@filbert/dev/backend/test-user";
import { beforeEach, expect, it } from "vitest";

import { readError } from "./testing/responses";
import { setUpServerFixture } from "./testing/test-server";

const fixture = setUpServerFixture();

beforeEach(async () => {
  await fixture.database.runQuery("drop schema public cascade; create schema public");
});

function sendWrite(url) {
  return new TestUser(url).sendRequest("DELETE", "/me");
}

function sendForwardedRead(url, address) {
  return fetch(`${url}/health`, { headers: { "X-Forwarded-For": address } });
}

it("counts the writes of one address across servers and bearer IDs", async () => {
  const settings = { ADDRESS_WRITES_PER_MINUTE: "1" };
  await sendWrite(await fixture.startServer(settings));

  const response = await sendWrite(await fixture.startServer(settings));

  expect(await readError(response)).toBe("429 rate_limited");
  expect(Number(response.headers.get("Retry-After"))).toBeGreaterThan(0);
});

it.each([
  ["ignores X-Forwarded-For without a trusted proxy", "0", 429],
  ["limits each forwarded address separately behind a trusted proxy", "1", 200],
])("%s", async (_name, proxyCount, expectedStatus) => {
  const url = await fixture.startServer({
    ADDRESS_READS_PER_MINUTE: "1",
    TRUSTED_PROXY_COUNT: proxyCount,
  });
  await sendForwardedRead(url, "192.0.2.1");

  expect((await sendForwardedRead(url, "192.0.2.2")).status).toBe(expectedStatus);
});

it("counts the addresses of one IPv6 /64 network together", async () => {
  const url = await fixture.startServer({
    ADDRESS_READS_PER_MINUTE: "1",
    TRUSTED_PROXY_COUNT: "1",
  });
  await sendForwardedRead(url, "2001:db8::1");

  expect((await sendForwardedRead(url, "2001:db8::2")).status).toBe(429);
});

it("does not count a HEAD request as a write", async () => {
  const url = await fixture.startServer({ ADDRESS_WRITES_PER_MINUTE: "1" });
  await sendWrite(url);

  expect((await fetch(`${url}/health`, { method: "HEAD" })).status).toBe(200);
});

it("counts the uncharged jobs of one subscription across its devices", async () => {
  const url = await fixture.startServer({ SUBSCRIPTION_JOBS_PER_HOUR: "1" });
  const firstDevice = await createProUser(url);
  const secondDevice = await createProUser(url, firstDevice.subscriptionId);
  fixture.outcome = "blocked";
  await firstDevice.runJob();

  expect(await readError(await secondDevice.sendJob())).toBe("429 rate_limited");
});

it("does not limit one subscription for the jobs of another", async () => {
  const url = await fixture.startServer({ SUBSCRIPTION_JOBS_PER_HOUR: "1" });
  await (await createProUser(url)).runJob();

  expect((await (await createProUser(url)).sendJob()).status).toBe(202);
});

it("counts the reports of one address across bearer IDs", async () => {
  const url = await fixture.startServer({ ADDRESS_REPORTS_PER_HOUR: "1" });
  const report = { jobId: crypto.randomUUID(), reason: "other" };
  await new TestUser(url).sendRequest("POST", "/reports", report);

  const response = await new TestUser(url).sendRequest("POST", "/reports", report);

  expect(await readError(response)).toBe("429 rate_limited");
});
