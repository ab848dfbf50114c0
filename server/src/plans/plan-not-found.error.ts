import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';

/** An unpublished or archived plan gets the same response as an unknown id. */
export class PlanNotFoundError extends ApiError {
  constructor(planId: string) {
    super(ErrorCode.NOT_FOUND, `No published plan has the id ${planId}`);
  }
}
