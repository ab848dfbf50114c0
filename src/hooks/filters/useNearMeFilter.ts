import { useUserLocation } from '@/hooks/location/useUserLocation';

import { useAppliedFilters } from './useAppliedFilters';

interface NearMeFilter {
  /** False once location permission is denied. */
  isAvailable: boolean;
  isActive: boolean;
  isLocating: boolean;
  toggleNearMe: () => Promise<void>;
}

export function useNearMeFilter(): NearMeFilter {
  const { filters, changeFilters } = useAppliedFilters();
  const { position, isDenied, isLocating, requestPosition } = useUserLocation();
  const isActive = filters.isNearMe && position !== null;

  async function toggleNearMe(): Promise<void> {
    // When requestPosition resolves to null, it has shown a toast with the reason.
    const isNearMe = !isActive && (await requestPosition()) !== null;
    changeFilters({ isNearMe });
  }

  return { isAvailable: !isDenied, isActive, isLocating, toggleNearMe };
}
