import Constants from 'expo-constants';

import { readAppConfig } from './expoConfig';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

it.each([
  ['http://localhost:3000', 'laptop.local:8081', 'http://laptop.local:3000'],
  ['http://localhost:3000', undefined, 'http://localhost:3000'],
  ['https://api.example.com', 'laptop.local:8081', 'https://api.example.com'],
])('resolves %s with the Expo host %s to %s', (apiUrl, hostUri, expectedUrl) => {
  Constants.expoConfig = {
    name: 'Eixim',
    slug: 'eixim',
    version: '1.0.0',
    hostUri,
    extra: { apiUrl, supportEmail: 'help@example.com' },
  };

  expect(readAppConfig().apiUrl).toBe(expectedUrl);
});
