import { DEV_MODERATOR_TOKEN } from "@filbert/dev/backend/moderator-token";
import { createProUser, TestUser } from "@filbert/dev/backend/test-user";
import { reportPageSchema, reportSchema } from "@filbert/protocol/reports";
import { beforeEach, expect, it } from "vitest";

import { hashModeratorToken } from "../http/authentication";
import { describeContract } from "../testing/contract";
import { readBytes, readError } from "../testing/responses";

describeContract((server) => {
  let user, moderator, job;
  beforeEach(async () => {
    user = await createProUser(server.url);
    moderator = new TestUser(server.url, DEV_MODERATOR_TOKEN);
    job = await user.runJob({ mode: "reference", prompt: "a heron" });
  });

  function sendReport(overrides, sender = user) {
    return sender.sendRequest("POST", "/reports", { jobId: job.id, reason: "other", ...overrides });
  }

  async function createReport(overrides, sender) {
    return reportSchema.parse(await (await sendReport(overrides, sender)).json());
  }

  async function listReports(query = "") {
    const response = await moderator.sendRequest("GET", `/moderation/reports?${query}`);
    const page = reportPageSchema.parse(await response.json());
    return { ...page, ids: page.reports.map(({ id }) => id) };
  }

  it("lists a report with its job, reason, note and prompt", async () => {
    const note = 'It\'s "wrong"; 狐 <b>';

    await createReport({ note });

    const { reports } = await listReports();
    expect(reports[0]).toMatchObject({ jobId: job.id, reason: "other", note, prompt: "a heron" });
  });

  it("does not show the reporter's ID to moderators", async () => {
    await createReport();

    const response = await moderator.sendRequest("GET", "/moderation/reports");

    expect(await response.text()).not.toContain(user.id);
  });

  it("accepts a note of 500 characters", async () => {
    expect((await sendReport({ note: "a".repeat(500) })).status).toBe(201);
  });

  it("refuses a note of 501 characters", async () => {
    expect(await readError(await sendReport({ note: "a".repeat(501) }))).toBe("400 note_too_long");
  });

  it("refuses an unknown reason", async () => {
    expect(await readError(await sendReport({ reason: "ugly" }))).toBe("400 invalid_request");
  });

  it("lists a report from another device with the job's prompt and image", async () => {
    await sendReport({}, new TestUser(server.url));

    const { reports } = await listReports();

    expect(reports[0]).toMatchObject({
      jobId: job.id,
      prompt: "a heron",
      imageUrl: expect.any(String),
    });
  });

  it("lists a report of a deleted job without a prompt or an image", async () => {
    await user.sendRequest("DELETE", "/me");
    await sendReport({}, new TestUser(server.url));

    const { reports } = await listReports();

    expect(reports[0]).toMatchObject({ jobId: job.id, prompt: null, imageUrl: null });
  });

  it("removes a deleted user's prompt and image from another user's report", async () => {
    await sendReport({}, new TestUser(server.url));
    await user.sendRequest("DELETE", "/me");

    const { reports } = await listReports();

    expect(reports[0]).toMatchObject({ jobId: job.id, prompt: null, imageUrl: null });
  });

  it("deletes the reports of a user who never subscribed", async () => {
    const reporter = new TestUser(server.url);
    const { id } = await createReport({}, reporter);

    await reporter.sendRequest("DELETE", "/me");

    expect((await listReports()).ids).not.toContain(id);
  });

  it("accepts a report after the subscription has expired", async () => {
    await user.sendReceipt({ periodEnd: "2020-01-01T00:00:00.000Z" });

    expect((await sendReport()).status).toBe(201);
  });

  it("serves the reported image to moderators", async () => {
    const expectedImage = await readBytes(await user.sendRequest("GET", job.resultUrl));
    await createReport();
    const { reports } = await listReports();

    const image = await readBytes(await moderator.sendRequest("GET", reports[0].imageUrl));

    expect(image.equals(expectedImage)).toBe(true);
  });

  it("continues a page from its cursor although a new report has arrived", async () => {
    const [first, second, third] = [
      await createReport(),
      await createReport(),
      await createReport(),
    ];
    const firstPage = await listReports("limit=2");
    await createReport();

    const secondPage = await listReports(`limit=1&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.ids, ...secondPage.ids]).toEqual([third.id, second.id, first.id]);
  });

  it("gives the last page no cursor", async () => {
    await createReport();
    const { ids } = await listReports();

    expect((await listReports(`limit=${ids.length}`)).nextCursor).toBeNull();
  });

  it("moves a resolved report from the open list to the resolved list", async () => {
    const { id } = await createReport();

    await moderator.sendRequest("POST", `/moderation/reports/${id}/resolve`);

    expect((await listReports()).ids).not.toContain(id);
    expect((await listReports("status=resolved")).ids).toContain(id);
  });

  it("does not serve the image of a resolved report", async () => {
    const { id } = await createReport();

    await moderator.sendRequest("POST", `/moderation/reports/${id}/resolve`);

    const response = await moderator.sendRequest("GET", `/moderation/reports/${id}/image`);
    expect(await readError(response)).toBe("404 not_found");
  });

  it("deletes a user's reports with the user", async () => {
    const { id } = await createReport();

    await user.sendRequest("DELETE", "/me");

    expect((await listReports()).ids).not.toContain(id);
  });

  it.each([
    ["GET", "/moderation/reports"],
    ["GET", "/moderation/reports/1/image"],
    ["POST", "/moderation/reports/1/resolve"],
  ])("refuses %s %s with an artist's bearer ID", async (method, path) => {
    expect(await readError(await user.sendRequest(method, path))).toBe("401 unauthorized");
  });

  it("does not accept the configured hash as a moderator token", async () => {
    const client = new TestUser(server.url, hashModeratorToken(DEV_MODERATOR_TOKEN));

    expect(await readError(await client.sendRequest("GET", "/moderation/reports"))).toBe(
      "401 unauthorized",
    );
  });
});
