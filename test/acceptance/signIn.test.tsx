import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '@test/fakes/FakeApi';
import {
  createSignedInPhone,
  launchApp,
  setCurrentTime,
  setOnline,
  setUpServer,
  testApi,
} from '@test/support/acceptance';
import type { FakeServices } from '@test/support/fakeServices';
import { enterText, openTab, pressButton, pressControl } from '@test/support/interactions';
import { completeSignIn, requestSignInCode } from '@test/support/signInSteps';

const EMAIL = 'marta@example.com';
const FIVE_MINUTES_LATER = '2027-02-09T11:05:00Z';
const ONE_HOUR_LATER = '2027-02-09T12:00:00Z';

setUpServer();

async function openSignInSheet(): Promise<FakeServices> {
  const phone = await launchApp();
  await openTab('Profile');
  await pressButton('Sign in');
  return phone;
}

/** Requests a code twice, and returns the first and the second. */
async function requestTwoCodes(): Promise<[string, string]> {
  const firstCode = await requestSignInCode(EMAIL);
  await setCurrentTime(FIVE_MINUTES_LATER);
  await pressButton('Send again');
  await screen.findByText("We've sent you a new code");
  return [firstCode, await testApi.getSignInCode(EMAIL)];
}

describe('an action that needs an account', () => {
  beforeEach(() => testApi.createPublishedPlan({ title: 'Jazz', body: 'Two sets in a cellar.' }));

  it('check 1: a visitor opens a plan, and Save opens the sign-in sheet', async () => {
    await launchApp();

    await pressButton(/^Jazz/);
    expect(await screen.findByText('Two sets in a cellar.')).toBeOnTheScreen();
    await pressButton('Save');

    expect(await screen.findByText('Sign in to save this plan')).toBeOnTheScreen();
  });

  it('resumes after sign-in', async () => {
    await launchApp();
    await pressButton('Save Jazz');

    await completeSignIn(EMAIL);

    expect(await screen.findByText('Save to a collection')).toBeOnTheScreen();
  });
});

describe('the email step', () => {
  it('shows the error of a malformed email and keeps the text', async () => {
    await openSignInSheet();

    await enterText('Email', 'marta@example');
    await pressButton('Send code');

    expect(await screen.findByText('Enter an email like name@example.com.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('marta@example')).toBeOnTheScreen();
  });

  it('signs in to the same account whatever the case and spacing', async () => {
    await testApi.createSession({ email: EMAIL, displayName: 'Marta Soler' });
    await openSignInSheet();

    await completeSignIn('Marta@Example.com ');

    expect(await screen.findByText('Marta Soler')).toBeOnTheScreen();
  });

  it('counts down the wait of a rate limit, which other spellings of the email share', async () => {
    await openSignInSheet();
    await testApi.sendRequest('POST', '/auth/code', { body: { email: EMAIL } });

    await enterText('Email', 'Marta@Example.com ');
    await pressButton('Send code');

    expect(await screen.findByText(/another code in 0:\d\d/)).toBeOnTheScreen();
    await setCurrentTime(FIVE_MINUTES_LATER);
    expect(await screen.findByRole('button', { name: 'Send code' })).toBeEnabled();
  });

  it('says that the mail could not be sent', async () => {
    const phone = await openSignInSheet();
    const api = new FakeApi().setError('POST /auth/code', 503, 'MAIL_UNAVAILABLE');
    api.interceptRequests(phone.httpClient);

    await enterText('Email', EMAIL);
    await pressButton('Send code');

    expect(await screen.findByText(/We couldn't send the email/)).toBeOnTheScreen();
  });

  it('says that the phone is offline', async () => {
    await setOnline(await openSignInSheet(), false);

    await enterText('Email', EMAIL);
    await pressButton('Send code');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('links to the terms for posting', async () => {
    await openSignInSheet();

    await pressControl('link', /privacy notice and terms/);

    expect(await screen.findByText('Terms for posting')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  beforeEach(openSignInSheet);

  it('accepts a code pasted with a space', async () => {
    const code = await requestSignInCode(EMAIL);

    await enterText('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText('Add your name')).toBeOnTheScreen();
  });

  it('refuses the first of two codes', async () => {
    const [firstCode] = await requestTwoCodes();

    await enterText('Sign-in code', firstCode);

    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });

  it('accepts the second of two codes once', async () => {
    const [, code] = await requestTwoCodes();

    await enterText('Sign-in code', code);

    expect(await screen.findByText('Add your name')).toBeOnTheScreen();
    const secondUse = testApi.sendRequest('POST', '/auth/verify', { body: { email: EMAIL, code } });
    await expect(secondUse).rejects.toThrow('401');
  });

  it('asks for a new code after five wrong tries', async () => {
    const code = await requestSignInCode(EMAIL);
    const body = { email: EMAIL, code: code === '000000' ? '111111' : '000000' };
    await Promise.allSettled(
      Array.from({ length: 5 }, () => testApi.sendRequest('POST', '/auth/verify', { body })),
    );

    await enterText('Sign-in code', code);

    expect(await screen.findByText('Too many wrong tries. Ask for a new code.')).toBeOnTheScreen();
  });
});

describe('an expired access token', () => {
  it('is refreshed once for parallel requests, which all succeed', async () => {
    const phone = await createSignedInPhone();
    const successfulPaths: (string | undefined)[] = [];
    phone.httpClient.interceptors.response.use((response) => {
      successfulPaths.push(response.config.url);
      return response;
    });
    await setCurrentTime(ONE_HOUR_LATER);

    await launchApp(phone);

    const expectedPaths = ['/me', '/collections', '/me/saved-plans'];
    await waitFor(() => expect(successfulPaths).toEqual(expect.arrayContaining(expectedPaths)));
    expect(successfulPaths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });
});
