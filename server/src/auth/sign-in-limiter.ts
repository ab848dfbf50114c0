import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { normalizeIp } from '@nestjs/throttler';
import { Clock } from '../common/clock';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import { LIMITS } from '../common/limits';
import { Environment } from '../config/environment';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import { KeyedHasher } from './keyed-hasher';
import { SignInLimitsRepository } from './sign-in-limits.repository';
import { getWaitSeconds, type SlidingWindow } from './sliding-window';

const HOUR_SECONDS = 3600;

const EMAIL_WINDOWS: SlidingWindow[] = [
  { maxHitCount: 1, durationSeconds: LIMITS.signInCodeIntervalSeconds },
  { maxHitCount: LIMITS.signInCodesPerHour, durationSeconds: HOUR_SECONDS },
];

/** Limits code requests per email and per client address. Replicas share its state in PostgreSQL. */
@Injectable()
export class SignInLimiter {
  constructor(
    private readonly database: Database,
    private readonly limitsRepository: SignInLimitsRepository,
    private readonly hasher: KeyedHasher,
    private readonly environment: Environment,
    private readonly clock: Clock,
  ) {}

  /** Counts the request against both limits, or throws 429 and counts it against neither. */
  async recordCodeRequest(email: string, clientAddress: string): Promise<void> {
    const addressWindow = {
      maxHitCount: this.environment.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR,
      durationSeconds: HOUR_SECONDS,
    };
    await this.database.transaction(async (transaction) => {
      await this.recordHit(transaction, this.hashEmail(email), EMAIL_WINDOWS);
      await this.recordHit(transaction, this.hashAddress(clientAddress), [addressWindow]);
    });
  }

  /** Uncounts the latest request of `email`. It still counts against the client address. */
  async revertCodeRequest(email: string): Promise<void> {
    await this.limitsRepository.deleteLatestHit(this.database, this.hashEmail(email));
  }

  async getResendWaitSeconds(queryable: Queryable, email: string): Promise<number> {
    const hitTimes = await this.limitsRepository.listHitTimes(queryable, this.hashEmail(email));
    return getWaitSeconds(hitTimes, EMAIL_WINDOWS, this.clock.getCurrentTime());
  }

  /** Resets the email's limit, and uncounts one request of the address, which many users can share. */
  async recordSignIn(transaction: Queryable, email: string, clientAddress: string): Promise<void> {
    await this.limitsRepository.deleteHits(transaction, this.hashEmail(email));
    await this.limitsRepository.deleteLatestHit(transaction, this.hashAddress(clientAddress));
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredHits(): Promise<void> {
    const windowStart = new Date(this.clock.getCurrentTime().getTime() - HOUR_SECONDS * 1000);
    await this.limitsRepository.deleteHitsBefore(this.database, windowStart);
  }

  private async recordHit(
    transaction: Queryable,
    keyHash: Buffer,
    windows: SlidingWindow[],
  ): Promise<void> {
    await this.limitsRepository.lockKey(transaction, keyHash);
    const hitTimes = await this.limitsRepository.listHitTimes(transaction, keyHash);
    const now = this.clock.getCurrentTime();
    const retryAfterSeconds = getWaitSeconds(hitTimes, windows, now);
    if (retryAfterSeconds > 0) {
      throw new ApiError(
        ErrorCode.TOO_MANY_REQUESTS,
        `The email or client address exceeded its code limit; retry in ${retryAfterSeconds} s`,
        { retryAfterSeconds },
      );
    }
    await this.limitsRepository.insertHit(transaction, keyHash, now);
  }

  private hashAddress(clientAddress: string): Buffer {
    // normalizeIp reduces an IPv6 address to its subnet, which one client controls entirely.
    return this.hasher.computeHash('clientAddress', normalizeIp(clientAddress));
  }

  private hashEmail(email: string): Buffer {
    return this.hasher.computeHash('email', email);
  }
}
