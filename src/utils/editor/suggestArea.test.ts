import { suggestArea } from './suggestArea';

const CATHEDRAL = { lat: 39.4755, lon: -0.3751 };
const RUSSAFA = { lat: 39.462, lon: -0.372 };

it.each([
  ['fills in a missing area', null, 'l-eixample'],
  ['updates an area that matched the previous position', 'ciutat-vella', 'l-eixample'],
  ['keeps an area that was chosen against the estimate', 'extramurs', 'extramurs'],
] as const)('%s', (_description, area, expectedArea) => {
  expect(suggestArea({ area, position: CATHEDRAL }, RUSSAFA)).toBe(expectedArea);
});
