import {
  createSignedInPhone,
  launchApp,
  setOnline,
  setUpServer,
  testApi,
  type SignedInPhone,
} from '@test/support/acceptance';
import { confirmDialog } from '@test/support/confirmDialog';
import { enterText, openTab, pressButton, pressControl } from '@test/support/interactions';
import {
  getMyApplication,
  getMyPlan,
  postAsReviewer,
  createLivePlan,
  createApplication,
  createSubmission,
} from '@test/support/publishingRequests';
import { screen } from '@testing-library/react-native';

import type {
  MyPlanDto,
  PlanDetailDto,
  ReviewDto,
  SignInResultDto,
} from '@/store/api/api.generated';

setUpServer();

let phone: SignedInPhone;
let creator: SignInResultDto;

beforeEach(async () => {
  phone = await createSignedInPhone({ role: 'reviewer' });
  creator = await testApi.createSession({ role: 'creator' });
});

async function openQueue(): Promise<void> {
  await launchApp(phone);
  await openTab('Profile');
  await pressButton(/^Review queue/);
}

async function approveItem(dialogTitle: string): Promise<void> {
  await pressButton('Approve');
  await confirmDialog(dialogTitle, 'Approve');
}

async function rejectItem(reason: string): Promise<void> {
  await pressButton('Reject');
  await enterText('Reason', reason);
  await pressButton('Send rejection');
}

function getPublicPlan(planId: string): Promise<PlanDetailDto> {
  return testApi.sendRequest('GET', `/plans/${planId}`);
}

describe('access', () => {
  it('counts the items of every tab in Profile', async () => {
    await createSubmission(creator);
    await createApplication(await testApi.createSession());
    await launchApp(phone);

    await openTab('Profile');

    expect(
      await screen.findByRole('button', { name: 'Review queue, 2 waiting' }),
    ).toBeOnTheScreen();
  });

  it('hides the open queue after a 403', async () => {
    await createSubmission(creator);
    await openQueue();
    await screen.findByRole('radio', { name: 'Plans · 1' });
    await testApi.createSession({ email: phone.session.user.email, role: 'member' });

    await pressButton(/^Pottery class/);

    expect(await screen.findByText('For reviewers only')).toBeOnTheScreen();
  });

  it('hides the queue from a member who follows its link', async () => {
    const memberPhone = await createSignedInPhone();
    memberPhone.notificationAccess.launchUrl = 'eixim://review-queue';

    await launchApp(memberPhone);

    expect(await screen.findByText('For reviewers only')).toBeOnTheScreen();
  });
});

describe('a new plan', () => {
  let plan: MyPlanDto;

  beforeEach(async () => {
    plan = await createSubmission(creator, { title: 'Night swim', body: 'Bring a towel.' });
    await openQueue();
    await pressButton(/^Night swim/);
    await screen.findByText('Bring a towel.');
  });

  it('moves from the queue to Home on approval', async () => {
    await approveItem('Publish this plan?');

    await screen.findByText('No plans to review');
    await pressButton('Back');
    await openTab('Home');
    expect(await screen.findByRole('button', { name: /^Night swim/ })).toBeOnTheScreen();
  });

  it('is rejected with the typed reason', async () => {
    await rejectItem('Add a photo.');

    await screen.findByText('No plans to review');
    expect(await getMyPlan(creator, plan.id)).toMatchObject({ rejectReason: 'Add a photo.' });
  });

  it('is not rejected without a reason', async () => {
    await rejectItem('  ');

    await screen.findByText('Fill in this field.');
    expect(await getMyPlan(creator, plan.id)).toMatchObject({ status: 'pending' });
  });

  it('keeps the reason when the rejection fails', async () => {
    await pressButton('Reject');
    await enterText('Reason', 'Add a photo.');
    await setOnline(phone, false);

    await pressButton('Send rejection');

    expect(await screen.findByHintText("You're offline")).toHaveDisplayValue('Add a photo.');
  });

  it("keeps another reviewer's earlier decision", async () => {
    await pressButton('Approve');
    await postAsReviewer(`/review-queue/revisions/${plan.revisionId}/reject`, 'Not safe.');

    await confirmDialog('Publish this plan?', 'Approve');

    expect(await screen.findByText('This has already been decided.')).toBeOnTheScreen();
    expect(await screen.findByText('No longer waiting')).toBeOnTheScreen();
  });

  it('leads to a version submitted after it was opened, without publishing it', async () => {
    await pressButton('Approve');
    await createSubmission(creator, { ...plan, body: 'Buy my course.' });

    await confirmDialog('Publish this plan?', 'Approve');
    await pressButton('Review it');

    expect(await screen.findByText('Buy my course.')).toBeOnTheScreen();
    await expect(getPublicPlan(plan.id)).rejects.toThrow('404');
  });
});

