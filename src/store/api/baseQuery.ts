import { createAction } from '@reduxjs/toolkit';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { HttpStatusCode } from 'axios';

import { getCurrentMinute } from '@/services/clock';
import {
  selectIsOnline,
  serverConnectionFailed,
  serverResponded,
} from '@/store/slices/networkSlice';
import { selectCurrentUserId, signedOut } from '@/store/slices/sessionSlice';
import type { StoreServices } from '@/store/storeServices';
import type { ApiError } from '@/utils/errors/apiError';

import { isPublicRoute } from './publicRoutes';
import {
  sendAuthenticatedRequest,
  sendRequest,
  type ApiRequest,
  type ApiResult,
} from './sendRequest';

/** The slices that the base query reads. `RootState` depends on the base query's own type. */
type BaseQueryState = Parameters<typeof selectIsOnline>[0] &
  Parameters<typeof selectCurrentUserId>[0];

const OFFLINE_ERROR: ApiError = { code: 'OFFLINE', message: 'The device has no connection' };
const NO_SESSION_ERROR: ApiError = {
  code: 'UNAUTHENTICATED',
  message: 'The request does not belong to a current session',
};

/** The API refused a request for the user's role, so the stored role may be stale. */
export const requestForbidden = createAction('session/requestForbidden');

function getState(api: BaseQueryApi): BaseQueryState {
  return api.getState() as BaseQueryState;
}

/** A write shows its own error, whereas cached data would hide that of a read. */
function isOutage({ method }: ApiRequest, { error }: ApiResult): boolean {
  if (error?.code === 'INTERNAL_ERROR') return method === 'GET';
  return error?.code === 'NETWORK_ERROR' || error?.code === 'SERVICE_UNAVAILABLE';
}

async function sendSessionRequest(
  request: ApiRequest,
  api: BaseQueryApi,
  services: StoreServices,
): Promise<ApiResult> {
  const userId = selectCurrentUserId(getState(api));
  if (userId === null) return { error: NO_SESSION_ERROR };

  const result = await sendAuthenticatedRequest(request, services);
  // A response that outlives its session must not reach the next user.
  if (selectCurrentUserId(getState(api)) !== userId) return { error: NO_SESSION_ERROR };

  if (result.error?.statusCode === HttpStatusCode.Unauthorized) {
    api.dispatch(signedOut('sessionExpired'));
  }
  if (result.error?.code === 'FORBIDDEN') api.dispatch(requestForbidden());
  return result;
}

export async function runBaseQuery(apiRequest: ApiRequest, api: BaseQueryApi): Promise<ApiResult> {
  const services = api.extra as StoreServices;
  const request = { method: 'GET', signal: api.signal, ...apiRequest };

  // Reads are still attempted offline, because phones also report working networks as offline.
  if (request.method !== 'GET' && !selectIsOnline(getState(api))) return { error: OFFLINE_ERROR };

  const result = isPublicRoute(request.method, request.url)
    ? await sendRequest(request, services.httpClient)
    : await sendSessionRequest(request, api, services);
  if (api.signal.aborted || result.error === NO_SESSION_ERROR) return result;

  if (result.error?.code === 'NETWORK_ERROR' && !selectIsOnline(getState(api))) {
    return { error: OFFLINE_ERROR };
  }

  api.dispatch(
    isOutage(request, result) ? serverConnectionFailed() : serverResponded(getCurrentMinute()),
  );
  return result;
}
