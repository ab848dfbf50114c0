import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';
import { formatDecimal, NO_BREAK_SPACE } from '@/utils/numbers/formatNumbers';

export interface Price {
  priceMin: number;
  priceMax?: number | null;
}

/** "12" or "6.50": cents appear only when amount has them. */
export function formatAmount(amount: number, language: Language): string {
  return formatDecimal(amount, Number.isInteger(amount) ? 0 : 2, language);
}

export function formatEuros(amount: number, language: Language): string {
  return `${formatAmount(amount, language)}${NO_BREAK_SPACE}€`;
}

/** "Free", "12 €", "8–12 €" or "Free–10 €". */
export function formatPriceLabel({ priceMin, priceMax }: Price, language: Language): string {
  const t = i18n.getFixedT(language);
  if (!priceMax || priceMax === priceMin) {
    return priceMin === 0 ? t('plan.free') : formatEuros(priceMin, language);
  }
  const lowerBound = priceMin === 0 ? t('plan.free') : formatAmount(priceMin, language);
  return `${lowerBound}–${formatEuros(priceMax, language)}`;
}
