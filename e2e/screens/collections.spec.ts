import type { SavedPlanListDto } from '@/store/api/api.generated';

import { expect, test } from '../support/fixtures';

const MEMBER = { email: 'member@example.com' };
const LONGEST_NAME = 'Coses per a fer quan vinguen els cosins!';

test('collections of a member', async ({ app, page }) => {
  await app.signIn(MEMBER);
  await app.openPath('/collections');
  await expect(app.getButton(/^Weekend/)).toBeVisible();
  await app.captureScreen('collections');

  await app.getButton(app.t('collections.upcoming.title')).click();
  await app.captureScreen('upcoming');
  await app.getButton(app.t('common.back')).click();

  await app.getButton(/^Weekend/).click();
  await app.captureScreen('collection');
  await page.getByRole('radio', { name: app.t('collections.views.map') }).click();
  await app.captureScreen('collection-map');
  await app.getButton(app.t('collections.options')).click();
  await app.captureScreen('collection-menu');
  await app.getButton(app.t('collections.deletion.action')).click();
  await app.captureScreen('collection-delete');
  await app.getButton(app.t('common.cancel')).click();
  await app.getButton(app.t('common.back')).click();

  await app.getButton(app.t('collections.new')).click();
  await page.getByLabel(app.t('collections.form.name')).fill('weekend');
  await page.keyboard.press('Enter');
  await expect(page.getByText(app.t('errors.codes.COLLECTION_NAME_TAKEN'))).toBeVisible();
  await app.captureScreen('collection-name-error');
  await app.getButton(app.t('common.cancel')).click();

  await app.setOnline(false);
  await app.captureScreen('collections-offline');
});

test('collection picker', async ({ app, page }) => {
  const session = await app.signIn();
  await app.api.createCollection(session, LONGEST_NAME, [
    await app.findPlan('Paella a leña'),
    await app.findPlan('Dunes del Saler'),
  ]);
  await app.api.createCollection(session, 'Date nights', [await app.findPlan('Jazz trio')]);
  await app.api.createCollection(session, 'Weekend');
  const plan = await app.findPlan('Posta de sol en barca');
  await app.openPath(`/plans/${plan.id}`);

  await app.getButton(app.t('common.save')).click();
  await page.getByRole('checkbox', { name: /Date nights/ }).click();
  await app.captureScreen('collection-picker');
  await app.getButton(app.t('collections.new')).click();
  await app.captureScreen('collection-picker-new');

  await app.openPath('/collections', 'notificationsDenied');
  await expect(app.getButton(LONGEST_NAME)).toBeVisible();
  await app.captureScreen('collections-long-name');
  await app.getButton(app.t('collections.upcoming.title')).click();
  await app.captureScreen('upcoming-notifications-denied');
  await app.getButton(app.t('common.back')).click();
  await app.getButton(/^Weekend/).click();
  await app.captureScreen('collection-empty');
  await app.getButton(app.t('common.back')).click();
  await app.getButton(LONGEST_NAME).click();
  await app.getButton(app.t('collections.removePlan', { title: 'Dunes del Saler' })).click();
  await expect(app.getButton(app.t('common.undo'))).toBeVisible();
  await app.captureScreen('collection-undo');
});

test('collections without data', async ({ app, page }) => {
  await app.openPath('/upcoming');
  await app.captureScreen('upcoming-visitor');
  await app.getButton(app.t('common.back')).click();
  await app.openTab('Collections');
  await app.captureScreen('collections-visitor');

  await app.signIn();
  await app.stallRequests(/^\/collections$/);
  await app.openPath('/collections');
  await app.captureScreen('collections-loading');

  await app.failRequests(/^\/collections$/);
  await app.openPath('/collections');
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await app.captureScreen('collections-error');

  await page.unrouteAll();
  await app.openPath('/upcoming');
  await expect(page.getByText(app.t('collections.upcoming.emptyTitle'))).toBeVisible();
  await app.captureScreen('upcoming-empty');
  await app.getButton(app.t('common.back')).click();
  await app.openTab('Collections');
  await app.captureScreen('collections-empty');

  await app.openPath('/collections/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText(app.t('collections.missing.title'))).toBeVisible();
  await app.captureScreen('collection-missing');
});

test('cancelled and unavailable saved plans', async ({ app, page }) => {
  await app.signIn(MEMBER);
  await page.route('**/me/saved-plans', async (route) => {
    const list: SavedPlanListDto = await (await route.fetch()).json();
    const datedPlans = list.plans.filter(({ occurrences }) => occurrences.length > 0);
    datedPlans.forEach((plan, index) => {
      plan.isAvailable = index % 3 !== 0;
      plan.occurrences.forEach((occurrence) => (occurrence.isCancelled = index % 3 === 1));
    });
    await route.fulfill({ json: list });
  });

  await app.openPath('/collections');
  await app.getButton(app.t('collections.upcoming.title')).click();
  await app.captureScreen('upcoming-cancelled');
  await app.getButton(app.t('common.back')).click();
  await app.getButton(/^Weekend/).click();
  await page
    .getByText(app.t('collections.sections.past'))
    .evaluate((heading) => heading.scrollIntoView());
  await app.captureScreen('collection-past');
});
