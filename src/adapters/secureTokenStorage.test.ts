import { secureTokenStorage } from './secureTokenStorage';

// Only the native module is replaced, so the library still validates the key and the value.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const keychain = new Map<string, string>();
  return {
    getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => keychain.delete(key),
  };
});

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

it('reads the tokens that it wrote', async () => {
  await secureTokenStorage.writeTokens(TOKENS);

  expect(await secureTokenStorage.readTokens()).toEqual(TOKENS);
});

it('reads null after a deletion', async () => {
  await secureTokenStorage.writeTokens(TOKENS);

  await secureTokenStorage.deleteTokens();

  expect(await secureTokenStorage.readTokens()).toBeNull();
});
