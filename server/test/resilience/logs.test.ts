import { describe, expect, it } from 'vitest';
import { readCode, startSmtpServer } from '../support/smtp-server';
import { createDeployment } from './support/deployment';
import type { ServerProcess } from './support/server-process';
import { waitUntil } from './support/wait-until';

const email = 'marta.gil@example.com';

/** Requests are logged in order, so the line of a final request shows that the log is complete. */
async function readCompleteLog(server: ServerProcess): Promise<string> {
  await server.api.get('/areas');
  await waitUntil(() => server.getOutput().includes('"route":"/areas"'));
  // A timestamp or process id could contain a six-digit code by chance.
  return server.getOutput().replace(/"(time|pid)":\d+/g, '');
}

describe('the log at its most detailed level', () => {
  it('holds no email, code or token after a sign-in', async () => {
    const smtpServer = await startSmtpServer();
    const server = await (await createDeployment()).startServer({ SMTP_URL: smtpServer.url });
    const deviceToken = 'device-token-of-marta';

    await server.api.post('/auth/code').send({ email });
    const code = readCode(smtpServer.receivedMails[0]);
    const { accessToken, refreshToken } = (
      await server.api.post('/auth/verify').send({ email, code })
    ).body;
    await server.api
      .put(`/me/device-tokens/${deviceToken}`)
      .auth(accessToken, { type: 'bearer' })
      .send({ platform: 'ios' })
      .expect(204);
    await server.api.post('/auth/refresh').send({ refreshToken }).expect(200);

    const log = await readCompleteLog(server);
    const secrets = [email, code, accessToken, refreshToken, deviceToken];
    expect(log).toContain('"route":"/me/device-tokens/:token"');
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });

  it('holds no position from a successful, invalid, unknown or failed request', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer();
    const origin = '39.481,-0.359';

    await server.api.get('/plans').query({ origin }).expect(200);
    await server.api.get('/plans').query({ origin, limit: 0 }).expect(400);
    await server.api.get('/unknown').query({ origin }).expect(404);
    await database.query('ALTER TABLE plans RENAME TO missing_plans');
    await server.api.get('/plans').query({ origin }).expect(500);

    expect(await readCompleteLog(server)).not.toMatch(/39\.481|0\.359/);
  });

  it('holds no email when the SMTP server quotes the recipient', async () => {
    const smtpServer = await startSmtpServer({
      onRcptTo: ({ address }, _session, respond) => respond(new Error(`<${address}> is unknown`)),
    });
    const server = await (await createDeployment()).startServer({ SMTP_URL: smtpServer.url });

    await server.api.post('/auth/code').send({ email }).expect(503);

    expect(await readCompleteLog(server)).not.toContain(email);
  });

  it('names a violated constraint without the failing row', async () => {
    const smtpServer = await startSmtpServer();
    const { database, startServer } = await createDeployment();
    await database.query('ALTER TABLE users ADD CONSTRAINT always_fails CHECK (false)');
    const server = await startServer({ SMTP_URL: smtpServer.url });
    await server.api.post('/auth/code').send({ email });

    await server.api
      .post('/auth/verify')
      .send({ email, code: readCode(smtpServer.receivedMails[0]) })
      .expect(500);

    const log = await readCompleteLog(server);
    expect(log).toContain('always_fails');
    expect(log).not.toContain(email);
  });
});
