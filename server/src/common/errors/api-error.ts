import { ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from './error-code';
import type { ErrorDto, FieldErrorDto } from './error.dto';

type ErrorDetails = Pick<ErrorDto, 'fieldErrors' | 'retryAfterSeconds'>;

/** An error that is sent to the client. `code` determines the HTTP status. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }

  toDto(): ErrorDto {
    const { code, message, details } = this;
    return { statusCode: HTTP_STATUS_BY_ERROR_CODE[code], code, message, ...details };
  }
}

export function createValidationError(fieldErrors: FieldErrorDto[]): ApiError {
  const message = fieldErrors.map((fieldError) => fieldError.message).join('; ');
  return new ApiError(ErrorCode.VALIDATION_FAILED, message, { fieldErrors });
}
