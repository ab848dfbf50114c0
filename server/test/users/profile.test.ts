import type { Test } from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { setUserRole } from '../../src/users/set-user-role';
import { EMAIL, getMe } from '../auth/auth-requests';
import { createUser, type TestUser } from '../factories/user';
import { createTestApp, type TestApp } from '../support/test-app';

let testApp: TestApp;
let user: TestUser;

beforeAll(async () => {
  testApp = await createTestApp();
});
afterAll(() => testApp.close());
beforeEach(async () => {
  await testApp.reset();
  user = await createUser(testApp.app, { email: EMAIL, displayName: 'Marta Gil', locale: 'en' });
});

function updateMe(changes: object): Test {
  return testApp.api.patch('/me').set(user.headers).send(changes);
}

async function registerDeviceToken(owner: TestUser, token: string): Promise<void> {
  await testApp.api
    .put(`/me/device-tokens/${token}`)
    .set(owner.headers)
    .send({ platform: 'ios' })
    .expect(204);
}

async function listDeviceTokens(): Promise<object[]> {
  const { rows } = await testApp.database.query(
    'SELECT token, user_id AS "userId", platform FROM device_tokens',
  );
  return rows;
}

describe('PATCH /me', () => {
  it.each([{ displayName: 'Lucía M.' }, { locale: 'ca' }, { remindersOn: false }])(
    'stores %j and keeps the other fields',
    async (changes) => {
      const before = await getMe(testApp, user.accessToken);

      await updateMe(changes).expect(200);

      const after = await getMe(testApp, user.accessToken);
      expect(after.body).toEqual({ ...before.body, ...changes });
    },
  );

  it('ignores role and email', async () => {
    const response = await updateMe({ role: 'reviewer', email: 'pau@example.com' });

    expect(response.body).toMatchObject({ role: 'member', email: EMAIL });
  });

  it.each([
    [{ displayName: '   ' }, { field: 'displayName', code: 'REQUIRED' }],
    [{ displayName: null }, { field: 'displayName', code: 'REQUIRED' }],
    [{ displayName: 'x'.repeat(51) }, { field: 'displayName', code: 'TOO_LONG', limit: 50 }],
    [{ locale: 'fr' }, { field: 'locale', code: 'INVALID' }],
  ])('rejects %j', async (changes, expectedError) => {
    const response = await updateMe(changes).expect(400);

    expect(response.body.fieldErrors).toMatchObject([expectedError]);
  });
});

describe('device tokens', () => {
  beforeEach(() => registerDeviceToken(user, 'installation-1'));

  it('stores a repeated token once', async () => {
    await registerDeviceToken(user, 'installation-1');

    expect(await listDeviceTokens()).toEqual([
      { token: 'installation-1', userId: user.id, platform: 'ios' },
    ]);
  });

  it("replaces the session's previous token", async () => {
    await registerDeviceToken(user, 'installation-2');

    expect(await listDeviceTokens()).toMatchObject([{ token: 'installation-2' }]);
  });

  it('moves a token to the next user of the phone', async () => {
    const nextUser = await createUser(testApp.app);

    await registerDeviceToken(nextUser, 'installation-1');

    expect(await listDeviceTokens()).toMatchObject([{ userId: nextUser.id }]);
  });

  it('deletes a token on request', async () => {
    await testApp.api.delete('/me/device-tokens/installation-1').set(user.headers).expect(204);

    expect(await listDeviceTokens()).toEqual([]);
  });

  it("does not delete another user's token", async () => {
    const otherUser = await createUser(testApp.app);

    await testApp.api.delete('/me/device-tokens/installation-1').set(otherUser.headers);

    expect(await listDeviceTokens()).toHaveLength(1);
  });

  it('deletes the token at sign-out', async () => {
    await testApp.api.post('/auth/sign-out').send({ refreshToken: user.refreshToken });

    expect(await listDeviceTokens()).toEqual([]);
  });
});

describe('setUserRole', () => {
  it('makes an account a reviewer, however its email is capitalized', async () => {
    await setUserRole(testApp.database, ' Marta@Example.com', 'reviewer');

    const response = await getMe(testApp, user.accessToken);
    expect(response.body.role).toBe('reviewer');
  });

  it('gives a new creator a page', async () => {
    await setUserRole(testApp.database, EMAIL, 'creator');

    const response = await testApp.api.get(`/creators/${user.id}`);
    expect(response.body.displayName).toBe('Marta Gil');
  });

  it('refuses a creator without a display name', async () => {
    const { email } = await createUser(testApp.app, { displayName: null });

    await expect(setUserRole(testApp.database, email, 'creator')).rejects.toThrow('display name');
  });

  it('names an email that has no account', async () => {
    await expect(setUserRole(testApp.database, 'pau@example.com', 'reviewer')).rejects.toThrow(
      'No account has the email pau@example.com',
    );
  });
});
