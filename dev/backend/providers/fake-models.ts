import { setTimeout } from "node:timers/promises";

import type { HttpServer } from "@filbert/server/http/http-server";
import express, { type Request, type Response } from "express";
import multer from "multer";
import { z } from "zod";

import type { AssistOutcome } from "../control-client";
import { renderFakeImage } from "../fake-image";
import { startLoopbackServer } from "../loopback-server";

const OUTCOME_POLL_INTERVAL_MS = 100;

const imageRequestSchema = z.object({
  prompt: z.string().min(1),
  size: z
    .string()
    .transform((size) => size.split("x").map(Number))
    .pipe(z.tuple([z.int().multipleOf(16), z.int().multipleOf(16)])),
});

/** Serves the OpenAI Images endpoints and a Llama Guard chat endpoint on one address. */
export function startFakeModels(
  getOutcome: (jobId: string) => Promise<AssistOutcome>,
): Promise<HttpServer> {
  function getRequestOutcome(request: Request): Promise<AssistOutcome> {
    return getOutcome(request.get("X-Request-Id") ?? "");
  }

  async function sendImage(request: Request, response: Response): Promise<void> {
    const body = imageRequestSchema.safeParse(request.body);
    if (!body.success) {
      response.status(400).json({ detail: z.prettifyError(body.error) });
      return;
    }
    let outcome = await getRequestOutcome(request);
    while (outcome === "pending") {
      await setTimeout(OUTCOME_POLL_INTERVAL_MS);
      if (response.closed) return;
      outcome = await getRequestOutcome(request);
    }
    if (outcome === "failed") {
      response.status(500).json({ detail: `Generation failed for prompt: ${body.data.prompt}` });
      return;
    }
    const [width, height] = body.data.size;
    const upload = request.file?.buffer ?? null;
    const image = await renderFakeImage(body.data.prompt, { width, height }, upload);
    response.json({
      created: Math.floor(Date.now() / 1000),
      data: [{ b64_json: image.toString("base64"), url: null, revised_prompt: null }],
    });
  }

  async function sendVerdict(request: Request, response: Response): Promise<void> {
    const outcome = await getRequestOutcome(request);
    const content = outcome === "blocked" ? "\n\nunsafe\nS1" : "\n\nsafe";
    response.json({
      object: "chat.completion",
      choices: [{ index: 0, message: { role: "assistant", content }, finish_reason: "stop" }],
    });
  }

  const app = express()
    .use(express.json({ limit: "32mb" }))
    .post("/v1/images/generations", sendImage)
    .post("/v1/images/edits", multer().single("image"), sendImage)
    .post("/v1/chat/completions", sendVerdict);
  return startLoopbackServer(app);
}
