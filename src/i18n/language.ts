export const LANGUAGES = ['ca', 'es', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ca: 'Valencià',
  es: 'Español',
  en: 'English',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** Returns the language with the ISO 639 code `languageCode`, or English for any other code. */
export function resolveLanguage(languageCode: string | null): Language {
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}
