import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { StoreServices } from '@/store/storeServices';
import { assertJsonResponse, toApiError, type ApiError } from '@/utils/errors/apiError';

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'timeout' | 'signal' | 'onUploadProgress'
> {
  url: string;
  /** Defaults to GET. */
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

export type ApiResult = { data: unknown; error?: undefined } | { error: ApiError };

export async function sendRequest(
  { body, ...requestConfig }: ApiRequest,
  httpClient: AxiosInstance,
  accessToken?: string,
): Promise<ApiResult> {
  try {
    const response = await httpClient.request<unknown>({
      ...requestConfig,
      data: body,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      // Repeats an array's key (`category=a&category=b`) without brackets.
      paramsSerializer: { indexes: null },
    });
    assertJsonResponse(response);
    return { data: response.data === '' ? null : response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
}

/** Sends the request with the access token, and once more after a refresh if that is refused. */
export async function sendAuthenticatedRequest(
  request: ApiRequest,
  { httpClient, tokenManager }: StoreServices,
): Promise<ApiResult> {
  try {
    const tokens = await tokenManager.getUnexpiredTokens();
    const result = await sendRequest(request, httpClient, tokens?.accessToken);
    if (!tokens || result.error?.code !== 'UNAUTHENTICATED') return result;

    const { accessToken } = await tokenManager.refreshTokens(tokens);
    return await sendRequest(request, httpClient, accessToken);
  } catch (refreshError) {
    return { error: toApiError(refreshError) };
  }
}
