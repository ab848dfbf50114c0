import { Client } from 'pg';
import { onTestFinished } from 'vitest';
import { waitUntil } from './wait-until';

export interface TableLock {
  waitForBlockedQuery: () => Promise<void>;
  release: () => Promise<void>;
}

/** Blocks writes to `tableName`, which suspends a request at a known statement. */
export async function lockTable(databaseUrl: string, tableName: string): Promise<TableLock> {
  const client = new Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);

  return {
    waitForBlockedQuery: async () => {
      await waitUntil(async () => {
        const { rowCount } = await client.query(
          'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
        );
        return rowCount;
      });
    },
    release: async () => {
      await client.query('ROLLBACK');
    },
  };
}
