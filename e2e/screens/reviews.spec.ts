import type { Page } from '@playwright/test';

import type { PlanPageDto } from '@/store/api/api.generated';

import { expect, test } from '../support/fixtures';
import { openSamplePlan, scrollDetailTo } from '../support/planDetail';

async function scrollToReviews(page: Page): Promise<void> {
  await scrollDetailTo(page.getByTestId('reviews-section'));
}

test('reading, writing and reporting reviews', async ({ app, page }) => {
  const session = await app.signIn({ displayName: 'Marta Gil' });
  await openSamplePlan(app, 'Paella a leña');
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
  await page.getByLabel(app.t('reviews.form.text')).fill('Ask for the table by the window.');
  await app.captureScreen('review-form');

  await app.setOnline(false);
  await app.getButton(app.t('reviews.form.post')).click();
  await app.captureScreen('review-form-offline');

  await app.setOnline(true);
  await app.getButton(app.t('reviews.form.post')).click();
  await expect(firstReview).toContainText('Marta Gil');
  await scrollToReviews(page);
  await app.captureScreen('reviews-own');

  await app.api.sendRequest('DELETE', '/me', { session });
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
