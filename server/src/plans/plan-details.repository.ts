import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { prepareStatement, type Queryable } from '../database/queryable';
import type { OccurrenceDetailDto } from './dto/occurrence.dto';
import { OCCURRENCE_DETAIL_COLUMNS, PLAN_COLUMNS, type PlanDetailRow } from './plan-rows';

const SELECT_PLAN_DETAILS = `
  SELECT ${PLAN_COLUMNS}, plans.status, plans.body, plans.recommendation, plans.address,
    plans.website_url, plans.photos, creators.follower_count,
    plans.opening_hours_json AS opening_hours, plans.occurrences_json AS occurrences
  FROM plans
  LEFT JOIN users ON users.id = plans.creator_id
  LEFT JOIN creators ON creators.user_id = plans.creator_id`;

const FIND_PLAN = prepareStatement(`${SELECT_PLAN_DETAILS} WHERE plans.id = $1`);

/** Reads plans by id, whether published or archived. */
@Injectable()
export class PlanDetailsRepository {
  constructor(private readonly database: Database) {}

  async findPlan(
    planId: string,
    queryable: Queryable = this.database,
  ): Promise<PlanDetailRow | undefined> {
    const { rows } = await queryable.query<PlanDetailRow>(FIND_PLAN, [planId]);
    return rows[0];
  }

  async listPlans(planIds: string[]): Promise<PlanDetailRow[]> {
    const { rows } = await this.database.query<PlanDetailRow>(
      `${SELECT_PLAN_DETAILS} WHERE plans.id = ANY($1)`,
      [planIds],
    );
    return rows;
  }

  async listOccurrences(occurrenceIds: string[]): Promise<OccurrenceDetailDto[]> {
    const { rows } = await this.database.query<OccurrenceDetailDto>(
      `SELECT ${OCCURRENCE_DETAIL_COLUMNS} FROM occurrences WHERE id = ANY($1)`,
      [occurrenceIds],
    );
    return rows;
  }
}
