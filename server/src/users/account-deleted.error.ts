import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';

/** The account can be deleted between the auth guard's query and the route's. */
export class AccountDeletedError extends ApiError {
  constructor() {
    super(ErrorCode.UNAUTHENTICATED, 'The account was deleted during the request');
  }
}
