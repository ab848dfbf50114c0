import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import type { UserDto } from './dto/user.dto';

/** The account can be deleted between the auth guard's query and the route's. */
export function requireUser(user: UserDto | undefined): UserDto {
  if (!user) {
    throw new ApiError(ErrorCode.UNAUTHENTICATED, 'The account was deleted during the request');
  }
  return user;
}
