import { expect, test } from '../support/fixtures';

test("a creator's own page, statistics and profile form", async ({ app, page }) => {
  const { user } = await app.signIn({ email: 'creator@example.com' });
  await app.openPath(`/creators/${user.id}`);
  await expect(page.getByRole('slider')).toBeVisible();
  await app.captureScreen('creator-own');

  await app.getButton(app.t('creator.stats.byPlan')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureScreen('creator-plan-stats');
  await page.mouse.click(10, 10);

  await app.getButton(app.t('creator.edit.title')).click();
  await app.getButton(app.t('creator.links.add')).click();
  await page.keyboard.type('@neusalhorta');
  await app.getButton(app.t('creator.links.add')).click();
  await page.keyboard.type('my blog');
  await app.getButton(app.t('creator.edit.submit')).click();
  await page.getByText(app.t('creator.links.incomplete')).scrollIntoViewIfNeeded();
  await app.captureScreen('creator-edit');

  await app.getButton(app.t('common.back')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await app.captureScreen('creator-edit-discard');
});

test("a new creator's page", async ({ app, page }) => {
  const displayName = 'Maria dels Desemparats Bellver i Montesinos';
  const { user } = await app.signIn({ role: 'creator', displayName });
  await app.openPath(`/creators/${user.id}`);
  await expect(page.getByText(app.t('creator.stats.empty.views'))).toBeVisible();
  await app.captureScreen('creator-empty');
});

test("a creator's page as a visitor", async ({ app, page }) => {
  const creatorId = (await app.findPlan('Jazz trio by candlelight')).creator?.id;
  await app.stallRequests(/^\/creators\//);
  await app.openPath(`/creators/${creatorId}`);
  await app.captureScreen('creator-loading');

  await app.failRequests(/^\/creators\//);
  await page.reload();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await app.captureScreen('creator-error');

  await page.unrouteAll();
  await app.getButton(app.t('common.retry')).click();
  await expect(page.getByText(app.t('creator.plans.title'))).toBeVisible();
  await app.captureScreen('creator');

  await app.setOnline(false);
  await app.captureScreen('creator-offline');
});

test('the page of a deleted creator', async ({ app, page }) => {
  await app.openPath('/creators/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText(app.t('creator.unavailable.title'))).toBeVisible();
  await app.captureScreen('creator-unavailable');
});

test('followed creators and blocked people', async ({ app, page }) => {
  const session = await app.signIn();
  const displayNames = ['Maria dels Desemparats Bellver i Montesinos', 'Pau Soler', 'Neus Ferrer'];
  for (const displayName of displayNames) {
    const { user } = await app.api.createSession({ role: 'creator', displayName });
    await app.api.sendRequest('PUT', `/creators/${user.id}/follow`, { session });
    await app.api.sendRequest('PUT', `/me/blocks/${user.id}`, { session });
  }
  await app.openPath('/profile');

  const lists = [
    { name: 'following', buttonLabel: app.t('creator.follow.following.label') },
    { name: 'blocked', buttonLabel: app.t('reviews.block.unblock') },
  ] as const;
  for (const { name, buttonLabel } of lists) {
    await app.getButton(app.t(`profile.${name}`)).click();
    const rowButtons = page.getByRole('button', { name: buttonLabel });
    await expect(rowButtons).toHaveCount(displayNames.length);
    await app.captureScreen(name);

    for (let rowCount = displayNames.length; rowCount > 0; rowCount -= 1) {
      await rowButtons.last().click();
      await expect(rowButtons).toHaveCount(rowCount - 1);
    }
    await app.captureScreen(`${name}-empty`);
    await app.getButton(app.t('common.back')).click();
  }
});
