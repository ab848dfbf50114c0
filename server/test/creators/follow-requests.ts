import type { Test } from 'supertest';
import type { CreatorDto } from '../../src/creators/dto/creator.dto';
import type { TestUser } from '../factories/user';
import type { TestApp } from '../support/test-app';

export function followCreator({ api }: TestApp, user: TestUser, creatorId: string): Test {
  return api.put(`/creators/${creatorId}/follow`).set(user.headers);
}

export function unfollowCreator({ api }: TestApp, user: TestUser, creatorId: string): Test {
  return api.delete(`/creators/${creatorId}/follow`).set(user.headers);
}

export async function getFollowerCount({ api }: TestApp, creatorId: string): Promise<number> {
  const response = await api.get(`/creators/${creatorId}`).expect(200);
  return (response.body as CreatorDto).followerCount;
}
