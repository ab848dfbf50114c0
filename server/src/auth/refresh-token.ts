import { isUUID } from 'class-validator';

/** A refresh token is `<session id>.<secret in base64url>`. */
export function formatRefreshToken(sessionId: string, secret: Buffer): string {
  return `${sessionId}.${secret.toString('base64url')}`;
}

export function parseSessionId(refreshToken: string): string | undefined {
  const [sessionId] = refreshToken.split('.');
  return isUUID(sessionId) ? sessionId : undefined;
}
