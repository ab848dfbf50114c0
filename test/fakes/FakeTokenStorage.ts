import type { SessionTokens, TokenStorage } from '@/services/tokenStorage';

export class FakeTokenStorage implements TokenStorage {
  tokens: SessionTokens | null = null;

  async readTokens(): Promise<SessionTokens | null> {
    return this.tokens;
  }

  async writeTokens(tokens: SessionTokens): Promise<void> {
    this.tokens = tokens;
  }

  async deleteTokens(): Promise<void> {
    this.tokens = null;
  }
}
