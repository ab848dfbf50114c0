import { formatDistance } from './formatNumbers';

it.each([
  [0, '50\u00A0m'],
  [340, '350\u00A0m'],
  [980, '1,0\u00A0km'],
  [1240, '1,2\u00A0km'],
  [9990, '10\u00A0km'],
  [14_200, '14\u00A0km'],
])('formats %i meters as "%s"', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters, 'es')).toBe(expected);
});