describe('a live plan', () => {
  let plan: MyPlanDto;

  beforeEach(async () => {
    plan = await createLivePlan(creator, { priceMin: 25, body: 'Clay included.' });
  });

  it('has a short edit approved from its card', async () => {
    await createSubmission(creator, { ...plan, priceMin: 28 });
    await openQueue();
    await screen.findByLabelText('Price, Before: 25 €, After: 28 €');

    await approveItem('Publish this edit?');

    await screen.findByRole('radio', { name: 'Plans · 0' });
    expect(await getPublicPlan(plan.id)).toMatchObject({ priceMin: 28 });
  });

  it.each([
    ['a changed description', { body: 'Clay not included.' }, 'Review 1 change'],
    [
      'five changes',
      {
        title: 'Raku',
        priceMin: 9,
        venueName: 'Studio',
        address: 'Carrer de Cadis, 10',
        websiteUrl: 'https://example.com',
      },
      'Review 5 changes',
    ],
  ])(
    'has no Approve button on the card of an edit with %s',
    async (_description, edit, buttonLabel) => {
      await createSubmission(creator, { ...plan, ...edit });

      await openQueue();

      await screen.findByRole('button', { name: buttonLabel });
      expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
    },
  );

  it('shows the changed text and position of an opened edit', async () => {
    await createSubmission(creator, { ...plan, body: 'Clay not included.', lat: 39.463 });
    await openQueue();

    await pressButton('Review 2 changes');

    expect(
      await screen.findByLabelText('Before: Clay included. After: Clay not included.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Moved 112 m')).toBeOnTheScreen();
  });

  it('is archived from its detail with a reason', async () => {
    await launchApp(phone);
    await pressButton(/^Pottery class/);

    await pressButton('Archive plan');
    await enterText('Reason', 'The studio has closed.');
    await pressButton('Archive now');

    await screen.findByText('No longer available');
    expect(await getMyPlan(creator, plan.id)).toMatchObject({
      archiveReason: 'The studio has closed.',
    });
  });

  it('has no Archive button for a member', async () => {
    await launchApp(await createSignedInPhone());

    await pressButton(/^Pottery class/);

    await screen.findByText('Clay included.');
    expect(screen.queryByRole('button', { name: 'Archive plan' })).toBeNull();
  });
});

describe('an application', () => {
  let applicant: SignInResultDto;

  beforeEach(async () => {
    applicant = await testApi.createSession();
    await createApplication(applicant);
    await openQueue();
    await pressControl('radio', 'Creators · 1');
  });

  it('is approved', async () => {
    await approveItem('Approve this application?');

    await screen.findByText('No applications');
    expect(await getMyApplication(applicant)).toMatchObject({ status: 'approved' });
  });

  it('is rejected with the typed reason', async () => {
    await rejectItem('Give us an example.');

    await screen.findByText('No applications');
    expect(await getMyApplication(applicant)).toMatchObject({ reason: 'Give us an example.' });
  });
});

describe('a review with two reports', () => {
  let planId: string;

  beforeEach(async () => {
    planId = (await createLivePlan(creator)).id;
    const review = await testApi.sendRequest<ReviewDto>('PUT', `/plans/${planId}/reviews/me`, {
      session: await testApi.createSession(),
      body: { rating: 1, text: 'Cheap followers here' },
    });
    for (const reason of ['spam', 'It sells followers']) {
      const session = await testApi.createSession();
      await testApi.sendRequest('POST', `/reviews/${review.id}/reports`, {
        session,
        body: { reason },
      });
    }
    await openQueue();
    await pressControl('radio', 'Reports · 2');
  });

  it("translates a preset reason into the reviewer's language", async () => {
    expect(await screen.findByText('Spam or advertising')).toBeOnTheScreen();
  });

  it('is removed with both reports', async () => {
    await pressButton('Remove');
    await confirmDialog('Remove this review?', 'Remove');

    await screen.findByText('No reports');
    expect(await getPublicPlan(planId)).toMatchObject({ reviewCount: 0 });
  });

  it('stays, with the other report, when one is dismissed', async () => {
    await pressButton('Dismiss');

    await screen.findByRole('radio', { name: 'Reports · 1' });
    expect(await getPublicPlan(planId)).toMatchObject({ reviewCount: 1 });
  });
});
