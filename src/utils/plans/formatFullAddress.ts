import type { PlanDetailDto } from '@/store/api/api.generated';

const CITY_NAME = 'València';
const CITY_SUFFIX_PATTERN = /[,\d]\s*val[eèé]ncia$/i;

/** The address for use outside the app, where the city is not implied. */
export function formatFullAddress({
  venueName,
  address,
}: Pick<PlanDetailDto, 'venueName' | 'address'>): string {
  const cityName = CITY_SUFFIX_PATTERN.test(address) ? null : CITY_NAME;
  return [venueName, address, cityName].filter(Boolean).join(', ');
}
