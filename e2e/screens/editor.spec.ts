import { randomUUID } from 'node:crypto';

import type { MyPlanDto } from '@/store/api/api.generated';

import { EditorDriver, PHOTO_PATHS } from '../support/EditorDriver';
import { expect, test } from '../support/fixtures';

const LONGEST_TITLE =
  'Vermut amb jazz manouche al terrat de Russafa, amb el quartet de la casa i convidats de tota la vida';

test('a new plan, from a blank form to its submission', async ({ app, page }) => {
  const editor = new EditorDriver(app);
  await app.signIn({ role: 'creator', displayName: 'Neus Ferrer' });
  await app.openPath('/editor');
  await app.captureScreen('editor-basics-empty');

  await editor.addPhotos(PHOTO_PATHS);
  await editor.fillBasics(LONGEST_TITLE);
  await page.getByRole('radiogroup').scrollIntoViewIfNeeded();
  await app.captureScreen('editor-basics-texts');
  await expect(app.getButton(/%/)).toBeHidden();
  await editor.openStep('basics');
  await app.captureScreen('editor-basics');

  await editor.openStep('place');
  await editor.getField('address').fill('mercat');
  await expect(app.getButton('Mercat Central')).toBeVisible();
  await app.captureScreen('editor-place-suggestions');
  await editor.selectAddress();
  await editor.selectOption(app.t('editor.price.types.range'));
  await editor.getInput(app.t('editor.price.to')).fill('1.200');
  await editor.getInput(app.t('editor.price.from')).fill('8');
  await editor.getField('websiteUrl').scrollIntoViewIfNeeded();
  await app.captureScreen('editor-place-ambiguous-price');
  await editor.getInput(app.t('editor.price.to')).fill('12');
  await editor.openStep('place');
  await app.captureScreen('editor-place');

  await editor.openStep('schedule');
  await app.captureScreen('editor-dates-empty');
  await app.getButton(app.t('editor.dates.add')).click();
  await editor.pickValue(app.t('editor.dates.startDay'), '2027-02-07');
  await editor.pickValue(app.t('editor.dates.startTime'), '02:30');
  await page.getByRole('switch', { name: app.t('editor.dates.isWeekly') }).click();
  await editor.pickValue(app.t('editor.dates.repeatUntil'), '2027-05-02');
  const addButton = app.getButton(app.t('editor.dates.addCount', { count: 13 }));
  await addButton.click();
  await app.captureScreen('editor-dates-skipped-time');
  await editor.pickValue(app.t('editor.dates.startTime'), '22:00');
  await editor.pickValue(app.t('editor.dates.endTime'), '00:30');
  await app.captureScreen('editor-dates-sheet');
  await addButton.click();
  await app.captureScreen('editor-dates');

  await editor.openStep('preview');
  await app.captureScreen('editor-preview');
  await page.getByRole('heading', { name: LONGEST_TITLE }).evaluate((heading) => {
    heading.scrollIntoView({ block: 'center' });
  });
  await app.captureScreen('editor-preview-detail');
  await app.getButton(app.t('editor.submit')).click();
  await expect(page.getByText(app.t('editor.submitted.title'))).toBeVisible();
  await app.captureScreen('editor-submitted');
});

test('uploads, opening hours and an incomplete plan', async ({ app, page }) => {
  const editor = new EditorDriver(app);
  await app.signIn({ role: 'creator' });
  await app.openPath('/editor');
  await editor.addPhotos(PHOTO_PATHS.slice(0, 1));
  await expect(page.getByText(app.t('editor.photos.cover'), { exact: true })).toBeVisible();
  await app.failRequests(/^\/media$/);
  await editor.addPhotos(PHOTO_PATHS.slice(1, 2));
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await app.stallRequests(/^\/media$/);
  await editor.addPhotos(PHOTO_PATHS.slice(2, 3));
  await expect(app.getButton(/%/)).toBeVisible();
  await app.captureScreen('editor-uploads');
  await app.getButton(app.t('editor.photos.notUploaded')).click();
  await app.captureScreen('editor-photo-menu');
  await app.getButton(app.t('editor.photos.moveLater')).click();

  await editor.openStep('schedule');
  await editor.selectOption(app.t('editor.fields.openingHours'));
  await page
    .getByRole('button', { name: app.t('plan.hours.closed') })
    .nth(1)
    .click();
  await app.getButton(app.t('editor.hours.addRange')).click();
  await editor.pickValue(app.t('editor.hours.closes'), '01:00');
  for (const index of [1, 2, 3]) await page.getByRole('checkbox').nth(index).click();
  await app.captureScreen('editor-hours-sheet');
  await app.getButton(app.t('common.done')).click();
  await app.captureScreen('editor-hours');

  await editor.openStep('preview');
  await app.captureScreen('editor-preview-incomplete');
  await app.setOnline(false);
  await app.getButton(app.t('editor.fields.body')).click();
  await app.captureScreen('editor-field-errors');
  await editor.openStep('place');
  await app.captureScreen('editor-offline');

  await app.setOnline(true);
  await app.openPath('/editor');
  await editor.getField('title').fill('Paella a la Malva-rosa');
  await page.waitForFunction(() => localStorage.getItem('persist:drafts')?.includes('Paella'));
  await app.openPath('/editor');
  await expect(page.getByText(app.t('editor.notices.resumeTitle'))).toBeVisible();
  await app.captureScreen('editor-resume');
});

test('an edit of a live plan, in review and then rejected', async ({ app, page }) => {
  const editor = new EditorDriver(app);
  const session = await app.signIn({ role: 'creator' });
  // The live version has ended, which keeps it out of the other tests' lists and counts.
  const { id } = await app.api.createPublishedPlan({
    creatorId: session.user.id,
    occurrences: [{ startsAt: '2027-01-09T18:00:00Z' }],
  });
  const path = `/me/plans/${id}`;
  const livePlan = await app.api.sendRequest<MyPlanDto>('GET', path, { session });
  const body = { ...livePlan, occurrences: [{ startsAt: '2027-12-18T18:00:00Z' }] };
  await app.api.sendRequest('PUT', path, { session, body });
  const pendingPlan = await app.api.sendRequest<MyPlanDto>('POST', `${path}/submit`, { session });

  await app.openPath(`/editor/${id}`);
  await editor.getField('title').fill('Jazz al terrat');
  await app.getButton(app.t('editor.saveDraft')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await app.captureScreen('editor-withdraw');

  await app.api.sendRequest('POST', `/review-queue/revisions/${pendingPlan.revisionId}/reject`, {
    session: await app.api.createSession({ role: 'reviewer' }),
    body: { reason: 'Please add a photo of the venue.' },
  });
  await app.openPath(`/editor/${id}`);
  await expect(page.getByText(app.t('editor.notices.stale'))).toBeVisible();
  await app.captureScreen('editor-rejected');
});

test('a plan that cannot be opened', async ({ app, page }) => {
  await app.openPath('/editor');
  await app.captureScreen('editor-signed-out');

  await app.signIn({ role: 'member' });
  await app.openPath('/editor');
  await app.captureScreen('editor-creators-only');

  await app.signIn({ role: 'creator' });
  await app.openPath(`/editor/${randomUUID()}`);
  await expect(page.getByText(app.t('editor.access.notFoundTitle'))).toBeVisible();
  await app.captureScreen('editor-not-found');

  await app.stallRequests(/^\/me\/plans/);
  await app.openPath(`/editor/${randomUUID()}`);
  await app.captureScreen('editor-loading');
});
