import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type {
  AuthenticatedRequest,
  AuthenticatedUser,
} from '../common/access/current-user.decorator';
import { IS_PUBLIC_KEY } from '../common/access/public.decorator';
import { ROLES_KEY } from '../common/access/roles.decorator';
import type { UserRole } from '../common/enums';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import { AccessTokensService } from './access-tokens.service';
import { SessionsRepository } from './sessions.repository';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/**
 * Requires an access token on every route that is not `@Public()`. The token only identifies a
 * session: the role, and whether the session and user still exist, are read from the database.
 */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly accessTokensService: AccessTokensService,
    private readonly sessionsRepository: SessionsRepository,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride<boolean | undefined>(IS_PUBLIC_KEY, targets)) {
      return true;
    }

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const user = await this.authenticateUser(request.headers.authorization);
    const allowedRoles = this.reflector.getAllAndOverride<UserRole[] | undefined>(
      ROLES_KEY,
      targets,
    );
    if (allowedRoles && !allowedRoles.includes(user.role)) {
      throw new ApiError(
        ErrorCode.FORBIDDEN,
        `role (${user.role}) must be one of: ${allowedRoles.join(', ')}`,
      );
    }

    request.user = user;
    return true;
  }

  private async authenticateUser(authorization: string | undefined): Promise<AuthenticatedUser> {
    const accessToken = authorization?.match(BEARER_PATTERN)?.[1];
    if (!accessToken) {
      throw new ApiError(ErrorCode.UNAUTHENTICATED, 'The Authorization header has no bearer token');
    }

    const sessionId = this.accessTokensService.verifyAccessToken(accessToken);
    const user = await this.sessionsRepository.findSessionUser(sessionId);
    if (!user) {
      throw new ApiError(ErrorCode.UNAUTHENTICATED, 'The session of the access token was revoked');
    }
    return user;
  }
}
