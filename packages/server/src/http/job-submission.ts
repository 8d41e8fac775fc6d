import { promisify } from "node:util";

import {
  IDEMPOTENCY_KEY_HEADER,
  idempotencyKeySchema,
  IMAGE_FIELD_NAME,
  jobRequestSchema,
} from "@filbert/protocol/assist";
import { ApiError } from "@filbert/protocol/errors";
import { MAX_PROMPT_LENGTH, MAX_UPLOAD_BYTES } from "@filbert/protocol/limits";
import type { Request, Response } from "express";
import multer from "multer";

import type { JobSubmission } from "../services";
import { validatePng } from "./png-validation";
import { parseInput } from "./validation";

const MULTIPART_LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 8, fieldSize: 16_384 };

const readMultipartBody = promisify(multer({ limits: MULTIPART_LIMITS }).single(IMAGE_FIELD_NAME));

function throwMultipartError(error: unknown): never {
  if (!(error instanceof multer.MulterError)) {
    throw new ApiError("invalid_request", "body is not valid multipart/form-data");
  }
  if (error.code === "LIMIT_FILE_SIZE") {
    throw new ApiError("image_too_large", `image must be at most ${MAX_UPLOAD_BYTES} bytes`);
  }
  if (error.code === "LIMIT_FIELD_VALUE" && error.field === "prompt") {
    throw new ApiError("prompt_too_long", `prompt must be at most ${MAX_PROMPT_LENGTH} characters`);
  }
  throw new ApiError("invalid_request", error.message);
}

export async function readJobSubmission(
  httpRequest: Request,
  httpResponse: Response,
): Promise<JobSubmission> {
  const keyHeader = httpRequest.get(IDEMPOTENCY_KEY_HEADER);
  const idempotencyKey = parseInput(idempotencyKeySchema, keyHeader, IDEMPOTENCY_KEY_HEADER);
  await readMultipartBody(httpRequest, httpResponse).catch(throwMultipartError);
  const request = parseInput(jobRequestSchema, httpRequest.body, "body");
  const upload = httpRequest.file?.buffer;

  if (request.mode === "reference") {
    if (upload) throw new ApiError("invalid_request", "reference mode takes no image");
    return { idempotencyKey, request, aspectRatio: request.aspectRatio, upload: null };
  }
  if (!upload) throw new ApiError("invalid_request", `${request.mode} mode requires an image`);
  const { width, height } = await validatePng(upload);
  return { idempotencyKey, request, aspectRatio: width / height, upload };
}
