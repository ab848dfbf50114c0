import { escapeIdentifier } from 'pg';
import type { Database } from '../../src/database/database';

/** Searches every column of every table for `text`, without regard to case. */
export async function findTablesContaining(database: Database, text: string): Promise<string[]> {
  const { rows: tables } = await database.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  const matchingNames: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await database.query(
      `SELECT FROM ${escapeIdentifier(name)} AS table_row
       WHERE strpos(lower(table_row::text), lower($1)) > 0`,
      [text],
    );
    if (rowCount) {
      matchingNames.push(name);
    }
  }
  return matchingNames;
}
