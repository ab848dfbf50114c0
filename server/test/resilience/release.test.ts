import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { MIGRATIONS_DIRECTORY } from '../../src/database/apply-migrations';
import { buildImage, createPhoto } from '../factories/photo';
import { createPublishedPlan } from '../factories/plan';
import { createUser } from '../factories/user';
import { cloneDatabase } from '../support/scratch-database';
import { createDeployment } from './support/deployment';

function runScript(path: string, env: NodeJS.ProcessEnv): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, [path], {
    cwd: inject('releaseDirectory'),
    env,
    encoding: 'utf8',
  });
}

describe('dist/main.js', () => {
  it('serves plans with media URLs under PUBLIC_URL', async () => {
    const { app, startServer } = await createDeployment();
    const creator = await createUser(app, { role: 'creator' });
    const { photoKey } = await createPhoto(app, { ownerId: creator.id, width: 60 });
    await createPublishedPlan(app, { creatorId: creator.id, photoKeys: [photoKey] });
    const server = await startServer();

    const response = await server.api.get('/plans');

    expect(response.body.items[0].coverPhoto.url).toBe(
      `https://api.example.com/media/${photoKey}/60.webp`,
    );
  });

  it('encodes an upload with the built worker', async () => {
    const { app, startServer } = await createDeployment();
    const { headers } = await createUser(app, { role: 'creator' });
    const file = await buildImage({ width: 60 }).jpeg().toBuffer();
    const server = await startServer();

    const response = await server.api.post('/media').set(headers).attach('file', file, 'photo.jpg');

    expect(response.body).toMatchObject({ width: 60 });
  });

  it('exits and names every missing variable', () => {
    const { status, stderr } = runScript('dist/main.js', {});

    expect(status).toBe(1);
    expect(stderr.match(/[A-Z]+_[A-Z]+/g)).toEqual([
      'DATABASE_URL',
      'JWT_SECRET',
      'SMTP_URL',
      'MAIL_FROM',
      'MEDIA_DIRECTORY',
      'PUBLIC_URL',
    ]);
  });
});

describe('the migrate command', () => {
  function runMigrations(databaseUrl: string): SpawnSyncReturns<string> {
    return runScript('dist/database/migrate.command.js', { DATABASE_URL: databaseUrl });
  }

  async function createEmptyDatabase(): Promise<string> {
    const { url, drop } = await cloneDatabase();
    onTestFinished(drop);
    return url;
  }

  it('applies every migration to an empty database', async () => {
    const names = readdirSync(MIGRATIONS_DIRECTORY).map((fileName) => parse(fileName).name);

    const result = runMigrations(await createEmptyDatabase());

    expect(result).toMatchObject({ status: 0, stdout: `Applied ${names.join(', ')}\n` });
  });

  it('applies nothing on a second run', async () => {
    const databaseUrl = await createEmptyDatabase();
    runMigrations(databaseUrl);

    const result = runMigrations(databaseUrl);

    expect(result).toMatchObject({ status: 0, stdout: 'No pending migrations\n' });
  });

  it('reports an unreachable database in one line that names DATABASE_URL', async () => {
    const database = await cloneDatabase();
    await database.drop();

    const { status, stderr } = runMigrations(database.url);

    expect(status).toBe(1);
    expect(stderr).toMatch(/^The database at DATABASE_URL is unavailable: .+\n$/);
  });
});
