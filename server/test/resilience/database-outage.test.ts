import { beforeEach, describe, expect, it } from 'vitest';
import { createUser } from '../factories/user';
import { type DatabaseProxy, startDatabaseProxy } from './support/database-proxy';
import { createDeployment, type Deployment } from './support/deployment';
import type { ServerProcess } from './support/server-process';
import { lockTable } from './support/table-lock';

const UNAVAILABLE_ERROR = { statusCode: 503, code: 'SERVICE_UNAVAILABLE' };

describe('a server that loses its database', () => {
  let deployment: Deployment;
  let proxy: DatabaseProxy;
  let server: ServerProcess;

  beforeEach(async () => {
    deployment = await createDeployment();
    proxy = await startDatabaseProxy(deployment.environment.DATABASE_URL);
    server = await deployment.startServer({ DATABASE_URL: proxy.databaseUrl });
    await server.api.get('/plans').expect(200);
  });

  async function terminateBlockedBackend(): Promise<void> {
    await deployment.database.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
  }

  it('answers requests and health checks with 503', async () => {
    proxy.startOutage();

    const responses = await Promise.all([server.api.get('/plans'), server.api.get('/health')]);

    expect(responses.map(({ body }) => body)).toMatchObject([UNAVAILABLE_ERROR, UNAVAILABLE_ERROR]);
  });

  it('recovers without a restart', async () => {
    proxy.startOutage();
    await server.api.get('/plans').expect(503);

    proxy.endOutage();

    expect((await server.api.get('/plans')).status).toBe(200);
  });

  it.each<[string, () => void | Promise<void>]>([
    ['the socket closes', () => proxy.startOutage()],
    ['PostgreSQL terminates the session', terminateBlockedBackend],
  ])('allows a retry when %s during a transaction', async (_cause, dropConnection) => {
    const { headers } = await createUser(deployment.app);
    async function createCollection(): Promise<number> {
      return (await server.api.post('/collections').set(headers).send({ name: 'Trips' })).status;
    }
    const lock = await lockTable(deployment.environment.DATABASE_URL, 'collections');
    const interruptedStatus = createCollection();
    await lock.waitForBlockedQuery();

    await dropConnection();
    await interruptedStatus;
    proxy.endOutage();
    await lock.release();

    expect([await interruptedStatus, await createCollection()]).toEqual([503, 201]);
  });
});
