import { randomUUID } from 'node:crypto';

import type { Locator } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { EditorDriver, PHOTO_PATHS } from '../support/EditorDriver';
import { expect, test } from '../support/fixtures';

// The test server is shared, so the names are unique to this run.
const RUN_ID = randomUUID().slice(0, 8);
const EMAIL = `vera.${RUN_ID}@example.com`;
const CREATOR_NAME = `Vera ${RUN_ID}`;
const TITLE = `Rooftop swing ${RUN_ID}`;

async function sendApplication(app: AppDriver): Promise<void> {
  await app.openPath('/profile');
  await app.getButton('Become a creator').click();
  await app.page.getByLabel('Name', { exact: true }).fill(CREATOR_NAME);
  await app.page.getByLabel('Area of focus').fill('Live music in Russafa');
  await app.page.getByLabel('Pitch').fill('I book the bands of three rooftops.');
  await app.getButton('Send application').click();
  await expect(app.page.getByText("We're reading your application")).toBeVisible();
}

async function writePlan(app: AppDriver): Promise<void> {
  const editor = new EditorDriver(app);
  await app.openPath('/profile');
  await app.getButton('New plan').click();
  await editor.addPhotos(PHOTO_PATHS.slice(0, 1));
  await editor.fillBasics(TITLE);
  await expect(app.getButton(/^Photo 1, Cover$/)).toBeVisible();
  await app.getButton('Next').click();
  await editor.selectAddress();
  await editor.getInput('Per person').fill('14,99');
  await app.getButton('Next').click();
  await app.getButton('Add a date').click();
  await editor.pickValue('Date', '2027-01-27');
  await editor.pickValue('Starts', '06:30');
  await app.getButton('Add 1 date').click();
  await app.getButton('Next').click();
  await app.getButton('Submit for review').click();
  await expect(app.page.getByText('Submitted for review')).toBeVisible();
}

async function openReviewQueue(app: AppDriver): Promise<void> {
  await app.signIn({ role: 'reviewer' });
  await app.openPath('/profile');
  await app.getButton('Review queue').click();
}

/** Scrolls a virtualized list until it renders `target`. */
async function scrollToRow(app: AppDriver, target: Locator): Promise<void> {
  await expect(async () => {
    await app.page.mouse.move(195, 500);
    if (!(await target.isVisible())) await app.page.mouse.wheel(0, 400);
    await expect(target).toBeVisible({ timeout: 1000 });
  }).toPass();
}

async function confirmApproval(app: AppDriver, successMessage: string): Promise<void> {
  await app.page.getByRole('alertdialog').getByRole('button', { name: 'Approve' }).click();
  await expect(app.page.getByText(successMessage)).toBeVisible();
}

async function approveApplication(app: AppDriver): Promise<void> {
  const approveButton = app.page.getByRole('button', { name: 'Approve' });
  await openReviewQueue(app);
  await app.page.getByRole('radio', { name: /^Creators · / }).click();
  await scrollToRow(app, app.page.getByText(CREATOR_NAME));
  const card = app.page.locator('div', { hasText: CREATOR_NAME, has: approveButton }).last();
  await card.locator(approveButton).click();
  await confirmApproval(app, 'Application approved');
}

async function approvePlan(app: AppDriver): Promise<void> {
  await openReviewQueue(app);
  await app.page.getByRole('radio', { name: /^Plans · / }).waitFor();
  await scrollToRow(app, app.getButton(TITLE));
  await app.getButton(TITLE).click();
  await app.page.getByRole('heading', { name: TITLE }).waitFor();
  await app.getButton('Approve').click();
  await confirmApproval(app, 'Plan published');
}

test.afterEach(async ({ app }) => {
  const session = await app.api.createSession({ email: EMAIL });
  await app.api.sendRequest('DELETE', '/me', { session });
});

test('a member becomes a creator whose plan reaches Home, the Map and the Calendar', async ({
  app,
  page,
}) => {
  await app.signIn({ email: EMAIL, role: 'member' });
  await sendApplication(app);
  await approveApplication(app);
  await app.signIn({ email: EMAIL });
  await writePlan(app);
  await approvePlan(app);

  await app.signIn({ role: 'member' });
  await app.openPath('/');
  await page.getByRole('searchbox').fill(TITLE);
  await expect(
    app.getButton(`${TITLE}, Wed 27 Jan · 06:30, 14.99 €, Event, ${CREATOR_NAME}`),
  ).toBeVisible();

  await app.openTab('Map');
  await expect(page.getByTestId('map-marker')).toHaveText([/14\.99\s€/]);

  await app.openTab('Calendar');
  await page.getByLabel(/^Wednesday 27 January/).click();
  await expect(app.getButton(`${TITLE}, 06:30, 14.99 €`)).toBeVisible();
});
