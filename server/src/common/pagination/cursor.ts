import { createValidationError } from '../errors/api-error';
import { FieldErrorCode } from '../errors/field-error-code';

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

function parseCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return undefined;
  }
}

/** A cursor is client input: `isValid` must check every value that reaches SQL. */
export function decodeCursor<T>(cursor: string, isValid: (value: unknown) => value is T): T {
  const value = parseCursor(cursor);
  if (value === undefined || value === null || !isValid(value)) {
    const message = 'cursor must be the nextCursor of a previous page';
    throw createValidationError([{ field: 'cursor', code: FieldErrorCode.INVALID, message }]);
  }
  return value;
}
