import type { PlanDetailDto } from '@/store/api/api.generated';

import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { fetchSampleQueue, serveQueue } from '../support/reviewQueue';

const REVIEWER = { email: 'reviewer@example.com' };
const QUEUE_PATH_PATTERN = /^\/review-queue$/;

function buildLargeEdit(livePlan: PlanDetailDto, otherPlan: PlanDetailDto): PlanDetailDto {
  return {
    ...livePlan,
    title: `${livePlan.title}, ahora con terraza`,
    priceMin: livePlan.priceMin + 2,
    openingHours: livePlan.openingHours.filter(({ opens }) => opens < '18:00'),
    address: 'Passeig de Neptú, 60',
    lat: livePlan.lat + 0.002,
    websiteUrl: 'https://example.com/reservas/terraza-frente-al-mar',
    recommendation: 'Reserva una mesa fuera y ve sin prisa.',
    body: `${livePlan.body.replace(/^\S+/, 'Pato,')} Ahora solo abrimos a mediodía.`,
    photos: [...otherPlan.photos.slice(0, 1), ...livePlan.photos.slice(0, -1)],
  };
}

test('the review queue and its decisions', async ({ app, page }) => {
  await app.signIn(REVIEWER);
  await serveQueue(app, await fetchSampleQueue(app));
  await app.openPath('/profile');
  const queueRow = app.getButton(`${app.t('moderation.title')}, `);
  await expect(queueRow).toBeVisible();
  await app.captureScreen('queue-profile');

  await queueRow.click();
  await app.captureScreen('queue-plans');
  for (const tab of ['applications', 'reports', 'revisions'] as const) {
    await page.getByRole('radio', { name: app.t(`moderation.tabs.${tab}`) }).click();
    if (tab !== 'revisions') await app.captureScreen(`queue-${tab}`);
  }

  await app.setOnline(false);
  await app.captureScreen('queue-offline');
  await app.setOnline(true);

  await app.getButton(/^Nit de curts/).click();
  await expect(page.getByText(app.t('moderation.revision.preview'))).toBeVisible();
  await app.captureScreen('revision-new');

  await app.getButton(app.t('moderation.approve')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await app.captureScreen('revision-approve');
  await app.getButton(app.t('common.cancel')).click();

  await app.getButton(app.t('moderation.reject')).click();
  await app.getButton(app.t('moderation.reasonForms.plan.submit')).click();
  await expect(page.getByText(app.t('errors.fields.REQUIRED'))).toBeVisible();
  await app.captureScreen('revision-reject');
});

test('a large edit and a resubmission', async ({ app, page }) => {
  await app.signIn(REVIEWER);
  const { revisions } = await fetchSampleQueue(app);
  const { id: venueId } = await app.findPlan('Paella a leña');
  const livePlan = await app.api.sendRequest<PlanDetailDto>('GET', `/plans/${venueId}`);
  const [first, second] = revisions;
  const edit = { ...first, livePlan, proposedPlan: buildLargeEdit(livePlan, second.proposedPlan) };
  const resubmission = {
    ...second,
    livePlan: { ...second.proposedPlan, priceMin: 5, isAvailable: false },
    archiveReason: 'El precio no coincidía con el de la taquilla.',
  };
  await serveQueue(app, { revisions: [edit, resubmission] });
  await app.openPath('/review-queue');
  const resubmissionRow = app.getButton(app.t('moderation.kinds.resubmission'));
  await expect(resubmissionRow).toBeVisible();
  await app.captureScreen('queue-large-edit');

  await resubmissionRow.click();
  await expect(page.getByText(resubmission.archiveReason)).toBeVisible();
  await app.captureScreen('revision-resubmission');
  await app.getButton(app.t('common.back')).click();

  await app.getButton(edit.proposedPlan.title).click();
  await expect(page.getByText(app.t('moderation.revision.changes'))).toBeVisible();
  await app.captureScreen('revision-edit');
  for (const field of ['position', 'recommendation', 'photos'] as const) {
    await app.scrollToText(app.t(`moderation.fields.${field}`));
    await app.captureScreen(`revision-edit-${field}`);
  }

  const revisionsByState = { replaced: [{ ...edit, id: second.id }], closed: [] };
  for (const state of ['replaced', 'closed'] as const) {
    await serveQueue(app, { revisions: revisionsByState[state] });
    await app.setOnline(false);
    await expect(page.getByText(app.t('errors.banner.offline')).last()).toBeAttached();
    await app.setOnline(true);
    await expect(page.getByText(app.t(`moderation.revision.${state}.title`))).toBeVisible();
    await app.captureScreen(`revision-${state}`);
  }
});

test('the review queue without content', async ({ app, page }) => {
  await app.signIn(REVIEWER);
  await app.stallRequests(QUEUE_PATH_PATTERN);
  await app.openPath('/review-queue');
  await app.captureScreen('queue-loading');

  await app.failRequests(QUEUE_PATH_PATTERN);
  await page.reload();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await app.captureScreen('queue-error');

  await serveQueue(app, {});
  await app.getButton(app.t('common.retry')).click();
  await expect(page.getByText(app.t('moderation.empty.revisions.title'))).toBeVisible();
  await app.captureScreen('queue-empty');

  const json = { statusCode: 403, code: 'FORBIDDEN', message: 'role must be reviewer' };
  await page.route(`${API_URL}/review-queue`, (route) => route.fulfill({ status: 403, json }));
  await app.getButton(app.t('moderation.empty.action')).click();
  await expect(page.getByText(app.t('moderation.forbidden.title'))).toBeVisible();
  await app.captureScreen('queue-forbidden');
});

test('archiving a live plan as a reviewer', async ({ app, page }) => {
  await app.signIn(REVIEWER);
  await app.openPath(`/plans/${(await app.findPlan('Dunes del Saler')).id}`);
  const archiveLabel = app.t('moderation.reasonForms.archive.title');
  await app.scrollToText(archiveLabel);
  await app.captureScreen('archive-button');

  await app.getButton(archiveLabel).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureScreen('archive-reason');
});
