import {
  createSignedInPhone,
  launchApp,
  setOnline,
  setUpServer,
  testApi,
  type SignedInPhone,
} from '@test/support/acceptance';
import { returnToForeground } from '@test/support/appState';
import { enterText, openTab, pressButton, pressControl } from '@test/support/interactions';
import { quitApp } from '@test/support/quitApp';
import { completeSignIn, revokeSession } from '@test/support/signInSteps';
import { stallRequests } from '@test/support/stallRequests';
import { screen, waitFor } from '@testing-library/react-native';

import type { CreatorDto, CreatorStatsDto, SignInResultDto } from '@/store/api/api.generated';

const CREATOR_EMAIL = 'neus@example.com';

setUpServer();

let creatorSession: SignInResultDto;
let planId: string;

beforeEach(async () => {
  creatorSession = await testApi.createSession({
    email: CREATOR_EMAIL,
    role: 'creator',
    displayName: 'Neus Ferrer',
  });
  planId = (
    await testApi.createPublishedPlan({ title: 'Boat trip', creatorId: creatorSession.user.id })
  ).id;
});

function getStoredCreator(): Promise<CreatorDto> {
  return testApi.sendRequest('GET', `/creators/${creatorSession.user.id}`);
}

async function getViewCount(): Promise<number> {
  const stats = await testApi.sendRequest<CreatorStatsDto>('GET', '/me/stats', {
    session: creatorSession,
  });
  return stats.totals.views;
}

/** Resolves once the reviews have loaded, which are requested together with the view report. */
async function openPlan(): Promise<void> {
  await pressButton(/^Boat trip/);
  await screen.findByText(/^(No reviews yet|Nobody has reviewed)/);
}

async function openCreatorPage(): Promise<void> {
  await openPlan();
  await pressControl('link', /Neus Ferrer/);
  await screen.findByText('Published plans');
}

describe('the creator page', () => {
  it('shows a visitor the profile and plans, and no statistics', async () => {
    const body = { bio: 'Del Cabanyal.', socialLinks: ['https://instagram.com/neusalmar'] };
    await testApi.sendRequest('PATCH', '/me/creator', { body, session: creatorSession });
    await launchApp();

    await openCreatorPage();

    expect(screen.getByText('Del Cabanyal.')).toBeOnTheScreen();
    expect(screen.getByText('@neusalmar')).toBeOnTheScreen();
    expect(screen.getByText('No followers yet · 1 plan')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Boat trip/ })).toBeOnTheScreen();
    expect(screen.queryByText('Last 30 days')).toBeNull();
  });

  it('says that a deleted creator is gone', async () => {
    await launchApp();
    await openPlan();
    await testApi.sendRequest('DELETE', '/me', { session: creatorSession });

    await pressControl('link', /Neus Ferrer/);

    expect(await screen.findByText('This page is gone')).toBeOnTheScreen();
  });
});

