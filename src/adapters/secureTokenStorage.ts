import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/services/tokenStorage';

// Both tokens share one key, so that a rotation is written atomically.
const TOKENS_KEY = 'eixim.tokens';

export const secureTokenStorage: TokenStorage = {
  async readTokens() {
    const serializedTokens = await SecureStore.getItemAsync(TOKENS_KEY);
    return serializedTokens ? JSON.parse(serializedTokens) : null;
  },
  writeTokens: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens)),
  deleteTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY),
};
