import { type ExecutionContext, Injectable } from '@nestjs/common';
import { ThrottlerGuard, type ThrottlerLimitDetail } from '@nestjs/throttler';
import type { Request } from 'express';
import { ApiError } from '../errors/api-error';
import { ErrorCode } from '../errors/error-code';
import { isReadRequest } from './read-request';

/** Limits writes by route and client address. Reads are cheap and are not counted. */
@Injectable()
export class WriteThrottlerGuard extends ThrottlerGuard {
  protected override shouldSkip(context: ExecutionContext): Promise<boolean> {
    return Promise.resolve(isReadRequest(context.switchToHttp().getRequest<Request>()));
  }

  protected override throwThrottlingException(
    _context: ExecutionContext,
    { limit, timeToBlockExpire }: ThrottlerLimitDetail,
  ): Promise<void> {
    throw new ApiError(
      ErrorCode.TOO_MANY_REQUESTS,
      `This route accepts at most ${limit} requests per minute from one address`,
      { retryAfterSeconds: timeToBlockExpire },
    );
  }
}
