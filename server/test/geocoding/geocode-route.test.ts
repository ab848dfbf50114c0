import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Response } from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createUser } from '../factories/user';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { createTestApp } from '../support/test-app';

async function postGeocode(query: string, indexPath?: string): Promise<Response> {
  const { app, api, close } = await createTestApp({
    environment: { STREET_INDEX_PATH: indexPath, LOG_LEVEL: 'fatal' },
  });
  onTestFinished(close);
  const creator = await createUser(app, { role: 'creator' });
  return api.post('/geocode').set(creator.headers).send({ query });
}

async function writeIndexFile(content: object): Promise<string> {
  const directory = await createTemporaryDirectory();
  onTestFinished(directory.remove);
  const path = join(directory.path, 'index.json');
  await writeFile(path, JSON.stringify(content));
  return path;
}

describe('POST /geocode', () => {
  it('answers from the bundled index by default', async () => {
    const response = await postGeocode('c/ sueca 21');

    expect(response.body).toMatchObject({
      items: [{ label: 'Carrer de Sueca, 21', area: 'l-eixample', precision: 'address' }],
    });
  });

  it('answers from the index at STREET_INDEX_PATH', async () => {
    const street = { name: 'Carrer de la Prova', lat: 39.45, lon: -0.39, area: 'jesus' };
    const indexPath = await writeIndexFile({ formatVersion: 1, streets: [street], places: [] });

    const response = await postGeocode('calle prova', indexPath);

    expect(response.body).toMatchObject({ items: [{ label: 'Carrer de la Prova' }] });
  });

  it('does not start if STREET_INDEX_PATH names another kind of file', async () => {
    const indexPath = await writeIndexFile({ type: 'FeatureCollection' });

    await expect(postGeocode('sueca', indexPath)).rejects.toThrow(/is not a street index/);
  });

  it('is exempt from the write limit', async () => {
    const { app, api, close } = await createTestApp({
      environment: { WRITES_PER_ADDRESS_PER_MINUTE: 1 },
    });
    onTestFinished(close);
    const { headers } = await createUser(app, { role: 'creator' });
    await api.post('/geocode').set(headers).send({ query: 'sue' });

    const response = await api.post('/geocode').set(headers).send({ query: 'sueca' });

    expect(response.status).toBe(200);
  });

  it('refuses a query longer than an address', async () => {
    const response = await postGeocode('a'.repeat(201));

    expect(response.body).toMatchObject({
      statusCode: 400,
      fieldErrors: [{ field: 'query', limit: 200 }],
    });
  });
});
