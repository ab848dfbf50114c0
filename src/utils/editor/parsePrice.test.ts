import * as fc from 'fast-check';

import { LANGUAGES } from '@/i18n/language';
import { formatEuros } from '@/utils/price/formatPriceLabel';

import { parsePrice } from './parsePrice';

it.each([
  ['14,99', 14.99],
  ['14.99', 14.99],
  ["14'99", 14.99],
  ['14’99', 14.99],
  [' 14,99 € ', 14.99],
  ['€14.99', 14.99],
  ['12 Euros', 12],
  ['6,5', 6.5],
  [',50', 0.5],
  ['12,', 12],
  ['0', 0],
  ['1200', 1200],
  ['1 200', 1200],
  ['1.200,50', 1200.5],
  ['1,200.50', 1200.5],
])('parses "%s" as %d', (text, amount) => {
  expect(parsePrice(text)).toEqual({ status: 'valid', amount });
});

it.each([
  ['1.200', 'ambiguous'],
  ['1,200', 'ambiguous'],
  ['0,999', 'tooManyDecimals'],
  ['8-12', 'invalid'],
  ['-5', 'invalid'],
  ['1e3', 'invalid'],
  ['12 50', 'invalid'],
  ['1.200.50', 'invalid'],
  [',', 'invalid'],
  [' € ', 'empty'],
])('classifies "%s" as %s', (text, status) => {
  expect(parsePrice(text).status).toBe(status);
});

it('parses every price that the app formats', () => {
  const cents = fc.integer({ min: 0, max: 999_999 });
  fc.assert(
    fc.property(cents, fc.constantFrom(...LANGUAGES), (centCount, language) => {
      const amount = centCount / 100;
      expect(parsePrice(formatEuros(amount, language))).toEqual({ status: 'valid', amount });
    }),
  );
});
