import { timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { KeyedHasher } from './keyed-hasher';

/**
 * A refresh token is `<session id>.<secret>.<signature>`. The signature distinguishes a superseded
 * token, which revokes its session, from a forged one, which must have no effect.
 */
@Injectable()
export class RefreshTokensService {
  constructor(private readonly hasher: KeyedHasher) {}

  signRefreshToken(sessionId: string, secret: Buffer): string {
    const payload = `${sessionId}.${secret.toString('base64url')}`;
    const signature = this.hasher.computeHash('refreshTokenSignature', payload);
    return `${payload}.${signature.toString('base64url')}`;
  }

  /** Returns the session id if this server issued `refreshToken`, even if it is superseded. */
  verifyRefreshToken(refreshToken: string): string | undefined {
    const [sessionId, secret = ''] = refreshToken.split('.');
    const actual = Buffer.from(refreshToken);
    const expected = Buffer.from(
      this.signRefreshToken(sessionId, Buffer.from(secret, 'base64url')),
    );
    return actual.length === expected.length && timingSafeEqual(actual, expected)
      ? sessionId
      : undefined;
  }
}
