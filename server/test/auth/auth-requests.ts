import type { Test } from 'supertest';
import type { SignInResultDto } from '../../src/auth/dto/sign-in.dto';
import type { Language } from '../../src/common/enums';
import type { TestApp } from '../support/test-app';

type ApiClient = Pick<TestApp, 'api'>;

export const EMAIL = 'marta@example.com';

export function requestCode({ api }: ApiClient, email: string = EMAIL, locale?: Language): Test {
  return api.post('/auth/code').send({ email, locale });
}

export function verifyCode({ api }: ApiClient, code: string, email: string = EMAIL): Test {
  return api.post('/auth/verify').send({ email, code });
}

export function refreshTokens({ api }: ApiClient, refreshToken: string): Test {
  return api.post('/auth/refresh').send({ refreshToken });
}

export function getMe({ api }: ApiClient, accessToken: string): Test {
  return api.get('/me').auth(accessToken, { type: 'bearer' });
}

export async function receiveCode(
  testApp: TestApp,
  email: string = EMAIL,
  locale?: Language,
): Promise<string> {
  await requestCode(testApp, email, locale).expect(200);
  return testApp.mailer.getSignInCode(email);
}

export async function signIn(
  testApp: TestApp,
  email: string = EMAIL,
  locale?: Language,
): Promise<SignInResultDto> {
  const code = await receiveCode(testApp, email, locale);
  const response = await verifyCode(testApp, code, email).expect(200);
  return response.body as SignInResultDto;
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
