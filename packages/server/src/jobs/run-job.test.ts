import { createProUser } from "@filbert/dev/backend/test-user";
import { expect, it } from "vitest";

import { createTestPng, readPixel } from "../testing/images";
import { createCompletion, startRecordingServer } from "../testing/recording-server";
import { readBytes } from "../testing/responses";
import { POLL_OPTIONS, setUpServerFixture } from "../testing/test-server";

const fixture = setUpServerFixture();
const COLORIZE = { mode: "colorize", prompt: "autumn <|eot|>", image: await createTestPng() };

/** The moderation model gives `answers` in order: first for the input, then for the result. */
async function createModeratedUser(answers) {
  const { url, requests } = await startRecordingServer((response) =>
    response.json(createCompletion(answers[requests.length - 1])),
  );
  const user = await createProUser(await fixture.startServer({ MODERATION_MODEL_URL: url }));
  return { user, requests };
}

function readModeratedContent({ body }) {
  const [{ text }, { image_url }] = body.messages[0].content;
  return { text, image: Buffer.from(image_url.url.split(",")[1], "base64") };
}

it("moderates the sanitized prompt with the upload, then the result", async () => {
  const { user, requests } = await createModeratedUser(["safe", "safe"]);

  const job = await user.runJob(COLORIZE);

  const [input, output] = requests.map(readModeratedContent);
  expect(input.text).toMatch(/autumn \|eot\|$/);
  expect(await readPixel(input.image, 10, 10)).toEqual([0, 0, 0]);
  expect(output.image).toEqual(await readBytes(await user.sendRequest("GET", job.resultUrl)));
});

it.each([
  [["unsafe\nS1"], "blocked"],
  [["safe", "unsafe\nS12"], "blocked"],
  [["I cannot tell"], "failed"],
  [["safe", ""], "failed"],
])(
  "ends a job with the verdicts %j as %s, with no result or charge",
  async (answers, expectedStatus) => {
    const { user } = await createModeratedUser(answers);

    const job = await user.runJob(COLORIZE);

    expect(job.status).toBe(expectedStatus);
    expect(await fixture.countJobRows("results", job.id)).toBe(0);
    expect(await user.getUsedCount()).toBe(0);
  },
);

it("does not send unsafe input to the image model", async () => {
  const { url, requests } = await startRecordingServer((response) => response.sendStatus(500));
  const user = await createProUser(await fixture.startServer({ IMAGE_MODEL_URL: url }));
  fixture.outcome = "blocked";

  await user.runJob();

  expect(requests).toHaveLength(0);
});

it("fails a job when the model's output is not an image", async () => {
  const { url } = await startRecordingServer((response) =>
    response.json({ data: [{ b64_json: "AAAA" }] }),
  );
  const user = await createProUser(await fixture.startServer({ IMAGE_MODEL_URL: url }));

  expect((await user.runJob()).status).toBe("failed");
});

it.each(["done", "blocked", "failed"])("deletes the upload of a %s job", async (outcome) => {
  const user = await createProUser(await fixture.startServer());
  fixture.outcome = outcome;

  const job = await user.runJob(COLORIZE);

  expect(await fixture.countJobRows("uploads", job.id)).toBe(0);
});

const INTERRUPTIONS = [
  ["is canceled", (user) => user.cancelRequest("key")],
  ["times out", () => fixture.setRowAge("assist_jobs", "80 seconds")],
];

async function waitForWorker(jobId) {
  const query = "select state from pgboss.job where data->>'jobId' = $1";
  await expect
    .poll(() => fixture.database.runQuery(query, [jobId]), POLL_OPTIONS)
    .toEqual([{ state: "completed" }]);
}

async function startInterruptedJob(interruptJob) {
  const { url, requests } = await startRecordingServer(() => {});
  const user = await createProUser(await fixture.startServer({ IMAGE_MODEL_URL: url }));
  const job = await user.createJob(COLORIZE, "key");
  await expect.poll(() => requests.length, POLL_OPTIONS).toBe(1);
  await interruptJob(user);
  return { user, job, modelResponse: requests[0].res };
}

it.each(INTERRUPTIONS)("aborts the model request of a job that %s", async (_name, interruptJob) => {
  const { modelResponse } = await startInterruptedJob(interruptJob);

  await expect.poll(() => modelResponse.closed, POLL_OPTIONS).toBe(true);
});

it.each(INTERRUPTIONS)(
  "discards an image that arrives after its job %s",
  async (_name, interruptJob) => {
    const { user, job, modelResponse } = await startInterruptedJob(interruptJob);

    modelResponse.json({ data: [{ b64_json: COLORIZE.image.toString("base64") }] });
    await waitForWorker(job.id);

    expect((await user.getJob(job.id)).status).toBe("failed");
    expect(await user.getUsedCount()).toBe(0);
  },
);
