import { resolveLanguage } from './language';

it.each([
  ['ca', 'ca'],
  ['es', 'es'],
  ['fr', 'en'],
  [null, 'en'],
])('resolves the language code %s to %s', (languageCode, expectedLanguage) => {
  expect(resolveLanguage(languageCode)).toBe(expectedLanguage);
});
