import { DatabaseError } from 'pg';

// SQLSTATE classes: 08 connection exception, 40 deadlock or serialization failure,
// 53 insufficient resources, 57 shutdown or statement timeout.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;

/** A failure that is not caused by the statement, so that a retry can succeed. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    // Failing to connect to a host with several addresses gives an error with only a code.
    super(`The database at DATABASE_URL is unavailable: ${cause.message || cause.code}`, { cause });
  }
}

export function throwConnectionError(error: Error): never {
  throw new DatabaseUnavailableError(error);
}

/** pg reports server errors as DatabaseError, and socket failures and timeouts as plain errors. */
export function throwQueryError(error: Error): never {
  const isStatementError =
    error instanceof DatabaseError && !TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  throw isStatementError ? error : new DatabaseUnavailableError(error);
}
