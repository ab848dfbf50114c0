import type { AxiosRequestConfig } from 'axios';

import type { FakeServices } from './fakeServices';

/** Leaves the requests of `phone` that `isStalled` selects pending forever. */
export function stallRequests(
  phone: FakeServices,
  isStalled: (request: AxiosRequestConfig) => boolean = () => true,
): void {
  phone.httpClient.interceptors.request.use((request) =>
    isStalled(request) ? new Promise(() => undefined) : request,
  );
}
