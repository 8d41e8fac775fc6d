import { z } from "zod";

import { fetchJson, UpstreamError } from "../upstream";
import { createModelHeaders, type ModelEndpoint, type ModelRequest } from "./model-endpoint";

const SERVICE_NAME = "moderation model";
const MAX_VERDICT_TOKENS = 20;

const completionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string().trim() }) })]),
});

/** Llama Guard answers "safe", or "unsafe" followed by a line of hazard categories. */
export async function classifyContent(
  endpoint: ModelEndpoint,
  { jobId, prompt, image, signal }: ModelRequest,
): Promise<"safe" | "unsafe"> {
  const content: object[] = [{ type: "text", text: prompt }];
  if (image) {
    const url = `data:image/png;base64,${image.toString("base64")}`;
    content.push({ type: "image_url", image_url: { url } });
  }
  const { choices } = await fetchJson(`${endpoint.url}/v1/chat/completions`, {
    serviceName: SERVICE_NAME,
    responseSchema: completionSchema,
    method: "POST",
    headers: { ...createModelHeaders(endpoint, jobId), "Content-Type": "application/json" },
    body: JSON.stringify({
      model: endpoint.modelName,
      messages: [{ role: "user", content }],
      temperature: 0,
      max_tokens: MAX_VERDICT_TOKENS,
    }),
    signal,
  });
  const verdict = choices[0].message.content;
  if (verdict === "safe") return "safe";
  if (/^unsafe\b/.test(verdict)) return "unsafe";
  throw new UpstreamError(SERVICE_NAME, 'answered neither "safe" nor "unsafe"');
}
