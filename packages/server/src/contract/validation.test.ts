import { createProUser, TestUser } from "@filbert/dev/backend/test-user";
import sharp from "sharp";
import { beforeAll, expect, it } from "vitest";

import { describeContract } from "../testing/contract";
import { createTestPng } from "../testing/images";
import { readError } from "../testing/responses";

const EIGHT_MEBIBYTES = 8 * 1024 * 1024;
const png = await createTestPng();
const jpeg = await sharp(png).jpeg().toBuffer();
const largestPng = await createTestPng(2048, 2048);
const widePng = await createTestPng(2049, 2);
const tallPng = await createTestPng(2, 2049);

describeContract((server) => {
  let user;
  beforeAll(async () => {
    user = await createProUser(server.url);
  });

  it.each([
    ["GET", "/me/entitlement"],
    ["PUT", "/me/entitlement"],
    ["DELETE", "/me"],
    ["POST", "/assist/jobs"],
    ["GET", "/assist/jobs/1"],
    ["GET", "/assist/jobs/1/result"],
    ["DELETE", "/assist/requests/1"],
    ["POST", "/reports"],
  ])("refuses %s %s when the bearer token is not a UUID", async (method, path) => {
    const response = await new TestUser(server.url, "not-a-uuid").sendRequest(method, path);

    expect(await readError(response)).toBe("401 unauthorized");
  });

  it.each([
    ["a JPEG", jpeg, "415 invalid_image"],
    ["an SVG", Buffer.from('<svg width="64" height="64"></svg>'), "415 invalid_image"],
    ["an empty file", Buffer.alloc(0), "415 invalid_image"],
    ["a truncated PNG", largestPng.subarray(0, largestPng.length / 2), "415 invalid_image"],
    ["a PNG 2049 px wide", widePng, "413 image_too_large"],
    ["the header alone of a PNG 2049 px tall", tallPng.subarray(0, 24), "413 image_too_large"],
    ["a PNG one byte over 8 MiB", Buffer.concat([png], EIGHT_MEBIBYTES + 1), "413 image_too_large"],
  ])("refuses %s as the upload", async (_name, image, expectedError) => {
    expect(await readError(await user.sendJob({ mode: "colorize", image }))).toBe(expectedError);
  });

  it("accepts a PNG of 2048×2048 px and 8 MiB", async () => {
    const image = Buffer.concat([largestPng], EIGHT_MEBIBYTES);

    expect((await user.runJob({ mode: "colorize", image })).status).toBe("done");
  });

  it("answers a large upload from a free user with a typed error", async () => {
    const image = Buffer.concat([png], EIGHT_MEBIBYTES);

    const response = await new TestUser(server.url).sendJob({ mode: "colorize", image });

    expect(await readError(response)).toBe("403 subscription_required");
  });

  it.each([1001, 100_000])("refuses a prompt of %i characters", async (length) => {
    const response = await user.sendJob({ mode: "reference", prompt: "a".repeat(length) });

    expect(await readError(response)).toBe("400 prompt_too_long");
  });

  it.each([
    ["1,000 multibyte characters", "狐".repeat(1000)],
    ["1,000 characters with line breaks", `${"a\n".repeat(499)}aa`],
    ["a NUL character", "a\0b"],
  ])("accepts a prompt with %s", async (_name, prompt) => {
    expect((await user.runJob({ mode: "reference", prompt })).status).toBe("done");
  });

  it.each([
    ["an unknown mode", { mode: "upscale" }],
    ["a blank reference prompt", { mode: "reference", prompt: " \n " }],
    ["an aspect ratio of 0", { mode: "reference", prompt: "a fox", aspectRatio: "0" }],
    ["an image in reference mode", { mode: "reference", prompt: "a fox", image: png }],
    ["an unknown preset", { mode: "style", preset: "cubism", image: png }],
    ["no image in colorize mode", { mode: "colorize" }],
    ["the image in another field", { mode: "colorize", file: png }],
  ])("refuses a job with %s", async (_name, fields) => {
    expect(await readError(await user.sendJob(fields))).toBe("400 invalid_request");
  });

  it("refuses a job with an empty Idempotency-Key", async () => {
    expect(await readError(await user.sendJob(undefined, ""))).toBe("400 invalid_request");
  });

  it.each([
    ["/reports", "application/json"],
    ["/reports", "text/plain"],
    ["/assist/jobs", "multipart/form-data"],
    ["/assist/jobs", "multipart/form-data; boundary=x"],
  ])("refuses a malformed body for %s sent as %s", async (path, contentType) => {
    const headers = {
      Authorization: `Bearer ${user.id}`,
      "Content-Type": contentType,
      "Idempotency-Key": "key",
    };

    const response = await fetch(server.url + path, { method: "POST", headers, body: "{" });

    expect(await readError(response)).toBe("400 invalid_request");
  });

  it.each([
    ["/assist/jobs/not-a-uuid", "404 not_found"],
    ["/assist/jobs/%E0", "400 invalid_request"],
    ["/unknown", "404 not_found"],
  ])("answers GET %s with %s", async (path, expectedError) => {
    expect(await readError(await user.sendRequest("GET", path))).toBe(expectedError);
  });
});
