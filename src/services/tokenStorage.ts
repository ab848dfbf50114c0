export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  readTokens(): Promise<SessionTokens | null>;
  writeTokens(tokens: SessionTokens): Promise<void>;
  deleteTokens(): Promise<void>;
}
