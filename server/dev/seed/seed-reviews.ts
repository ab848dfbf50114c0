import { SAMPLE_PLANS } from '../sample-data/sample-plans';
import { FEATURED_REVIEWS, REVIEW_TEXTS } from '../sample-data/sample-reviews';
import { createSampleId, getSeededFraction } from './deterministic-values';
import { getMemberId, type SampleMember } from './seed-accounts';
import { type SeedContext, subtractHours } from './seed-context';

interface Review {
  cover: string;
  userId: string;
  rating: number;
  text: string;
  ageHours: number;
}

/** Returns the review's id. A user's first review of a plan takes precedence. */
async function insertReview({ transaction, now }: SeedContext, review: Review): Promise<string> {
  const { cover, userId, rating, text, ageHours } = review;
  const reviewId = createSampleId(`review/${cover}/${userId}`);
  await transaction.query(
    `INSERT INTO reviews (id, user_id, plan_id, rating, text, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $6) ON CONFLICT DO NOTHING`,
    [reviewId, userId, createSampleId(cover), rating, text, subtractHours(now, ageHours)],
  );
  return reviewId;
}

export async function seedFeaturedReviews(
  context: SeedContext,
  members: SampleMember[],
): Promise<void> {
  for (const [index, { authorName, report, ...review }] of FEATURED_REVIEWS.entries()) {
    const userId = getMemberId(members, authorName);
    const reviewId = await insertReview(context, { ...review, userId, ageHours: 48 + index * 20 });
    if (report) {
      await context.transaction.query(
        `INSERT INTO review_reports (review_id, reporter_id, reason, created_at)
         VALUES ($1, $2, $3, $4)`,
        [
          reviewId,
          getMemberId(members, report.reporterName),
          report.reason,
          subtractHours(context.now, 5),
        ],
      );
    }
  }
}

/** The share of the members who review a plan. It is 0 for some plans. */
function getReviewerShare(cover: string): number {
  const isFeatured = FEATURED_REVIEWS.some((review) => review.cover === cover);
  return isFeatured ? 0.6 : Math.max(0, 0.4 * getSeededFraction(`popularity/${cover}`) - 0.05);
}

export async function seedGeneratedReviews(
  context: SeedContext,
  members: SampleMember[],
): Promise<void> {
  for (const { cover, category } of SAMPLE_PLANS) {
    const unusedTexts = structuredClone(REVIEW_TEXTS[category]);
    const authors = members
      .map((member) => ({ ...member, rank: getSeededFraction(`review/${cover}/${member.email}`) }))
      .filter(({ rank }) => rank < getReviewerShare(cover))
      .sort((first, second) => first.rank - second.rank);

    for (const { id, email, locale, rank } of authors) {
      await insertReview(context, {
        cover,
        userId: id,
        rating: getSeededFraction(`rating/${cover}/${email}`) < 0.7 ? 5 : 4,
        text: unusedTexts[locale].shift() ?? '',
        ageHours: 170 + rank * 4000,
      });
    }
  }
}
