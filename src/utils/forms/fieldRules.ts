import { Transform } from 'class-transformer';
import { ValidateBy } from 'class-validator';

import { i18n } from '@/i18n/i18n';
import { formatFieldError } from '@/utils/errors/errorMessages';

/** Validates a form model's field with a function that returns the error message, if any. */
export function FieldRule<Value, Model = object>(
  getError: (value: Value, model: Model) => string | undefined,
): PropertyDecorator {
  return ValidateBy({
    name: 'fieldRule',
    validator: {
      validate: (value: Value, args) => getError(value, args?.object as Model) === undefined,
      defaultMessage: (args) => getError(args?.value as Value, args?.object as Model) ?? '',
    },
  });
}

interface TextRuleOptions {
  maxLength: number;
  isOptional?: boolean;
}

function getTextError(
  text: string,
  { maxLength, isOptional }: TextRuleOptions,
): string | undefined {
  if (text === '' && !isOptional) return formatFieldError({ code: 'REQUIRED' }, i18n.t);
  if ([...text].length <= maxLength) return undefined;
  return formatFieldError({ code: 'TOO_LONG', limit: maxLength }, i18n.t);
}

/** Trims and NFC-normalizes a text field, and limits it in code points, as the API does. */
export function TextRule(options: TextRuleOptions): PropertyDecorator {
  return (target, propertyKey) => {
    Transform(({ value }) => String(value).normalize('NFC').trim())(target, propertyKey);
    FieldRule<string>((text) => getTextError(text, options))(target, propertyKey);
  };
}
