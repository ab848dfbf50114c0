import type { Page } from '@playwright/test';

import type { PlanPageDto, ReviewDto } from '@/store/api/api.generated';

import { API_URL } from '../support/addresses';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { openSamplePlan, scrollDetailTo } from '../support/planDetail';

const PLAN_TITLE = 'Paella a leña';
const AUTHOR_NAME = 'Marta Gil';
const REVIEW_TEXT = 'Ask for the table by the window.';

async function scrollToReviews(page: Page): Promise<void> {
  await scrollDetailTo(page.getByTestId('reviews-section'));
}

/** Answers the review's write and its refetch, so that other tests see the sample reviews only. */
async function serveOwnReview(app: AppDriver, authorId: string): Promise<void> {
  const { id: planId } = await app.findPlan(PLAN_TITLE);
  const now = await app.getServerTime();
  const review: ReviewDto = {
    id: 'own-review',
    planId,
    author: { id: authorId, displayName: AUTHOR_NAME },
    rating: 4,
    text: REVIEW_TEXT,
    createdAt: now,
    updatedAt: now,
  };
  await app.page.route('**/reviews/me', async (writeRoute) => {
    await app.page.route(`${API_URL}/me/reviews`, (listRoute) =>
      listRoute.fulfill({ json: { items: [review] } }),
    );
    await writeRoute.fulfill({ json: review });
  });
}

test('reading, writing and reporting reviews', async ({ app, page }) => {
  const { user } = await app.signIn({ displayName: AUTHOR_NAME });
  await openSamplePlan(app, PLAN_TITLE);
  const firstReview = page.getByTestId('review').first();
  await firstReview.waitFor();
  await scrollToReviews(page);
  await app.captureScreen('reviews');

  await firstReview.getByRole('button').click();
  await app.captureScreen('review-menu');

  await app.getButton(app.t('reviews.report.title')).click();
  await app.captureScreen('review-report');
  await page.getByRole('radio', { name: app.t('reviews.report.reasons.other') }).click();
  await app.captureScreen('review-report-other');
  await page.mouse.click(10, 10);

  await app.getButton(app.t('reviews.write')).click();
  await app.getButton(app.t('reviews.form.post')).click();
  await expect(page.getByText(app.t('reviews.form.ratingRequired'))).toBeVisible();
  await app.captureScreen('review-form-empty');

  await page.getByRole('radio', { name: app.t('reviews.form.starCount', { count: 4 }) }).click();
  await page.getByLabel(app.t('reviews.form.text')).fill(REVIEW_TEXT);
  await app.captureScreen('review-form');

  await app.setOnline(false);
  await app.getButton(app.t('reviews.form.post')).click();
  await app.captureScreen('review-form-offline');

  await serveOwnReview(app, user.id);
  await app.setOnline(true);
  await app.getButton(app.t('reviews.form.post')).click();
  await expect(firstReview).toContainText(AUTHOR_NAME);
  await scrollToReviews(page);
  await app.captureScreen('reviews-own');
});

test('reviews that fail to load, and a plan without any', async ({ app, page }) => {
  const { items } = await app.api.sendRequest<PlanPageDto>('GET', '/plans?limit=50');
  const plan = items.find(({ reviewCount }) => reviewCount === 0);
  await app.failRequests(/\/reviews$/);
  await app.openPath(`/plans/${plan?.id}`);
  await app.getButton(app.t('common.retry')).waitFor();
  await scrollToReviews(page);
  await app.captureScreen('reviews-error');

  await page.unrouteAll();
  await app.getButton(app.t('common.retry')).click();
  await expect(page.getByText(app.t('reviews.empty.invitation'))).toBeVisible();
  await app.captureScreen('reviews-empty');
});
