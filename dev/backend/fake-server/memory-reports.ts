import { randomUUID } from "node:crypto";

import type { Report, ReportPage, ReportQuery, ReportRequest } from "@filbert/protocol/reports";
import { NotFoundError } from "@filbert/server/api-errors";
import { createReportPage, type ReportRecord } from "@filbert/server/reports/report-page";
import type { ReportService } from "@filbert/server/services";

import type { MemoryJob, MemoryReport, MemoryState } from "./memory-state";

export class MemoryReportService implements ReportService {
  private nextSequenceNumber = 1;

  constructor(private readonly state: MemoryState) {}

  async createReport(userId: string, request: ReportRequest): Promise<Report> {
    const report = { ...request, id: randomUUID(), createdAt: new Date() };
    this.state.reports.unshift({
      ...report,
      sequenceNumber: this.nextSequenceNumber++,
      userId,
      resolvedAt: null,
    });
    return { ...report, createdAt: report.createdAt.toISOString() };
  }

  async listReports({ status, limit, cursor = Infinity }: ReportQuery): Promise<ReportPage> {
    const reports = this.state.reports
      .filter(({ resolvedAt }) => (resolvedAt ? "resolved" : "open") === status)
      .filter(({ sequenceNumber }) => sequenceNumber < cursor)
      .map((report) => this.createRecord(report));
    return createReportPage(reports, limit);
  }

  async getReportImage(reportId: string): Promise<Buffer> {
    const image = this.findImage(this.getReport(reportId));
    if (!image) throw new NotFoundError("report image");
    return image;
  }

  async resolveReport(reportId: string): Promise<void> {
    this.getReport(reportId).resolvedAt ??= new Date();
  }

  private getReport(reportId: string): MemoryReport {
    const report = this.state.reports.find(({ id }) => id === reportId);
    if (!report) throw new NotFoundError("report");
    return report;
  }

  private findJob({ jobId }: MemoryReport): MemoryJob | undefined {
    return this.state.jobs.find(({ id }) => id === jobId);
  }

  private findImage(report: MemoryReport): Buffer | undefined {
    const job = this.findJob(report);
    return job?.status === "done" && report.resolvedAt === null ? job.image : undefined;
  }

  private createRecord(report: MemoryReport): ReportRecord {
    const prompt = this.findJob(report)?.prompt ?? null;
    return { ...report, prompt, hasImage: this.findImage(report) !== undefined };
  }
}
