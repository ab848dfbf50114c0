import supertest from 'supertest';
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

export type PlanQuery = Partial<PlanListQueryDto>;

/** A typed client of the public plan routes. Any status other than 200 throws. */
export class PlanClient {
  constructor(protected serverUrl: string) {}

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
    const response = await supertest(this.serverUrl).get(path).query(query).expect(200);
    return response.body as Body;
  }
}
