import { z } from "zod";

import { fetchJson } from "../upstream";
import type { Size } from "./image-layout";
import { createModelHeaders, type ModelEndpoint, type ModelRequest } from "./model-endpoint";

const imagesResponseSchema = z.object({
  data: z.tuple([z.object({ b64_json: z.string().min(1) })]),
});

function createEditForm(
  fields: Record<string, string | number | undefined>,
  image: Buffer,
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.set(name, String(value));
  }
  form.set("image", new Blob([new Uint8Array(image)], { type: "image/png" }), "image.png");
  return form;
}

/** The OpenAI Images protocol: an edit when the request has an image, otherwise a generation. */
export async function generateImage(
  endpoint: ModelEndpoint,
  { jobId, prompt, image, signal }: ModelRequest,
  { width, height }: Size,
): Promise<Buffer> {
  const fields = { model: endpoint.modelName, prompt, n: 1, size: `${width}x${height}` };
  const headers = createModelHeaders(endpoint, jobId);
  const { path, ...content } = image
    ? { path: "edits", headers, body: createEditForm(fields, image) }
    : {
        path: "generations",
        headers: { ...headers, "Content-Type": "application/json" },
        body: JSON.stringify(fields),
      };
  const { data } = await fetchJson(`${endpoint.url}/v1/images/${path}`, {
    serviceName: "image model",
    responseSchema: imagesResponseSchema,
    method: "POST",
    signal,
    ...content,
  });
  return Buffer.from(data[0].b64_json, "base64");
}
