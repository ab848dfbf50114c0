import type { Language } from '../common/enums';

export const DEFAULT_COLLECTION_NAMES: Record<Language, string> = {
  en: 'Going',
  es: 'Me apunto',
  ca: "M'apunte",
};

/** Upper-casing first folds the letters that have two lower-case forms, such as ß and ss. */
export function getCollectionNameKey(name: string): string {
  return name.toUpperCase().toLowerCase().normalize('NFC');
}
