import { AxiosError, isAxiosError, type AxiosResponse } from 'axios';

import type { ErrorCode, ErrorDto } from '@/store/api/api.generated';

/** `OFFLINE`: the phone has no connection. `NETWORK_ERROR`: no response came from the API. */
type ApiErrorCode = ErrorCode | 'OFFLINE' | 'NETWORK_ERROR';

/** The `error` of every query and mutation. `statusCode` is absent when the API did not respond. */
export interface ApiError extends Omit<ErrorDto, 'code' | 'statusCode'> {
  code: ApiErrorCode;
  statusCode?: number;
}

export function isApiError(value: unknown): value is ApiError {
  return typeof value === 'object' && value !== null && 'code' in value && 'message' in value;
}

export function getErrorCode(error: unknown): ApiErrorCode | undefined {
  return isApiError(error) ? error.code : undefined;
}

/** Returns the wait that a 429 asks for, and 0 for any other error. */
export function getRetryAfterSeconds(error: unknown): number {
  return isApiError(error) ? (error.retryAfterSeconds ?? 0) : 0;
}

/** Converts what axios throws. A body that is not an `ErrorDto` comes from a proxy or a portal. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<unknown>(error)) return { code: 'INTERNAL_ERROR', message: String(error) };

  const responseBody = error.response?.data;
  return isApiError(responseBody)
    ? responseBody
    : { code: 'NETWORK_ERROR', message: error.message };
}

/** Throws for a body that axios left as text, such as a captive portal's page with status 200. */
export function assertJsonResponse({ config, data }: AxiosResponse<unknown>): void {
  if (typeof data === 'string' && data !== '') {
    throw new AxiosError(`The response of ${config.url} is not JSON`, AxiosError.ERR_BAD_RESPONSE);
  }
}