describe("a creator's own page", () => {
  let phone: SignedInPhone;

  beforeEach(async () => {
    await testApi.sendRequest('POST', `/plans/${planId}/stats`, { body: { event: 'calendarAdd' } });
    phone = await createSignedInPhone({ email: CREATOR_EMAIL });
    await launchApp(phone);
    await openCreatorPage();
  });

  it('has the statistics and no Follow button', async () => {
    expect(await screen.findByRole('radio', { name: '1 calendar add' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Follow/ })).toBeNull();
  });

  it("lists each plan's figures, without the creator's own view", async () => {
    await pressButton('Figures for each plan');

    expect(
      await screen.findByLabelText('Boat trip, 0 views, 0 saves, 1 calendar add'),
    ).toBeOnTheScreen();
  });

  it('shows an edited bio and a link typed without https', async () => {
    await pressButton('Edit your page');
    await enterText('Bio', 'Water, orchards and bicycles.');
    await enterText('Link 1', 'instagram.com/neusalmar');

    await pressButton('Save changes');

    expect(await screen.findByText('@neusalmar')).toBeOnTheScreen();
    expect(screen.getByText('Water, orchards and bicycles.')).toBeOnTheScreen();
  });

  it('keeps an invalid link in its field, with the reason', async () => {
    await pressButton('Edit your page');
    await enterText('Link 1', 'neusalmar');

    await pressButton('Save changes');

    expect(await screen.findByText(/^Enter the whole link/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Link 1')).toHaveDisplayValue('neusalmar');
  });

  it('names the profile that a typed handle will open', async () => {
    await pressButton('Edit your page');

    await enterText('Link 1', '@neusalmar');

    expect(await screen.findByText(/^Opens instagram\.com\/neusalmar\./)).toBeOnTheScreen();
  });

  it('restores unsaved text after a revoked session and a new sign-in', async () => {
    await pressButton('Edit your page');
    await enterText('Bio', 'Half a sentence');
    await revokeSession(phone.session);
    await returnToForeground();

    await pressButton('Sign in');
    await completeSignIn(CREATOR_EMAIL);

    expect(await screen.findByDisplayValue('Half a sentence')).toBeOnTheScreen();
  });

  it('asks before leaving the form with unsaved text', async () => {
    await pressButton('Edit your page');
    await enterText('Bio', 'Half a sentence');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Bio')).toHaveDisplayValue('Half a sentence');
  });
});

describe('following', () => {
  it("resumes a visitor's follow after sign-in", async () => {
    await launchApp();
    await openPlan();

    await pressButton('Follow Neus Ferrer');
    await completeSignIn('lucia@example.com');

    expect(await screen.findByRole('button', { name: 'Following Neus Ferrer' })).toBeOnTheScreen();
    expect(await screen.findByText('1 follower')).toBeOnTheScreen();
  });

  it('shows the follow before the server answers', async () => {
    const phone = await launchApp(await createSignedInPhone());
    await openCreatorPage();
    stallRequests(phone);

    await pressButton('Follow Neus Ferrer');

    expect(await screen.findByRole('button', { name: 'Following Neus Ferrer' })).toBeOnTheScreen();
    expect(screen.getByText('1 follower · 1 plan')).toBeOnTheScreen();
  });

  it('rolls back a follow that does not reach the server', async () => {
    const phone = await launchApp(await createSignedInPhone());
    await openCreatorPage();
    // The connection drops before the phone reports it.
    phone.networkMonitor.isOnline = false;

    await pressButton('Follow Neus Ferrer');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Follow Neus Ferrer' })).toBeOnTheScreen();
    expect(screen.getByText('No followers yet · 1 plan')).toBeOnTheScreen();
  });

  it('is blocked offline', async () => {
    const phone = await launchApp(await createSignedInPhone());
    await openPlan();
    await setOnline(phone, false);

    await pressButton('Follow Neus Ferrer');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(await getStoredCreator()).toMatchObject({ followerCount: 0 });
  });
});

describe('the Following screen', () => {
  beforeEach(async () => {
    const phone = await createSignedInPhone();
    await testApi.sendRequest('PUT', `/creators/${creatorSession.user.id}/follow`, {
      session: phone.session,
    });
    await launchApp(phone);
    await openTab('Profile');
    await pressButton(/^Following/);
  });

  it('removes an unfollowed creator', async () => {
    await pressButton('Following Neus Ferrer');

    expect(await screen.findByText('You no longer follow Neus Ferrer')).toBeOnTheScreen();
    expect(screen.getByText("You don't follow anyone yet")).toBeOnTheScreen();
  });

  it('follows again on Undo', async () => {
    await pressButton('Following Neus Ferrer');

    await pressButton('Undo');

    expect(await screen.findByText('1 follower · 1 plan')).toBeOnTheScreen();
    await waitFor(async () => expect(await getStoredCreator()).toMatchObject({ followerCount: 1 }));
  });
});

describe('view reporting', () => {
  it('counts a plan opened twice in one launch once', async () => {
    await launchApp();
    await openPlan();
    await pressButton('Back');

    await openCreatorPage();

    await waitFor(async () => expect(await getViewCount()).toBe(1));
  });

  it('counts the plan again after a restart', async () => {
    const phone = await launchApp();
    await openPlan();
    await quitApp();
    await launchApp(phone);

    await openPlan();

    await waitFor(async () => expect(await getViewCount()).toBe(2));
  });
});
