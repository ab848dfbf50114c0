import { applyDecorators, type Type as Class } from '@nestjs/common';
import { Type } from 'class-transformer';
import { isBoolean, isObject, ValidateNested } from 'class-validator';
import { FieldErrorCode } from '../errors/field-error-code';
import { type PropertyOptions, ValidatedProperty } from './validated-property';

interface NumberOptions extends PropertyOptions {
  minimum: number;
  maximum: number;
  /** 0 requires an integer. */
  maxDecimalPlaces?: number;
}

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

export function NumberProperty({
  minimum,
  maximum,
  maxDecimalPlaces,
  ...options
}: NumberOptions): PropertyDecorator {
  return ValidatedProperty(
    {
      schema: { type: maxDecimalPlaces === 0 ? 'integer' : 'number', minimum, maximum },
      parseString: (text) => (DECIMAL_PATTERN.test(text) ? Number(text) : text),
      constraints: [
        {
          code: FieldErrorCode.INVALID,
          requirement: 'must be a number',
          isSatisfied: Number.isFinite,
        },
        {
          code: FieldErrorCode.TOO_SMALL,
          limit: minimum,
          requirement: `must be at least ${minimum}`,
          isSatisfied: (value) => Number(value) >= minimum,
        },
        {
          code: FieldErrorCode.TOO_LARGE,
          limit: maximum,
          requirement: `must be at most ${maximum}`,
          isSatisfied: (value) => Number(value) <= maximum,
        },
        {
          code: FieldErrorCode.TOO_MANY_DECIMALS,
          limit: maxDecimalPlaces,
          requirement: `must have at most ${maxDecimalPlaces} decimal places`,
          isSatisfied: (value) =>
            maxDecimalPlaces === undefined ||
            Number(Number(value).toFixed(maxDecimalPlaces)) === value,
        },
      ],
    },
    options,
  );
}

export function BooleanProperty(options: PropertyOptions = {}): PropertyDecorator {
  return ValidatedProperty(
    {
      schema: { type: Boolean },
      parseString: (text) => (text === 'true' || text === 'false' ? text === 'true' : text),
      constraints: [
        {
          code: FieldErrorCode.INVALID,
          requirement: 'must be true or false',
          isSatisfied: isBoolean,
        },
      ],
    },
    options,
  );
}

/** A nested object, validated by the decorators of `dtoClass`. */
export function ObjectProperty(dtoClass: Class, options: PropertyOptions = {}): PropertyDecorator {
  return applyDecorators(
    ValidatedProperty(
      {
        schema: { type: dtoClass },
        constraints: [
          { code: FieldErrorCode.INVALID, requirement: 'must be an object', isSatisfied: isObject },
        ],
      },
      options,
    ),
    Type(() => dtoClass),
    ValidateNested(),
  );
}
