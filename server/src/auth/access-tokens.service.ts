import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { Clock } from '../common/clock';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

interface AccessTokenClaims {
  /** The user id. */
  sub: string;
  /** The session id. */
  sid: string;
  iat: number;
}

@Injectable()
export class AccessTokensService {
  constructor(
    private readonly jwtService: JwtService,
    private readonly clock: Clock,
  ) {}

  signAccessToken(userId: string, sessionId: string): string {
    const claims: AccessTokenClaims = { sub: userId, sid: sessionId, iat: this.getEpochSeconds() };
    return this.jwtService.sign(claims, { expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS });
  }

  /** Returns the session id of a valid, unexpired `accessToken`. */
  verifyAccessToken(accessToken: string): string {
    try {
      return this.jwtService.verify<AccessTokenClaims>(accessToken, {
        algorithms: ['HS256'],
        clockTimestamp: this.getEpochSeconds(),
      }).sid;
    } catch {
      throw new ApiError(ErrorCode.UNAUTHENTICATED, 'The access token is invalid or expired');
    }
  }

  private getEpochSeconds(): number {
    return Math.floor(this.clock.getCurrentTime().getTime() / 1000);
  }
}
