import { ValidateBy } from 'class-validator';
import type { FieldErrorDto } from '../errors/error.dto';

/** The class-validator `context` from which the validation pipe builds a field error. */
export type ConstraintContext = Pick<FieldErrorDto, 'code' | 'limit'>;

export interface Constraint extends ConstraintContext {
  /** Follows the field name in the error message, for example "must be a string". */
  requirement: string;
  isSatisfied: (value: unknown) => boolean;
}

/** With `each`, the constraint applies to every item of an array. */
export function ValidateConstraint(
  { code, limit, requirement, isSatisfied }: Constraint,
  each: boolean = false,
): PropertyDecorator {
  const message = `${each ? 'each value in ' : ''}$property ${requirement}`;
  return ValidateBy(
    { name: code, validator: { validate: isSatisfied } },
    { each, message, context: { code, limit } },
  );
}
