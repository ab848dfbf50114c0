import {
  createSignedInPhone,
  launchApp,
  setOnline,
  setUpServer,
  type SignedInPhone,
} from '@test/support/acceptance';
import { returnToForeground } from '@test/support/appState';
import { enterText, openTab, pressButton } from '@test/support/interactions';
import {
  getMyApplication,
  postAsReviewer,
  createApplication,
} from '@test/support/publishingRequests';
import { completeSignIn, revokeSession } from '@test/support/signInSteps';
import { screen } from '@testing-library/react-native';

const PENDING_HEADING = "We're reading your application";

setUpServer();

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone({ displayName: 'Marta Gil' });
});

async function openApplication(): Promise<void> {
  await launchApp(phone);
  await openTab('Profile');
  await pressButton(/Become a creator|Your application/);
}

describe('the application form', () => {
  beforeEach(async () => {
    await openApplication();
    await enterText('Pitch', 'I book small concerts.');
  });

  it('sends a handle and a URL as links', async () => {
    await enterText('Area of focus', ' Live music ');
    await enterText('Link 1', '@martagil');
    await pressButton('Add link');
    await enterText('Link 2', 'martagil.com');

    await pressButton('Send application');

    await screen.findByText(PENDING_HEADING);
    expect(await getMyApplication(phone.session)).toMatchObject({
      name: 'Marta Gil',
      areaFocus: 'Live music',
      links: ['https://instagram.com/martagil', 'https://martagil.com'],
    });
  });

  it('returns to Profile without a question once it is sent', async () => {
    await enterText('Area of focus', 'Live music');
    await pressButton('Send application');
    await screen.findByText(PENDING_HEADING);

    await pressButton('Back');

    expect(await screen.findByText("We're reviewing it")).toBeOnTheScreen();
  });

  it('marks a missing field', async () => {
    await pressButton('Send application');

    expect(await screen.findByHintText('Fill in this field.')).toBe(
      screen.getByLabelText('Area of focus'),
    );
  });

  it('asks before Back drops the typed text', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Pitch')).toHaveDisplayValue('I book small concerts.');
  });

  it('restores the typed text after a revoked session and a new sign-in', async () => {
    await revokeSession(phone.session);
    await returnToForeground();

    await pressButton('Sign in');
    await completeSignIn(phone.session.user.email);

    expect(await screen.findByDisplayValue('I book small concerts.')).toBeOnTheScreen();
  });

  it('keeps the typed text when it is sent offline', async () => {
    await enterText('Area of focus', 'Live music');
    await setOnline(phone, false);

    await pressButton('Send application');

    await screen.findByText("You're offline");
    expect(screen.getByLabelText('Pitch')).toHaveDisplayValue('I book small concerts.');
  });
});

describe('a rejected application', () => {
  beforeEach(async () => {
    const { id } = await createApplication(phone.session);
    await postAsReviewer(`/review-queue/applications/${id}/reject`, 'Give us an example.');
    await openApplication();
  });

  it('shows the reason', async () => {
    expect(await screen.findByText('Give us an example.')).toBeOnTheScreen();
  });

  it('can be sent again, starting from the earlier answers', async () => {
    await pressButton('Apply again');
    await enterText('Pitch', 'Raku firing on the beach.');

    await pressButton('Send application');

    await screen.findByText(PENDING_HEADING);
    expect(await getMyApplication(phone.session)).toMatchObject({
      areaFocus: 'Crafts',
      pitch: 'Raku firing on the beach.',
    });
  });
});

describe('an approval while the app runs', () => {
  beforeEach(async () => {
    const { id } = await createApplication(phone.session);
    await openApplication();
    await screen.findByText(PENDING_HEADING);
    await postAsReviewer(`/review-queue/applications/${id}/approve`);
    await returnToForeground();
  });

  it('shows on the open screen', async () => {
    expect(await screen.findByText("You're a creator")).toBeOnTheScreen();
  });

  it("opens the creator's screens without a new sign-in", async () => {
    await pressButton('Back');
    await pressButton('Manage plans');

    expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
  });
});
