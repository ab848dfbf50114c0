import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { accountApi } from '@/store/api/accountApi';
import type { ApplicationDto, UserRole } from '@/store/api/api.generated';
import { useGetMyApplicationQuery } from '@/store/api/applicationsApi';
import { getErrorCode } from '@/utils/errors/apiError';

const useCurrentUserQueryState = accountApi.endpoints.getMe.useQueryState;

/** `revoked` is an approved application whose user has since lost the creator role. */
export type ApplicationStage =
  'form' | 'pending' | 'rejected' | 'approved' | 'revoked' | 'reviewer';

interface ApplicationStageState {
  /** Undefined until the application has loaded. */
  stage: ApplicationStage | undefined;
  application: ApplicationDto | undefined;
  error: unknown;
  refetch: () => unknown;
  reopenForm: () => void;
}

export function useApplicationStage(role: UserRole | undefined): ApplicationStageState {
  const {
    currentData: application,
    error,
    refetch,
  } = useGetMyApplicationQuery(role === 'member' ? undefined : skipToken, {
    refetchOnMountOrArgChange: true,
  });
  const isRoleLoading = useCurrentUserQueryState().isFetching;
  const [reopenedApplicationId, setReopenedApplicationId] = useState<string>();
  // Stored, because a failed refetch replaces the 404 and would close the form with its input.
  const [hasNeverApplied, setHasNeverApplied] = useState(false);
  if (!hasNeverApplied && getErrorCode(error) === 'NOT_FOUND') setHasNeverApplied(true);

  function getStage(): ApplicationStage | undefined {
    if (role === 'creator') return 'approved';
    if (role === 'reviewer') return 'reviewer';
    if (!application) return hasNeverApplied ? 'form' : undefined;
    if (application.id === reopenedApplicationId) return 'form';
    if (application.status !== 'approved') return application.status;
    return isRoleLoading ? undefined : 'revoked';
  }

  return {
    stage: getStage(),
    application,
    error,
    refetch,
    reopenForm: () => setReopenedApplicationId(application?.id),
  };
}
