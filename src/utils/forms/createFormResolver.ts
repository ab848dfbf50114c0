import { toNestErrors } from '@hookform/resolvers';
import { plainToInstance, type ClassConstructor } from 'class-transformer';
import { validateSync } from 'class-validator';
import type { FieldValues, Resolver } from 'react-hook-form';

/**
 * Validates a form with the decorators of `model`. `@hookform/resolvers/class-validator` does the
 * same, but Metro resolves it to CommonJS, which bundles a second copy of react-hook-form.
 */
export function createFormResolver<Model extends FieldValues>(
  model: ClassConstructor<Model>,
): Resolver<Model> {
  return (formValues, _context, options) => {
    const values = plainToInstance(model, formValues);
    const fieldErrors = validateSync(values).map(({ property, constraints = {} }) => {
      const [[type, message]] = Object.entries(constraints);
      return [property, { type, message }] as const;
    });

    return fieldErrors.length === 0
      ? { values, errors: {} }
      : { values: {}, errors: toNestErrors(Object.fromEntries(fieldErrors), options) };
  };
}
