import { request } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import type {
  CollectionDto,
  PlanDetailDto,
  PlanSummaryDto,
  SignInResultDto,
  UserRole,
} from '@/store/api/api.generated';

export interface SessionOptions {
  email?: string;
  role?: UserRole;
  displayName?: string | null;
}

interface RequestOptions {
  body?: unknown;
  session?: SignInResultDto;
}

/** Arranges and inspects the test server's state, outside the app under test. */
export class TestApi {
  constructor(public url: string) {}

  async sendRequest<Body = unknown>(
    method: string,
    path: string,
    { body, session }: RequestOptions = {},
  ): Promise<Body> {
    const { status, text } = await exchangeMessages(
      `${this.url}${path}`,
      method,
      body,
      session?.accessToken,
    );
    if (status >= 400) throw new Error(`${method} ${path} returned ${status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  /** Signs in as the user with `email`, or as a new user. */
  createSession(options: SessionOptions = {}): Promise<SignInResultDto> {
    return this.sendRequest('POST', '/test-control/sessions', { body: options });
  }

  /** `content` overrides the defaults of the server's `createPublishedPlan` factory. */
  createPublishedPlan(content: Record<string, unknown> = {}): Promise<PlanDetailDto> {
    return this.sendRequest('POST', '/test-control/plans', { body: content });
  }

  /** Creates a collection that holds each plan's `occurrence`. */
  async createCollection(
    session: SignInResultDto,
    name: string,
    plans: Pick<PlanSummaryDto, 'id' | 'occurrence'>[] = [],
  ): Promise<CollectionDto> {
    const collection = await this.sendRequest<CollectionDto>('POST', '/collections', {
      session,
      body: { name },
    });
    for (const { id, occurrence } of plans) {
      const body = { occurrenceId: occurrence?.id };
      await this.sendRequest('PUT', `/collections/${collection.id}/plans/${id}`, { session, body });
    }
    return collection;
  }

  async getSignInCode(email: string): Promise<string> {
    const path = `/test-control/sign-in-code?email=${encodeURIComponent(email)}`;
    return (await this.sendRequest<{ code: string }>('GET', path)).code;
  }
}

/** Uses node:http because jest-expo replaces the global fetch with a mock. */
function exchangeMessages(
  url: string,
  method: string,
  body: unknown,
  accessToken?: string,
): Promise<{ status: number; text: string }> {
  const headers = {
    ...(body !== undefined && { 'Content-Type': 'application/json' }),
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
  return new Promise((resolve, reject) => {
    request(url, { method, headers, agent: false }, (response) => {
      readText(response).then(
        (text) => resolve({ status: response.statusCode ?? 0, text }),
        reject,
      );
    })
      .on('error', reject)
      .end(JSON.stringify(body));
  });
}
