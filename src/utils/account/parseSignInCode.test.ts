import { parseSignInCode } from './parseSignInCode';

it.each([
  ['appends a typed digit', '40', '407', '407'],
  ['removes a deleted digit', '407123', '40712', '40712'],
  ['ignores a typed letter', '40', '40x', '40'],
  ['accepts a code pasted with a space', '', '004 217', '004217'],
  ['accepts a code pasted with a hyphen', '', ' 004-217\n', '004217'],
  ['finds the code in a pasted sentence', '', 'Valid for 10 minutes: 004217.', '004217'],
  ['replaces typed digits with a pasted code', '40', '40004217', '004217'],
  ['accepts an autofilled code that starts with the typed digits', '40', '407123', '407123'],
  ['replaces a refused code with a pasted one', '111111', '111111004217', '004217'],
  ['starts a new code after a refused one', '111111', '1111114', '4'],
])('%s', (_name, previousCode, text, expectedCode) => {
  expect(parseSignInCode(text, previousCode)).toBe(expectedCode);
});
