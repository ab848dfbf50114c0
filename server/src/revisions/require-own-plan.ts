import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import type { PlanState } from './plan-states.repository';

/** Another user's plan gets the same 404 as a missing one. */
export function requireOwnPlan(state: PlanState | undefined, creatorId: string): PlanState {
  if (state?.creatorId !== creatorId) {
    throw new ApiError(ErrorCode.NOT_FOUND, 'The current user has no plan with this id');
  }
  return state;
}
