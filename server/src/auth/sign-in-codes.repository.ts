import { Injectable } from '@nestjs/common';
import type { Language } from '../common/enums';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';

interface NewSignInCode {
  emailHash: Buffer;
  codeHash: Buffer;
  locale: Language;
  expiresAt: Date;
}

interface StoredSignInCode {
  codeHash: Buffer;
  locale: Language;
  failedAttemptCount: number;
}

@Injectable()
export class SignInCodesRepository {
  constructor(private readonly database: Database) {}

  async replaceCode({ emailHash, codeHash, locale, expiresAt }: NewSignInCode): Promise<void> {
    await this.database.query(
      `INSERT INTO sign_in_codes (email_hash, code_hash, locale, expires_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (email_hash) DO UPDATE
       SET code_hash = $2, locale = $3, expires_at = $4, failed_attempt_count = 0`,
      [emailHash, codeHash, locale, expiresAt],
    );
  }

  /** The row lock serializes parallel guesses, so each one sees the previous failures. */
  async lockUnexpiredCode(
    transaction: Queryable,
    emailHash: Buffer,
    now: Date,
  ): Promise<StoredSignInCode | undefined> {
    const { rows } = await transaction.query<StoredSignInCode>(
      `SELECT code_hash AS "codeHash", locale, failed_attempt_count AS "failedAttemptCount"
       FROM sign_in_codes WHERE email_hash = $1 AND expires_at > $2 FOR UPDATE`,
      [emailHash, now],
    );
    return rows[0];
  }

  async recordFailedAttempt(transaction: Queryable, emailHash: Buffer): Promise<void> {
    await transaction.query(
      `UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1
       WHERE email_hash = $1`,
      [emailHash],
    );
  }

  async deleteCode(transaction: Queryable, emailHash: Buffer): Promise<void> {
    await transaction.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [emailHash]);
  }

  async deleteExpiredCodes(now: Date): Promise<void> {
    await this.database.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
  }
}
