import { skipToken } from '@reduxjs/toolkit/query';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useRefetchWhenStale } from '@/hooks/plan/useRefetchWhenStale';
import { useNow } from '@/hooks/time/useNow';
import { useListSavedPlansQuery } from '@/store/api/collectionsApi';
import { getSavedEntries, type SavedEntry } from '@/utils/collections/savedEntries';

interface SavedPlans {
  /** Undefined for a visitor, and until the list has loaded. */
  entries: SavedEntry[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function useSavedPlans(): SavedPlans {
  const user = useCurrentUser();
  const now = useNow();
  const query = useListSavedPlansQuery(user ? undefined : skipToken);
  const { currentData: list, error, refetch } = query;
  useRefetchWhenStale(query, list?.plans);

  return { entries: list && getSavedEntries(list, now), error, refetch };
}
