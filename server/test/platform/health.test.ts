import { expect, it, onTestFinished } from 'vitest';
import { createTestApp } from '../support/test-app';

it('reports a reachable database at GET /health', async () => {
  const { api, close } = await createTestApp();
  onTestFinished(close);

  const response = await api.get('/health');

  expect(response.status).toBe(200);
  expect(response.body).toMatchObject({ status: 'ok', info: { database: { status: 'up' } } });
});
