import { Agent } from 'node:http';
import type { Response } from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createUser } from '../factories/user';
import { createDeployment } from './support/deployment';
import type { ServerProcess } from './support/server-process';
import { lockTable } from './support/table-lock';
import { waitUntil } from './support/wait-until';

interface Shutdown {
  server: ServerProcess;
  writeResponse: Response;
  exit: Promise<void>;
}

/** Suspends a write, sends SIGTERM, and resumes the write once new connections are refused. */
async function terminateDuringWrite(agent: Agent): Promise<Shutdown> {
  const { app, environment, startServer } = await createDeployment();
  const { headers } = await createUser(app);
  const server = await startServer();
  const lock = await lockTable(environment.DATABASE_URL, 'collections');
  const request = server.api.post('/collections').agent(agent).set(headers).send({ name: 'Trips' });
  // supertest sends a request when its promise is first used.
  const write = Promise.resolve(request);
  await lock.waitForBlockedQuery();

  const exit = server.stop('SIGTERM');
  await waitUntil(() =>
    server.api.get('/health').then(
      () => false,
      () => true,
    ),
  );
  await lock.release();
  return { server, writeResponse: await write, exit };
}

describe('SIGTERM', () => {
  it('finishes a request in flight before the process exits', async () => {
    const { writeResponse, exit } = await terminateDuringWrite(new Agent());

    expect(writeResponse.status).toBe(201);
    await expect(exit).resolves.toBeUndefined();
  });

  it('ends a keep-alive connection after its next response', async () => {
    const agent = new Agent({ keepAlive: true });
    onTestFinished(() => agent.destroy());
    const { server } = await terminateDuringWrite(agent);

    const response = await server.api.get('/plans').agent(agent);

    expect(response).toMatchObject({ status: 200, headers: { connection: 'close' } });
  });
});
