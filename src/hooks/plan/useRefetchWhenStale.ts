import { useEffect } from 'react';

import { useNow } from '@/hooks/time/useNow';
import { isResponseStale } from '@/utils/plans/isResponseStale';
import type { PlanSchedule } from '@/utils/plans/formatScheduleLabel';

interface RefetchableQuery {
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

/** Refetches query once time has outdated it, and retries every minute until that succeeds. */
export function useRefetchWhenStale(
  { fulfilledTimeStamp, refetch }: RefetchableQuery,
  plans: PlanSchedule[] = [],
): void {
  const now = useNow();
  const currentMinute = now.getTime();
  const isStale =
    fulfilledTimeStamp !== undefined && isResponseStale(plans, fulfilledTimeStamp, now);

  useEffect(() => {
    if (isStale) {
      refetch();
    }
  }, [isStale, currentMinute, refetch]);
}
