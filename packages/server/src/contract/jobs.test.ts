import { createProUser } from "@filbert/dev/backend/test-user";
import sharp from "sharp";
import { beforeEach, expect, it } from "vitest";

import { describeContract, setControls } from "../testing/contract";
import { createTestPng, readPixel } from "../testing/images";
import { readBytes, readError } from "../testing/responses";

const REFERENCE = { mode: "reference", prompt: "a heron" };
const image = await createTestPng(1080, 1920);

describeContract((server) => {
  let user;
  beforeEach(async () => {
    user = await createProUser(server.url);
  });

  it("accepts a job as pending", async () => {
    const response = await user.sendJob(REFERENCE);

    expect(response.status).toBe(202);
    expect(await response.json()).toMatchObject({ mode: "reference", status: "pending" });
  });

  it.each([
    { ...REFERENCE, aspectRatio: "0.5625" },
    { mode: "style", preset: "watercolor", image },
    { mode: "colorize", image },
  ])("returns a PNG with the canvas's aspect ratio in $mode mode", async (fields) => {
    const job = await user.runJob(fields);

    const result = await readBytes(await user.sendRequest("GET", job.resultUrl));

    expect(await sharp(result).metadata()).toMatchObject({
      format: "png",
      width: 576,
      height: 1024,
    });
  });

  it("derives the result from the upload", async () => {
    const job = await user.runJob({ mode: "colorize", image });

    const result = await readBytes(await user.sendRequest("GET", job.resultUrl));

    expect((await readPixel(result, 284, 508))[0]).toBe(0);
    expect((await readPixel(result, 292, 516))[0]).toBeGreaterThan(50);
  });

  it("charges nothing while a job is pending", async () => {
    await setControls(user, { outcome: "pending" });

    const job = await user.createJob();

    expect(await user.getJob(job.id)).toEqual(job);
    expect(await user.getUsedCount()).toBe(0);
  });

  it.each([
    ["done", 1],
    ["blocked", 0],
    ["failed", 0],
  ])("charges a %s job %i images", async (outcome, expectedCount) => {
    await setControls(user, { outcome: "pending" });
    const job = await user.createJob();

    await setControls(user, { outcome });

    expect((await user.waitForJob(job.id)).status).toBe(outcome);
    expect(await user.getUsedCount()).toBe(expectedCount);
  });

  it("generates the 80th image and refuses the 81st", async () => {
    await setControls(user, { assistUsed: 79 });

    await user.runJob({ mode: "colorize", image });

    expect(await user.getUsedCount()).toBe(80);
    expect(await readError(await user.sendJob())).toBe("403 quota_exceeded");
  });

  it("reserves an image for a pending job", async () => {
    await setControls(user, { assistUsed: 79, outcome: "pending" });
    await user.createJob();

    expect(await readError(await user.sendJob())).toBe("403 quota_exceeded");
  });

  it.each(["", "/result"])("answers 404 for another user's /assist/jobs/:id%s", async (suffix) => {
    const job = await user.runJob();
    const otherUser = await createProUser(server.url, user.subscriptionId);

    const response = await otherUser.sendRequest("GET", `/assist/jobs/${job.id}${suffix}`);

    expect(await readError(response)).toBe("404 not_found");
  });

  it("serves no result for a blocked job", async () => {
    await setControls(user, { outcome: "blocked" });
    const job = await user.runJob();

    const response = await user.sendRequest("GET", `/assist/jobs/${job.id}/result`);

    expect(await readError(response)).toBe("404 not_found");
  });

  it("creates one job for concurrent requests with one Idempotency-Key", async () => {
    const jobs = await Promise.all(
      Array.from({ length: 5 }, () => user.createJob(REFERENCE, "key")),
    );

    expect(new Set(jobs.map(({ id }) => id)).size).toBe(1);
  });

  it("answers a retry with the original job when that job used the last image", async () => {
    await setControls(user, { assistUsed: 79 });
    const job = await user.runJob(REFERENCE, "key");

    expect(await user.createJob(REFERENCE, "key")).toEqual(job);
  });

  it("refuses a different request with a used Idempotency-Key", async () => {
    await user.createJob(REFERENCE, "key");

    const response = await user.sendJob({ ...REFERENCE, prompt: "a crane" }, "key");

    expect(await readError(response)).toBe("422 idempotency_key_reused");
  });

  it("fails a pending job that is canceled", async () => {
    await setControls(user, { outcome: "pending" });
    const job = await user.createJob(REFERENCE, "key");

    await user.cancelRequest("key");

    expect((await user.getJob(job.id)).status).toBe("failed");
  });

  it("releases the reservation of a canceled job", async () => {
    await setControls(user, { assistUsed: 79, outcome: "pending" });
    await user.createJob(REFERENCE, "key");

    await user.cancelRequest("key");

    expect((await user.sendJob()).status).toBe(202);
  });

  it("refunds a result that was never downloaded exactly once", async () => {
    await setControls(user, { assistUsed: 5 });
    await user.runJob(REFERENCE, "key");

    await Promise.all([user.cancelRequest("key"), user.cancelRequest("key")]);

    expect(await user.getUsedCount()).toBe(5);
  });

  it("serves no result after a refund", async () => {
    const job = await user.runJob(REFERENCE, "key");

    await user.cancelRequest("key");

    expect(await readError(await user.sendRequest("GET", job.resultUrl))).toBe("404 not_found");
  });

  it("does not refund a downloaded result", async () => {
    const job = await user.runJob(REFERENCE, "key");
    await readBytes(await user.sendRequest("GET", job.resultUrl));

    await user.cancelRequest("key");

    expect(await user.getUsedCount()).toBe(1);
  });

  it("refuses a request that arrives after its cancellation", async () => {
    await user.cancelRequest("key");

    expect(await readError(await user.sendJob(REFERENCE, "key"))).toBe("409 request_canceled");
  });

  it("does not cancel another user's job with the same Idempotency-Key", async () => {
    const job = await user.runJob(REFERENCE, "key");
    const otherUser = await createProUser(server.url);

    await otherUser.cancelRequest("key");

    expect((await user.getJob(job.id)).status).toBe("done");
  });
});
