import { createPhoto } from '@test/factories/plan';

import { selectPhotoUrl } from './selectPhotoUrl';

const API_URL = 'http://192.168.1.20:3000';

it.each([
  ['a small thumbnail', 112, 112, 240],
  ['a square that crops the photo', 252, 252, 480],
  ['a card at 2x', 716, 352, 840],
  ['a card at 3x', 1074, 528, 1320],
  ['a frame larger than the photo', 2400, 1200, 1320],
])('selects for %s (%i × %i) the variant %i wide', (_name, width, height, expectedWidth) => {
  const photo = createPhoto({ photoKey: 'key', width: 1320, height: 880 });

  expect(selectPhotoUrl(photo, { width, height }, API_URL)).toBe(
    `${API_URL}/media/key/${expectedWidth}.webp`,
  );
});

it('keeps the origin of an absolute URL', () => {
  const photo = createPhoto({ url: 'https://media.example.com/key/1320.webp' });

  expect(selectPhotoUrl(photo, { width: 100, height: 100 }, API_URL)).toBe(
    'https://media.example.com/key/240.webp',
  );
});
