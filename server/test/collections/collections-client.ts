import type { Test } from 'supertest';
import type { CollectionDto, CollectionListDto } from '../../src/collections/dto/collection.dto';
import type { SavedPlanListDto, SavePlanDto } from '../../src/collections/dto/saved-plan.dto';
import type { TestUser } from '../factories/user';
import type { TestApp } from '../support/test-app';

/** The collection routes, called as one user. */
export class CollectionsClient {
  constructor(
    private readonly testApp: TestApp,
    private readonly user: TestUser,
  ) {}

  postCollection(name: string): Test {
    return this.testApp.api.post('/collections').set(this.user.headers).send({ name });
  }

  async createCollection(name: string): Promise<string> {
    const response = await this.postCollection(name).expect(201);
    return (response.body as CollectionDto).id;
  }

  renameCollection(collectionId: string, name: string): Test {
    return this.testApp.api
      .patch(`/collections/${collectionId}`)
      .set(this.user.headers)
      .send({ name });
  }

  deleteCollection(collectionId: string): Test {
    return this.testApp.api.delete(`/collections/${collectionId}`).set(this.user.headers);
  }

  async listCollections(): Promise<CollectionDto[]> {
    const response = await this.testApp.api.get('/collections').set(this.user.headers).expect(200);
    return (response.body as CollectionListDto).items;
  }

  savePlan(collectionId: string, planId: string, body?: SavePlanDto): Test {
    const path = `/collections/${collectionId}/plans/${planId}`;
    return this.testApp.api.put(path).set(this.user.headers).send(body);
  }

  savePlanToDefaultCollection(planId: string, body?: SavePlanDto): Test {
    return this.testApp.api.put(`/me/saved-plans/${planId}`).set(this.user.headers).send(body);
  }

  removeSavedPlan(collectionId: string, planId: string, occurrenceId?: string): Test {
    const path = `/collections/${collectionId}/plans/${planId}`;
    return this.testApp.api.delete(path).set(this.user.headers).query({ occurrenceId });
  }

  async listSavedPlans(): Promise<SavedPlanListDto> {
    const response = await this.testApp.api
      .get('/me/saved-plans')
      .set(this.user.headers)
      .expect(200);
    return response.body as SavedPlanListDto;
  }
}
