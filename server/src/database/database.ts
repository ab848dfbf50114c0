import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import {
  Pool,
  type PoolClient,
  type QueryResult,
  type QueryResultRow,
  TypeOverrides,
  types,
} from 'pg';
import {
  DatabaseUnavailableError,
  throwConnectionError,
  throwQueryError,
} from './database-unavailable.error';
import type { Queryable, Statement } from './queryable';

const POOL_SIZE = 10;
const DEFAULT_TIMEOUT_MS = 10_000;
const CLIENT_TIMEOUT_MARGIN_MS = 1000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

function createTypeParsers(): TypeOverrides {
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.NUMERIC, Number);
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  // The default parser would turn a day into midnight in the time zone of the process.
  typeParsers.setTypeParser(types.builtins.DATE, String);
  return typeParsers;
}

function runQuery<Row extends QueryResultRow>(
  client: PoolClient,
  statement: Statement,
  values?: unknown[],
): Promise<QueryResult<Row>> {
  const config = typeof statement === 'string' ? { text: statement } : statement;
  return client.query<Row>({ ...config, values }).catch(throwQueryError);
}

export class Database implements Queryable, OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  private readonly pool: Pool;

  /** `timeoutMs` limits both the wait for a connection and each statement. */
  constructor(databaseUrl: string, timeoutMs: number = DEFAULT_TIMEOUT_MS) {
    this.pool = new Pool({
      connectionString: databaseUrl,
      max: POOL_SIZE,
      connectionTimeoutMillis: timeoutMs,
      statement_timeout: timeoutMs,
      // Applies when the network drops packets and the server's own timeout never arrives.
      query_timeout: timeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      // JIT compilation takes longer than any of this server's queries.
      options: '-c jit=off -c timezone=UTC',
      types: createTypeParsers(),
    });
    // An 'error' event without a listener ends the process. The pool only listens to idle
    // clients; the error of a client in use also rejects its current or next query.
    this.pool.on('error', (error) => this.logger.warn(`Idle connection lost: ${error.message}`));
    this.pool.on('connect', (client) => client.on('error', () => undefined));
  }

  query<Row extends QueryResultRow = QueryResultRow>(
    statement: Statement,
    values?: unknown[],
  ): Promise<QueryResult<Row>> {
    return this.useClient((client) => runQuery<Row>(client, statement, values));
  }

  /** Commits when `callback` resolves and rolls back when it rejects. */
  transaction<Result>(callback: (transaction: Queryable) => Promise<Result>): Promise<Result> {
    return this.useClient(async (client) => {
      await runQuery(client, 'BEGIN');
      try {
        const result = await callback({
          query: (statement, values) => runQuery(client, statement, values),
        });
        await runQuery(client, 'COMMIT');
        return result;
      } catch (error) {
        // useClient closes an unavailable connection, which also rolls back.
        if (!(error instanceof DatabaseUnavailableError)) {
          await runQuery(client, 'ROLLBACK');
        }
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  /** NestJS calls this hook after the HTTP server has finished its requests. */
  onApplicationShutdown(): Promise<void> {
    return this.close();
  }

  private async useClient<Result>(
    callback: (client: PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect().catch(throwConnectionError);
    let shouldDestroyClient = false;
    try {
      return await callback(client);
    } catch (error) {
      shouldDestroyClient = error instanceof DatabaseUnavailableError;
      throw error;
    } finally {
      client.release(shouldDestroyClient);
    }
  }
}
