import { startLoopbackServer } from "@filbert/dev/backend/loopback-server";
import express from "express";
import multer from "multer";
import { onTestFinished } from "vitest";

/** Answers with `handleRequest` for the duration of one test, and keeps the parsed requests. */
export async function startRecordingServer(handleRequest) {
  const requests = [];
  const app = express().use(
    express.json({ limit: "32mb" }),
    multer().any(),
    (request, response) => {
      requests.push(request);
      return handleRequest(response, request);
    },
  );
  const server = await startLoopbackServer(app);
  onTestFinished(() => server.close());
  return { url: server.url, requests };
}

/** Rows of [description, handler]: the ways in which any provider can fail. */
export const PROVIDER_FAILURES = [
  ["returns HTTP 401", (response) => response.sendStatus(401)],
  ["returns HTTP 429", (response) => response.sendStatus(429)],
  ["returns HTTP 503", (response) => response.status(503).json({ error: "unavailable" })],
  ["returns a body that is not JSON", (response) => response.send("<html></html>")],
  ["closes the connection", (response) => response.destroy()],
  ["does not respond before the timeout", () => {}],
  ["stalls in the middle of the body", (response) => response.type("json").write("{")],
];

export function createCompletion(content) {
  return { choices: [{ index: 0, message: { role: "assistant", content } }] };
}
