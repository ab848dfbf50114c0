import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { PlanDetailDto } from '../../../src/plans/dto/plan-detail.dto';
import { PlanPublisher } from '../../../src/plans/plan-publisher';
import { archivePlan } from '../../factories/archived-plan';
import { createPublishedPlan, type PlanOverrides } from '../../factories/plan';
import { createTestApp, type TestApp } from '../../support/test-app';
import { PlanClient } from './plan-client';

/** A client that also controls the clock and the live plans of its test application. */
export class PlanFixture extends PlanClient {
  testApp!: TestApp;

  async startApp(): Promise<void> {
    this.testApp = await createTestApp();
    this.serverUrl = this.testApp.url;
  }

  setCurrentTime(instant: string | Date): void {
    this.testApp.clock.setCurrentTime(instant);
  }

  createPlan(overrides?: PlanOverrides): Promise<PlanDetailDto> {
    return createPublishedPlan(this.testApp.app, overrides);
  }

  archivePlan(planId: string): Promise<void> {
    return archivePlan(this.testApp.app, planId);
  }

  cancelOccurrence(planId: string, occurrenceId: string): Promise<boolean> {
    const { app, database } = this.testApp;
    return database.transaction((transaction) =>
      app.get(PlanPublisher).cancelOccurrence(transaction, planId, occurrenceId),
    );
  }
}

/** Registers the hooks that give each test an empty database, on Tuesday 2027-02-09 at 12:00. */
export function setUpPlanFixture(): PlanFixture {
  const fixture = new PlanFixture('');
  beforeAll(() => fixture.startApp());
  beforeEach(() => fixture.testApp.reset());
  afterAll(() => fixture.testApp.close());
  return fixture;
}
