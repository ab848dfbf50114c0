import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { Database } from '../../src/database/database';
import { DatabaseUnavailableError } from '../../src/database/database-unavailable.error';
import { cloneDatabase, type ScratchDatabase } from '../support/scratch-database';
import { startDatabaseProxy } from './support/database-proxy';

const TIMEOUT_MS = 2000;

describe('database timeouts', () => {
  let scratchDatabase: ScratchDatabase;

  beforeAll(async () => {
    scratchDatabase = await cloneDatabase();
  });
  afterAll(() => scratchDatabase.drop());

  function openDatabase(url: string): Database {
    const database = new Database(url, TIMEOUT_MS);
    onTestFinished(() => database.close());
    return database;
  }

  it('cancels a statement that exceeds the timeout', async () => {
    const query = openDatabase(scratchDatabase.url).query('SELECT pg_sleep(600)');

    await expect(query).rejects.toBeInstanceOf(DatabaseUnavailableError);
  });

  it('replaces a connection that stops answering', async () => {
    const proxy = await startDatabaseProxy(scratchDatabase.url);
    const database = openDatabase(proxy.databaseUrl);
    await database.query('SELECT 1');

    proxy.stallConnections();

    await expect(database.query('SELECT 1')).rejects.toBeInstanceOf(DatabaseUnavailableError);
    await expect(database.query('SELECT 1')).resolves.toMatchObject({ rowCount: 1 });
  });
});
