import { useSyncExternalStore } from 'react';

import { getCurrentMinute, subscribeToClock } from '@/services/clock';
import { getMadridDay } from '@/utils/dates/madridTime';

/** Returns the start of the current minute, and re-renders when it changes. */
export function useNow(): Date {
  const currentMinute = useSyncExternalStore(subscribeToClock, getCurrentMinute);
  return new Date(currentMinute);
}

/** Returns the current Madrid day, and re-renders only when the day changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => getMadridDay(getCurrentMinute()));
}
