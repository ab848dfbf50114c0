import { i18n } from '@/i18n/i18n';
import { getDeviceLanguage } from '@/i18n/deviceLanguage';
import { appForegrounded, appStarted } from '@/store/lifecycleActions';
import { deviceLanguageDetected, selectLanguage } from '@/store/slices/settingsSlice';
import type { AppStartListening } from '@/store/storeTypes';

export function addLanguageListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appStarted.match(action) || selectLanguage(state) !== selectLanguage(previousState),
    effect: async (_action, { getState }) => {
      await i18n.changeLanguage(selectLanguage(getState()));
    },
  });

  // Android keeps the app running when the system language changes.
  startListening({
    actionCreator: appForegrounded,
    effect: (_action, { dispatch }) => {
      dispatch(deviceLanguageDetected(getDeviceLanguage()));
    },
  });
}
