import type { AssistMode, StylePresetId } from "@filbert/protocol/assist";

import type { Config } from "../config";
import { cropResult, getImageLayout, padUpload } from "../models/image-layout";
import { generateImage } from "../models/image-model";
import type { ModelRequest } from "../models/model-endpoint";
import { classifyContent } from "../models/moderation-model";
import { buildModelPrompt } from "../models/prompts";

interface JobInput {
  readonly id: string;
  readonly mode: AssistMode;
  readonly prompt: string;
  readonly preset: StylePresetId | null;
  readonly aspectRatio: number;
  readonly upload: Buffer | null;
}

type JobOutcome = { status: "blocked" } | { status: "done"; image: Buffer };

/** Moderates the prompt and upload, generates the image, then moderates the image. */
export async function generateResult(
  config: Config,
  job: JobInput,
  signal: AbortSignal,
): Promise<JobOutcome> {
  const imageModel = {
    url: config.IMAGE_MODEL_URL,
    modelName: config.IMAGE_MODEL_NAME,
    apiKey: config.IMAGE_MODEL_API_KEY,
  };
  const moderationModel = {
    url: config.MODERATION_MODEL_URL,
    modelName: config.MODERATION_MODEL_NAME,
    apiKey: config.MODERATION_MODEL_API_KEY,
  };
  const layout = getImageLayout(job.aspectRatio, config.IMAGE_LONG_SIDE_PX);
  const request: ModelRequest = {
    jobId: job.id,
    prompt: buildModelPrompt(job),
    image: job.upload && (await padUpload(job.upload, layout)),
    signal,
  };

  const inputVerdict = await classifyContent(moderationModel, request);
  if (inputVerdict === "unsafe") return { status: "blocked" };
  const paddedImage = await generateImage(imageModel, request, layout.modelSize);
  const image = await cropResult(paddedImage, layout);
  const resultVerdict = await classifyContent(moderationModel, { ...request, image });
  return resultVerdict === "unsafe" ? { status: "blocked" } : { status: "done", image };
}
