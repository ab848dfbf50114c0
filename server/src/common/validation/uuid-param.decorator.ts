import { type ArgumentMetadata, Param, type PipeTransform } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { createValidationError } from '../errors/api-error';
import { FieldErrorCode } from '../errors/field-error-code';

class UuidPipe implements PipeTransform<string, string> {
  transform(value: string, { data: field = '' }: ArgumentMetadata): string {
    if (!isUUID(value, 'loose')) {
      const message = `${field} must be a UUID`;
      throw createValidationError([{ field, code: FieldErrorCode.INVALID, message }]);
    }
    return value.toLowerCase();
  }
}

/** A UUID path parameter, lower-cased so that it compares equal to ids read from PostgreSQL. */
export function UuidParam(name: string): ParameterDecorator {
  return Param(name, new UuidPipe());
}
