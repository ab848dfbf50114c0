import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import { AccountTransactions } from '../users/account-transactions';
import { type CreatedReportDto, ReportAction, type ReviewReportDto } from './dto/review-report.dto';
import { ReportsRepository } from './reports.repository';
import { ReviewsRepository } from './reviews.repository';

@Injectable()
export class ReportsService {
  constructor(
    private readonly accountTransactions: AccountTransactions,
    private readonly reportsRepository: ReportsRepository,
    private readonly reviewsRepository: ReviewsRepository,
    private readonly clock: Clock,
  ) {}

  /** Oldest first. */
  listOpenReports(): Promise<ReviewReportDto[]> {
    return this.reportsRepository.listReports();
  }

  reportReview(reporterId: string, reviewId: string, reason: string): Promise<CreatedReportDto> {
    return this.accountTransactions.runWrite(reporterId, async (transaction) => {
      const authorId = await this.reviewsRepository.lockReviewAuthorId(transaction, reviewId);
      if (!authorId) {
        throw new ApiError(ErrorCode.NOT_FOUND, `No review has id ${reviewId}`);
      }
      if (authorId === reporterId) {
        throw new ApiError(ErrorCode.CANNOT_REPORT_OWN_REVIEW, `The user wrote review ${reviewId}`);
      }
      const report = { reviewId, reporterId, reason, createdAt: this.clock.getCurrentTime() };
      return this.reportsRepository.upsertReport(transaction, report);
    });
  }

  async resolveReport(reviewerId: string, reportId: string, action: ReportAction): Promise<void> {
    const isResolved = await this.accountTransactions.runWrite(reviewerId, (transaction) =>
      action === ReportAction.Remove
        ? this.reportsRepository.deleteReportedReview(transaction, reportId)
        : this.reportsRepository.deleteReport(transaction, reportId),
    );
    if (!isResolved) {
      throw new ApiError(ErrorCode.NOT_FOUND, `No open report has id ${reportId}`);
    }
  }
}
