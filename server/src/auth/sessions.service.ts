import { randomBytes, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import moment from 'moment-timezone';
import { Clock } from '../common/clock';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import type { Queryable } from '../database/queryable';
import { AccessTokensService } from './access-tokens.service';
import type { TokensDto } from './dto/tokens.dto';
import { KeyedHasher } from './keyed-hasher';
import { RefreshTokensService } from './refresh-tokens.service';
import { SessionsRepository } from './sessions.repository';

export const SESSION_IDLE_TIMEOUT_DAYS = 180;
const REFRESH_SECRET_BYTES = 32;

@Injectable()
export class SessionsService {
  constructor(
    private readonly sessionsRepository: SessionsRepository,
    private readonly accessTokensService: AccessTokensService,
    private readonly refreshTokensService: RefreshTokensService,
    private readonly hasher: KeyedHasher,
    private readonly clock: Clock,
  ) {}

  async createSession(transaction: Queryable, userId: string): Promise<TokensDto> {
    const sessionId = randomUUID();
    const refreshToken = this.refreshTokensService.signRefreshToken(
      sessionId,
      randomBytes(REFRESH_SECRET_BYTES),
    );
    await this.sessionsRepository.insertSession(transaction, {
      sessionId,
      userId,
      tokenHash: this.hasher.computeHash('refreshToken', refreshToken),
      expiresAt: this.getSessionExpiry(),
    });
    return {
      accessToken: this.accessTokensService.signAccessToken(userId, sessionId),
      refreshToken,
    };
  }

  /**
   * The next token is derived from `refreshToken`, so a retry after a lost response, or a parallel
   * request, receives the same one. Any older token indicates a stolen copy and revokes the session.
   */
  async refreshTokens(refreshToken: string): Promise<TokensDto> {
    const sessionId = this.refreshTokensService.verifyRefreshToken(refreshToken);
    if (!sessionId) {
      throw new ApiError(ErrorCode.INVALID_REFRESH_TOKEN, 'refreshToken has an invalid signature');
    }

    const nextSecret = this.hasher.computeHash('nextRefreshToken', refreshToken);
    const nextRefreshToken = this.refreshTokensService.signRefreshToken(sessionId, nextSecret);
    const userId = await this.sessionsRepository.rotateRefreshToken({
      sessionId,
      presentedTokenHash: this.hasher.computeHash('refreshToken', refreshToken),
      nextTokenHash: this.hasher.computeHash('refreshToken', nextRefreshToken),
      now: this.clock.getCurrentTime(),
      expiresAt: this.getSessionExpiry(),
    });
    if (!userId) {
      await this.sessionsRepository.deleteSession(sessionId);
      throw new ApiError(ErrorCode.INVALID_REFRESH_TOKEN, 'refreshToken is expired or revoked');
    }

    return {
      accessToken: this.accessTokensService.signAccessToken(userId, sessionId),
      refreshToken: nextRefreshToken,
    };
  }

  /** Also revokes the session's access tokens and deletes its device token. */
  async revokeSession(refreshToken: string): Promise<void> {
    const sessionId = this.refreshTokensService.verifyRefreshToken(refreshToken);
    if (sessionId) {
      await this.sessionsRepository.deleteSession(sessionId);
    }
  }

  @Cron(CronExpression.EVERY_DAY_AT_3AM)
  async deleteExpiredSessions(): Promise<void> {
    await this.sessionsRepository.deleteExpiredSessions(this.clock.getCurrentTime());
  }

  private getSessionExpiry(): Date {
    return moment.utc(this.clock.getCurrentTime()).add(SESSION_IDLE_TIMEOUT_DAYS, 'days').toDate();
  }
}
