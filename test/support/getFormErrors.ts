import { plainToInstance, type ClassConstructor } from 'class-transformer';
import { validateSync } from 'class-validator';

/** Returns the error message of each invalid field of a form model, by field name. */
export function getFormErrors<Model extends object>(
  model: ClassConstructor<Model>,
  values: NoInfer<Model>,
): Partial<Record<string, string>> {
  return Object.fromEntries(
    validateSync(plainToInstance(model, values)).map(({ property, constraints = {} }) => [
      property,
      Object.values(constraints)[0],
    ]),
  );
}
