import type { Report, ReportPage, ReportQuery, ReportRequest } from "@filbert/protocol/reports";
import { sql } from "kysely";

import { NotFoundError } from "../api-errors";
import type { Database } from "../database/tables";
import type { RateLimits } from "../rate-limits";
import type { ReportService } from "../services";
import { createReportPage } from "./report-page";

/** Within a transaction, the lock keeps a concurrent `DELETE /me` from removing the job. */
function getOwnedJob(database: Database, userId: string, jobId: string) {
  return database
    .selectFrom("assistJobs")
    .select("subscriptionId")
    .where("id", "=", jobId)
    .where("userId", "=", userId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new NotFoundError("job"));
}

export class PostgresReportService implements ReportService {
  constructor(
    private readonly database: Database,
    private readonly rateLimits: RateLimits,
  ) {}

  async createReport(userId: string, request: ReportRequest): Promise<Report> {
    // The limiter takes its own pooled connection, so it must not run inside the transaction.
    const { subscriptionId } = await getOwnedJob(this.database, userId, request.jobId);
    await this.rateLimits.countSubscriptionWrite(subscriptionId);

    const { id, createdAt } = await this.database.transaction().execute(async (transaction) => {
      await getOwnedJob(transaction, userId, request.jobId);
      const image = transaction
        .selectFrom("results")
        .select("image")
        .where("jobId", "=", request.jobId);
      return transaction
        .insertInto("reports")
        .values({ ...request, userId, image })
        .returning(["id", "createdAt"])
        .executeTakeFirstOrThrow();
    });
    return { ...request, id, createdAt: createdAt.toISOString() };
  }

  async listReports({ status, limit, cursor }: ReportQuery): Promise<ReportPage> {
    const query = this.database
      .selectFrom("reports")
      .innerJoin("assistJobs", "assistJobs.id", "reports.jobId")
      .select([
        "reports.id",
        "sequenceNumber",
        "jobId",
        "reason",
        "note",
        "reports.createdAt",
        "resolvedAt",
      ])
      .select(({ fn }) => fn.coalesce("preset", "prompt").as("prompt"))
      .select(sql<boolean>`image is not null`.as("hasImage"))
      .where("resolvedAt", status === "open" ? "is" : "is not", null)
      .orderBy("sequenceNumber", "desc")
      .limit(limit + 1);
    const pageQuery = cursor === undefined ? query : query.where("sequenceNumber", "<", cursor);
    return createReportPage(await pageQuery.execute(), limit);
  }

  async getReportImage(reportId: string): Promise<Buffer> {
    const report = await this.database
      .selectFrom("reports")
      .select("image")
      .where("id", "=", reportId)
      .executeTakeFirst();
    if (!report?.image) throw new NotFoundError("report image");
    return report.image;
  }

  async resolveReport(reportId: string): Promise<void> {
    await this.database
      .updateTable("reports")
      .set({ image: null, resolvedAt: sql`coalesce(resolved_at, now())` })
      .where("id", "=", reportId)
      .returning("id")
      .executeTakeFirstOrThrow(() => new NotFoundError("report"));
  }
}
