import { randomInt } from 'node:crypto';

import { LIMITS } from '@/constants/contract.generated';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { fetchSampleQueue, serveQueue } from '../support/reviewQueue';

function createEmail(): string {
  return `lucia${randomInt(100_000)}@example.com`;
}

async function submitEmail(app: AppDriver, email: string): Promise<void> {
  await app.page.getByRole('textbox', { name: app.t('account.email.label') }).fill(email);
  await app.getButton(app.t('account.email.submit')).click();
}

async function captureWithText(app: AppDriver, text: string, name: string): Promise<void> {
  await expect(app.page.getByText(text).last()).toBeVisible();
  await app.captureScreen(name);
}

test('sign-in sheet', async ({ app, page }) => {
  const email = createEmail();
  await app.openPath(`/plans/${(await app.findPlan('Albufera')).id}`);
  await page.getByRole('button', { name: app.t('common.save'), exact: true }).click();
  await captureWithText(app, app.t('account.reasons.save.title'), 'sign-in-email');

  await page.getByRole('dialog').getByRole('link').click();
  await captureWithText(app, app.t('about.sections.privacy'), 'sign-in-terms');
  await app.getButton(app.t('common.done')).click();

  await submitEmail(app, 'lucia@example');
  await captureWithText(app, app.t('errors.fields.INVALID_EMAIL'), 'sign-in-email-error');

  await submitEmail(app, email);
  await app.getButton(app.t('account.code.changeEmail')).click();
  await captureWithText(app, app.t('account.email.enterCode'), 'sign-in-rate-limit');

  await app.getButton(app.t('account.email.enterCode')).click();
  const codeInput = page.getByRole('textbox', { name: app.t('account.code.label') });
  await codeInput.pressSequentially('407');
  await captureWithText(app, app.t('account.code.title'), 'sign-in-code');

  await codeInput.pressSequentially('123');
  await captureWithText(app, app.t('errors.codes.INVALID_SIGN_IN_CODE'), 'sign-in-code-error');

  await codeInput.pressSequentially(await app.api.getSignInCode(email));
  await captureWithText(app, app.t('collections.picker.firstCollection'), 'sign-in-resumed-action');
});

test('profile of a visitor, and About', async ({ app, page }) => {
  await app.openPath('/profile');
  await captureWithText(app, app.t('account.reasons.profile.title'), 'profile-visitor');

  for (const setting of ['language', 'appearance'] as const) {
    await app.getButton(app.t(`profile.${setting}`)).click();
    await expect(page.getByRole('radiogroup')).toBeVisible();
    await app.captureScreen(`profile-${setting}`);
    await page.getByRole('radio', { checked: true }).click();
    await expect(page.getByRole('radiogroup')).toBeHidden();
  }

  await app.getButton(app.t('about.title')).click();
  await captureWithText(app, app.t('about.tagline'), 'about');
  await app.scrollToText(app.t('about.support'));
  await app.captureScreen('about-end');
});

test('profile of a member', async ({ app, page }) => {
  await app.signIn({ email: createEmail(), displayName: null });
  await app.openPath('/profile');
  await captureWithText(app, app.t('profile.addName'), 'profile-new-member');

  await app.getButton(app.t('profile.addName')).click();
  await captureWithText(app, app.t('account.displayName.message'), 'display-name');
  const nameInput = page.getByRole('textbox', { name: app.t('account.displayName.label') });
  await nameInput.fill('Lucía '.repeat(LIMITS.displayNameLength / 5));
  await nameInput.press('Enter');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await app.captureScreen('display-name-error');

  await nameInput.fill('Lucía M.');
  await nameInput.press('Enter');
  await captureWithText(app, 'Lucía M.', 'profile-member');
  await app.scrollToText(app.t('profile.deleteAccount.label'));
  await app.captureScreen('profile-member-end');

  await app.getButton(app.t('profile.signOut.label')).click();
  await captureWithText(app, app.t('profile.signOut.title'), 'profile-sign-out');
  await app.getButton(app.t('common.cancel')).click();

  await app.setOnline(false);
  await page.getByRole('switch').click();
  await page.getByText(app.t('errors.banner.offline')).last().scrollIntoViewIfNeeded();
  await app.captureScreen('profile-offline');
});

test('profile of a creator', async ({ app }) => {
  await app.signIn({ email: createEmail(), role: 'creator', displayName: 'Neus Ferrer' });
  await app.openPath('/profile', 'notificationsDenied');
  await captureWithText(app, app.t('profile.managePlans'), 'profile-creator');

  await app.getButton(app.t('profile.deleteAccount.label')).click();
  await captureWithText(app, app.t('profile.deleteAccount.title'), 'profile-delete-account');
});

test('profile of a reviewer', async ({ app }) => {
  await app.signIn({ email: createEmail(), role: 'reviewer', displayName: 'Vicent Mas' });
  await serveQueue(app, await fetchSampleQueue(app));
  await app.openPath('/profile', 'exactAlarmsDenied');
  await captureWithText(app, 'Vicent Mas', 'profile-reviewer');
});

test('cold start while the server is down', async ({ app, page }) => {
  await app.openPath('/');
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes(':home:')));
  await app.failRequests(/^\/(?!media)/);

  await app.openPath('/');
  await captureWithText(app, app.t('errors.banner.unreachable'), 'server-down');
});
