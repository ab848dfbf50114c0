import {
  createSignedInPhone,
  launchApp,
  setOnline,
  setUpServer,
  type SignedInPhone,
} from '@test/support/acceptance';
import { confirmDialog } from '@test/support/confirmDialog';
import { enterText, openTab, pressButton } from '@test/support/interactions';
import {
  getMyPlan,
  postAsReviewer,
  createLivePlan,
  createDraft,
  createSubmission,
} from '@test/support/publishingRequests';
import { quitApp } from '@test/support/quitApp';
import { screen, waitFor } from '@testing-library/react-native';

setUpServer();

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone({ role: 'creator' });
});

async function openManagePlans(): Promise<void> {
  await launchApp(phone);
  await openTab('Profile');
  await pressButton('Manage plans');
}

async function chooseAction(actionLabel: string): Promise<void> {
  await pressButton(/^Options for/);
  await pressButton(actionLabel);
}

describe('the list', () => {
  it('shows the reason of a rejection', async () => {
    const { revisionId } = await createSubmission(phone.session);
    await postAsReviewer(`/review-queue/revisions/${revisionId}/reject`, 'Add a photo.');

    await openManagePlans();

    expect(await screen.findByText('Add a photo.')).toBeOnTheScreen();
  });

  it('shows why a reviewer archived a plan', async () => {
    const { id } = await createLivePlan(phone.session);
    await postAsReviewer(`/plans/${id}/archive`, 'The studio has closed.');

    await openManagePlans();

    expect(await screen.findByText('The studio has closed.')).toBeOnTheScreen();
  });

  it('keeps a plan with a pending edit under the Live filter', async () => {
    await createSubmission(phone.session, {
      ...(await createLivePlan(phone.session)),
      priceMin: 28,
    });
    await createDraft(phone.session, { title: 'Night swim' });
    await openManagePlans();

    await pressButton('Live · 1');

    expect(await screen.findByText('Live, edit pending')).toBeOnTheScreen();
    expect(screen.queryByText('Night swim')).toBeNull();
  });
});

describe("a plan's actions", () => {
  it('opens the editor', async () => {
    await createDraft(phone.session, { title: 'Night swim' });
    await openManagePlans();

    await chooseAction('Edit');

    expect(await screen.findByDisplayValue('Night swim')).toBeOnTheScreen();
  });

  it('opens the live version, without the pending edit', async () => {
    const plan = await createLivePlan(phone.session, { body: 'The approved text.' });
    await createSubmission(phone.session, { ...plan, body: 'The edited text.' });
    await openManagePlans();

    await chooseAction('View live plan');

    expect(await screen.findByText('The approved text.')).toBeOnTheScreen();
  });

  it('deletes a draft', async () => {
    await createDraft(phone.session, { title: 'Night swim' });
    await openManagePlans();

    await chooseAction('Delete plan');
    await confirmDialog('Delete “Night swim”?', 'Delete');

    expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
  });

  it('discards an edit and keeps the live plan', async () => {
    await createSubmission(phone.session, {
      ...(await createLivePlan(phone.session)),
      title: 'Edited',
    });
    await openManagePlans();

    await chooseAction('Discard edit');
    await confirmDialog('Discard your edit?', 'Discard');

    expect(
      await screen.findByRole('button', { name: /^Pottery class, Live, Sat/ }),
    ).toBeOnTheScreen();
  });

  it('cancels one date and keeps the other', async () => {
    const { id } = await createLivePlan(phone.session);
    await openManagePlans();

    await chooseAction('Cancel a date');
    await pressButton('Cancel Saturday 13 February · 11:00');
    await confirmDialog('Cancel this date?', 'Cancel date');

    await screen.findByText('Date cancelled');
    await waitFor(() => expect(screen.queryByText('Saturday 13 February')).toBeNull());
    expect((await getMyPlan(phone.session, id)).liveOccurrences).toMatchObject([
      { firstDay: '2027-02-20' },
    ]);
  });

  it('archives a live plan, which leaves Home', async () => {
    await createLivePlan(phone.session);
    await openManagePlans();

    await chooseAction('Archive plan');
    await confirmDialog('Archive “Pottery class”?', 'Archive');

    await screen.findByRole('button', { name: /^Pottery class, Archived/ });
    await pressButton('Back');
    await openTab('Home');
    await waitFor(() => expect(screen.queryByText('Pottery class')).toBeNull());
  });
});

describe('a draft that exists only on the phone', () => {
  beforeEach(async () => {
    await openManagePlans();
    await setOnline(phone, false);
    await pressButton('New plan');
    await enterText('Title', 'Night swim');
    await quitApp();
    await openManagePlans();
  });

  it('is listed offline', async () => {
    expect(
      await screen.findByRole('button', { name: 'Night swim, Draft, Only on this phone' }),
    ).toBeOnTheScreen();
  });

  it('is deleted offline', async () => {
    await chooseAction('Delete plan');
    await confirmDialog('Delete “Night swim”?', 'Delete');

    await screen.findByText('Plan deleted');
    expect(screen.queryByText('Night swim')).toBeNull();
  });
});
