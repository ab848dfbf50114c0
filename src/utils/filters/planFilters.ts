import type {
  AreaId,
  CountPlansApiArg,
  DatePreset,
  PlanCategory,
  PricePreset,
} from '@/store/api/api.generated';
import type { Position } from '@/utils/geo/position';

export interface PlanFilters {
  datePreset: DatePreset | null;
  startDate: string | null;
  endDate: string | null;
  /** A preset, or a custom maximum in euros. */
  price: PricePreset | number | null;
  categories: PlanCategory[];
  isOpenNow: boolean;
  isNearMe: boolean;
  area: AreaId | null;
  searchQuery: string;
}

/** The empty values of the filters that the Filters sheet edits. */
export const EMPTY_SHEET_FILTERS = {
  datePreset: null,
  startDate: null,
  endDate: null,
  price: null,
  categories: [],
  isOpenNow: false,
} satisfies Partial<PlanFilters>;

export const EMPTY_FILTERS: PlanFilters = {
  ...EMPTY_SHEET_FILTERS,
  isNearMe: false,
  area: null,
  searchQuery: '',
};

/**
 * Applies `changes` and keeps the dates valid for the API: a preset and a range replace each other,
 * and a range end that crosses the other end moves it along.
 */
export function mergeFilters(filters: PlanFilters, changes: Partial<PlanFilters>): PlanFilters {
  const mergedFilters = { ...filters, ...changes };
  if (changes.datePreset) return { ...mergedFilters, startDate: null, endDate: null };

  const changedDay = changes.startDate ?? changes.endDate;
  if (!changedDay) return mergedFilters;

  const { startDate, endDate } = mergedFilters;
  const isReversed = startDate !== null && endDate !== null && startDate > endDate;
  const range = isReversed
    ? { startDate: changedDay, endDate: changedDay }
    : { startDate, endDate };
  return { ...mergedFilters, ...range, datePreset: null };
}

/** Returns the query parameters of the plan routes. Unset filters are undefined. */
export function buildFilterParams(
  filters: PlanFilters,
  position: Position | null,
): CountPlansApiArg {
  const { price, categories } = filters;

  return {
    datePreset: filters.datePreset ?? undefined,
    startDate: filters.startDate ?? undefined,
    endDate: filters.endDate ?? undefined,
    pricePreset: typeof price === 'string' ? price : undefined,
    maxPrice: typeof price === 'number' ? price : undefined,
    // Sorted, so that the order of selection does not change the cache key.
    category: categories.length > 0 ? [...categories].sort() : undefined,
    openNow: filters.isOpenNow || undefined,
    origin: filters.isNearMe && position ? `${position.lat},${position.lon}` : undefined,
    area: filters.area ?? undefined,
    searchQuery: filters.searchQuery || undefined,
  };
}

export function countFilterParams(params: CountPlansApiArg): number {
  return Object.values(params).filter((value) => value !== undefined).length;
}
