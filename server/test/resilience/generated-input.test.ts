import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits';
import { buildPlanContent } from '../factories/plan';
import { createUser } from '../factories/user';
import { OPERATIONS } from '../support/openapi-operations';
import { createTestApp, type TestApp } from '../support/test-app';
import { createOperationFixture } from './support/operation-fixture';
import { generateRequest, UNUSUAL_TEXTS } from './support/request-arbitrary';

const PROPERTY_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 46_001),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 60),
  // Requests change the database, so a shrunk request would not repeat the failure.
  endOnFailure: true,
  ignoreEqualValues: true,
};

// prettier-ignore
const MULTIPART_FRAGMENTS = [
  '--boundary\r\n', '\r\n--boundary--\r\n', '\r\n', '\0', 'data', 'Content-Type: image/png\r\n',
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\n',
  '--boundary\r\nContent-Disposition: form-data; name="a[9999999999]"\r\n\r\n',
  '--boundary\r\nContent-Disposition: form-data; name=""\r\n\r\n',
];

describe('generated input never gives a server error', () => {
  let testApp: TestApp;

  beforeAll(async () => {
    testApp = await createTestApp();
  });
  afterAll(() => testApp.close());

  it.each(OPERATIONS)('$method $path', async (operation) => {
    const { caller, knownValues } = await createOperationFixture(testApp, operation);

    const property = fc.asyncProperty(
      generateRequest(operation, knownValues),
      async ({ url, body }) => {
        const response = await testApp.api[operation.method](url)
          .set(caller.headers)
          .type('json')
          .send(body);
        expect(response.status).toBeLessThan(500);
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('a plan with unusual text, from draft to approval and search', async () => {
    const { app, api } = testApp;
    const creator = await createUser(app, { role: 'creator' });
    const reviewer = await createUser(app, { role: 'reviewer' });
    const openingHours = [{ weekday: 0, opens: '00:00', closes: '00:00' }];

    for (const text of UNUSUAL_TEXTS) {
      const title = ''.padEnd(LIMITS.titleLength, text);
      const content = buildPlanContent({
        title,
        body: ''.padEnd(LIMITS.bodyLength, text),
        openingHours,
      });

      const draft = await api.post('/me/plans').set(creator.headers).send(content);
      const submission = await api.post(`/me/plans/${draft.body.id}/submit`).set(creator.headers);
      const approval = await api
        .post(`/review-queue/revisions/${submission.body.revisionId}/approve`)
        .set(reviewer.headers);
      const search = await api.get('/plans').query({ searchQuery: title });

      const statuses = [draft, submission, approval, search].map(({ status }) => status);
      expect.soft(Math.max(...statuses), JSON.stringify(title)).toBeLessThan(500);
    }
  });

  it('post /media with a malformed multipart body', async () => {
    const { headers } = await createUser(testApp.app, { role: 'creator' });
    const contentTypes = fc.constantFrom(
      'multipart/form-data; boundary=boundary',
      'multipart/form-data',
      'multipart/mixed; boundary=boundary',
    );

    const property = fc.asyncProperty(
      contentTypes,
      fc.array(fc.constantFrom(...MULTIPART_FRAGMENTS)),
      async (contentType, fragments) => {
        const response = await testApp.api
          .post('/media')
          .set(headers)
          .type(contentType)
          .send(fragments.join(''));
        expect(response.status).toBeLessThan(500);
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
