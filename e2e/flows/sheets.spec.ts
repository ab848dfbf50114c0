import type { Locator } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { openSamplePlan } from '../support/planDetail';

async function openFiltersSheet(app: AppDriver): Promise<Locator> {
  await app.openPath('/');
  await app.getButton(app.t('filters.title')).click();
  const sheet = app.page.getByRole('dialog', { name: app.t('filters.title') });
  await expect(sheet.getByRole('button').last()).toBeInViewport({ ratio: 1 });
  return sheet;
}

/** Drags from the center of `source` to a position in the viewport. */
async function dragToPosition(source: Locator, x: number, y: number): Promise<void> {
  const { mouse } = source.page();
  await source.hover();
  await mouse.down();
  await mouse.move(x, y, { steps: 12 });
  await mouse.up();
}

test('a sheet opens again after a swipe has closed it', async ({ app }) => {
  const sheet = await openFiltersSheet(app);
  await dragToPosition(sheet.getByRole('heading', { name: 'Filters' }), 170, 820);
  await expect(sheet).toHaveCount(0);

  await app.getButton('Filters').click();

  await expect(sheet).toBeInViewport();
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`a press on the backdrop closes a sheet (motion: ${reducedMotion})`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    const sheet = await openFiltersSheet(app);

    await page.mouse.click(195, 30);

    await expect(sheet).toHaveCount(0);
  });
}

test('a sheet that is closed while it is still opening leaves no backdrop', async ({ app }) => {
  await app.openPath('/');
  await app.getButton('Filters').dispatchEvent('click');

  await app.getButton(/^Close$/).dispatchEvent('click');

  await expect(app.getButton(/^Close$/)).toHaveCount(0);
});

test('one sheet closes while the next one opens', async ({ app, page }) => {
  await openSamplePlan(app, 'posta de sol');
  await app.getButton(app.t('calendar.add.title')).click();

  await app.getButton(app.t('calendar.add.appPlans')).click();

  await expect(page.getByText(app.t('account.reasons.appPlans.title'))).toBeInViewport();
  await expect(page.getByRole('dialog')).toHaveCount(1);
});

test('dragging the price slider sets a custom maximum', async ({ app }) => {
  const sheet = await openFiltersSheet(app);

  await dragToPosition(sheet.getByRole('slider'), 2, 330);

  await expect(sheet.getByText('Up to 0 €')).toBeInViewport();
  await expect(sheet.getByRole('radio', { name: 'Custom' })).toBeChecked();
});

for (const locale of ['es-ES', 'ca-ES']) {
  test.describe(`the Filters sheet at 320 points in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test('keeps the price segments on one line', async ({ app }) => {
      const sheet = await openFiltersSheet(app);

      await expect(sheet.getByRole('radiogroup')).toHaveCSS('height', '44px');
    });

    test('keeps Reset and the main button in view while the content scrolls', async ({ app }) => {
      const sheet = await openFiltersSheet(app);

      await sheet.getByRole('checkbox').first().hover();
      await app.page.mouse.wheel(0, 1000);

      await expect(sheet.getByRole('switch')).toBeInViewport({ ratio: 1 });
      await expect(app.getButton(app.t('filters.reset'))).toBeInViewport({ ratio: 1 });
      await expect(sheet.getByRole('button').last()).toBeInViewport({ ratio: 1 });
    });
  });
}
