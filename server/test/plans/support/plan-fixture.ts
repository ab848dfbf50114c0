import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { AreaDto, AreaListDto } from '../../../src/areas/dto/area.dto';
import type { CalendarDayDto, PlanCalendarDto } from '../../../src/plans/dto/plan-calendar.dto';
import type { PlanDetailDto } from '../../../src/plans/dto/plan-detail.dto';
import type { PlanListQueryDto } from '../../../src/plans/dto/plan-filter-query.dto';
import type { PlanPinDto, PlanPinListDto } from '../../../src/plans/dto/plan-pin.dto';
import type {
  PlanCountDto,
  PlanPageDto,
  PlanSummaryDto,
} from '../../../src/plans/dto/plan-summary.dto';
import { PlanPublisher } from '../../../src/plans/plan-publisher';
import { createPublishedPlan, type PlanOverrides } from '../../factories/plan';
import { createTestApp, type TestApp } from '../../support/test-app';

export type PlanQuery = Partial<PlanListQueryDto>;

/** Typed access to the public plan routes and to the publisher of a test application. */
export class PlanFixture {
  testApp!: TestApp;

  setCurrentTime(instant: string | Date): void {
    this.testApp.clock.setCurrentTime(instant);
  }

  createPlan(overrides?: PlanOverrides): Promise<PlanDetailDto> {
    return createPublishedPlan(this.testApp.app, overrides);
  }

  archivePlan(planId: string): Promise<boolean> {
    const { app, database } = this.testApp;
    return database.transaction((transaction) =>
      app.get(PlanPublisher).archivePlan(transaction, planId),
    );
  }

  cancelOccurrence(planId: string, occurrenceId: string): Promise<boolean> {
    const { app, database } = this.testApp;
    return database.transaction((transaction) =>
      app.get(PlanPublisher).cancelOccurrence(transaction, planId, occurrenceId),
    );
  }

  getPage(query: PlanQuery = {}): Promise<PlanPageDto> {
    return this.getBody('/plans', query);
  }

  /** Follows the cursors to the last page. */
  async listPlans(query: PlanQuery = {}): Promise<PlanSummaryDto[]> {
    const { items, nextCursor } = await this.getPage(query);
    return nextCursor
      ? [...items, ...(await this.listPlans({ ...query, cursor: nextCursor }))]
      : items;
  }

  async listTitles(query: PlanQuery = {}): Promise<string[]> {
    return (await this.listPlans(query)).map((plan) => plan.title);
  }

  async countPlans(query: PlanQuery = {}): Promise<number> {
    return (await this.getBody<PlanCountDto>('/plans/count', query)).planCount;
  }

  async listPins(query: PlanQuery = {}): Promise<PlanPinDto[]> {
    return (await this.getBody<PlanPinListDto>('/plans/pins', query)).items;
  }

  async listAreas(query: PlanQuery = {}): Promise<AreaDto[]> {
    return (await this.getBody<AreaListDto>('/areas', query)).items;
  }

  async getCalendar(month: string): Promise<CalendarDayDto[]> {
    return (await this.getBody<PlanCalendarDto>('/plans/calendar', { month })).items;
  }

  async listDottedDays(month: string): Promise<string[]> {
    return (await this.getCalendar(month)).map((item) => item.day);
  }

  getPlan(planId: string): Promise<PlanDetailDto> {
    return this.getBody(`/plans/${planId}`, {});
  }

  private async getBody<Body>(path: string, query: object): Promise<Body> {
    const response = await this.testApp.api.get(path).query(query).expect(200);
    return response.body as Body;
  }
}

/** Registers the hooks that give each test an empty database, on Tuesday 2027-02-09 at 12:00. */
export function setUpPlanFixture(): PlanFixture {
  const fixture = new PlanFixture();
  beforeAll(async () => {
    fixture.testApp = await createTestApp();
  });
  beforeEach(() => fixture.testApp.reset());
  afterAll(() => fixture.testApp.close());
  return fixture;
}
