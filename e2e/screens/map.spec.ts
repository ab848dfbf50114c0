import type { Locator } from '@playwright/test';

import type { PlanPinListDto } from '@/store/api/api.generated';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

function getMarkers({ page }: AppDriver): Locator {
  return page.getByTestId('map-marker');
}

/** Only a cluster's label has a colon. */
function getPins({ page }: AppDriver): Locator {
  return page.locator('[data-testid="map-marker"]:not([aria-label*=":"])');
}

async function openAreaSheet(app: AppDriver): Promise<void> {
  await app.getButton(app.t('map.areas.button', { name: '' })).click();
}

async function selectArea(app: AppDriver, name: string): Promise<void> {
  await app.page.getByRole('radio', { name }).click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await expect(app.getButton(app.t('map.loading'))).toBeHidden();
}

test('map, areas, preview and list', async ({ app, page }) => {
  await app.openPath('/map');
  await getMarkers(app).first().waitFor();
  await app.captureScreen('map');

  await app
    .getButton(new RegExp(app.t('map.list.open', { count: 2 }).replace('2', '\\d+')))
    .click();
  await page.getByRole('dialog').getByText('€').first().waitFor();
  await app.captureScreen('map-list');
  await page.mouse.click(10, 10);

  await openAreaSheet(app);
  await app.captureScreen('map-areas');
  await selectArea(app, 'Quatre Carreres');
  await app.captureScreen('map-area');

  await openAreaSheet(app);
  await selectArea(app, app.t('map.areas.wholeCity'));
  await app.getButton(app.t('filters.datePresets.weekend')).click();
  await expect(app.getButton(app.t('map.loading'))).toBeHidden();
  await getPins(app).last().dispatchEvent('click');
  await app.captureScreen('map-preview');
});

test('map offline', async ({ app }) => {
  await app.openPath('/map');
  await getMarkers(app).first().waitFor();
  await app.setOnline(false);
  await getPins(app).last().dispatchEvent('click');
  await app.captureScreen('map-offline');
});

test('map near the user, and without results', async ({ app }) => {
  await app.openPath('/map', 'locationGranted');
  await app.getButton(app.t('filters.nearMe')).click();
  await app.captureScreen('map-near-me');

  await openAreaSheet(app);
  await selectArea(app, 'Poblats Marítims');
  await app.captureScreen('map-empty');
});

test('plans that share a position', async ({ app, page }) => {
  const { items } = await app.api.sendRequest<PlanPinListDto>('GET', '/plans/pins');
  const pins = items.slice(0, 3).map((pin) => ({ ...pin, lat: 39.474, lon: -0.36 }));
  await page.route('**/plans/pins*', (route) => route.fulfill({ json: { items: pins } }));
  await app.openPath('/map');
  await getMarkers(app).click();
  await page.getByRole('dialog').getByText('€').first().waitFor();
  await app.captureScreen('map-shared-position');
});

test('map while loading, and after an error', async ({ app }) => {
  await app.stallRequests(/pins/);
  await app.openPath('/map');
  await app.captureScreen('map-loading');

  await app.failRequests(/pins/);
  await app.getButton(app.t('filters.datePresets.weekend')).click();
  await app.getButton(app.t('common.retry')).waitFor();
  await app.captureScreen('map-error');
});

test('map with location denied', async ({ app }) => {
  await app.openPath('/map', 'locationDenied');
  await app.getButton(app.t('map.locate')).click();
  await app.captureScreen('map-location-denied');
});

test('map without tiles', async ({ app, page }) => {
  await app.openPath('/map', 'tilesFailed');
  await page.getByRole('button', { name: /, .*€/ }).first().waitFor();
  await app.captureScreen('map-tiles-failed');
});
