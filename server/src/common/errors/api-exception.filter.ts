import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
} from '@nestjs/common';
import type { Response } from 'express';
import { DatabaseUnavailableError } from '../../database/database-unavailable.error';
import { LIMITS } from '../limits';
import { ApiError } from './api-error';
import { ErrorCode } from './error-code';
import type { ErrorDto } from './error.dto';
import { FieldErrorCode } from './field-error-code';

const ERROR_CODE_BY_HTTP_STATUS: Partial<Record<number, ErrorCode>> = {
  [HttpStatus.UNAUTHORIZED]: ErrorCode.UNAUTHENTICATED,
  [HttpStatus.FORBIDDEN]: ErrorCode.FORBIDDEN,
  [HttpStatus.NOT_FOUND]: ErrorCode.NOT_FOUND,
  [HttpStatus.PAYLOAD_TOO_LARGE]: ErrorCode.PAYLOAD_TOO_LARGE,
  [HttpStatus.INTERNAL_SERVER_ERROR]: ErrorCode.INTERNAL_ERROR,
  [HttpStatus.SERVICE_UNAVAILABLE]: ErrorCode.SERVICE_UNAVAILABLE,
};

/** Express and its middleware report a bad request as an Error with a 4xx `status`. */
function isExpressClientError(error: unknown): error is Error & { status: HttpStatus } {
  return (
    error instanceof Error && 'status' in error && Math.floor(Number(error.status) / 100) === 4
  );
}

function createHttpErrorDto(statusCode: number, message: string): ErrorDto {
  const code = ERROR_CODE_BY_HTTP_STATUS[statusCode] ?? ErrorCode.MALFORMED_REQUEST;
  return { statusCode, code, message };
}

function createBodyTooLargeError(): ApiError {
  const limit = LIMITS.jsonBodyBytes;
  const message = `request body must be at most ${limit} bytes`;
  return new ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message, {
    fieldErrors: [{ field: 'requestBody', code: FieldErrorCode.TOO_LARGE, message, limit }],
  });
}

function toErrorDto(error: unknown): ErrorDto {
  if (error instanceof ApiError) {
    return error.toDto();
  }
  if (error instanceof DatabaseUnavailableError) {
    return createHttpErrorDto(HttpStatus.SERVICE_UNAVAILABLE, 'The database is unavailable');
  }
  if (error instanceof HttpException) {
    return createHttpErrorDto(error.getStatus(), error.message);
  }
  if (isExpressClientError(error)) {
    return error.status === HttpStatus.PAYLOAD_TOO_LARGE
      ? createBodyTooLargeError().toDto()
      : createHttpErrorDto(error.status, error.message);
  }
  return createHttpErrorDto(HttpStatus.INTERNAL_SERVER_ERROR, 'Internal server error');
}

/** Sends every failure as an ErrorDto. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const body = toErrorDto(error);

    if (body.statusCode >= 500 && error instanceof Error) {
      // pino-http adds `response.err` to the request's log line.
      response.err = error;
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (body.retryAfterSeconds !== undefined) {
      response.setHeader('Retry-After', body.retryAfterSeconds);
    }
    response.status(body.statusCode).setHeader('Cache-Control', 'no-store').type('json').json(body);
  }
}
