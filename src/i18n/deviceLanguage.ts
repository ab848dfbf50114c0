import { getLocales } from 'expo-localization';

import { resolveLanguage, type Language } from './language';

export function getDeviceLanguage(): Language {
  return resolveLanguage(getLocales()[0].languageCode);
}
