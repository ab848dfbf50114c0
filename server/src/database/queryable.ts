import { hash } from 'node:crypto';
import type { QueryResult, QueryResultRow } from 'pg';

export interface PreparedStatement {
  name: string;
  text: string;
}

export type Statement = string | PreparedStatement;

/** The connection pool or an open transaction. */
export interface Queryable {
  query<Row extends QueryResultRow = QueryResultRow>(
    statement: Statement,
    values?: unknown[],
  ): Promise<QueryResult<Row>>;
}

/**
 * Names a statement so that each connection parses it once. Connections keep their prepared
 * statements in memory, so `text` must come from a bounded set.
 */
export function prepareStatement(text: string): PreparedStatement {
  return { name: hash('sha1', text), text };
}
