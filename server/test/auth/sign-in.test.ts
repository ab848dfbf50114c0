import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { SignInService } from '../../src/auth/sign-in.service';
import { LIMITS } from '../../src/common/limits';
import { createUser } from '../factories/user';
import { findTablesContaining } from '../support/database-search';
import { countByStatus, runInParallel } from '../support/parallel-requests';
import { createTestApp, type TestApp } from '../support/test-app';
import {
  EMAIL,
  getMe,
  getWrongCode,
  receiveCode,
  requestCode,
  signIn,
  verifyCode,
} from './auth-requests';

const CODE_LIFETIME_MS = LIMITS.signInCodeLifetimeSeconds * 1000;

let testApp: TestApp;

beforeAll(async () => {
  testApp = await createTestApp();
});
afterAll(() => testApp.close());
beforeEach(() => testApp.reset());

describe('POST /auth/code', () => {
  it('mails a six-digit code', async () => {
    await requestCode(testApp).expect(200);

    expect(testApp.mailer.sentMails).toEqual([
      expect.objectContaining({ to: EMAIL, text: expect.stringMatching(/^\d{6}$/m) }),
    ]);
  });

  it('answers the same for a known and an unknown email', async () => {
    await createUser(testApp.app, { email: 'known@example.com' });

    const knownResponse = await requestCode(testApp, 'known@example.com').expect(200);
    const unknownResponse = await requestCode(testApp, 'unknown@example.com').expect(200);

    expect(knownResponse.body).toEqual({ resendAfterSeconds: 30 });
    expect(unknownResponse.body).toEqual(knownResponse.body);
  });

  it("writes in the account's language when the request names none", async () => {
    await createUser(testApp.app, { email: EMAIL, locale: 'ca' });

    await requestCode(testApp);

    expect(testApp.mailer.sentMails[0].subject).toContain('el teu codi');
  });

  it('stores neither the email nor the code in clear text', async () => {
    const code = await receiveCode(testApp);

    expect(await findTablesContaining(testApp.database, EMAIL)).toEqual([]);
    expect(await findTablesContaining(testApp.database, code)).toEqual([]);
  });

  it.each([
    'marta',
    'marta@example',
    'marta@example.com, pau@example.com',
    'Marta <marta@example.com>',
    '"marta\r\nBcc: pau"@example.com',
    'marta\ud800@example.com',
    `${'m'.repeat(250)}@example.com`,
  ])('rejects the email %j', async (email) => {
    const response = await requestCode(testApp, email).expect(400);

    expect(response.body.fieldErrors).toMatchObject([{ field: 'email', code: 'INVALID_EMAIL' }]);
  });
});

describe('POST /auth/verify', () => {
  it('creates a member with the requested locale and no display name', async () => {
    const { accessToken } = await signIn(testApp, EMAIL, 'ca');

    const response = await getMe(testApp, accessToken).expect(200);

    expect(response.body).toMatchObject({
      email: EMAIL,
      displayName: null,
      role: 'member',
      locale: 'ca',
      remindersOn: true,
    });
  });

  it('signs in to an existing account without changing it', async () => {
    const { id } = await createUser(testApp.app, { email: EMAIL, role: 'creator', locale: 'es' });

    const { user } = await signIn(testApp, EMAIL, 'en');

    expect(user).toMatchObject({ id, role: 'creator', locale: 'es' });
  });

  it('treats emails that differ in case and spaces as one account', async () => {
    const { user } = await signIn(testApp, 'marta@example.com');
    await requestCode(testApp, 'Marta@Example.com ');

    const response = await verifyCode(
      testApp,
      testApp.mailer.getSignInCode(EMAIL),
      ' MARTA@example.com',
    );

    expect(response.body.user.id).toBe(user.id);
  });

  it.each(['004217', '004 217', '004-217', ' 004\u00a0217\n'])(
    'accepts the code 004217 pasted as %j',
    async (pastedCode) => {
      await testApp.app.get(SignInService).storeCode(EMAIL, '004217', 'en');

      const response = await verifyCode(testApp, pastedCode);

      expect(response.status).toBe(200);
    },
  );

  it('returns 401 for a wrong code', async () => {
    const code = await receiveCode(testApp);

    const response = await verifyCode(testApp, getWrongCode(code));

    expect(response.body).toMatchObject({ statusCode: 401, code: 'INVALID_SIGN_IN_CODE' });
  });

  it("returns 401 for another email's code", async () => {
    const code = await receiveCode(testApp, 'pau@example.com');

    const response = await verifyCode(testApp, code, EMAIL);

    expect(response.status).toBe(401);
  });

  it.each([
    { elapsedMs: CODE_LIFETIME_MS - 1, expectedStatus: 200 },
    { elapsedMs: CODE_LIFETIME_MS, expectedStatus: 401 },
  ])('returns $expectedStatus after $elapsedMs ms', async ({ elapsedMs, expectedStatus }) => {
    const code = await receiveCode(testApp);
    testApp.clock.advanceTime(elapsedMs);

    const response = await verifyCode(testApp, code);

    expect(response.status).toBe(expectedStatus);
  });

  it('voids the first code when a second is requested', async () => {
    const firstCode = await receiveCode(testApp);
    testApp.clock.advanceTime(30_000);
    const secondCode = await receiveCode(testApp);

    const firstResponse = await verifyCode(testApp, firstCode);
    const secondResponse = await verifyCode(testApp, secondCode);

    expect([firstResponse.status, secondResponse.status]).toEqual([401, 200]);
  });

  it('accepts a code once, also in parallel', async () => {
    const code = await receiveCode(testApp);

    const responses = await runInParallel(10, () => verifyCode(testApp, code));

    expect(countByStatus(responses)).toEqual({ 200: 1, 401: 9 });
  });
});
