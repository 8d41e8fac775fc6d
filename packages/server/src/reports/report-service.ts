import type { Report, ReportPage, ReportQuery, ReportRequest } from "@filbert/protocol/reports";
import { sql } from "kysely";

import { NotFoundError } from "../api-errors";
import type { Database } from "../database/tables";
import type { ReportService } from "../services";
import { createReportPage } from "./report-page";

export class PostgresReportService implements ReportService {
  constructor(private readonly database: Database) {}

  async createReport(userId: string, request: ReportRequest): Promise<Report> {
    const { id, createdAt } = await this.database
      .insertInto("reports")
      .values({ ...request, userId })
      .returning(["id", "createdAt"])
      .executeTakeFirstOrThrow();
    return { ...request, id, createdAt: createdAt.toISOString() };
  }

  async listReports({ status, limit, cursor }: ReportQuery): Promise<ReportPage> {
    const query = this.database
      .selectFrom("reports")
      .leftJoin("assistJobs", "assistJobs.id", "reports.jobId")
      .leftJoin("results", "results.jobId", "reports.jobId")
      .select([
        "reports.id",
        "sequenceNumber",
        "reports.jobId",
        "reason",
        "note",
        "reports.createdAt",
        "resolvedAt",
      ])
      .select(({ fn }) => fn.coalesce("preset", "prompt").as("prompt"))
      .select(sql<boolean>`image is not null and resolved_at is null`.as("hasImage"))
      .where("resolvedAt", status === "open" ? "is" : "is not", null)
      .orderBy("sequenceNumber", "desc")
      .limit(limit + 1);
    const pageQuery = cursor === undefined ? query : query.where("sequenceNumber", "<", cursor);
    return createReportPage(await pageQuery.execute(), limit);
  }

  async getReportImage(reportId: string): Promise<Buffer> {
    const { image } = await this.database
      .selectFrom("reports")
      .innerJoin("results", "results.jobId", "reports.jobId")
      .select("image")
      .where("id", "=", reportId)
      .where("resolvedAt", "is", null)
      .executeTakeFirstOrThrow(() => new NotFoundError("report image"));
    return image;
  }

  async resolveReport(reportId: string): Promise<void> {
    await this.database
      .updateTable("reports")
      .set({ resolvedAt: sql`coalesce(resolved_at, now())` })
      .where("id", "=", reportId)
      .returning("id")
      .executeTakeFirstOrThrow(() => new NotFoundError("report"));
  }
}
