import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import type { CreatedReportDto, ReviewReportDto } from './dto/review-report.dto';
import type { ReviewDto } from './dto/review.dto';
import { REVIEW_COLUMNS } from './reviews.repository';

interface NewReport {
  reviewId: string;
  reporterId: string;
  reason: string;
  createdAt: Date;
}

interface ReportRow extends ReviewDto {
  reportId: string;
  reason: string;
  reportedAt: Date;
  planTitle: string;
}

function toReviewReportDto(row: ReportRow): ReviewReportDto {
  const { reportId, reason, reportedAt, planTitle, ...review } = row;
  return { id: reportId, reason, createdAt: reportedAt, planTitle, review };
}

@Injectable()
export class ReportsRepository {
  constructor(private readonly database: Database) {}

  async listReports(): Promise<ReviewReportDto[]> {
    const { rows } = await this.database.query<ReportRow>(
      `SELECT review_reports.id AS "reportId", reason, review_reports.created_at AS "reportedAt",
         plans.title AS "planTitle", ${REVIEW_COLUMNS}
       FROM review_reports
       JOIN reviews ON reviews.id = review_id
       JOIN users ON users.id = reviews.user_id
       JOIN plans ON plans.id = reviews.plan_id
       ORDER BY "reportedAt", "reportId"`,
    );
    return rows.map(toReviewReportDto);
  }

  /** A user's second report of a review replaces the reason of the first. */
  async upsertReport(transaction: Queryable, report: NewReport): Promise<CreatedReportDto> {
    const { rows } = await transaction.query<CreatedReportDto>(
      `INSERT INTO review_reports (review_id, reporter_id, reason, created_at)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (review_id, reporter_id) DO UPDATE SET reason = $3
       RETURNING id`,
      [report.reviewId, report.reporterId, report.reason, report.createdAt],
    );
    return rows[0];
  }

  /** Returns false if the report does not exist. */
  async deleteReport(transaction: Queryable, reportId: string): Promise<boolean> {
    const result = await transaction.query('DELETE FROM review_reports WHERE id = $1', [reportId]);
    return result.rowCount === 1;
  }

  /** Cascades to every report of the review. Returns false if the report does not exist. */
  async deleteReportedReview(transaction: Queryable, reportId: string): Promise<boolean> {
    const result = await transaction.query(
      'DELETE FROM reviews WHERE id = (SELECT review_id FROM review_reports WHERE id = $1)',
      [reportId],
    );
    return result.rowCount === 1;
  }
}
