import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createUser } from '../factories/user';
import {
  findBodySchema,
  getParameterSchema,
  OPERATIONS,
  type Schema,
} from '../support/openapi-operations';
import { createTestApp, type TestApp } from '../support/test-app';

interface Violation {
  limit: number;
  value: unknown;
}

function listViolations({ maxLength, maxItems, minimum, maximum }: Schema): Violation[] {
  if (maxItems !== undefined) {
    return [{ limit: maxItems, value: Array(maxItems + 1).fill('a') }];
  }
  if (maxLength !== undefined) {
    return [{ limit: maxLength, value: 'a'.repeat(maxLength + 1) }];
  }
  if (minimum !== undefined && maximum !== undefined) {
    return [
      { limit: minimum, value: minimum - 1 },
      { limit: maximum, value: maximum + 1 },
    ];
  }
  return [];
}

const cases = OPERATIONS.flatMap((operation) => {
  const schema = findBodySchema(operation) ?? getParameterSchema(operation, 'query');
  return Object.entries(schema.properties ?? {}).flatMap(([field, fieldSchema]) =>
    listViolations(fieldSchema).map((violation) => ({ ...operation, ...violation, field })),
  );
});

describe('a value past a limit in the OpenAPI file gets a 400 that names the field and limit', () => {
  let testApp: TestApp;

  beforeAll(async () => {
    testApp = await createTestApp();
  });
  afterAll(() => testApp.close());

  it.each(cases)(
    '$operationId: $field past $limit',
    async ({ field, limit, value, ...operation }) => {
      const { headers } = await createUser(testApp.app, { role: operation['x-roles']?.[0] });
      const path = operation.path.replace(/{\w+}/g, randomUUID());
      const request = testApp.api[operation.method](path).set(headers);

      const response = await (operation.requestBody
        ? request.send({ [field]: value })
        : request.query({ [field]: value }));

      expect(response.status).toBe(400);
      expect(response.body.fieldErrors).toContainEqual(expect.objectContaining({ field, limit }));
    },
  );
});
