import { JwtService } from '@nestjs/jwt';
import type { Test } from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { ACCESS_TOKEN_LIFETIME_SECONDS } from '../../src/auth/access-tokens.service';
import { SESSION_IDLE_TIMEOUT_DAYS, SessionsService } from '../../src/auth/sessions.service';
import { setUserRole } from '../../src/users/set-user-role';
import { createUser, type TestUser } from '../factories/user';
import { findTablesContaining } from '../support/database-search';
import { countByStatus, runInParallel } from '../support/parallel-requests';
import { createTestApp, type TestApp } from '../support/test-app';
import { EMAIL, getMe, refreshTokens, signIn } from './auth-requests';

const SESSION_IDLE_TIMEOUT_MS = SESSION_IDLE_TIMEOUT_DAYS * 24 * 60 * 60 * 1000;

let testApp: TestApp;
let user: TestUser;

beforeAll(async () => {
  testApp = await createTestApp();
});
afterAll(() => testApp.close());
beforeEach(async () => {
  await testApp.reset();
  user = await createUser(testApp.app, { email: EMAIL });
});

async function rotateToken(refreshToken: string): Promise<string> {
  const response = await refreshTokens(testApp, refreshToken).expect(200);
  return response.body.refreshToken as string;
}

function signOut(refreshToken: string): Test {
  return testApp.api.post('/auth/sign-out').send({ refreshToken });
}

describe('access tokens', () => {
  it('expire after 15 minutes', async () => {
    const { accessToken } = user;
    testApp.clock.advanceTime(ACCESS_TOKEN_LIFETIME_SECONDS * 1000);

    const response = await getMe(testApp, accessToken);

    expect(response.body).toMatchObject({ statusCode: 401, code: 'UNAUTHENTICATED' });
  });

  it('are rejected when signed with another secret', async () => {
    const otherJwtService = new JwtService({ secret: 'another-secret' });
    const claims = otherJwtService.decode<object>(user.accessToken);

    const response = await getMe(testApp, otherJwtService.sign(claims));

    expect(response.status).toBe(401);
  });

  it('cannot be replaced by a refresh token', async () => {
    const response = await getMe(testApp, user.refreshToken);

    expect(response.status).toBe(401);
  });

  it('lose a role as soon as the database does', async () => {
    const { accessToken, email } = await createUser(testApp.app, { role: 'creator' });
    await setUserRole(testApp.database, email, 'member');

    const response = await testApp.api.get('/me/stats').auth(accessToken, { type: 'bearer' });

    expect(response.status).toBe(403);
  });
});

describe('POST /auth/refresh', () => {
  it('returns a working access token after the old one expired', async () => {
    testApp.clock.advanceTime(ACCESS_TOKEN_LIFETIME_SECONDS * 1000);

    const refreshResponse = await refreshTokens(testApp, user.refreshToken);

    const response = await getMe(testApp, refreshResponse.body.accessToken);
    expect(response.body.id).toBe(user.id);
  });

  it('rotates the refresh token', async () => {
    expect(await rotateToken(user.refreshToken)).not.toBe(user.refreshToken);
  });

  it('stores no refresh secret in clear text', async () => {
    const [, secret] = (await rotateToken(user.refreshToken)).split('.');

    expect(await findTablesContaining(testApp.database, secret)).toEqual([]);
  });

  it('returns the same token to a phone that lost the response and retries days later', async () => {
    const lostToken = await rotateToken(user.refreshToken);
    testApp.clock.advanceTime(SESSION_IDLE_TIMEOUT_MS / 2);

    expect(await rotateToken(user.refreshToken)).toBe(lostToken);
  });

  it('returns one usable token to parallel requests', async () => {
    const tokens = await runInParallel(10, () => rotateToken(user.refreshToken));

    expect(new Set(tokens).size).toBe(1);
    await refreshTokens(testApp, tokens[0]).expect(200);
  });

  it('rejects a token once its successor has been used', async () => {
    await rotateToken(await rotateToken(user.refreshToken));

    const response = await refreshTokens(testApp, user.refreshToken);

    expect(response.body).toMatchObject({ statusCode: 401, code: 'INVALID_REFRESH_TOKEN' });
  });

  it('revokes the session when a superseded token is reused', async () => {
    const latestToken = await rotateToken(await rotateToken(user.refreshToken));
    await refreshTokens(testApp, user.refreshToken);

    const response = await refreshTokens(testApp, latestToken);

    expect(response.status).toBe(401);
  });

  it('rejects a token after the idle timeout', async () => {
    testApp.clock.advanceTime(SESSION_IDLE_TIMEOUT_MS);

    const response = await refreshTokens(testApp, user.refreshToken);

    expect(response.status).toBe(401);
  });

  it('restarts the idle timeout on every refresh', async () => {
    testApp.clock.advanceTime(SESSION_IDLE_TIMEOUT_MS - 1);
    const nextToken = await rotateToken(user.refreshToken);
    testApp.clock.advanceTime(SESSION_IDLE_TIMEOUT_MS - 1);
    await testApp.app.get(SessionsService).deleteExpiredSessions();

    const response = await refreshTokens(testApp, nextToken);

    expect(response.status).toBe(200);
  });

  it.each(['not-a-token', '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b.secret'])(
    'returns 401 for the unknown token %s',
    async (refreshToken) => {
      const response = await refreshTokens(testApp, refreshToken);

      expect(response.status).toBe(401);
    },
  );
});

describe("a refresh token with the session's id and a wrong secret", () => {
  it.each(['/auth/refresh', '/auth/sign-out'])(
    'does not revoke the session at %s',
    async (path) => {
      const [sessionId] = user.refreshToken.split('.');
      await testApp.api.post(path).send({ refreshToken: `${sessionId}.wrong-secret` });

      const response = await refreshTokens(testApp, user.refreshToken);

      expect(response.status).toBe(200);
    },
  );
});

describe('POST /auth/sign-out', () => {
  it('revokes the access token and the refresh token', async () => {
    await signOut(user.refreshToken).expect(204);

    const responses = [
      await getMe(testApp, user.accessToken),
      await refreshTokens(testApp, user.refreshToken),
    ];

    expect(countByStatus(responses)).toEqual({ 401: 2 });
  });

  it("leaves the user's other phone signed in", async () => {
    const otherSession = await signIn(testApp);
    await signOut(user.refreshToken);

    const response = await getMe(testApp, otherSession.accessToken);

    expect(response.body.id).toBe(user.id);
  });

  it('is idempotent', async () => {
    await signOut(user.refreshToken);

    const response = await signOut(user.refreshToken);

    expect(response.status).toBe(204);
  });
});
