import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import type { PlanFilterQueryDto } from '../dto/plan-filter-query.dto';
import { PlansRepository } from '../plans.repository';
import { parsePlanFilter, type PlanFilter } from './plan-filter';

@Injectable()
export class PlanFilterResolver {
  constructor(
    private readonly plansRepository: PlansRepository,
    private readonly clock: Clock,
  ) {}

  /**
   * The search text is converted in a statement of its own, so that the planner sees the words
   * and can estimate how many plans they match.
   */
  async resolveFilter(
    query: PlanFilterQueryDto,
    now: Date = this.clock.getCurrentTime(),
  ): Promise<PlanFilter> {
    const filter = parsePlanFilter(query, now);
    return query.searchQuery
      ? { ...filter, tsQuery: await this.plansRepository.buildTsQuery(query.searchQuery) }
      : filter;
  }
}
