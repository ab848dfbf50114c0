import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import type { PlanFilterQueryDto } from '../dto/plan-filter-query.dto';
import { PlansRepository } from '../plans.repository';
import { truncateToMinute } from '../schedule/wall-clock';
import { parsePlanFilter, type PlanFilter } from './plan-filter';

@Injectable()
export class PlanFilterResolver {
  constructor(
    private readonly plansRepository: PlansRepository,
    private readonly clock: Clock,
  ) {}

  async resolveFilter(
    query: PlanFilterQueryDto,
    now: Date = this.clock.getCurrentTime(),
  ): Promise<PlanFilter> {
    // A cursor carries the filter's instant. With milliseconds, no two pages would share an ETag.
    const filter = parsePlanFilter(query, truncateToMinute(now));
    if (!query.searchQuery) {
      return filter;
    }
    // With the finished tsquery as a parameter, the planner can estimate how many plans match.
    return { ...filter, tsQuery: await this.plansRepository.buildTsQuery(query.searchQuery) };
  }
}
