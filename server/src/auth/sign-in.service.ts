import { randomInt, timingSafeEqual } from 'node:crypto';
import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { Clock } from '../common/clock';
import { Language } from '../common/enums';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import { LIMITS } from '../common/limits';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import { Mailer } from '../mail/mailer';
import { UsersRepository } from '../users/users.repository';
import type {
  RequestSignInCodeDto,
  SignInCodeSentDto,
  SignInResultDto,
  VerifySignInCodeDto,
} from './dto/sign-in.dto';
import { KeyedHasher } from './keyed-hasher';
import { SessionsService } from './sessions.service';
import { SignInCodesRepository } from './sign-in-codes.repository';
import { SignInLimiter } from './sign-in-limiter';
import { createSignInMail } from './sign-in-mail';

function generateCode(): string {
  return String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0');
}

@Injectable()
export class SignInService {
  private readonly logger = new Logger(SignInService.name);

  constructor(
    private readonly database: Database,
    private readonly codesRepository: SignInCodesRepository,
    private readonly usersRepository: UsersRepository,
    private readonly sessionsService: SessionsService,
    private readonly limiter: SignInLimiter,
    private readonly hasher: KeyedHasher,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
  ) {}

  async requestCode(
    request: RequestSignInCodeDto,
    clientAddress: string,
  ): Promise<SignInCodeSentDto> {
    const { email } = request;
    await this.limiter.recordCodeRequest(email, clientAddress);

    const user = await this.usersRepository.findUserByEmail(email);
    const locale = request.locale ?? user?.locale ?? Language.Spanish;
    const code = generateCode();
    // The code is stored after it is sent, so a mail failure leaves the previous code valid.
    await this.sendCode(email, code, locale);
    await this.storeCode(email, code, locale);

    return { resendAfterSeconds: await this.limiter.getResendWaitSeconds(this.database, email) };
  }

  /** Makes `code` the only valid code of `email`. */
  async storeCode(email: string, code: string, locale: Language): Promise<void> {
    const lifetimeMs = LIMITS.signInCodeLifetimeSeconds * 1000;
    await this.codesRepository.replaceCode({
      emailHash: this.hasher.computeHash('email', email),
      codeHash: this.hasher.computeHash('signInCode', email, code),
      locale,
      expiresAt: new Date(this.clock.getCurrentTime().getTime() + lifetimeMs),
    });
  }

  async verifyCode(
    { email, code }: VerifySignInCodeDto,
    clientAddress: string,
  ): Promise<SignInResultDto> {
    const result = await this.database.transaction(async (transaction) => {
      const locale = await this.consumeCode(transaction, email, code);
      if (!locale) {
        return undefined;
      }
      await this.limiter.recordSignIn(transaction, email, clientAddress);
      const createdAt = this.clock.getCurrentTime();
      const user = await this.usersRepository.findOrCreateUser(transaction, {
        email,
        locale,
        createdAt,
      });
      return { ...(await this.sessionsService.createSession(transaction, user.id)), user };
    });

    // Thrown after the commit, because a rollback would discard the failed attempt.
    if (!result) {
      throw new ApiError(ErrorCode.INVALID_SIGN_IN_CODE, 'code is wrong, expired or already used');
    }
    return result;
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredCodes(): Promise<void> {
    await this.codesRepository.deleteExpiredCodes(this.clock.getCurrentTime());
  }

  private async sendCode(email: string, code: string, locale: Language): Promise<void> {
    try {
      await this.mailer.sendMail(createSignInMail(email, code, locale));
    } catch (error) {
      // An SMTP error message can quote the recipient, so only the error code is logged.
      const errorCode = error instanceof Error && 'code' in error ? error.code : undefined;
      this.logger.error({ errorCode }, 'Sending a sign-in mail failed');
      await this.limiter.revertCodeRequest(email);
      throw new ApiError(ErrorCode.MAIL_UNAVAILABLE, 'The sign-in mail could not be sent');
    }
  }

  /** Deletes a matching code and returns its locale, or records the failed attempt. */
  private async consumeCode(
    transaction: Queryable,
    email: string,
    code: string,
  ): Promise<Language | undefined> {
    const emailHash = this.hasher.computeHash('email', email);
    const now = this.clock.getCurrentTime();
    const storedCode = await this.codesRepository.lockUnexpiredCode(transaction, emailHash, now);
    if (!storedCode) {
      return undefined;
    }

    if (storedCode.failedAttemptCount >= LIMITS.signInAttemptsPerCode) {
      const resendWaitSeconds = await this.limiter.getResendWaitSeconds(transaction, email);
      throw new ApiError(
        ErrorCode.TOO_MANY_SIGN_IN_ATTEMPTS,
        `code had ${LIMITS.signInAttemptsPerCode} failed attempts; request a new code`,
        { retryAfterSeconds: Math.max(1, resendWaitSeconds) },
      );
    }

    if (!timingSafeEqual(storedCode.codeHash, this.hasher.computeHash('signInCode', email, code))) {
      await this.codesRepository.recordFailedAttempt(transaction, emailHash);
      return undefined;
    }

    await this.codesRepository.deleteCode(transaction, emailHash);
    return storedCode.locale;
  }
}
