import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';

function scrollToCenter(target: Locator): Promise<void> {
  return target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('the calendar of all plans', async ({ app, page }) => {
  await app.openPath('/calendar');
  await page.getByTestId('month-grid').getByText('16', { exact: true }).click();
  await expect(page.getByText('€').first()).toBeVisible();
  await app.captureScreen('calendar');

  await page.getByTestId('month-grid').getByText('19', { exact: true }).click();
  await page.mouse.wheel(0, 700);
  await scrollToCenter(page.getByRole('heading', { name: app.t('calendar.venues') }));
  await app.captureScreen('calendar-day-list');

  for (let monthCount = 0; monthCount < 8; monthCount += 1) {
    await app.getButton(app.t('calendar.nextMonth')).click();
  }
  await expect(page.getByText(app.t('calendar.onlyVenues'))).toBeVisible();
  await app.captureScreen('calendar-other-month');
});

test('My plans', async ({ app, page }) => {
  await app.signIn({ email: 'member@example.com' });
  await app.openPath('/calendar');
  await page.getByText(app.t('calendar.scopes.saved')).click();
  await expect(page.getByTestId('calendar-dot').first()).toBeVisible();
  await app.captureScreen('calendar-my-plans');

  await app.setOnline(false);
  await app.captureScreen('calendar-offline');
});

test('My plans with nothing saved', async ({ app, page }) => {
  await app.signIn();
  await app.openPath('/calendar');
  await page.getByText(app.t('calendar.scopes.saved')).click();

  await scrollToCenter(app.getButton(app.t('calendar.empty.saved.action')));

  await app.captureScreen('calendar-my-plans-empty');
});

test('a month that failed to load, on a day without plans', async ({ app, page }) => {
  await app.failRequests(/^\/plans\/calendar/);
  await page.route(/\/plans\?/, (route) => route.fulfill({ json: { items: [] } }));
  await app.openPath('/calendar');

  await scrollToCenter(app.getButton(app.t('calendar.empty.all.action')));

  await expect(page.getByText(app.t('calendar.monthFailed'))).toBeVisible();
  await app.captureScreen('calendar-month-error');
});

test('the error and loading states of the calendar', async ({ app }) => {
  await app.failRequests(/^\/plans/);
  await app.openPath('/calendar');
  await scrollToCenter(app.getButton(app.t('common.retry')));
  await app.captureScreen('calendar-error');

  await app.stallRequests(/^\/plans/);
  await app.getButton(app.t('common.retry')).click();
  await app.captureScreen('calendar-loading');
});
