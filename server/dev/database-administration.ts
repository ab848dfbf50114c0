import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { throwConnectionError } from '../src/database/database-unavailable.error';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch(throwConnectionError);
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const source = templateUrl ? getQuotedDatabaseName(templateUrl) : "template0 ENCODING 'UTF8'";
  return runStatement(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE ${source}`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runStatement(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runStatement(databaseUrl, 'SELECT 1').catch((error: Error) => {
    if (error.cause instanceof DatabaseError && error.cause.code === UNKNOWN_DATABASE_SQLSTATE) {
      return createDatabase(databaseUrl);
    }
    throw error;
  });
}
