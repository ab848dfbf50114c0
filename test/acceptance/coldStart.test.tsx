import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '@test/fakes/FakeApi';
import {
  createPhone,
  createSignedInPhone,
  launchApp,
  setCurrentTime,
  setOnline,
  setUpServer,
  testApi,
} from '@test/support/acceptance';
import type { FakeServices } from '@test/support/fakeServices';
import { openTab, pressButton } from '@test/support/interactions';
import { quitApp } from '@test/support/quitApp';
import { completeSignIn, signOutFromProfile } from '@test/support/signInSteps';
import { stallRequests } from '@test/support/stallRequests';
import { readStoredText } from '@test/support/testStore';

const JAZZ = { title: 'Jazz', body: 'Two sets in a cellar.', priceMin: 17 };

setUpServer();

/** Launches the app as a visitor and waits until Home shows Jazz. */
async function browseHome(): Promise<FakeServices> {
  await testApi.createPublishedPlan(JAZZ);
  const phone = await launchApp();
  await screen.findByText('Jazz');
  return phone;
}

/** Launches the app for a member who has saved Jazz in "Date nights". */
async function browseAsMember(): Promise<FakeServices> {
  const phone = await createSignedInPhone();
  await testApi.createCollection(phone.session, 'Date nights', [
    await testApi.createPublishedPlan(JAZZ),
  ]);
  await launchApp(phone);
  await screen.findByRole('button', { name: 'Saved: Jazz' });
  await waitFor(async () => expect(await readStoredText()).toContain('Date nights'));
  return phone;
}

describe.each<[string, RegExp, (phone: FakeServices) => void]>([
  [
    'with no network',
    /You're offline\. Last updated today at 12:0/,
    (phone) => phone.networkMonitor.setOnline(false),
  ],
  [
    'while the server is down',
    /We can't reach Eixim\. Last updated/,
    (phone) => new FakeApi().interceptRequests(phone.httpClient),
  ],
])('a cold start %s', (_name, bannerText, disconnectPhone) => {
  async function restartDisconnected(phone: FakeServices): Promise<void> {
    await quitApp();
    disconnectPhone(phone);
    await setCurrentTime('2027-02-09T14:00:00Z');
    await launchApp(phone);
  }

  it('shows the last list under a banner', async () => {
    const phone = await browseHome();

    await restartDisconnected(phone);

    expect(await screen.findByText('Jazz')).toBeOnTheScreen();
    expect(await screen.findByText(bannerText)).toBeOnTheScreen();
  });

  it('shows a detail that was opened before', async () => {
    const phone = await browseHome();
    await pressButton(/^Jazz/);
    await screen.findByText(JAZZ.body);

    await restartDisconnected(phone);
    await pressButton(/^Jazz/);

    expect(await screen.findByText(JAZZ.body)).toBeOnTheScreen();
  });

  it("shows the map's pins", async () => {
    const phone = await browseHome();
    await openTab('Map');
    await screen.findByText(/^17\s€/);

    await restartDisconnected(phone);
    await openTab('Map');

    expect(await screen.findByText(/^17\s€/)).toBeOnTheScreen();
  });

  it('shows the detail of a saved plan that was never opened', async () => {
    const phone = await browseAsMember();

    await restartDisconnected(phone);
    await openTab('Collections');
    await pressButton(/^Date nights/);
    await pressButton(/^Jazz/);

    expect(await screen.findByText(JAZZ.body)).toBeOnTheScreen();
  });
});

describe('a cold start with a cache', () => {
  it('shows plans before any request returns', async () => {
    const phone = await browseHome();
    await quitApp();
    stallRequests(phone);

    await launchApp(phone);

    expect(await screen.findByText('Jazz')).toBeOnTheScreen();
  });

  it('refreshes the list on reconnection', async () => {
    const phone = await browseHome();
    await quitApp();
    await testApi.createPublishedPlan({ title: 'Flamenco' });
    phone.networkMonitor.setOnline(false);
    await launchApp(phone);
    await screen.findByText('Jazz');

    await setOnline(phone, true);

    expect(await screen.findByText('Flamenco')).toBeOnTheScreen();
  });
});

describe('a cold start without a cache', () => {
  it('needs only the list request to show plans', async () => {
    await testApi.createPublishedPlan(JAZZ);
    const phone = await createSignedInPhone();
    await setCurrentTime('2027-02-09T14:00:00Z');
    stallRequests(phone, ({ url }) => url !== '/plans');

    await launchApp(phone);

    expect(await screen.findByText('Jazz')).toBeOnTheScreen();
  });

  it('explains that there is nothing to show offline', async () => {
    const phone = createPhone();
    phone.networkMonitor.setOnline(false);

    await launchApp(phone);

    expect(await screen.findByText(/This isn't on your phone yet/)).toBeOnTheScreen();
  });
});

describe('a second user of the phone', () => {
  it('sees nothing of the first while their own data loads', async () => {
    const phone = await browseAsMember();
    await openTab('Collections');
    await screen.findByText('Date nights');
    await signOutFromProfile();
    stallRequests(phone, ({ url }) => url === '/collections' || url === '/me/saved-plans');

    await pressButton('Sign in');
    await completeSignIn('second@example.com');
    await openTab('Home');

    expect(await screen.findByRole('button', { name: 'Save Jazz' })).toBeOnTheScreen();
    await openTab('Collections');
    expect(screen.queryByText('Date nights')).toBeNull();
  });
});
