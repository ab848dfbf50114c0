import { create, type AxiosInstance } from 'axios';

export function createHttpClient(apiUrl: string): AxiosInstance {
  // Expo's global fetch rejects `{ uri }` multipart parts, so uploads need XMLHttpRequest.
  return create({ baseURL: apiUrl, adapter: 'xhr' });
}
