import { editCanvas } from "@filbert/engine/crop/edit-canvas";
import { StorageFullError } from "@filbert/engine/storage/file-store";
import { readLayerPixel } from "@filbert/engine/testing/pixels";
import { expect, test, vi } from "vitest";

import { fetchEntitlement } from "../backend/entitlement-sync";
import { BackendUnreachableError } from "../backend/send-request";
import { fetchJob } from "./assist-api";
import { storeJob, useAssistStore } from "./assist-store";
import { cancelArtworkJob, cancelJob, loadAssistState, sendCancellations } from "./cancel-job";
import { discardResult, getResultPath, receiveResult } from "./job-result";
import { POLL_TIMEOUT_MS, pollJob } from "./poll-job";
import { addResultLayer } from "./result-layer";
import { submitJob } from "./submit-job";
import { createAssistFixture, getStoredJob } from "./testing/assist-fixture";

const colorizeRequest = { mode: "colorize", prompt: "" };

async function startJob({ outcome = "done", request = colorizeRequest } = {}) {
  const { services, editor } = await createAssistFixture({ outcome });
  await submitJob(services, editor, request);
  await vi.waitUntil(
    async () => (await fetchJob(services.backend, getStoredJob().jobId)).status === outcome,
    { timeout: 30_000 },
  );
  return { services, editor };
}

async function finishJob(request = colorizeRequest) {
  const { services, editor } = await startJob({ request });
  await pollJob(services, getStoredJob());
  return { services, editor };
}

async function downloadJob(request = colorizeRequest) {
  const { services, editor } = await finishJob(request);
  await receiveResult(services, getStoredJob());
  return { services, editor, job: getStoredJob() };
}

function expirePollTimeout() {
  storeJob({ ...getStoredJob(), acceptedAtMs: Date.now() - POLL_TIMEOUT_MS });
}

/** Expects the active layer to have the fixture's 40 px black square, with its top left at (x, y). */
function expectSquare(editor, { x, y }) {
  const brightness = [-3, 3, 37, 43].map((offset) =>
    Math.max(...readLayerPixel(editor, x + offset, y + offset).slice(0, 3)),
  );
  expect(brightness.map((value) => value < 100)).toEqual([false, true, true, false]);
}

function getLayerNames(editor) {
  return editor.store.getState().revision.layers.map(({ name }) => name);
}

test.each([
  [colorizeRequest, ["Result", "Lines"]],
  [{ mode: "style", preset: "comic" }, ["Lines", "Result"]],
  [{ mode: "reference", prompt: "a heron", aspectRatio: 2 }, ["Lines", "Result"]],
])("the result of %j gives the layer order %j", async (request, expectedNames) => {
  const { editor, job } = await downloadJob(request);

  await addResultLayer(editor, job, "Result");

  expect(getLayerNames(editor)).toEqual(expectedNames);
});

test("the result lines up with the canvas", async () => {
  const { editor, job } = await downloadJob();

  await addResultLayer(editor, job, "Result");

  expectSquare(editor, { x: 20, y: 20 });
});

test.each([
  { edit: { kind: "flipHorizontal" }, x: 140, y: 20 },
  { edit: { kind: "rotate" }, x: 40, y: 20 },
  { edit: { kind: "crop", rect: { x: -300, y: 10, width: 400, height: 80 } }, x: 320, y: 10 },
])("the result lines up after $edit.kind during the job", async ({ edit, x, y }) => {
  const { editor, job } = await downloadJob();
  await editCanvas(editor, edit);

  await addResultLayer(editor, job, "Result");

  expectSquare(editor, { x, y });
});

test("a result layer keeps its job id for reports", async () => {
  const { editor, job } = await downloadJob();

  await addResultLayer(editor, job, "Result");

  expect(editor.store.getState().revision.layers[0].assistJobId).toBe(job.jobId);
});

test("a downloaded result survives a restart", async () => {
  const { services, job } = await downloadJob();

  await loadAssistState(services.keyValueStore);

  expect(getStoredJob()).toMatchObject({ status: "downloaded", jobId: job.jobId });
});

