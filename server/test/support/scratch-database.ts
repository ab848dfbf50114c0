import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/database-administration';
import { DEVELOPMENT_DATABASE_URL } from '../../dev/development-environment';
import { applyMigrations, MIGRATIONS_TABLE } from '../../src/database/apply-migrations';
import type { Queryable } from '../../src/database/queryable';

export interface ScratchDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates a uniquely named copy of the database at `templateUrl`, or an empty one without it. */
export async function cloneDatabase(templateUrl?: string): Promise<ScratchDatabase> {
  const name = `eixim_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(DEVELOPMENT_DATABASE_URL, name);
  await createDatabase(url, templateUrl);
  return { url, drop: () => dropDatabase(url) };
}

/** Creates a uniquely named database with every migration applied. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const database = await cloneDatabase();
  try {
    await applyMigrations(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}

/** One statement, so foreign keys are checked at its end. On small tables TRUNCATE is slower. */
export async function deleteAllRows(database: Queryable): Promise<void> {
  const { rows } = await database.query<{ name: string }>(
    `SELECT quote_ident(tablename) AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> $1`,
    [MIGRATIONS_TABLE],
  );
  const deletions = rows.map(({ name }, index) => `deletion_${index} AS (DELETE FROM ${name})`);
  await database.query(`WITH ${deletions.join(', ')} SELECT`);
}
