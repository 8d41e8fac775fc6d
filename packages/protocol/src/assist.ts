import { z } from "zod";

import { MAX_PROMPT_LENGTH } from "./limits";
import { createUserTextSchema } from "./user-text";

export const STYLE_PRESET_IDS = [
  "watercolor",
  "oil-painting",
  "gouache",
  "ink-wash",
  "charcoal",
  "anime",
  "comic",
  "woodblock",
] as const;
export type StylePresetId = (typeof STYLE_PRESET_IDS)[number];

/** The multipart field of `POST /assist/jobs` that holds the PNG, in style and colorize modes. */
export const IMAGE_FIELD_NAME = "image";

export const IDEMPOTENCY_KEY_HEADER = "Idempotency-Key";

/** Names a request before its job exists: `DELETE /assist/requests/:idempotencyKey` cancels it. */
export const idempotencyKeySchema = z.string().regex(/^[\w-]{1,128}$/);

export const promptSchema = createUserTextSchema(MAX_PROMPT_LENGTH);

/** The text fields of `POST /assist/jobs`. */
export const jobRequestSchema = z.discriminatedUnion("mode", [
  z.object({
    mode: z.literal("reference"),
    prompt: promptSchema.min(1),
    /** Canvas width divided by height. In the other modes the result has the upload's ratio. */
    aspectRatio: z.coerce.number().positive().default(1),
  }),
  z.object({ mode: z.literal("style"), preset: z.enum(STYLE_PRESET_IDS) }),
  z.object({ mode: z.literal("colorize"), prompt: promptSchema.default("") }),
]);
export type JobRequest = z.infer<typeof jobRequestSchema>;
export type AssistMode = JobRequest["mode"];

const jobBaseSchema = z.object({
  id: z.uuid(),
  mode: z.enum(["reference", "style", "colorize"]),
  createdAt: z.iso.datetime(),
});

/** The response of `POST /assist/jobs` and `GET /assist/jobs/:id`. A canceled job is `failed`. */
export const assistJobSchema = z.discriminatedUnion("status", [
  jobBaseSchema.extend({ status: z.enum(["pending", "blocked", "failed"]) }),
  jobBaseSchema.extend({
    status: z.literal("done"),
    /** A path below the API address. It serves a PNG to the job's owner. */
    resultUrl: z.string().startsWith("/assist/"),
  }),
]);
export type AssistJob = z.infer<typeof assistJobSchema>;
export type JobStatus = AssistJob["status"];
