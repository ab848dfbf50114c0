import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Environment } from '../config/environment';
import type { Queryable } from '../database/queryable';
import type { OccurrenceDetailDto } from './dto/occurrence.dto';
import type { PlanDetailDto } from './dto/plan-detail.dto';
import type { PlanContent } from './plan-content';
import { PlanDetailsRepository } from './plan-details.repository';
import { type MappingContext, toPlanContent, toPlanDetailDto } from './plan-mappers';
import { PlanNotFoundError } from './plan-not-found.error';

/** Reads live plans and occurrences by id. */
@Injectable()
export class PlanReader {
  constructor(
    private readonly planDetailsRepository: PlanDetailsRepository,
    private readonly clock: Clock,
    private readonly environment: Environment,
  ) {}

  async getPublishedPlan(planId: string): Promise<PlanDetailDto> {
    const row = await this.planDetailsRepository.findPlan(planId);
    if (row?.status !== 'published') {
      throw new PlanNotFoundError(planId);
    }
    return toPlanDetailDto(row, this.createMappingContext());
  }

  /** Includes archived plans. The order is unspecified. */
  async listPlanDetails(planIds: string[]): Promise<PlanDetailDto[]> {
    const rows = await this.planDetailsRepository.listPlans(planIds);
    const context = this.createMappingContext();
    return rows.map((row) => toPlanDetailDto(row, context));
  }

  /** Includes past and cancelled occurrences. The order is unspecified. */
  listOccurrenceDetails(occurrenceIds: string[]): Promise<OccurrenceDetailDto[]> {
    return this.planDetailsRepository.listOccurrences(occurrenceIds);
  }

  /** Returns the content of a published or archived plan, without its cancelled occurrences. */
  async findPlanContent(queryable: Queryable, planId: string): Promise<PlanContent | undefined> {
    const row = await this.planDetailsRepository.findPlan(planId, queryable);
    return row && toPlanContent(row);
  }

  private createMappingContext(): MappingContext {
    return { now: this.clock.getCurrentTime(), publicUrl: this.environment.PUBLIC_URL };
  }
}
