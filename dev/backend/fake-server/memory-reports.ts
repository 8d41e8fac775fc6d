import { randomUUID } from "node:crypto";

import type { Report, ReportPage, ReportQuery, ReportRequest } from "@filbert/protocol/reports";
import { NotFoundError } from "@filbert/server/api-errors";
import { createReportPage } from "@filbert/server/reports/report-page";
import type { ReportService } from "@filbert/server/services";

import type { MemoryState } from "./memory-state";

export class MemoryReportService implements ReportService {
  private nextSequenceNumber = 1;

  constructor(private readonly state: MemoryState) {}

  async createReport(userId: string, request: ReportRequest): Promise<Report> {
    const { prompt, image, status } = this.state.getJob(userId, request.jobId);
    const report = { ...request, id: randomUUID(), createdAt: new Date() };
    this.state.reports.unshift({
      ...report,
      sequenceNumber: this.nextSequenceNumber++,
      userId,
      prompt,
      image,
      hasImage: status === "done",
      resolvedAt: null,
    });
    return { ...report, createdAt: report.createdAt.toISOString() };
  }

  async listReports({ status, limit, cursor = Infinity }: ReportQuery): Promise<ReportPage> {
    const reports = this.state.reports
      .filter(({ resolvedAt }) => (resolvedAt ? "resolved" : "open") === status)
      .filter(({ sequenceNumber }) => sequenceNumber < cursor);
    return createReportPage(reports, limit);
  }

  async getReportImage(reportId: string): Promise<Buffer> {
    const report = this.state.reports.find(({ id }) => id === reportId);
    if (!report?.hasImage) throw new NotFoundError("report image");
    return report.image;
  }

  async resolveReport(reportId: string): Promise<void> {
    const report = this.state.reports.find(({ id }) => id === reportId);
    if (!report) throw new NotFoundError("report");
    report.resolvedAt ??= new Date();
    report.hasImage = false;
  }
}
