import Constants from 'expo-constants';

import type { AppConfig } from '@/services/appServices';

/**
 * Reads the `extra` values of the Expo config. In development, `localhost` in `apiUrl` means the
 * computer that runs the Expo server, so it is replaced by the host that served the bundle.
 */
export function readAppConfig(): AppConfig {
  const { extra, version, hostUri } = Constants.expoConfig ?? {};
  if (!extra?.apiUrl || !extra.supportEmail || !version) {
    throw new Error('The Expo config must define version, extra.apiUrl and extra.supportEmail');
  }
  const expoHostname = hostUri?.split(':')[0] ?? 'localhost';
  return {
    apiUrl: extra.apiUrl.replace('//localhost:', `//${expoHostname}:`),
    supportEmail: extra.supportEmail,
    appVersion: version,
  };
}
