import { randomUUID } from 'node:crypto';
import type { Test, Response } from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { SignInLimiter } from '../../src/auth/sign-in-limiter';
import { SignInService } from '../../src/auth/sign-in.service';
import { LIMITS } from '../../src/common/limits';
import { countByStatus, runInParallel } from '../support/parallel-requests';
import { createTestApp, type TestApp } from '../support/test-app';
import { EMAIL, getWrongCode, receiveCode, requestCode, signIn, verifyCode } from './auth-requests';

const CODES_PER_ADDRESS = 8;
const MINUTE_MS = 60_000;

let testApp: TestApp;

beforeAll(async () => {
  testApp = await createTestApp({
    environment: { SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: CODES_PER_ADDRESS, TRUST_PROXY: '1' },
  });
});
afterAll(() => testApp.close());
beforeEach(() => testApp.reset());

async function exhaustHourlyEmailLimit(): Promise<void> {
  for (let index = 0; index < LIMITS.signInCodesPerHour; index += 1) {
    await requestCode(testApp).expect(200);
    testApp.clock.advanceTime(MINUTE_MS);
  }
}

function requestCodeFromAddress(clientAddress: string): Test {
  return requestCode(testApp, `${randomUUID()}@example.com`).set('X-Forwarded-For', clientAddress);
}

function sendWrongGuesses(code: string, guessCount: number): Promise<Response[]> {
  return runInParallel(guessCount, () => verifyCode(testApp, getWrongCode(code)));
}

describe('code requests per email', () => {
  it('returns 429 with the remaining wait within 30 seconds', async () => {
    await requestCode(testApp);
    testApp.clock.advanceTime(12_000);

    const response = await requestCode(testApp).expect(429);

    expect(response.headers['retry-after']).toBe('18');
    expect(response.body.retryAfterSeconds).toBe(18);
  });

  it('shares one limit between spellings of an email', async () => {
    await requestCode(testApp, 'Marta@Example.com ');

    const response = await requestCode(testApp, 'marta@example.com');

    expect(response.status).toBe(429);
  });

  it('sends one mail for parallel requests', async () => {
    const responses = await runInParallel(20, () => requestCode(testApp));

    expect(countByStatus(responses)).toEqual({ 200: 1, 429: 19 });
    expect(testApp.mailer.sentMails).toHaveLength(1);
  });

  it('refuses a sixth code until the first is an hour old', async () => {
    await exhaustHourlyEmailLimit();

    const refusedResponse = await requestCode(testApp);
    testApp.clock.advanceTime(55 * MINUTE_MS);
    const laterResponse = await requestCode(testApp);

    expect(refusedResponse.body).toMatchObject({ statusCode: 429, retryAfterSeconds: 55 * 60 });
    expect(laterResponse.status).toBe(200);
  });

  it('resets after a successful sign-in', async () => {
    await exhaustHourlyEmailLimit();
    await verifyCode(testApp, testApp.mailer.getSignInCode(EMAIL)).expect(200);

    const response = await requestCode(testApp);

    expect(response.status).toBe(200);
  });

  it('survives the periodic clean-up', async () => {
    await exhaustHourlyEmailLimit();
    await testApp.app.get(SignInLimiter).deleteExpiredHits();

    const response = await requestCode(testApp);

    expect(response.status).toBe(429);
  });
});

describe('code requests per client address', () => {
  it('limits one address across emails', async () => {
    const responses = await runInParallel(20, () => requestCodeFromAddress('192.0.2.1'));

    expect(countByStatus(responses)).toEqual({ 200: CODES_PER_ADDRESS, 429: 12 });
  });

  it('counts an IPv6 subnet as one address', async () => {
    const responses = await runInParallel(10, (index) =>
      requestCodeFromAddress(`2001:db8::${index + 1}`),
    );

    expect(countByStatus(responses)).toEqual({ 200: CODES_PER_ADDRESS, 429: 2 });
  });

  it('does not count completed sign-ins, which many users can make from one address', async () => {
    await runInParallel(CODES_PER_ADDRESS, () => signIn(testApp, `${randomUUID()}@example.com`));

    const responses = await runInParallel(CODES_PER_ADDRESS + 1, () =>
      requestCode(testApp, `${randomUUID()}@example.com`),
    );

    expect(countByStatus(responses)).toEqual({ 200: CODES_PER_ADDRESS, 429: 1 });
  });

  it('leaves other addresses unaffected', async () => {
    await runInParallel(CODES_PER_ADDRESS, () => requestCodeFromAddress('192.0.2.1'));

    const response = await requestCodeFromAddress('192.0.2.2');

    expect(response.status).toBe(200);
  });
});

describe('guesses per code', () => {
  it('accepts the right code after four wrong guesses', async () => {
    const code = await receiveCode(testApp);
    await sendWrongGuesses(code, 4);

    const response = await verifyCode(testApp, code);

    expect(response.status).toBe(200);
  });

  it('refuses the right code after five wrong guesses, with the wait for a new one', async () => {
    const code = await receiveCode(testApp);
    await sendWrongGuesses(code, 5);
    testApp.clock.advanceTime(10_000);

    const response = await verifyCode(testApp, code).expect(429);

    expect(response.body).toMatchObject({
      code: 'TOO_MANY_SIGN_IN_ATTEMPTS',
      retryAfterSeconds: 20,
    });
  });

  it('checks only five of forty parallel guesses', async () => {
    const code = await receiveCode(testApp);

    const responses = await sendWrongGuesses(code, 40);

    expect(countByStatus(responses)).toEqual({ 401: 5, 429: 35 });
  });

  it('starts again with a new code', async () => {
    await sendWrongGuesses(await receiveCode(testApp), 5);
    testApp.clock.advanceTime(MINUTE_MS);

    const response = await verifyCode(testApp, await receiveCode(testApp));

    expect(response.status).toBe(200);
  });
});

describe('periodic clean-up', () => {
  it('leaves no row of an abandoned sign-in', async () => {
    await requestCode(testApp);
    testApp.clock.advanceTime(61 * MINUTE_MS);

    await testApp.app.get(SignInService).deleteExpiredCodes();
    await testApp.app.get(SignInLimiter).deleteExpiredHits();

    const { rowCount } = await testApp.database.query(
      'SELECT 1 FROM sign_in_codes UNION ALL SELECT 1 FROM sign_in_limit_hits',
    );
    expect(rowCount).toBe(0);
  });
});
