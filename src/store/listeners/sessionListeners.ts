import { isAnyOf } from '@reduxjs/toolkit';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { showToast } from '@/services/toast';
import { accountApi } from '@/store/api/accountApi';
import { baseApi, refetchActiveQueries } from '@/store/api/baseApi';
import { appStarted } from '@/store/lifecycleActions';
import { selectCurrentUser, signedIn, signedOut } from '@/store/slices/sessionSlice';
import { selectInstallationId } from '@/store/slices/settingsSlice';
import type { AppListenerApi, AppStartListening } from '@/store/storeTypes';

const { registerDeviceToken, signOut } = accountApi.endpoints;

/** Repeats a failed mutation on each reconnection and return to the foreground. */
async function retryUntilSuccessful(
  { take }: AppListenerApi,
  sendMutation: () => Promise<{ error?: unknown }>,
): Promise<void> {
  while ((await sendMutation()).error) await take(refetchActiveQueries.match);
}

export function addSessionListeners(startListening: AppStartListening): void {
  // The iOS keychain survives a reinstall, while the persisted user does not.
  startListening({
    actionCreator: appStarted,
    effect: async (_action, { extra, getState }) => {
      if (!selectCurrentUser(getState())) await extra.tokenManager.clearTokens();
    },
  });

  startListening({
    matcher: isAnyOf(appStarted, signedIn, signedOut),
    effect: async (_action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      const state = listenerApi.getState();
      if (!selectCurrentUser(state)) return;

      const request = {
        token: selectInstallationId(state),
        deviceTokenDto: { platform: Platform.OS },
      };
      await retryUntilSuccessful(listenerApi, () =>
        listenerApi.dispatch(registerDeviceToken.initiate(request, { track: false })),
      );
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: async ({ payload: reason }, listenerApi) => {
      const { tokenManager } = listenerApi.extra;
      listenerApi.dispatch(baseApi.util.resetApiState());
      const tokens = await tokenManager.getTokens();
      await tokenManager.clearTokens();

      if (reason === 'sessionExpired') {
        showToast({ message: i18n.t('errors.codes.INVALID_REFRESH_TOKEN') });
      }
      if (reason === 'requested' && tokens) {
        // Revoking the session also deletes its device token.
        const request = { refreshTokenDto: { refreshToken: tokens.refreshToken } };
        await retryUntilSuccessful(listenerApi, () =>
          listenerApi.dispatch(signOut.initiate(request, { track: false })),
        );
      }
    },
  });
}
