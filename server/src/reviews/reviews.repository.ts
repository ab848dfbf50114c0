import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import type { ReviewDto } from './dto/review.dto';
import type { ReviewCursor } from './review-cursor';

export interface ReviewKey {
  userId: string;
  planId: string;
}

/** Selects a ReviewDto from reviews joined with its author in users. */
export const REVIEW_COLUMNS = `reviews.id, reviews.plan_id AS "planId", rating, text,
  reviews.created_at AS "createdAt", reviews.updated_at AS "updatedAt",
  json_build_object('id', users.id, 'displayName', users.display_name) AS author`;

const SELECT_REVIEWS = `SELECT ${REVIEW_COLUMNS} FROM reviews JOIN users ON users.id = user_id`;
const NEWEST_FIRST = 'ORDER BY reviews.created_at DESC, reviews.id DESC';

@Injectable()
export class ReviewsRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined if the plan is not published. */
  async findPlanCreatorId(planId: string): Promise<string | undefined> {
    const { rows } = await this.database.query<{ creatorId: string }>(
      `SELECT creator_id AS "creatorId" FROM plans WHERE id = $1 AND status = 'published'`,
      [planId],
    );
    return rows.at(0)?.creatorId;
  }

  async listPlanReviews(
    planId: string,
    limit: number,
    cursor?: ReviewCursor,
  ): Promise<ReviewDto[]> {
    const { rows } = await this.database.query<ReviewDto>(
      `${SELECT_REVIEWS}
       WHERE plan_id = $1
         AND ($3::timestamptz IS NULL OR (reviews.created_at, reviews.id) < ($3, $4))
       ${NEWEST_FIRST} LIMIT $2`,
      [planId, limit, cursor?.createdAt, cursor?.id],
    );
    return rows;
  }

  async listUserReviews(userId: string): Promise<ReviewDto[]> {
    const { rows } = await this.database.query<ReviewDto>(
      `${SELECT_REVIEWS} WHERE user_id = $1 ${NEWEST_FIRST}`,
      [userId],
    );
    return rows;
  }

  async findReview(queryable: Queryable, key: ReviewKey): Promise<ReviewDto | undefined> {
    const { rows } = await queryable.query<ReviewDto>(
      `${SELECT_REVIEWS} WHERE user_id = $1 AND plan_id = $2`,
      [key.userId, key.planId],
    );
    return rows[0];
  }

  /** The lock keeps the review from being deleted until the transaction ends. */
  async lockReviewAuthorId(transaction: Queryable, reviewId: string): Promise<string | undefined> {
    const { rows } = await transaction.query<{ authorId: string }>(
      'SELECT user_id AS "authorId" FROM reviews WHERE id = $1 FOR KEY SHARE',
      [reviewId],
    );
    return rows.at(0)?.authorId;
  }

  async upsertReview(
    transaction: Queryable,
    key: ReviewKey,
    review: Pick<ReviewDto, 'rating' | 'text' | 'updatedAt'>,
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO reviews (user_id, plan_id, rating, text, created_at, updated_at)
       VALUES ($1, $2, $3, $4, $5, $5)
       ON CONFLICT (user_id, plan_id) DO UPDATE SET rating = $3, text = $4, updated_at = $5`,
      [key.userId, key.planId, review.rating, review.text, review.updatedAt],
    );
  }

  async deleteReview(transaction: Queryable, key: ReviewKey): Promise<void> {
    await transaction.query('DELETE FROM reviews WHERE user_id = $1 AND plan_id = $2', [
      key.userId,
      key.planId,
    ]);
  }
}
