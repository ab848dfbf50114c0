import { create, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  // Expo's global fetch rejects `{ uri }` multipart parts, so uploads need XMLHttpRequest.
  return create({ baseURL: apiUrl, adapter: 'xhr', timeout: REQUEST_TIMEOUT_MS });
}
