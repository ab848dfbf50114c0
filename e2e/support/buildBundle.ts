import { request } from '@playwright/test';

import { APP_URL } from './addresses';

/** Makes Metro build the bundle before the first test, and reports a bundling error once. */
export default async function buildBundle(): Promise<void> {
  const api = await request.newContext({ baseURL: APP_URL, timeout: 0 });
  const html = await (await api.get('/')).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${APP_URL} has no script element`);

  const response = await api.get(bundlePath);
  if (!response.ok()) throw new Error(`Metro failed to bundle the app: ${await response.text()}`);
  await api.dispose();
}
