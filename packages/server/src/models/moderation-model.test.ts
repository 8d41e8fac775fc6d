import { expect, it } from "vitest";

import {
  createCompletion,
  PROVIDER_FAILURES,
  startRecordingServer,
} from "../testing/recording-server";
import { UpstreamError } from "../upstream";
import { classifyContent } from "./moderation-model";

const REQUEST = { jobId: "job", prompt: "a fox", image: null };

function startModel(answer) {
  return startRecordingServer((response) => response.json(createCompletion(answer)));
}

it("sends the prompt and the image as one user message", async () => {
  const { url, requests } = await startModel("safe");

  await classifyContent({ url }, { ...REQUEST, image: Buffer.from("png") });

  expect(requests[0].path).toBe("/v1/chat/completions");
  expect(requests[0].body.messages).toEqual([
    {
      role: "user",
      content: [
        { type: "text", text: "a fox" },
        { type: "image_url", image_url: { url: "data:image/png;base64,cG5n" } },
      ],
    },
  ]);
});

it.each([
  ["safe", "safe"],
  ["\n\nsafe", "safe"],
  ["unsafe", "unsafe"],
  ["\n\nunsafe\nS1,S12", "unsafe"],
])("parses %j as %s", async (answer, expectedVerdict) => {
  const { url } = await startModel(answer);

  expect(await classifyContent({ url }, REQUEST)).toBe(expectedVerdict);
});

it.each(["", null, "safely", "not safe", "safe\nunsafe\nS1"])(
  "reports an upstream error for the answer %j",
  async (answer) => {
    const { url } = await startModel(answer);

    await expect(classifyContent({ url }, REQUEST)).rejects.toThrow(UpstreamError);
  },
);

it.each(PROVIDER_FAILURES)(
  "reports an upstream error when the model %s",
  async (_name, handleRequest) => {
    const { url } = await startRecordingServer(handleRequest);
    const request = { ...REQUEST, signal: AbortSignal.timeout(200) };

    await expect(classifyContent({ url }, request)).rejects.toThrow(UpstreamError);
  },
);