test("discarding a result deletes its file", async () => {
  const { services, job } = await downloadJob();

  await discardResult(services.fileStore, job);

  expect(services.fileStore.files.has(getResultPath(job))).toBe(false);
});

test.each(["blocked", "failed"])("a %s job fails with that reason", async (outcome) => {
  const { services } = await startJob({ outcome });

  await pollJob(services, getStoredJob());

  expect(getStoredJob()).toMatchObject({ status: "failed", reason: outcome });
});

test("a request over the quota is refused", async () => {
  const { services, editor } = await createAssistFixture({ assistUsed: 80 });

  await submitJob(services, editor, colorizeRequest);

  expect(getStoredJob().reason).toBe("quotaExceeded");
});

test("a poll without a connection leaves the job pending", async () => {
  const { services } = await startJob();
  services.backend.network.setOffline(true);

  await pollJob(services, getStoredJob());

  expect(getStoredJob().status).toBe("pending");
});

test("a result can be downloaded again after a full disk", async () => {
  const { services } = await finishJob();
  services.fileStore.isFull = true;
  await expect(receiveResult(services, getStoredJob())).rejects.toThrow(StorageFullError);

  services.fileStore.isFull = false;
  await receiveResult(services, getStoredJob());

  expect(getStoredJob().status).toBe("downloaded");
});

test("a result can be downloaded again after a lost connection and a restart", async () => {
  const { services } = await finishJob();
  services.backend.network.setOffline(true);
  await expect(receiveResult(services, getStoredJob())).rejects.toThrow(BackendUnreachableError);

  services.backend.network.setOffline(false);
  await loadAssistState(services.keyValueStore);
  await receiveResult(services, getStoredJob());

  expect(getStoredJob().status).toBe("downloaded");
});

test("a result that the backend no longer has fails the job", async () => {
  const { services } = await finishJob();
  storeJob({ ...getStoredJob(), resultUrl: `/assist/jobs/${services.createId()}/result` });

  await receiveResult(services, getStoredJob());

  expect(getStoredJob().reason).toBe("resultExpired");
});

test("a job that is still pending after the poll timeout fails", async () => {
  const { services } = await startJob({ outcome: "pending" });
  expirePollTimeout();

  await pollJob(services, getStoredJob());

  expect(getStoredJob().reason).toBe("timeout");
});

test("a job that finished while the screen was closed is delivered after the timeout", async () => {
  const { services } = await startJob();
  expirePollTimeout();

  await pollJob(services, getStoredJob());
  await receiveResult(services, getStoredJob());

  expect(getStoredJob().status).toBe("downloaded");
});

test("a job that timed out offline is refunded on the next connection", async () => {
  const { services } = await startJob();
  services.backend.network.setOffline(true);
  expirePollTimeout();
  await pollJob(services, getStoredJob());

  services.backend.network.setOffline(false);
  await sendCancellations(services.backend);

  expect((await fetchEntitlement(services.backend)).assistUsed).toBe(0);
});

test("a job that is canceled during its upload does not come back", async () => {
  const { services, editor } = await createAssistFixture();
  const submission = submitJob(services, editor, colorizeRequest);

  cancelJob(getStoredJob());
  await submission;

  expect(getStoredJob()).toBeUndefined();
});

test("an upload that a restart interrupted is canceled", async () => {
  const { services } = await createAssistFixture();
  storeJob({
    status: "submitting",
    artworkId: "a",
    layerId: "b",
    canvas: { width: 200, height: 100 },
    idempotencyKey: "key",
    request: colorizeRequest,
  });

  await loadAssistState(services.keyValueStore);

  expect(useAssistStore.getState().canceledKeys).toEqual(["key"]);
});

test("the job of a deleted artwork is refunded", async () => {
  const { services } = await startJob();

  cancelArtworkJob(getStoredJob().artworkId);
  await sendCancellations(services.backend);

  expect((await fetchEntitlement(services.backend)).assistUsed).toBe(0);
});
