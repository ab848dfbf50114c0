import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { UserRole } from '../../src/common/enums';
import { createUser } from '../factories/user';
import { type Method, OPERATIONS } from '../support/openapi-operations';
import { createTestApp, type TestApp } from '../support/test-app';

type Caller = UserRole | 'visitor';
type Outcome = 'allowed' | 'UNAUTHENTICATED' | 'FORBIDDEN';

const ALL_ROLES = Object.values(UserRole);
const ALL_CALLERS: Caller[] = ['visitor', ...ALL_ROLES];

// The intended policy, written independently of the controllers. The first match applies, and a
// route that matches nothing is allowed to nobody, so a new route fails until it is listed.
const ACCESS_RULES: [routePattern: RegExp, allowedCallers: Caller[]][] = [
  [/^get \/(health|areas|creators\/{id}|media\/.+)$/, ALL_CALLERS],
  [/^get \/plans(\/(count|pins|calendar|{id}|{id}\/reviews))?$/, ALL_CALLERS],
  [/^post \/(auth\/(code|verify|refresh|sign-out)|plans\/{id}\/stats)$/, ALL_CALLERS],
  [/ \/(review-queue.*|plans\/{id}\/archive)$/, ['reviewer']],
  [/ \/(me\/plans.*|me\/creator|me\/stats|media|geocode)$/, ['creator']],
  [/^post \/applications$/, ['member']],
  [/ \/me(\/(device-tokens|saved-plans|follows|blocks|reviews|application)(\/.+)?)?$/, ALL_ROLES],
  [/ \/(collections.*|creators\/{id}\/follow)$/, ALL_ROLES],
  [/ \/(plans\/{id}\/reviews\/me|reviews\/{id}\/reports)$/, ALL_ROLES],
];

let testApp: TestApp;

beforeAll(async () => {
  testApp = await createTestApp();
});
afterAll(() => testApp.close());

function getExpectedOutcome(caller: Caller, allowedCallers: Caller[]): Outcome {
  if (allowedCallers.includes(caller)) {
    return 'allowed';
  }
  return caller === 'visitor' ? 'UNAUTHENTICATED' : 'FORBIDDEN';
}

/** The request has unknown ids and no body, so 400 and 404 also mean that the guard allowed it. */
async function callRoute(caller: Caller, method: Method, path: string): Promise<string> {
  const headers =
    caller === 'visitor' ? {} : (await createUser(testApp.app, { role: caller })).headers;
  const response = await testApp.api[method](path.replace(/{\w+}/g, randomUUID())).set(headers);
  const isAllowed = response.ok || response.badRequest || response.notFound;
  return isAllowed ? 'allowed' : (response.body.code as string);
}

describe.each(OPERATIONS)('$method $path', (operation) => {
  const { method, path } = operation;
  const allowedCallers =
    ACCESS_RULES.find(([pattern]) => pattern.test(`${method} ${path}`))?.[1] ?? [];

  it('admits exactly the intended callers', async () => {
    const outcomes = await Promise.all(
      ALL_CALLERS.map(async (caller) => [caller, await callRoute(caller, method, path)]),
    );

    expect(outcomes).toEqual(
      ALL_CALLERS.map((caller) => [caller, getExpectedOutcome(caller, allowedCallers)]),
    );
  });

  it('documents them in the OpenAPI file', () => {
    const documentedCallers = operation['x-public']
      ? ALL_CALLERS
      : (operation['x-roles'] ?? ALL_ROLES);

    expect(documentedCallers).toEqual(allowedCallers);
  });
});
