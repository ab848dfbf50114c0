import type { ApplicationDto, SignInResultDto } from '@/store/api/api.generated';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

const REASON = "Ens agrada la idea. Conta'ns dos o tres plans concrets que publicaries.";

/** Decides as a reviewer, and reopens the screen from Profile, which refetches it. */
async function decideApplication(
  app: AppDriver,
  applicant: SignInResultDto,
  decision: 'approve' | 'reject',
): Promise<void> {
  await app.getButton(app.t('common.back')).click();
  const { id } = await app.api.sendRequest<ApplicationDto>('GET', '/me/application', {
    session: applicant,
  });
  await app.api.sendRequest('POST', `/review-queue/applications/${id}/${decision}`, {
    session: await app.api.createSession({ role: 'reviewer' }),
    body: { reason: REASON },
  });
  await app.getButton(app.t('profile.application.pending.title')).click();
}

test('an application from the form to its approval', async ({ app, page }) => {
  const session = await app.signIn();
  await app.openPath('/profile');
  await app.getButton(app.t('profile.application.none.title')).click();
  const submitButton = app.getButton(app.t('application.form.submit'));
  await expect(submitButton).toBeVisible();
  await app.captureScreen('application-form');

  await submitButton.click();
  await expect(page.getByText(app.t('errors.fields.REQUIRED'))).toHaveCount(2);
  await app.captureScreen('application-errors');

  await page.getByLabel(app.t('application.form.areaFocus')).fill('Música en directe a Russafa');
  await page
    .getByLabel(app.t('application.form.pitch'))
    .fill('Fa huit anys que programe concerts menuts i conec totes les sales del barri.');
  await page.getByLabel(app.t('creator.links.label', { position: 1 })).fill('@martagil');
  await submitButton.click();
  await expect(page.getByText(app.t('application.pending.title'))).toBeVisible();
  await app.captureScreen('application-pending');

  await decideApplication(app, session, 'reject');
  await expect(page.getByText(REASON)).toBeVisible();
  await app.captureScreen('application-rejected');

  await app.getButton(app.t('application.applyAgain')).click();
  await submitButton.click();
  await expect(page.getByText(app.t('application.pending.title'))).toBeVisible();
  await decideApplication(app, session, 'approve');
  await expect(page.getByText(app.t('application.approved.title'))).toBeVisible();
  await app.captureScreen('application-approved');

  await app.signIn({ email: session.user.email, role: 'member' });
  await app.openPath('/apply');
  await expect(page.getByText(app.t('application.revoked.title'))).toBeVisible();
  await app.captureScreen('application-revoked');
});

test('the application screen for those who cannot apply', async ({ app, page }) => {
  await app.openPath('/apply');
  await app.captureScreen('application-visitor');

  await app.signIn({ role: 'reviewer' });
  await app.openPath('/apply');
  await expect(page.getByText(app.t('application.reviewer.title'))).toBeVisible();
  await app.captureScreen('application-reviewer');
});

test('an application that does not load', async ({ app, page }) => {
  await app.signIn();
  await app.stallRequests(/^\/me\/application$/);
  await app.openPath('/apply');
  await app.captureScreen('application-loading');

  await app.failRequests(/^\/me\/application$/);
  await page.reload();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await app.captureScreen('application-error');
});
