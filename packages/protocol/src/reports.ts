import { z } from "zod";

import { MAX_REPORT_NOTE_LENGTH } from "./limits";
import { createUserTextSchema } from "./user-text";

export const REPORT_REASONS = ["offensive", "sexual", "violent", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The body of `POST /reports`. */
export const reportRequestSchema = z.object({
  jobId: z.uuid().toLowerCase(),
  reason: z.enum(REPORT_REASONS),
  note: createUserTextSchema(MAX_REPORT_NOTE_LENGTH).default(""),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

/** The response of `POST /reports`. */
export const reportSchema = reportRequestSchema.extend({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
});
export type Report = z.infer<typeof reportSchema>;

/** The query of `GET /moderation/reports`. */
export const reportQuerySchema = z.object({
  status: z.enum(["open", "resolved"]).default("open"),
  limit: z.coerce.number().int().min(1).max(100).default(50),
  /** The previous page's `nextCursor`. */
  cursor: z.coerce.number().pipe(z.int32().positive()).optional(),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;

/** Has no user ID, because that ID is the user's bearer token. */
const moderatedReportSchema = reportSchema.extend({
  /** The artist's prompt, or the preset id of a style job. Null once the job is deleted. */
  prompt: z.string().nullable(),
  imageUrl: z.string().nullable(),
  resolvedAt: z.iso.datetime().nullable(),
});

/** The response of `GET /moderation/reports`, newest first. */
export const reportPageSchema = z.object({
  reports: z.array(moderatedReportSchema),
  nextCursor: z.int().nullable(),
});
export type ReportPage = z.infer<typeof reportPageSchema>;
