import type { PlanPageDto } from '@/store/api/api.generated';

import { expect, test } from '../support/fixtures';

const WEEKEND_PATH = '/plans?datePreset=weekend';

test('scrolling Home loads the next page', async ({ app, page }) => {
  const firstPage = await app.api.sendRequest<PlanPageDto>('GET', WEEKEND_PATH);
  const secondPage = await app.api.sendRequest<PlanPageDto>(
    'GET',
    `${WEEKEND_PATH}&cursor=${firstPage.nextCursor}`,
  );
  const title = secondPage.items[secondPage.items.length - 1].title;
  await app.openPath('/');
  await page.getByRole('button', { name: 'Weekend', exact: true }).click();

  await expect(async () => {
    await page.getByTestId('plan-feed').evaluate((feed) => (feed.scrollTop += 600));
    await expect(app.getButton(app.t('collections.savePlan', { title }))).toBeVisible({
      timeout: 100,
    });
  }).toPass({ intervals: [100] });
});
