import {
  createSignedInPhone,
  launchApp,
  setOnline,
  setUpServer,
  testApi,
} from '@test/support/acceptance';
import type { FakeServices } from '@test/support/fakeServices';
import { enterText, openTab, pressButton, pressControl } from '@test/support/interactions';
import { completeSignIn, revokeSession } from '@test/support/signInSteps';
import type { SessionOptions } from '@test/support/TestApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ReviewQueueDto, WriteReviewDto } from '@/store/api/api.generated';

const LUCIA = { email: 'lucia@example.com', displayName: 'Lucía M.' };
const TEXT_LABEL = 'Your review (optional)';

setUpServer();

let planId: string;

beforeEach(async () => {
  const { user } = await testApi.createSession({ email: 'pau@example.com', role: 'creator' });
  planId = (await testApi.createPublishedPlan({ title: 'Paella', creatorId: user.id })).id;
});

async function createReview(author: SessionOptions, body: WriteReviewDto): Promise<void> {
  const session = await testApi.createSession(author);
  await testApi.sendRequest('PUT', `/plans/${planId}/reviews/me`, { body, session });
}

async function fillFirstPage(): Promise<void> {
  await Promise.all(Array.from({ length: 5 }, () => createReview({}, { rating: 5 })));
}

async function openPlan(user?: SessionOptions): Promise<FakeServices> {
  const phone = await launchApp(user && (await createSignedInPhone(user)));
  await pressButton(/^Paella/);
  return phone;
}

async function fillReviewForm(): Promise<void> {
  await pressButton('Write review');
  await pressControl('radio', '4 stars');
  await enterText(TEXT_LABEL, 'Worth the wait.');
}

async function listReportReasons(): Promise<string[]> {
  const session = await testApi.createSession({ role: 'reviewer' });
  const { reports } = await testApi.sendRequest<ReviewQueueDto>('GET', '/review-queue', {
    session,
  });
  return reports.map(({ reason }) => reason);
}

describe('reading reviews', () => {
  it('loads older reviews on request', async () => {
    await createReview({}, { rating: 2, text: 'The oldest review' });
    await fillFirstPage();
    await openPlan();

    await pressButton('Show more reviews');

    expect(await screen.findByText('The oldest review')).toBeOnTheScreen();
    expect(screen.getAllByTestId('review')).toHaveLength(6);
  });

  it("puts the user's own review first, even from a later page", async () => {
    await createReview(LUCIA, { rating: 2 });
    await fillFirstPage();

    await openPlan(LUCIA);

    const [firstReview] = await screen.findAllByTestId('review');
    expect(firstReview).toHaveTextContent(/Lucía M\.Your review/);
  });

  it('offers the creator no review of their own plan', async () => {
    await openPlan({ email: 'pau@example.com' });

    expect(await screen.findByText('Nobody has reviewed your plan yet.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Write review' })).toBeNull();
  });
});

describe('writing a review', () => {
  it('shows the review and the new average', async () => {
    await createReview({}, { rating: 5 });
    await openPlan(LUCIA);
    await fillReviewForm();

    await pressButton('Post review');

    expect(await screen.findByText('Worth the wait.')).toBeOnTheScreen();
    expect(await screen.findByText(/4\.5 · 2 reviews/)).toBeOnTheScreen();
  });

  it('opens the form after a visitor signs in and gives a name', async () => {
    await openPlan();

    await pressButton('Write review');
    await completeSignIn('new@example.com');
    await enterText('Display name', 'Tom B.');
    await pressButton('Save name');

    expect(await screen.findByLabelText(TEXT_LABEL)).toBeOnTheScreen();
  });

  it('opens the existing review of a visitor who signs in', async () => {
    await createReview(LUCIA, { rating: 3, text: 'Written last month' });
    await openPlan();

    await pressButton('Write review');
    await completeSignIn(LUCIA.email);

    expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue('Written last month');
  });

  it('requires a rating', async () => {
    await openPlan(LUCIA);
    await pressButton('Write review');

    await pressButton('Post review');

    expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
  });

  it('keeps the text through an offline submit', async () => {
    const phone = await openPlan(LUCIA);
    await fillReviewForm();
    await setOnline(phone, false);
    await pressButton('Post review');
    await screen.findByText("You're offline");
    await setOnline(phone, true);

    await pressButton('Post review');

    expect(await screen.findByTestId('review')).toHaveTextContent(/Worth the wait\./);
  });

  it('asks before a dismissal drops the text', async () => {
    await openPlan(LUCIA);
    await fillReviewForm();

    fireEvent(screen.getByRole('heading', { name: 'How was it?' }), 'accessibilityEscape');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue('Worth the wait.');
  });
});

