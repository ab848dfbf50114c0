import type { CountPlansApiArg } from '@/store/api/api.generated';

import { getEmptyReason } from './getEmptyReason';

it.each<[CountPlansApiArg, string]>([
  [{ datePreset: undefined }, 'noPlans'],
  [{ searchQuery: 'jazz' }, 'search'],
  [{ searchQuery: 'jazz', datePreset: 'today' }, 'today'],
  [{ datePreset: 'weekend' }, 'weekend'],
  [{ datePreset: 'today', origin: '39.47,-0.376' }, 'nearMe'],
  [{ maxPrice: 0 }, 'filters'],
])('explains an empty list with %j by %s', (params, expectedReason) => {
  expect(getEmptyReason(params)).toBe(expectedReason);
});
