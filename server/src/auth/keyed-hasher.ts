import { createHmac } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Environment } from '../config/environment';

type HashPurpose =
  | 'email'
  | 'clientAddress'
  | 'signInCode'
  | 'refreshToken'
  | 'refreshTokenSignature'
  | 'nextRefreshToken';

/** HMAC-SHA256 under JWT_SECRET, so a copy of the database is not enough to brute-force a value. */
@Injectable()
export class KeyedHasher {
  constructor(private readonly environment: Environment) {}

  computeHash(purpose: HashPurpose, ...values: string[]): Buffer {
    return createHmac('sha256', this.environment.JWT_SECRET)
      .update(JSON.stringify([purpose, ...values]))
      .digest();
  }
}
