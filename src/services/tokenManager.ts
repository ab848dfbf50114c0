import type { AxiosInstance } from 'axios';
import { jwtDecode } from 'jwt-decode';

import { assertJsonResponse } from '@/utils/errors/apiError';

import type { SessionTokens, TokenStorage } from './tokenStorage';

const EXPIRY_MARGIN_MS = 30_000;

function isAccessTokenExpired(accessToken: string): boolean {
  try {
    const { exp: expirySeconds = 0 } = jwtDecode(accessToken);
    return expirySeconds * 1000 - EXPIRY_MARGIN_MS <= Date.now();
  } catch {
    return true;
  }
}

/** Holds the session's tokens outside the persisted state, and rotates them. */
export class TokenManager {
  /** Undefined until the storage has been read. */
  private tokens: SessionTokens | null | undefined;
  private readonly refreshes = new WeakMap<SessionTokens, Promise<SessionTokens>>();

  constructor(
    private readonly tokenStorage: TokenStorage,
    private readonly httpClient: AxiosInstance,
  ) {}

  async getTokens(): Promise<SessionTokens | null> {
    if (this.tokens !== undefined) return this.tokens;

    const storedTokens = await this.tokenStorage.readTokens();
    // A sign-in, a sign-out or another read can complete during the read.
    if (this.tokens === undefined) this.tokens = storedTokens;
    return this.tokens;
  }

  /** Refreshes first if the access token has expired according to the phone's clock. */
  async getUnexpiredTokens(): Promise<SessionTokens | null> {
    const tokens = await this.getTokens();
    return tokens && isAccessTokenExpired(tokens.accessToken) ? this.refreshTokens(tokens) : tokens;
  }

  setTokens(tokens: SessionTokens): Promise<void> {
    this.tokens = tokens;
    return this.tokenStorage.writeTokens(tokens);
  }

  clearTokens(): Promise<void> {
    this.tokens = null;
    return this.tokenStorage.deleteTokens();
  }

  /** All callers with the same `staleTokens` share one request. A failed one can be repeated. */
  refreshTokens(staleTokens: SessionTokens): Promise<SessionTokens> {
    const refresh =
      this.refreshes.get(staleTokens) ??
      this.rotateTokens(staleTokens).catch((error: unknown) => {
        this.refreshes.delete(staleTokens);
        throw error;
      });
    this.refreshes.set(staleTokens, refresh);
    return refresh;
  }

  private async rotateTokens(staleTokens: SessionTokens): Promise<SessionTokens> {
    const response = await this.httpClient.post<SessionTokens>('/auth/refresh', {
      refreshToken: staleTokens.refreshToken,
    });
    assertJsonResponse(response);

    const isSessionCurrent = this.tokens === staleTokens;
    if (isSessionCurrent) await this.setTokens(response.data);
    return response.data;
  }
}
