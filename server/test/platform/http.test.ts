import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { LIMITS } from '../../src/common/limits';
import type { Environment } from '../../src/config/environment';
import { createPublishedPlan } from '../factories/plan';
import { createUser } from '../factories/user';
import { createTestApp, type TestApp } from '../support/test-app';

let testApp: TestApp;

beforeAll(async () => {
  testApp = await createTestApp();
});
afterAll(() => testApp.close());

describe('GET /health', () => {
  it('reports a reachable database', async () => {
    const response = await testApp.api.get('/health');

    expect(response.status).toBe(200);
    expect(response.body).toMatchObject({ status: 'ok', info: { database: { status: 'up' } } });
  });
});

describe('response headers', () => {
  it('answer an unchanged public list with 304', async () => {
    const { headers } = await testApp.api.get('/plans');

    const response = await testApp.api.get('/plans').set('If-None-Match', headers.etag);

    expect(headers['cache-control']).toBe('no-cache');
    expect(response.status).toBe(304);
  });

  it('answer a changed public list with 200', async () => {
    const { headers } = await testApp.api.get('/plans');
    await createPublishedPlan(testApp.app);

    const response = await testApp.api.get('/plans').set('If-None-Match', headers.etag);

    expect(response.status).toBe(200);
  });

  it.each(['/me', '/plans?origin=39.474,-0.376', '/unknown'])('forbid storing %s', async (url) => {
    const user = await createUser(testApp.app);

    const response = await testApp.api.get(url).set(user.headers);

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('declare a large response as compressed', async () => {
    const response = await testApp.api.get('/areas').set('Accept-Encoding', 'gzip');

    expect(response.headers['content-encoding']).toBe('gzip');
  });

  it('let other origins embed images but not read responses', async () => {
    const { headers } = await testApp.api.get('/plans').set('Origin', 'https://example.org');

    expect(headers['cross-origin-resource-policy']).toBe('cross-origin');
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('errors', () => {
  it('returns NOT_FOUND for an unknown route', async () => {
    const response = await testApp.api.get('/unknown');

    expect(response.body).toEqual({
      statusCode: 404,
      code: 'NOT_FOUND',
      message: 'Cannot GET /unknown',
    });
  });

  it('returns 400 for a malformed percent-encoding', async () => {
    const response = await testApp.api.get('/plans/%E0%A4');

    expect(response.body).toMatchObject({ statusCode: 400, code: 'MALFORMED_REQUEST' });
  });

  it.each([
    ['truncated JSON', '{"email":'],
    ['an array', '[{"email":"marta@example.com"}]'],
    ['deep nesting', `{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
  ])('returns 400 for a body with %s', async (_description, body) => {
    const response = await testApp.api.post('/auth/code').type('json').send(body);

    expect(response.body).toMatchObject({ statusCode: 400, code: 'MALFORMED_REQUEST' });
  });

  it('returns 413 with the limit for an oversized body', async () => {
    const limit = LIMITS.jsonBodyBytes;

    const response = await testApp.api.post('/auth/code').send({ email: 'a'.repeat(limit) });

    expect(response.body).toMatchObject({ statusCode: 413, fieldErrors: [{ limit }] });
  });
});

describe('throttling', () => {
  async function createThrottledApp(settings: Partial<Environment> = {}): Promise<TestApp> {
    const app = await createTestApp({
      environment: { WRITES_PER_ADDRESS_PER_MINUTE: 1, ...settings },
    });
    onTestFinished(app.close);
    await app.api
      .post('/auth/sign-out')
      .set('X-Forwarded-For', '192.0.2.1')
      .send({ refreshToken: 'a' })
      .expect(204);
    return app;
  }

  it('returns 429 with the wait for a write past the limit', async () => {
    const { api } = await createThrottledApp();

    const { body, headers } = await api.post('/auth/sign-out').send({ refreshToken: 'a' });

    expect(body).toMatchObject({
      statusCode: 429,
      retryAfterSeconds: Number(headers['retry-after']),
    });
  });

  it('does not count reads', async () => {
    const { api } = await createThrottledApp();
    await api.get('/plans');

    expect((await api.get('/plans')).status).toBe(200);
  });

  it.each([
    { TRUST_PROXY: undefined, expectedStatus: 429 },
    { TRUST_PROXY: '1', expectedStatus: 204 },
    { TRUST_PROXY: '10.0.0.0/8, 127.0.0.1', expectedStatus: 204 },
  ])(
    'answers another forwarded address with $expectedStatus when TRUST_PROXY is $TRUST_PROXY',
    async ({ TRUST_PROXY, expectedStatus }) => {
      const { api } = await createThrottledApp({ TRUST_PROXY });

      const response = await api
        .post('/auth/sign-out')
        .set('X-Forwarded-For', '192.0.2.2')
        .send({ refreshToken: 'a' });

      expect(response.status).toBe(expectedStatus);
    },
  );
});
