import { PLAN_CATEGORIES } from '@/constants/categories';
import { CITY_CENTER } from '@/constants/map';
import type { PlanPinDto } from '@/store/api/api.generated';
import type { Position } from '@/utils/geo/position';

/** Every form of price label. Seven entries, so that each meets each of the six categories. */
const PRICES = [
  { priceMin: 0, priceMax: null },
  { priceMin: 12, priceMax: null },
  { priceMin: 6.5, priceMax: null },
  { priceMin: 8, priceMax: 12 },
  { priceMin: 0, priceMax: 10 },
  { priceMin: 3, priceMax: null },
  { priceMin: 24.95, priceMax: 170 },
];

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export function createPin(overrides: Partial<PlanPinDto> = {}): PlanPinDto {
  return {
    id: 'plan',
    ...CITY_CENTER,
    category: 'event',
    priceMin: 12,
    priceMax: null,
    ...overrides,
  };
}

/** Creates a pin at each position, cycling through the categories and price forms. */
export function createPins(positions: Position[]): PlanPinDto[] {
  return positions.map(({ lat, lon }, index) => ({
    id: `plan-${index}`,
    lat,
    lon,
    category: PLAN_CATEGORIES[index % PLAN_CATEGORIES.length],
    ...PRICES[index % PRICES.length],
  }));
}

/** Spreads positions over 5 km around the city center, densest in the middle. */
export function createCityPositions(count: number): Position[] {
  return Array.from({ length: count }, (_, index) => {
    const radius = 0.045 * (index / count);
    return {
      lat: CITY_CENTER.lat + radius * Math.sin(index * GOLDEN_ANGLE),
      lon: CITY_CENTER.lon + 1.3 * radius * Math.cos(index * GOLDEN_ANGLE),
    };
  });
}
