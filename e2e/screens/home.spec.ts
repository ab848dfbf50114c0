import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

const PLANS_PATH = /^\/plans$/;

async function captureLoadedScreen(app: AppDriver, name: string): Promise<void> {
  await app.page.getByTestId('plan-feed').locator('img').first().waitFor();
  await app.captureScreen(name);
}

async function scrollFeed(app: AppDriver, offset: number): Promise<void> {
  await app.page.getByTestId('plan-feed').evaluate((feed, scrollTop) => {
    feed.scrollTop = scrollTop;
  }, offset);
}

async function scrollToFooter(app: AppDriver, footerText: string): Promise<void> {
  await expect(async () => {
    await scrollFeed(app, 100_000);
    await expect(app.page.getByText(footerText)).toBeInViewport({ timeout: 500 });
  }).toPass();
}

async function pressChip(app: AppDriver, name: string): Promise<void> {
  await app.page.getByRole('button', { name, exact: true }).click();
}

async function pickDay(app: AppDriver, fieldLabel: string, day: string): Promise<void> {
  await app.getButton(`${fieldLabel},`).click();
  await app.page.getByTestId('date-picker').fill(day);
  await app.getButton(app.t('common.done')).click();
}

test('home list', async ({ app, page }) => {
  await app.openPath('/', 'locationGranted');
  await page.getByTestId('open-now-row').getByRole('button').first().waitFor();
  await captureLoadedScreen(app, 'home');

  await scrollFeed(app, 240);
  await app.captureScreen('home-open-now');

  await scrollToFooter(app, app.t('home.endOfList'));
  await app.captureScreen('home-end');

  await pressChip(app, app.t('filters.datePresets.today'));
  await captureLoadedScreen(app, 'home-today');

  await pressChip(app, app.t('filters.nearMe'));
  await page
    .getByText(/\d\sm$/)
    .first()
    .waitFor();
  await captureLoadedScreen(app, 'home-near-me');

  await app.setOnline(false);
  await app.captureScreen('home-offline');

  await pressChip(app, app.t('filters.datePresets.weekend'));
  await page.getByText(app.t('errors.load.offlineMessage')).waitFor();
  await app.captureScreen('home-offline-uncached');
});

test('home search', async ({ app, page }) => {
  await app.openPath('/', 'locationFar');
  const searchResponse = page.waitForResponse(/searchQuery=paella/);
  await page.getByRole('searchbox').fill('paella');
  await searchResponse;
  await captureLoadedScreen(app, 'home-search');

  await page.getByRole('searchbox').fill('zeppelin');
  await page.getByText(app.t('home.empty.search.title')).waitFor();
  await app.captureScreen('home-search-empty');

  await page.getByRole('searchbox').fill('zeppelin '.repeat(12));
  await app.captureScreen('home-search-too-long');

  await page.getByRole('searchbox').clear();
  await pressChip(app, app.t('filters.nearMe'));
  await page.getByRole('alert').waitFor();
  await app.captureScreen('home-far-from-city');
});

test('home loading and errors', async ({ app, page }) => {
  await app.stallRequests(PLANS_PATH);
  await app.openPath('/');
  await app.captureScreen('home-loading');

  await app.failRequests(PLANS_PATH);
  await pressChip(app, app.t('filters.datePresets.weekend'));
  await page.getByText(app.t('errors.load.failedTitle')).waitFor();
  await app.captureScreen('home-error');

  await page.unrouteAll();
  await page.route(/cursor=/, (route) => route.fulfill({ status: 500 }));
  await app.getButton(app.t('common.retry')).click();
  await scrollToFooter(app, app.t('home.loadMoreFailed'));
  await app.captureScreen('home-next-page-error');
});

test('a render error', async ({ app, page }) => {
  const { items } = await app.api.sendRequest<{ items: object[] }>('GET', '/plans');
  const json = { items: [{ ...items[0], title: { isInvalid: true } }] };
  await page.route(
    ({ pathname }) => pathname === '/plans',
    (route) => route.fulfill({ json }),
  );
  await app.openPath('/');
  await page.getByText(app.t('common.crash.message')).waitFor();
  await app.captureScreen('crash');
});

test('filters', async ({ app, page }) => {
  await app.openPath('/');
  await pressChip(app, app.t('filters.datePresets.today'));
  await app.getButton(app.t('filters.title')).click();
  await page.getByRole('dialog').getByRole('button', { name: /\d/ }).waitFor();
  await app.captureScreen('filters');

  await page.getByRole('radio', { name: app.t('filters.priceOptions.custom') }).click();
  await page.getByRole('checkbox', { name: app.t('plan.categories.event') }).click();
  await app.captureScreen('filters-custom-price');

  await page.getByRole('radio', { name: app.t('filters.priceOptions.free') }).click();
  await page.getByRole('switch').click();
  await app.getButton(app.t('filters.noMatches')).waitFor();
  await app.captureScreen('filters-no-matches');

  await app.getButton(app.t('filters.noMatches')).click();
  await page.getByText(app.t('home.empty.today.title')).waitFor();
  await app.captureScreen('home-empty');

  await app.getButton(app.t('filters.clear')).click();
  await app.getButton(app.t('filters.title')).click();
  await pickDay(app, app.t('filters.startDate'), '2027-01-20');
  await pickDay(app, app.t('filters.endDate'), '2027-03-24');
  await app.captureScreen('filters-date-range');
});
