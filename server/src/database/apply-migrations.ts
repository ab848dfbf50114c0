import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { Client } from 'pg';
import { throwConnectionError } from './database-unavailable.error';

export const MIGRATIONS_DIRECTORY = join(__dirname, '../../migrations');
export const MIGRATIONS_TABLE = 'pgmigrations';

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  const client = new Client(databaseUrl);
  await client.connect().catch(throwConnectionError);
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: MIGRATIONS_TABLE,
      direction: 'up',
      singleTransaction: true,
      // Failures reach the caller as exceptions.
      log: () => undefined,
    });
    return migrations.map((migration) => migration.name);
  } finally {
    await client.end();
  }
}
