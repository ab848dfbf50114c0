import { tmpdir } from 'node:os';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  PayloadTooLargeException,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Observable } from 'rxjs';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import { FieldErrorCode } from '../common/errors/field-error-code';
import { LIMITS } from '../common/limits';

/** Streams the multipart field `file` to a temporary file, so a queued upload holds no memory. */
@Injectable()
export class PhotoUploadInterceptor extends FileInterceptor('file', {
  dest: tmpdir(),
  limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 0 },
}) {
  override async intercept(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<Observable<unknown>> {
    try {
      return await super.intercept(context, next);
    } catch (error) {
      // A failed write of the temporary file is the server's fault, not the request's.
      if (error instanceof Error && 'syscall' in error) throw error;
      throw error instanceof PayloadTooLargeException
        ? createTooLargeError()
        : new ApiError(
            ErrorCode.MALFORMED_REQUEST,
            'The body must be multipart/form-data with one part, named file',
          );
    }
  }
}

function createTooLargeError(): ApiError {
  const limit = LIMITS.photoBytes;
  const message = `file must be at most ${limit} bytes`;
  return new ApiError(ErrorCode.PHOTO_TOO_LARGE, message, {
    fieldErrors: [{ field: 'file', code: FieldErrorCode.TOO_LARGE, message, limit }],
  });
}
