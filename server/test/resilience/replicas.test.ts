import { beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits';
import { createUser } from '../factories/user';
import { readCode, startSmtpServer, type TestSmtpServer } from '../support/smtp-server';
import { createDeployment, type Deployment } from './support/deployment';
import type { ServerProcess } from './support/server-process';

const email = 'marta@example.com';

describe('two server processes on one database', () => {
  let deployment: Deployment;
  let smtpServer: TestSmtpServer;
  let servers: ServerProcess[];

  beforeEach(async () => {
    smtpServer = await startSmtpServer();
    deployment = await createDeployment();
    const settings = { SMTP_URL: smtpServer.url };
    servers = await Promise.all([
      deployment.startServer(settings),
      deployment.startServer(settings),
    ]);
  });

  async function requestCode(server: ServerProcess): Promise<string> {
    await server.api.post('/auth/code').send({ email }).expect(200);
    return readCode(smtpServer.receivedMails[0]);
  }

  async function rotateToken(server: ServerProcess, refreshToken: string): Promise<string> {
    const { body } = await server.api.post('/auth/refresh').send({ refreshToken }).expect(200);
    return body.refreshToken;
  }

  it('share the interval between sign-in codes', async () => {
    await requestCode(servers[0]);

    const response = await servers[1].api.post('/auth/code').send({ email });

    expect(response.status).toBe(429);
  });

  it('accept a code once between them', async () => {
    const code = await requestCode(servers[0]);

    const responses = await Promise.all(
      servers.map(({ api }) => api.post('/auth/verify').send({ email, code })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('share the limit of wrong attempts', async () => {
    const code = (await requestCode(servers[0])) === '000000' ? '111111' : '000000';

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        servers[index % 2].api.post('/auth/verify').send({ email, code }),
      ),
    );

    expect(responses.filter(({ status }) => status !== 429)).toHaveLength(
      LIMITS.signInAttemptsPerCode,
    );
  });

  it('reject a refresh token that the other has rotated out', async () => {
    const { refreshToken } = await createUser(deployment.app);
    await rotateToken(servers[1], await rotateToken(servers[0], refreshToken));

    const response = await servers[0].api.post('/auth/refresh').send({ refreshToken });

    expect(response.body).toMatchObject({ statusCode: 401, code: 'INVALID_REFRESH_TOKEN' });
  });
});
