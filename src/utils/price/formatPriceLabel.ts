import type { Language } from '@/i18n/language';
import { plan as ca } from '@/i18n/locales/ca/plan';
import { plan as en } from '@/i18n/locales/en/plan';
import { plan as es } from '@/i18n/locales/es/plan';
import { formatDecimal, NO_BREAK_SPACE } from '@/utils/numbers/formatNumbers';

export interface Price {
  priceMin: number;
  priceMax?: number | null;
}

// Read without i18next, because clustering formats over a thousand labels per camera move.
const FREE_LABELS: Record<Language, string> = { en: en.free, es: es.free, ca: ca.free };

/** "12" or "6.50": cents appear only when amount has them. */
export function formatAmount(amount: number, language: Language): string {
  return formatDecimal(amount, Number.isInteger(amount) ? 0 : 2, language);
}

export function formatEuros(amount: number, language: Language): string {
  return `${formatAmount(amount, language)}${NO_BREAK_SPACE}€`;
}

/** "Free", "12 €", "8–12 €" or "Free–10 €". */
export function formatPriceLabel({ priceMin, priceMax }: Price, language: Language): string {
  if (!priceMax || priceMax === priceMin) {
    return priceMin === 0 ? FREE_LABELS[language] : formatEuros(priceMin, language);
  }
  const lowerBound = priceMin === 0 ? FREE_LABELS[language] : formatAmount(priceMin, language);
  return `${lowerBound}–${formatEuros(priceMax, language)}`;
}
