import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_OPTIONS } from '@/i18n/language';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  appearanceSelected,
  languageSelected,
  selectAppearance,
  selectLanguage,
} from '@/store/slices/settingsSlice';

import { OptionRow } from './OptionRow';

const APPEARANCE_OPTIONS = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

/** The settings of the phone, which visitors have too. */
export function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const appearance = useAppSelector(selectAppearance);

  return (
    <>
      <OptionRow
        icon="language-outline"
        title={t('profile.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => dispatch(languageSelected(value))}
      />
      <OptionRow
        icon="contrast-outline"
        title={t('profile.appearance')}
        options={APPEARANCE_OPTIONS.map((option) => ({
          ...option,
          label: t(`profile.appearances.${option.value}`),
        }))}
        value={appearance}
        onChange={(value) => dispatch(appearanceSelected(value))}
      />
    </>
  );
}
