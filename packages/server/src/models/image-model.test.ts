import { expect, it } from "vitest";

import { createTestPng } from "../testing/images";
import { PROVIDER_FAILURES, startRecordingServer } from "../testing/recording-server";
import { UpstreamError } from "../upstream";
import { generateImage } from "./image-model";

const SIZE = { width: 576, height: 1024 };
const REQUEST = { jobId: "job", prompt: "a fox", image: null };
const png = await createTestPng();

function sendImage(response) {
  response.json({ created: 1, data: [{ b64_json: png.toString("base64"), url: null }] });
}

it("requests a generation as JSON when there is no input image", async () => {
  const { url, requests } = await startRecordingServer(sendImage);

  await generateImage({ url, modelName: "flux" }, REQUEST, SIZE);

  expect(requests[0].path).toBe("/v1/images/generations");
  expect(requests[0].body).toEqual({ model: "flux", prompt: "a fox", n: 1, size: "576x1024" });
});

it("requests an edit as a multipart form when there is an input image", async () => {
  const { url, requests } = await startRecordingServer(sendImage);

  await generateImage({ url }, { ...REQUEST, image: png }, SIZE);

  expect(requests[0].path).toBe("/v1/images/edits");
  expect(requests[0].body).toEqual({ prompt: "a fox", n: "1", size: "576x1024" });
  expect(requests[0].files).toMatchObject([
    { fieldname: "image", mimetype: "image/png", buffer: png },
  ]);
});

it("sends the API key as a bearer token", async () => {
  const { url, requests } = await startRecordingServer(sendImage);

  await generateImage({ url, apiKey: "key" }, REQUEST, SIZE);

  expect(requests[0].get("Authorization")).toBe("Bearer key");
});

it("returns the decoded image", async () => {
  const { url } = await startRecordingServer(sendImage);

  expect(await generateImage({ url }, REQUEST, SIZE)).toEqual(png);
});

it.each([
  ...PROVIDER_FAILURES,
  ["returns no image", (response) => response.json({ created: 1, data: [] })],
])("reports an upstream error when the model %s", async (_name, handleRequest) => {
  const { url } = await startRecordingServer(handleRequest);
  const request = { ...REQUEST, signal: AbortSignal.timeout(200) };

  await expect(generateImage({ url }, request, SIZE)).rejects.toThrow(UpstreamError);
});
