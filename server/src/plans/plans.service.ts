import { Injectable } from '@nestjs/common';
import type { PlanCalendarDto } from './dto/plan-calendar.dto';
import type { PlanFilterQueryDto } from './dto/plan-filter-query.dto';
import type { PlanCountDto } from './dto/plan-summary.dto';
import { PlanFilterResolver } from './filter/plan-filter-resolver';
import { PlansRepository } from './plans.repository';

@Injectable()
export class PlansService {
  constructor(
    private readonly plansRepository: PlansRepository,
    private readonly planFilterResolver: PlanFilterResolver,
  ) {}

  async countPlans(query: PlanFilterQueryDto): Promise<PlanCountDto> {
    const filter = await this.planFilterResolver.resolveFilter(query);
    return { planCount: await this.plansRepository.countPlans(filter) };
  }

  async getPinListJson(query: PlanFilterQueryDto): Promise<string> {
    const filter = await this.planFilterResolver.resolveFilter(query);
    return this.plansRepository.getPinListJson(filter);
  }

  async getCalendar(month: string): Promise<PlanCalendarDto> {
    return { items: await this.plansRepository.listCalendarDays(month) };
  }
}
