import { plainToInstance } from 'class-transformer';
import { validateSync } from 'class-validator';

import { TextRule } from './fieldRules';

class NameForm {
  @TextRule({ maxLength: 3 })
  name = '';

  @TextRule({ maxLength: 3, isOptional: true })
  note = '';
}

it.each([
  ['refuses white space alone', '  ', ['Fill in this field.']],
  ['refuses text past the limit', 'Anna', ['Use 3 characters or fewer.']],
  ['ignores surrounding spaces', ' Ana ', []],
  ['counts an emoji as one character', '🍊🍊🍊', []],
  ['counts a letter with a combining accent as one character', 'Zoe\u0301', []],
])('TextRule %s', (_name, name, expectedMessages) => {
  const errors = validateSync(plainToInstance(NameForm, { name }));

  expect(errors.flatMap((error) => Object.values(error.constraints ?? {}))).toEqual(
    expectedMessages,
  );
});
