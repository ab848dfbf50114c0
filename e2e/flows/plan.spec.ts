import type { Locator, Page } from '@playwright/test';
import { createOccurrence } from '@test/factories/plan';

import { DAY_MS } from '@/utils/dates/madridTime';

import { expect, test } from '../support/fixtures';
import { openModifiedPlan, openSamplePlan, scrollDetailTo } from '../support/planDetail';

async function swipeHorizontally(page: Page, target: Locator, distance: number): Promise<void> {
  await target.hover();
  const { x, y, width, height } = await target.evaluate((element) =>
    element.getBoundingClientRect(),
  );
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('a swipe shows the next photo', async ({ app, page }) => {
  await openSamplePlan(app, 'Posta de sol en barca');

  await swipeHorizontally(page, page.getByTestId('photo-carousel'), -190);

  await expect(page.getByText(/^2 \/ \d$/)).toBeVisible();
});

test('the header shows the title once it has scrolled away', async ({ app, page }) => {
  await openSamplePlan(app, 'Paella a leña');

  await scrollDetailTo(page.getByRole('heading', { name: 'Opening hours' }));

  const headerTitle = page.getByTestId('plan-header-title');
  await expect(headerTitle).toContainText('Paella a leña');
  await expect(headerTitle).toHaveCSS('opacity', '1');
});

test('a linked date among 200 is scrolled into view', async ({ app, page }) => {
  const firstStart = Date.parse('2027-02-01T17:00:00Z');
  const occurrences = Array.from({ length: 200 }, (_, index) =>
    createOccurrence({ startsAt: new Date(firstStart + index * DAY_MS).toISOString() }),
  );

  await openModifiedPlan(app, { occurrences }, occurrences[150].id);

  await expect(page.getByRole('radio', { name: 'Thursday 1 July', checked: true })).toBeInViewport({
    ratio: 1,
  });
  expect(await page.getByRole('radio').count()).toBeLessThan(50);
});

test('a long price is not truncated on a narrow phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openModifiedPlan(app, { priceMin: 114.99, priceMax: 1200.5 });

  const overflowWidth = await page
    .getByText('114.99–1200.50')
    .last()
    .evaluate((element) => element.scrollWidth - element.clientWidth);
  expect(overflowWidth).toBe(0);
  await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
});

for (const [distance, expectedMonth] of [
  [-140, 'February 2027'],
  [140, 'December 2026'],
] as const) {
  test(`a swipe of ${distance} points on the month grid shows ${expectedMonth}`, async ({
    app,
    page,
  }) => {
    await app.openPath('/calendar');

    await swipeHorizontally(page, page.getByTestId('month-grid'), distance);

    await expect(page.getByRole('heading', { name: expectedMonth })).toBeVisible();
    await expect(page.getByTestId('month-grid')).toHaveCSS('opacity', '1');
  });
}
