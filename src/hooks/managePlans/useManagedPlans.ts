import { skipToken } from '@reduxjs/toolkit/query';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useListMyPlansQuery } from '@/store/api/editorApi';
import { useAppSelector } from '@/store/hooks';
import { selectLocalDrafts } from '@/store/slices/draftsSlice';
import { type ManagedPlan, mergeManagedPlans } from '@/utils/managePlans/managedPlans';

interface ManagedPlansState {
  isCreator: boolean;
  /** Until `isLoaded` is true, only the drafts on the phone. */
  plans: ManagedPlan[];
  isLoaded: boolean;
  error: unknown;
  refetch: () => unknown;
}

export function useManagedPlans(): ManagedPlansState {
  const isCreator = useCurrentUser()?.role === 'creator';
  const localDrafts = useAppSelector(selectLocalDrafts);
  const { currentData, error, refetch } = useListMyPlansQuery(isCreator ? undefined : skipToken, {
    refetchOnMountOrArgChange: true,
  });

  return {
    isCreator,
    plans: mergeManagedPlans(currentData?.items ?? [], localDrafts),
    isLoaded: currentData !== undefined,
    error,
    refetch,
  };
}
