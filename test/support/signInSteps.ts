import { screen, waitFor } from '@testing-library/react-native';

import type { SignInResultDto } from '@/store/api/api.generated';

import { testApi } from './acceptance';
import { confirmDialog } from './confirmDialog';
import { enterText, openTab, pressButton } from './interactions';

/** Submits the first step of the open sign-in sheet and returns the code that the server mailed. */
export async function requestSignInCode(email: string): Promise<string> {
  await enterText('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  return testApi.getSignInCode(email);
}

/** Signs in through the open sign-in sheet. */
export async function completeSignIn(email: string): Promise<void> {
  await enterText('Sign-in code', await requestSignInCode(email));
  await waitFor(() => expect(screen.queryAllByText('Check your email').length).toBe(0));
}

export async function signOutFromProfile(): Promise<void> {
  await openTab('Profile');
  await pressButton('Sign out');
  await confirmDialog('Sign out?', 'Sign out');
  await screen.findByText('Make València yours');
}

/** Ends `session` on the server, so that the phone's next member request signs it out. */
export async function revokeSession({ refreshToken }: SignInResultDto): Promise<void> {
  await testApi.sendRequest('POST', '/auth/sign-out', { body: { refreshToken } });
}
