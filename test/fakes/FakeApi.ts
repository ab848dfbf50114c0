import {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ErrorCode } from '@/store/api/api.generated';

export interface FakeResponse {
  status: number;
  data: unknown;
}

type RouteHandler = (request: InternalAxiosRequestConfig) => FakeResponse | Promise<FakeResponse>;

export function createErrorResponse(status: number, code: ErrorCode): FakeResponse {
  return { status, data: { statusCode: status, code, message: code } };
}

/**
 * An axios adapter for the failures and orderings that the real server cannot produce on demand.
 * Routes are written as `GET /me`. A route without a handler fails like a dropped connection.
 */
export class FakeApi {
  private readonly handlers = new Map<string, RouteHandler>();
  private readonly requests = new Map<string, InternalAxiosRequestConfig[]>();

  setHandler(route: string, handler: RouteHandler): this {
    this.handlers.set(route, handler);
    return this;
  }

  setData(route: string, data: unknown): this {
    return this.setHandler(route, () => ({ status: 200, data }));
  }

  setError(route: string, status: number, code: ErrorCode): this {
    return this.setHandler(route, () => createErrorResponse(status, code));
  }

  /** Leaves the route's requests pending until the returned function supplies their data. */
  deferResponse(route: string): (data: unknown) => void {
    let resolveResponse: (response: FakeResponse) => void;
    const response = new Promise<FakeResponse>((resolve) => {
      resolveResponse = resolve;
    });
    this.setHandler(route, () => response);
    return (data) => resolveResponse({ status: 200, data });
  }

  getRequests(route: string): InternalAxiosRequestConfig[] {
    return this.requests.get(route) ?? [];
  }

  interceptRequests(httpClient: AxiosInstance): void {
    httpClient.defaults.adapter = (config) => this.handleRequest(config);
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    this.requests.set(route, [...this.getRequests(route), config]);

    const handler = this.handlers.get(route);
    if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const response = { ...(await handler(config)), statusText: '', headers: {}, config };
    if (response.status < 400) return response;
    throw new AxiosError(`${route} returned ${response.status}`, undefined, config, null, response);
  }
}
