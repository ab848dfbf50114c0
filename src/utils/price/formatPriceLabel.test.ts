import { formatPriceLabel } from './formatPriceLabel';

describe.each([
  [0, null, 'Free', 'Gratis'],
  [0, 0, 'Free', 'Gratis'],
  [12, null, '12\u00A0€', '12\u00A0€'],
  [12, 12, '12\u00A0€', '12\u00A0€'],
  [15.0, null, '15\u00A0€', '15\u00A0€'],
  [6.5, null, '6.50\u00A0€', '6,50\u00A0€'],
  [8, 12, '8–12\u00A0€', '8–12\u00A0€'],
  [0, 10, 'Free–10\u00A0€', 'Gratis–10\u00A0€'],
  [14.99, 9999.99, '14.99–9999.99\u00A0€', '14,99–9999,99\u00A0€'],
])('priceMin %d with priceMax %s', (priceMin, priceMax, englishLabel, localLabel) => {
  it.each([
    ['en', englishLabel],
    ['es', localLabel],
    ['ca', localLabel],
  ] as const)('is labelled in %s as "%s"', (language, expected) => {
    expect(formatPriceLabel({ priceMin, priceMax }, language)).toBe(expected);
  });
});
