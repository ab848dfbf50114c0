import { PLAN_CATEGORIES } from '@/constants/categories';
import type { PlanCategory, PlanPinDto } from '@/store/api/api.generated';
import type { Position } from '@/utils/geo/position';

/** The plans of one marker, positioned at their centroid. */
export interface PinGroup extends Position {
  pins: PlanPinDto[];
  /** Plan counts, indexed like PLAN_CATEGORIES. */
  categoryCounts: number[];
  priceMin: number;
  priceMax: number;
}

export interface CategoryCount {
  category: PlanCategory;
  count: number;
}

export function createPinGroup(pin: PlanPinDto): PinGroup {
  return {
    lat: pin.lat,
    lon: pin.lon,
    pins: [pin],
    categoryCounts: PLAN_CATEGORIES.map((category) => (category === pin.category ? 1 : 0)),
    priceMin: pin.priceMin,
    priceMax: pin.priceMax ?? pin.priceMin,
  };
}

export function mergePinGroups(first: PinGroup, second: PinGroup): PinGroup {
  const pins = first.pins.concat(second.pins);
  const secondWeight = second.pins.length / pins.length;
  return {
    lat: first.lat + (second.lat - first.lat) * secondWeight,
    lon: first.lon + (second.lon - first.lon) * secondWeight,
    pins,
    categoryCounts: first.categoryCounts.map(
      (count, index) => count + second.categoryCounts[index],
    ),
    priceMin: Math.min(first.priceMin, second.priceMin),
    priceMax: Math.max(first.priceMax, second.priceMax),
  };
}

export function isCluster(group: PinGroup): boolean {
  return group.pins.length > 1;
}

/** Lists the categories that have plans in `group`, in the order of PLAN_CATEGORIES. */
export function listCategoryCounts(group: PinGroup): CategoryCount[] {
  return PLAN_CATEGORIES.map((category, index) => ({
    category,
    count: group.categoryCounts[index],
  })).filter(({ count }) => count > 0);
}
