import { formatCountdown } from './formatCountdown';

it.each([
  [5, '0:05'],
  [60, '1:00'],
  [3599, '59:59'],
])('formats %d seconds as %s', (totalSeconds, expectedLabel) => {
  expect(formatCountdown(totalSeconds)).toBe(expectedLabel);
});
