import { type ArgumentMetadata, type ValidationError, ValidationPipe } from '@nestjs/common';
import { ApiError, createValidationError } from '../errors/api-error';
import { ErrorCode } from '../errors/error-code';
import type { FieldErrorDto } from '../errors/error.dto';
import { FieldErrorCode } from '../errors/field-error-code';
import type { ConstraintContext } from './constraint';

const MAX_BODY_DEPTH = 16;

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

function toFieldErrors(errors: ValidationError[], pathPrefix: string = ''): FieldErrorDto[] {
  return errors.flatMap((error) => {
    const field = pathPrefix + error.property;
    const [violation] = Object.entries(error.constraints ?? {});
    if (!violation) {
      return toFieldErrors(error.children ?? [], `${field}.`);
    }
    if (error.value === undefined || error.value === null || error.value === '') {
      return { field, code: FieldErrorCode.REQUIRED, message: `${field} must have a value` };
    }
    const [constraintName, message] = violation;
    const context = error.contexts?.[constraintName] as ConstraintContext | undefined;
    return { field, code: FieldErrorCode.INVALID, message, ...context };
  });
}

/** Converts bodies and queries to their DTO classes and reports each invalid field. */
export class RequestValidationPipe extends ValidationPipe {
  constructor() {
    super({
      transform: true,
      whitelist: true,
      stopAtFirstError: true,
      exceptionFactory: (errors) => createValidationError(toFieldErrors(errors)),
    });
  }

  override async transform(value: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    // class-transformer recurses without a limit, so deep nesting would overflow the stack.
    if (metadata.type === 'body' && exceedsDepth(value, MAX_BODY_DEPTH)) {
      const message = `request body must be nested at most ${MAX_BODY_DEPTH} levels deep`;
      throw new ApiError(ErrorCode.MALFORMED_REQUEST, message);
    }
    if (metadata.type === 'body' && Array.isArray(value)) {
      throw new ApiError(ErrorCode.MALFORMED_REQUEST, 'request body must be a JSON object');
    }
    return super.transform(value, metadata);
  }
}
