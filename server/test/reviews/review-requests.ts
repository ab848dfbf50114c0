import type { Test } from 'supertest';
import type { PlanDetailDto } from '../../src/plans/dto/plan-detail.dto';
import type { WriteReviewDto } from '../../src/reviews/dto/review.dto';
import type { TestUser } from '../factories/user';
import type { TestApp } from '../support/test-app';

type PlanRating = Pick<PlanDetailDto, 'ratingAverage' | 'reviewCount'>;

export function writeReview(
  { api }: TestApp,
  author: TestUser,
  planId: string,
  review: WriteReviewDto,
): Test {
  return api.put(`/plans/${planId}/reviews/me`).set(author.headers).send(review);
}

export async function getPlanRating({ api }: TestApp, planId: string): Promise<PlanRating> {
  const response = await api.get(`/plans/${planId}`).expect(200);
  const { ratingAverage, reviewCount } = response.body as PlanDetailDto;
  return { ratingAverage, reviewCount };
}
