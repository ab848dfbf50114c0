import type { MyPlanDto, MyPlanListDto } from '@/store/api/api.generated';

import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';

/** The states that the sample data lacks, applied to its first live plans. */
const STATE_OVERRIDES: Partial<MyPlanDto>[] = [
  { status: 'pending', revisionId: '00000000-0000-4000-8000-000000000000' },
  { status: 'rejected', rejectReason: 'El preu nou no coincidix amb el de la web.' },
  { status: 'archived', isLive: false, isArchived: true, archiveReason: 'El local ha tancat.' },
  {
    status: 'draft',
    isLive: false,
    title: null,
    category: null,
    priceMin: null,
    photos: [],
    occurrences: [],
  },
];

test("a creator's plans in every status", async ({ app, page }) => {
  const session = await app.signIn({ email: 'creator@example.com' });
  const json = await app.api.sendRequest<MyPlanListDto>('GET', '/me/plans', { session });
  const datedPlans = json.items.filter(({ liveOccurrences }) => liveOccurrences.length > 1);
  STATE_OVERRIDES.forEach((overrides, index) => Object.assign(datedPlans[index], overrides));
  await page.route(`${API_URL}/me/plans`, (route) => route.fulfill({ json }));
  await app.openPath('/my-plans');
  await expect(app.getButton(`${app.t('managePlans.filters.all')} ·`)).toBeVisible();
  await app.captureScreen('manage');

  for (const status of ['draft', 'archived', 'published'] as const) {
    await app.getButton(`${app.t(`managePlans.filters.${status}`)} ·`).click();
    await app.captureScreen(`manage-${status}`);
  }

  await app.getButton(app.t('managePlans.openMenu', { title: datedPlans[0].title })).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureScreen('manage-menu');

  await app.getButton(app.t('managePlans.cancelDate.label')).click();
  const datesSheet = page.getByRole('dialog', { name: app.t('managePlans.cancelDate.label') });
  await expect(datesSheet).toBeVisible();
  await app.captureScreen('manage-dates');

  await datesSheet.getByRole('button', { name: /\d:\d/ }).first().click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await app.captureScreen('manage-cancel-date');
});

test("a new creator's plans", async ({ app, page }) => {
  await app.signIn({ role: 'creator' });
  await app.stallRequests(/^\/me\/plans$/);
  await app.openPath('/my-plans');
  await app.captureScreen('manage-loading');

  await app.failRequests(/^\/me\/plans$/);
  await app.openPath('/my-plans');
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await app.captureScreen('manage-error');

  await page.unrouteAll();
  await app.getButton(app.t('common.retry')).click();
  await expect(page.getByText(app.t('managePlans.empty.title'))).toBeVisible();
  await app.captureScreen('manage-empty');

  await app.setOnline(false);
  await app.getButton(app.t('profile.newPlan.title')).click();
  await page.getByRole('textbox').first().fill('Bany de nit a la Patacona');
  await app.getButton(app.t('common.back')).click();
  await expect(page.getByText(app.t('managePlans.localOnly'), { exact: true })).toBeVisible();
  await app.captureScreen('manage-offline');
});
