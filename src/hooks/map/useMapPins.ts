import { useIsFocused } from '@react-navigation/native';

import { useRefetchWhenStale } from '@/hooks/plan/useRefetchWhenStale';
import type { ListPlanPinsApiArg, PlanPinDto } from '@/store/api/api.generated';
import { useListPlanPinsQuery } from '@/store/api/plansApi';

/** Pins carry no times, so only a request drops the plans that have ended or closed. */
const REFRESH_INTERVAL_MS = 120_000;

const NO_PINS: PlanPinDto[] = [];

export interface MapPins {
  /** While other filters load, the previous pins stay, so the map does not blink. */
  pins: PlanPinDto[];
  status: 'loading' | 'loaded' | 'failed';
  error: unknown;
  refetch: () => unknown;
}

export function useMapPins(filters: ListPlanPinsApiArg): MapPins {
  const isFocused = useIsFocused();
  const query = useListPlanPinsQuery(filters, {
    pollingInterval: isFocused ? REFRESH_INTERVAL_MS : 0,
  });
  useRefetchWhenStale(query);

  const { currentData, data, error, isError, refetch } = query;
  if (currentData) return { pins: currentData.items, status: 'loaded', error, refetch };
  if (isError) return { pins: NO_PINS, status: 'failed', error, refetch };
  return { pins: data?.items ?? NO_PINS, status: 'loading', error, refetch };
}