describe('a review whose session was revoked before it was posted', () => {
  beforeEach(async () => {
    const phone = await createSignedInPhone(LUCIA);
    await launchApp(phone);
    await pressButton(/^Paella/);
    await fillReviewForm();
    await revokeSession(phone.session);
    await pressButton('Post review');
    await screen.findByText(/session has ended/);
  });

  it.each([
    ['is restored for its author', LUCIA.email, 'Worth the wait.'],
    ['is not shown to another user', 'tom@example.com', ''],
  ])('%s', async (_name, email, expectedText) => {
    await testApi.createSession({ email });

    await pressButton('Write review');
    await completeSignIn(email);

    await waitFor(() => expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(expectedText));
  });
});

describe("the user's own review", () => {
  beforeEach(async () => {
    await createReview(LUCIA, { rating: 2, text: 'Too slow.' });
    await openPlan(LUCIA);
    await pressButton('Options: Your review');
  });

  it('can be edited', async () => {
    await pressButton('Edit review');
    await pressControl('radio', '5 stars');

    await pressButton('Update review');

    expect(await screen.findByText(/5\.0 · 1 review/)).toBeOnTheScreen();
    expect(screen.getByText('Too slow.')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await pressButton('Delete review');

    await pressButton('Delete');

    expect(await screen.findByText(/^No reviews yet/)).toBeOnTheScreen();
  });
});

describe("another user's review", () => {
  beforeEach(() => createReview({ displayName: 'Tom B.' }, { rating: 1, text: 'Visit my shop' }));

  async function chooseMenuAction(name: RegExp, user?: SessionOptions): Promise<void> {
    await openPlan(user);
    await pressButton('Options: Review by Tom B.');
    await pressButton(name);
  }

  async function sendReport(): Promise<void> {
    await pressButton('Send report');
    await screen.findByText("Thanks. We'll look into it");
  }

  it('is reported with a listed reason after a visitor signs in', async () => {
    await chooseMenuAction(/^Report review/);
    await completeSignIn(LUCIA.email);
    await pressControl('radio', 'Spam or advertising');

    await sendReport();

    expect(await listReportReasons()).toEqual(['spam']);
  });

  it("is reported in the member's own words", async () => {
    await chooseMenuAction(/^Report review/, LUCIA);
    await pressControl('radio', 'Something else');
    await enterText('Tell us more', 'It has my phone number');

    await sendReport();

    expect(await listReportReasons()).toEqual(['It has my phone number']);
  });

  it('is hidden once its author is blocked', async () => {
    await chooseMenuAction(/^Block Tom B\./, LUCIA);

    expect(await screen.findByText(/you've blocked are hidden/)).toBeOnTheScreen();
    expect(screen.queryByText('Visit my shop')).toBeNull();
  });

  it('shows again once its author is unblocked in Profile', async () => {
    await chooseMenuAction(/^Block Tom B\./, LUCIA);
    await screen.findByText(/you've blocked are hidden/);
    await pressButton('Back');
    await openTab('Profile');
    await pressButton('Blocked people');

    await pressButton('Unblock Tom B.');

    await screen.findByText("You haven't blocked anyone");
    await pressButton('Back');
    await openTab('Home');
    await pressButton(/^Paella/);
    expect(await screen.findByText('Visit my shop')).toBeOnTheScreen();
  });
});
