import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { UserRole } from '../../src/common/enums';
import { createUser } from '../factories/user';
import { createTestApp, type TestApp } from '../support/test-app';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Caller = UserRole | 'visitor';
type Outcome = 'allowed' | 'UNAUTHENTICATED' | 'FORBIDDEN';

interface Operation {
  'x-public'?: boolean;
  'x-roles'?: UserRole[];
}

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

const { paths } = JSON.parse(readFileSync(join(__dirname, '../../openapi.json'), 'utf8')) as {
  paths: Record<string, Record<Method, Operation>>;
};

const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    method: method as Method,
    path,
    operation,
    allowedCallers: ACCESS_RULES.find(([pattern]) => pattern.test(`${method} ${path}`))?.[1] ?? [],
  })),
);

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

describe.each(routes)('$method $path', ({ method, path, operation, allowedCallers }) => {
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
