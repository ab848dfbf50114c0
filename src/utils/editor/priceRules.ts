import { LIMITS } from '@/constants/contract.generated';
import { i18n } from '@/i18n/i18n';
import { resolveLanguage, type Language } from '@/i18n/language';
import type { MyPlanDto } from '@/store/api/api.generated';
import { formatFieldError } from '@/utils/errors/errorMessages';
import { formatAmount, formatEuros } from '@/utils/price/formatPriceLabel';

import { parsePrice } from './parsePrice';

export const PRICE_TYPES = ['free', 'single', 'range'] as const;
export type PriceType = (typeof PRICE_TYPES)[number];

/** The amounts as typed. Those that `priceType` does not use are kept but ignored. */
interface PriceValues {
  priceType: PriceType;
  priceMin: string;
  priceMax: string;
}

type DraftPrice = Pick<MyPlanDto, 'priceMin' | 'priceMax'>;

function parseAmount(text: string): number | null {
  const price = parsePrice(text);
  return price.status === 'valid' && price.amount <= LIMITS.maxPrice ? price.amount : null;
}

/** An amount that is missing or invalid becomes null. */
export function toDraftPrice({ priceType, priceMin, priceMax }: PriceValues): DraftPrice {
  return {
    priceMin: priceType === 'free' ? 0 : parseAmount(priceMin),
    priceMax: priceType === 'range' ? parseAmount(priceMax) : null,
  };
}

export function toPriceValues({ priceMin, priceMax }: DraftPrice, language: Language): PriceValues {
  const minText = priceMin === null ? '' : formatAmount(priceMin, language);
  if (priceMax !== null) {
    return { priceType: 'range', priceMin: minText, priceMax: formatAmount(priceMax, language) };
  }
  return priceMin === 0
    ? { priceType: 'free', priceMin: '', priceMax: '' }
    : { priceType: 'single', priceMin: minText, priceMax: '' };
}

function getAmountError(text: string): string | undefined {
  const language = resolveLanguage(i18n.language);
  const price = parsePrice(text);
  switch (price.status) {
    case 'empty':
      return i18n.t('editor.price.required');
    case 'invalid':
      return i18n.t('editor.price.invalid');
    case 'tooManyDecimals':
      return formatFieldError({ code: 'TOO_MANY_DECIMALS' }, i18n.t);
    case 'ambiguous':
      return i18n.t('editor.price.ambiguous', {
        groupedAmount: String(price.groupedAmount),
        decimalAmount: formatAmount(price.decimalAmount, language),
      });
    case 'valid':
      return price.amount > LIMITS.maxPrice
        ? i18n.t('editor.price.tooLarge', { maxPrice: formatEuros(LIMITS.maxPrice, language) })
        : undefined;
  }
}

export function getPriceMinError(text: string, { priceType }: PriceValues): string | undefined {
  return priceType === 'free' ? undefined : getAmountError(text);
}

export function getPriceMaxError(text: string, values: PriceValues): string | undefined {
  if (values.priceType !== 'range') return undefined;
  const { priceMin, priceMax } = toDraftPrice(values);
  const isReversed = priceMin !== null && priceMax !== null && priceMax < priceMin;
  return isReversed ? i18n.t('editor.price.reversed') : getAmountError(text);
}
