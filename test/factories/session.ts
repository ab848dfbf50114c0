import { randomUUID } from 'node:crypto';

import type { SignInResultDto, TokensDto, UserDto } from '@/store/api/api.generated';

/** The access token is an unsigned JWT, since the app reads only its expiry. */
export function createTokens({ expiresInSeconds = 900 } = {}): TokensDto {
  const claims = { jti: randomUUID(), exp: Math.floor(Date.now() / 1000) + expiresInSeconds };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return { accessToken: `header.${payload}.signature`, refreshToken: randomUUID() };
}

export function createSession(
  userOverrides: Partial<UserDto> = {},
  tokens: TokensDto = createTokens(),
): SignInResultDto {
  const user: UserDto = {
    id: randomUUID(),
    email: 'marta@example.com',
    displayName: 'Marta',
    role: 'member',
    locale: 'en',
    remindersOn: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...userOverrides,
  };
  return { ...tokens, user };
}
