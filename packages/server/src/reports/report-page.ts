import type { ReportPage, ReportRequest } from "@filbert/protocol/reports";

export interface ReportRecord extends ReportRequest {
  id: string;
  sequenceNumber: number;
  prompt: string | null;
  hasImage: boolean;
  createdAt: Date;
  resolvedAt: Date | null;
}

/** `records` are the matches, newest first. Any beyond `limit` show that another page exists. */
export function createReportPage(records: readonly ReportRecord[], limit: number): ReportPage {
  const pageRecords = records.slice(0, limit);
  const lastRecord = pageRecords.at(-1);
  return {
    reports: pageRecords.map((record) => ({
      id: record.id,
      jobId: record.jobId,
      reason: record.reason,
      note: record.note,
      prompt: record.prompt,
      imageUrl: record.hasImage ? `/moderation/reports/${record.id}/image` : null,
      createdAt: record.createdAt.toISOString(),
      resolvedAt: record.resolvedAt?.toISOString() ?? null,
    })),
    nextCursor: lastRecord && records.length > limit ? lastRecord.sequenceNumber : null,
  };
}
