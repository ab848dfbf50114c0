import type { AxiosRequestConfig } from 'axios';

import type { FakeServices } from './fakeServices';

/** Returns an array that collects the requests that phone sends from now on. */
export function recordRequests(phone: FakeServices): AxiosRequestConfig[] {
  const requests: AxiosRequestConfig[] = [];
  phone.httpClient.interceptors.request.use((request) => {
    requests.push(request);
    return request;
  });
  return requests;
}
