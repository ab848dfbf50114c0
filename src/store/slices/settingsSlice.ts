import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDeviceLanguage } from '@/i18n/deviceLanguage';
import type { Language } from '@/i18n/language';
import type { Appearance } from '@/theme';
import { createId } from '@/utils/ids/createId';

interface SettingsState {
  /** Null until the user picks a language; the interface follows the phone meanwhile. */
  selectedLanguage: Language | null;
  deviceLanguage: Language;
  appearance: Appearance;
  /** A random id of this installation, which the API stores as its device token. */
  installationId: string;
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): SettingsState => ({
    selectedLanguage: null,
    deviceLanguage: getDeviceLanguage(),
    appearance: 'system',
    installationId: createId(),
  }),
  reducers: {
    languageSelected(state, action: PayloadAction<Language>) {
      state.selectedLanguage = action.payload;
    },
    deviceLanguageDetected(state, action: PayloadAction<Language>) {
      state.deviceLanguage = action.payload;
    },
    appearanceSelected(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
  },
  selectors: {
    selectLanguage: (state): Language => state.selectedLanguage ?? state.deviceLanguage,
    selectAppearance: (state): Appearance => state.appearance,
    selectInstallationId: (state): string => state.installationId,
  },
});

export const { languageSelected, deviceLanguageDetected, appearanceSelected } =
  settingsSlice.actions;
export const { selectLanguage, selectAppearance, selectInstallationId } = settingsSlice.selectors;
