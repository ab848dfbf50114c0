import { applyDecorators } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { ValidateIf } from 'class-validator';
import { FieldErrorCode } from '../errors/field-error-code';
import { type Constraint, ValidateConstraint } from './constraint';

export interface PropertyOptions {
  /** The property may be absent. */
  optional?: boolean;
  /** The property may be null. */
  nullable?: boolean;
  /** Makes the property an array of at most this many values. */
  maxItems?: number;
  description?: string;
}

interface ValueDefinition {
  schema: ApiPropertyOptions;
  /** Checked in order; only the first violation is reported. */
  constraints: Constraint[];
  /** Normalizes or converts a string value before validation. */
  parseString?: (value: string) => unknown;
}

function createArrayConstraints(maxItems: number): Constraint[] {
  return [
    { code: FieldErrorCode.INVALID, requirement: 'must be an array', isSatisfied: Array.isArray },
    {
      code: FieldErrorCode.TOO_MANY,
      limit: maxItems,
      requirement: `must have at most ${maxItems} items`,
      isSatisfied: (value) => Array.isArray(value) && value.length <= maxItems,
    },
  ];
}

/** Declares a request property's conversion, validation and OpenAPI schema together. */
export function ValidatedProperty(
  { schema, constraints, parseString }: ValueDefinition,
  { optional, nullable, maxItems, description }: PropertyOptions,
): PropertyDecorator {
  const isArray = maxItems !== undefined;
  const arrayConstraints = isArray ? createArrayConstraints(maxItems) : [];

  function parseValue(value: unknown): unknown {
    return parseString && typeof value === 'string' ? parseString(value) : value;
  }

  function parseArray(value: unknown): unknown {
    // A repeatable query parameter that is given once arrives as a string.
    const values = typeof value === 'string' ? [value] : value;
    return Array.isArray(values) ? values.map(parseValue) : values;
  }

  function isAllowedEmptyValue(value: unknown): boolean {
    return Boolean((optional && value === undefined) || (nullable && value === null));
  }

  return applyDecorators(
    ApiProperty({
      ...schema,
      required: !optional,
      nullable,
      isArray,
      maxItems,
      description,
    } as ApiPropertyOptions),
    Transform(({ value }) => (isArray ? parseArray(value) : parseValue(value))),
    ValidateIf((_object, value) => !isAllowedEmptyValue(value)),
    ...arrayConstraints.map((constraint) => ValidateConstraint(constraint)),
    ...constraints.map((constraint) => ValidateConstraint(constraint, isArray)),
  );
}
