import { screen } from '@testing-library/react-native';

import { i18n } from '@/i18n/i18n';
import { getDeviceLanguage } from '@/i18n/deviceLanguage';

import { flushPromises } from './testStore';

/** Ends the app's process. Only what it stored survives until the next `launchApp`. */
export async function quitApp(): Promise<void> {
  screen.unmount();
  await flushPromises();
  await i18n.changeLanguage(getDeviceLanguage());
}
