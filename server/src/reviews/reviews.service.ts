import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import type { PageQueryDto } from '../common/pagination/page-query.dto';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import { PlanNotFoundError } from '../plans/plan-not-found.error';
import { AccountTransactions } from '../users/account-transactions';
import type { ReviewDto, ReviewPageDto, WriteReviewDto } from './dto/review.dto';
import { decodeReviewCursor, encodeReviewCursor } from './review-cursor';
import { type ReviewKey, ReviewsRepository } from './reviews.repository';

@Injectable()
export class ReviewsService {
  constructor(
    private readonly database: Database,
    private readonly accountTransactions: AccountTransactions,
    private readonly reviewsRepository: ReviewsRepository,
    private readonly clock: Clock,
  ) {}

  async listPlanReviews(planId: string, query: PageQueryDto): Promise<ReviewPageDto> {
    const { limit } = query;
    const cursor = query.cursor ? decodeReviewCursor(query.cursor) : undefined;
    await this.requirePublishedPlan(planId);

    // The extra row shows whether another page exists.
    const reviews = await this.reviewsRepository.listPlanReviews(planId, limit + 1, cursor);
    return {
      items: reviews.slice(0, limit),
      nextCursor: reviews.length > limit ? encodeReviewCursor(reviews[limit - 1]) : undefined,
    };
  }

  listUserReviews(userId: string): Promise<ReviewDto[]> {
    return this.reviewsRepository.listUserReviews(userId);
  }

  async getReview(key: ReviewKey, queryable: Queryable = this.database): Promise<ReviewDto> {
    const review = await this.reviewsRepository.findReview(queryable, key);
    if (!review) {
      throw new ApiError(ErrorCode.NOT_FOUND, `The user has no review of plan ${key.planId}`);
    }
    return review;
  }

  async writeReview(key: ReviewKey, { rating, text = '' }: WriteReviewDto): Promise<ReviewDto> {
    const { creatorId } = await this.requirePublishedPlan(key.planId);
    if (creatorId === key.userId) {
      throw new ApiError(ErrorCode.CANNOT_REVIEW_OWN_PLAN, `The user created plan ${key.planId}`);
    }

    return this.accountTransactions.runWrite(key.userId, async (transaction, user) => {
      if (user.displayName === null) {
        throw new ApiError(ErrorCode.DISPLAY_NAME_REQUIRED, 'A review requires a displayName');
      }
      const updatedAt = this.clock.getCurrentTime();
      await this.reviewsRepository.upsertReview(transaction, key, { rating, text, updatedAt });
      return this.getReview(key, transaction);
    });
  }

  deleteReview(key: ReviewKey): Promise<void> {
    return this.accountTransactions.runWrite(key.userId, (transaction) =>
      this.reviewsRepository.deleteReview(transaction, key),
    );
  }

  private async requirePublishedPlan(planId: string): Promise<{ creatorId: string }> {
    const creatorId = await this.reviewsRepository.findPlanCreatorId(planId);
    if (!creatorId) {
      throw new PlanNotFoundError(planId);
    }
    return { creatorId };
  }
}
