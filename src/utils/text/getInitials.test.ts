import { getInitials } from './getInitials';

it.each([
  ['Neus Ferrer', ['N', 'F']],
  ['  lucía   m. ', ['L', 'M']],
  ['María del Mar Ros', ['M', 'R']],
  ['a\u0300ngel', ['À']],
  ['🍊 Pau', ['🍊', 'P']],
  ['', []],
])('returns the initials of "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toEqual(expectedInitials);
});
