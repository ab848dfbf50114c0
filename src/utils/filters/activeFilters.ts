import { getAreaName } from '@/constants/areas';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';
import { formatDay } from '@/utils/dates/formatDates';
import { formatEuros } from '@/utils/price/formatPriceLabel';

import type { PlanFilters } from './planFilters';

export interface ActiveFilter {
  kind: 'search' | 'price' | 'category' | 'dateRange' | 'openNow' | 'area';
  label: string;
  /** The changes that remove this filter. */
  removal: Partial<PlanFilters>;
}

export function formatPriceFilter(price: PlanFilters['price'], language: Language): string {
  const t = i18n.getFixedT(language);
  if (price === null) return t('filters.anyPrice');
  if (typeof price === 'number')
    return t('filters.upToPrice', { price: formatEuros(price, language) });
  return t(`filters.priceOptions.${price}`);
}

function formatDateRange({ startDate, endDate }: PlanFilters, language: Language): string | null {
  const t = i18n.getFixedT(language);
  if (startDate && startDate === endDate) return formatDay(startDate, 'short', language);

  const startLabel = startDate && formatDay(startDate, 'dayMonth', language);
  const endLabel = endDate && formatDay(endDate, 'dayMonth', language);
  if (startLabel && endLabel) return `${startLabel} – ${endLabel}`;
  if (startLabel) return t('filters.fromDay', { day: startLabel });
  return endLabel && t('filters.untilDay', { day: endLabel });
}

/** Lists the set filters, except Today, Weekend and Near me, which have permanent chips. */
export function listActiveFilters(filters: PlanFilters, language: Language): ActiveFilter[] {
  const t = i18n.getFixedT(language);
  const { searchQuery, price, categories, isOpenNow, area } = filters;
  const dateRangeLabel = formatDateRange(filters, language);
  const activeFilters: ActiveFilter[] = [];

  if (searchQuery) {
    const label = t('filters.quotedSearch', { searchQuery });
    activeFilters.push({ kind: 'search', label, removal: { searchQuery: '' } });
  }
  if (price !== null) {
    const label = formatPriceFilter(price, language);
    activeFilters.push({ kind: 'price', label, removal: { price: null } });
  }
  for (const category of categories) {
    const removal = { categories: categories.filter((other) => other !== category) };
    activeFilters.push({ kind: 'category', label: t(`plan.categories.${category}`), removal });
  }
  if (dateRangeLabel) {
    const removal = { startDate: null, endDate: null };
    activeFilters.push({ kind: 'dateRange', label: dateRangeLabel, removal });
  }
  if (isOpenNow) {
    activeFilters.push({
      kind: 'openNow',
      label: t('filters.openNow'),
      removal: { isOpenNow: false },
    });
  }
  if (area) {
    activeFilters.push({ kind: 'area', label: getAreaName(area), removal: { area: null } });
  }
  return activeFilters;
}
