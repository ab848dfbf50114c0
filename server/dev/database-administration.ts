import { Client, DatabaseError, escapeIdentifier, escapeLiteral } from 'pg';
import { throwConnectionError } from '../src/database/database-unavailable.error';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(getDatabaseName(databaseUrl));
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

/** WITH (FORCE) would fail whenever autovacuum is connected, unless the role is a superuser. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  await runStatement(
    maintenanceUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = ${escapeLiteral(getDatabaseName(databaseUrl))} AND usename = current_user`,
  );
  await runStatement(
    maintenanceUrl,
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)}`,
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
