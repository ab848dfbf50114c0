import { createOccurrence } from '@test/factories/plan';

import { expect, test } from '../support/fixtures';
import { openModifiedPlan, openSamplePlan, scrollDetailTo } from '../support/planDetail';

test('a dated plan and its calendar targets', async ({ app, page }) => {
  await openSamplePlan(app, 'Posta de sol en barca', 'locationGranted');
  await app.captureScreen('plan-dated');

  await app.getButton(app.t('calendar.add.title')).click();
  await app.captureScreen('plan-add-to-calendar');

  await app.getButton(app.t('calendar.add.deviceCalendar')).click();
  await expect(page.getByText(app.t('calendar.add.added'))).toBeVisible();
  await app.captureScreen('plan-added-to-calendar');
});

test('a venue and its visit form', async ({ app, page }) => {
  await openSamplePlan(app, 'Paella a leña', 'calendarReadOnly');
  await app.captureScreen('plan-venue');

  await scrollDetailTo(page.getByRole('heading', { name: app.t('plan.hours.title') }));
  await app.captureScreen('plan-venue-hours');

  await app.getButton(app.t('calendar.add.title')).click();
  await app.captureScreen('plan-venue-visit');

  await app.getButton(app.t('calendar.add.addVisit')).click();
  await expect(page.getByText(app.t('calendar.add.failures.noWritableCalendar'))).toBeVisible();
  await app.captureScreen('plan-venue-no-calendar');
});

test('a run of several days with calendar access blocked', async ({ app }) => {
  await openSamplePlan(app, 'Salt and Colour', 'calendarBlocked');
  await app.captureScreen('plan-run');

  await app.getButton(app.t('calendar.add.title')).click();
  await app.getButton(app.t('calendar.add.deviceCalendar')).click();
  await expect(app.getButton(app.t('calendar.add.openSettings'))).toBeVisible();
  await app.captureScreen('plan-calendar-blocked');
});

test('a plan with long texts, no photo and a cancelled date', async ({ app, page }) => {
  const overrides = {
    title:
      'Gran concert extraordinari de les bandes simfòniques de la Comunitat amb castell de focs i sopar pop',
    venueName: 'Centre Cultural i Societat Musical dels Poblats Marítims',
    body: 'Les bandes desfilen pel barri i toquen juntes a la plaça fins que es fa de nit. '.repeat(
      30,
    ),
    priceMin: 14.99,
    priceMax: 120.5,
    photos: [],
    coverPhoto: null,
  };

  await openModifiedPlan(app, overrides, 'cancelled-occurrence');

  await expect(page.getByText(app.t('plan.detail.dateCancelled'))).toBeVisible();
  await app.captureScreen('plan-long-texts');

  await scrollDetailTo(page.getByText(/^Les bandes desfilen/));
  await app.captureScreen('plan-long-body');
});

test('a plan that has ended', async ({ app, page }) => {
  const occurrence = createOccurrence({ startsAt: '2027-01-09T20:30:00Z' });

  await openModifiedPlan(app, { occurrence, occurrences: [occurrence] });

  await expect(page.getByText(app.t('plan.detail.noUpcomingDates'))).toBeVisible();
  await app.captureScreen('plan-ended');
});

test('the states of a detail opened from a card', async ({ app, page }) => {
  const { id, title } = await app.findPlan('Posta de sol en barca');
  const detailPath = new RegExp(`/plans/${id}$`);
  await app.failRequests(detailPath);
  await app.openPath('/calendar');
  await page.getByText(title).click();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await app.captureScreen('plan-error');

  await app.stallRequests(detailPath);
  await app.getButton(app.t('common.retry')).click();
  await app.captureScreen('plan-loading-from-card');
});

test('the states of a detail opened from a link', async ({ app, page }) => {
  const unknownPlanPath = '/plans/00000000-0000-4000-8000-000000000000';
  await app.openPath(unknownPlanPath);
  await expect(page.getByText(app.t('plan.unavailable.title'))).toBeVisible();
  await app.captureScreen('plan-unavailable');

  await app.stallRequests(new RegExp(unknownPlanPath));
  await app.openPath(unknownPlanPath);
  await app.captureScreen('plan-loading');
});

test('a detail offline', async ({ app }) => {
  await openSamplePlan(app, 'Jazz trio');

  await app.setOnline(false);

  await app.captureScreen('plan-offline');
});
