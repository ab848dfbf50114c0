import { screen, waitFor } from '@testing-library/react-native';

import type { ApplicationDto, UserRole } from '@/store/api/api.generated';
import { darkTheme } from '@/theme';
import {
  createSignedInPhone,
  launchApp,
  setUpServer,
  testApi,
  type SignedInPhone,
} from '@test/support/acceptance';
import { returnToForeground } from '@test/support/appState';
import { quitApp } from '@test/support/quitApp';
import { FakeApi } from '@test/fakes/FakeApi';
import { enterText, openTab, pressButton, pressControl } from '@test/support/interactions';
import { completeSignIn, signOutFromProfile } from '@test/support/signInSteps';
import type { SessionOptions } from '@test/support/TestApi';

const ROLE_ENTRIES = ['Become a creator', 'New plan', 'Manage plans', 'Review queue'];

setUpServer();

async function openProfile(options?: SessionOptions): Promise<SignedInPhone> {
  const phone = await createSignedInPhone(options);
  await launchApp(phone);
  await openTab('Profile');
  return phone;
}

async function selectSetting(setting: RegExp, option: string): Promise<void> {
  await openTab('Profile');
  await pressButton(setting);
  await pressControl('radio', option);
}

describe('settings', () => {
  it('check 12: Valencian changes the interface, and plan bodies keep their language', async () => {
    await testApi.createPublishedPlan({
      title: 'Jazz',
      language: 'en',
      body: 'Two sets in a cellar.',
    });
    await launchApp();

    await selectSetting(/Language/, 'Valencià');
    await openTab('Inici');
    await pressButton(/^Jazz/);

    expect(await screen.findByText('Two sets in a cellar.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Guarda' })).toBeOnTheScreen();
  });

  it('keeps the language after a restart', async () => {
    const phone = await launchApp();
    await selectSetting(/Language/, 'Español');

    await quitApp();
    await launchApp(phone);

    expect(await screen.findByRole('tab', { name: 'Calendario' })).toBeOnTheScreen();
  });

  it('applies the dark appearance', async () => {
    await launchApp();

    await selectSetting(/Appearance/, 'Dark');

    expect(await screen.findByText('Language')).toHaveStyle({ color: darkTheme.colors.text });
  });

  it('rolls the reminders switch back when the server cannot be reached', async () => {
    const phone = await openProfile();
    new FakeApi().interceptRequests(phone.httpClient);

    await pressControl('switch', /Reminders/);

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /Reminders/ })).toBeChecked();
  });
});

describe('the display name', () => {
  it('is saved without surrounding spaces', async () => {
    const { session } = await openProfile({ displayName: null });

    await pressButton(/Add your name/);
    await enterText('Display name', '  Lucía M. ');
    await pressButton('Save name');

    expect(await screen.findByText('Lucía M.')).toBeOnTheScreen();
    expect(await testApi.sendRequest('GET', '/me', { session })).toMatchObject({
      displayName: 'Lucía M.',
    });
  });

  it('shows its limit beside the field', async () => {
    await openProfile({ displayName: null });

    await pressButton(/Add your name/);
    await enterText('Display name', 'a'.repeat(51));
    await pressButton('Save name');

    expect(await screen.findByText('Use 50 characters or fewer.')).toBeOnTheScreen();
  });
});

describe('entries', () => {
  it.each<[UserRole, string[]]>([
    ['member', ['Become a creator']],
    ['creator', ['New plan', 'Manage plans']],
    ['reviewer', ['Review queue']],
  ])('shows a %s only %j', async (role, expectedEntries) => {
    await openProfile({ role });

    await screen.findByText('Sign out');

    expect(ROLE_ENTRIES.filter((entry) => screen.queryByText(entry))).toEqual(expectedEntries);
  });

  it("shows a creator's entries once their application is approved", async () => {
    const { session } = await openProfile();
    await screen.findByText('Become a creator');
    await openTab('Home');
    const body = {
      name: 'Neus',
      links: ['https://example.com/neus'],
      pitch: 'Boat trips',
      areaFocus: 'El Palmar',
    };
    const { id } = await testApi.sendRequest<ApplicationDto>('POST', '/applications', {
      body,
      session,
    });
    const reviewer = await testApi.createSession({ role: 'reviewer' });
    await testApi.sendRequest('POST', `/review-queue/applications/${id}/approve`, {
      session: reviewer,
    });

    await openTab('Profile');

    expect(await screen.findByText('Manage plans')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('check 11: signing in after deleting the account gives a new one with no collections', async () => {
    const phone = await createSignedInPhone({ displayName: 'Marta' });
    await testApi.createCollection(phone.session, 'Date nights', []);
    await launchApp(phone);
    await openTab('Profile');

    await pressButton('Delete account');
    await pressButton('Delete for good');
    await pressButton('Sign in');
    await completeSignIn(phone.session.user.email);

    expect(await screen.findByText('Add your name')).toBeOnTheScreen();
    await openTab('Collections');
    expect(await screen.findByText('Keep your plans together')).toBeOnTheScreen();
  });

  it('keeps the account when the deletion is cancelled', async () => {
    const { session } = await openProfile();

    await pressButton('Delete account');
    await pressButton('Cancel');

    expect(await testApi.sendRequest('GET', '/me', { session })).toMatchObject({
      id: session.user.id,
    });
  });

  it('revokes the session at sign-out', async () => {
    const { session } = await openProfile();

    await signOutFromProfile();

    await waitFor(() =>
      expect(testApi.sendRequest('GET', '/me', { session })).rejects.toThrow('401'),
    );
  });

  it('says that the session has ended when the account was deleted on another phone', async () => {
    const { session } = await openProfile();
    await testApi.sendRequest('DELETE', '/me', { session });

    await returnToForeground();

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
