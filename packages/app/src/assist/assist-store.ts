import { canvasSideSchema } from "@filbert/engine/artwork/artwork";
import { canvasBasisSchema } from "@filbert/engine/artwork/canvas-basis";
import { jobRequestSchema } from "@filbert/protocol/assist";
import { z } from "zod";

import { createPersistedStore } from "../state/persisted-store";
import { FAILURE_REASONS } from "./failure-reason";

const jobBaseSchema = z.object({
  artworkId: z.string(),
  /** The layer that was active when the job started: the line layer of a colorize job. */
  layerId: z.string(),
  /** The canvas when the job started. It can be cropped, flipped or rotated while the job runs. */
  canvas: z.object({
    width: canvasSideSchema,
    height: canvasSideSchema,
    basis: canvasBasisSchema.optional(),
  }),
  idempotencyKey: z.string(),
  request: jobRequestSchema,
});

const localJobSchema = z.discriminatedUnion("status", [
  jobBaseSchema.extend({ status: z.literal("submitting") }),
  jobBaseSchema.extend({
    status: z.literal("pending"),
    jobId: z.string(),
    acceptedAtMs: z.number(),
  }),
  jobBaseSchema.extend({ status: z.literal("done"), jobId: z.string(), resultUrl: z.string() }),
  jobBaseSchema.extend({ status: z.literal("downloaded"), jobId: z.string() }),
  jobBaseSchema.extend({ status: z.literal("failed"), reason: z.enum(FAILURE_REASONS) }),
]);

/** A job as the device tracks it, from the upload until its result is added or discarded. */
export type LocalJob = z.infer<typeof localJobSchema>;
export type PendingJob = Extract<LocalJob, { status: "pending" }>;
export type DoneJob = Extract<LocalJob, { status: "done" }>;
export type DownloadedJob = Extract<LocalJob, { status: "downloaded" }>;
export type FailedJob = Extract<LocalJob, { status: "failed" }>;

const assistStateSchema = z.object({
  hasUploadConsent: z.boolean(),
  /** At most one per artwork. */
  jobs: z.array(localJobSchema),
  /** Idempotency keys of the cancellations that the backend has not confirmed. */
  canceledKeys: z.array(z.string()),
});

export const useAssistStore = createPersistedStore<z.infer<typeof assistStateSchema>>({
  key: "assist",
  schema: assistStateSchema,
  initialState: { hasUploadConsent: false, jobs: [], canceledKeys: [] },
});

export function useArtworkJob(artworkId: string): LocalJob | undefined {
  return useAssistStore(({ jobs }) => jobs.find((job) => job.artworkId === artworkId));
}

/** False once `job` has been canceled or has moved to another status. */
export function isJobCurrent(job: LocalJob): boolean {
  return useAssistStore.getState().jobs.includes(job);
}

export function storeJob(job: LocalJob): void {
  useAssistStore.setState(({ jobs }) => ({
    jobs: [...jobs.filter(({ artworkId }) => artworkId !== job.artworkId), job],
  }));
}

export function removeJob(job: LocalJob): void {
  useAssistStore.setState(({ jobs }) => ({ jobs: jobs.filter((other) => other !== job) }));
}

export function queueCancellation({ idempotencyKey }: LocalJob): void {
  useAssistStore.setState(({ canceledKeys }) => ({
    canceledKeys: [...canceledKeys, idempotencyKey],
  }));
}
