import type { Language } from '@/i18n/language';

export const NO_BREAK_SPACE = '\u00A0';

const DECIMAL_SEPARATORS: Record<Language, string> = { en: '.', es: ',', ca: ',' };

export function formatDecimal(value: number, fractionDigits: number, language: Language): string {
  return value.toFixed(fractionDigits).replace('.', DECIMAL_SEPARATORS[language]);
}

export function formatRating(rating: number, language: Language): string {
  return formatDecimal(rating, 1, language);
}

/** "350 m", "1.2 km" or "14 km". Steps of 50 m suit a position rounded to three decimals. */
export function formatDistance(distanceMeters: number, language: Language): string {
  const roundedMeters = Math.max(Math.round(distanceMeters / 50), 1) * 50;
  if (roundedMeters < 1000) {
    return `${roundedMeters}${NO_BREAK_SPACE}m`;
  }
  const fractionDigits = roundedMeters < 10_000 ? 1 : 0;
  return `${formatDecimal(distanceMeters / 1000, fractionDigits, language)}${NO_BREAK_SPACE}km`;
}
