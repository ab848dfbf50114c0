import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { prepareStatement, type Queryable } from '../database/queryable';
import {
  OCCURRENCE_COLUMNS,
  type OccurrenceRow,
  OPENING_HOURS_JSON,
  PLAN_COLUMNS,
  type PlanDetailRow,
} from './plan-rows';

const SELECT_PLAN_DETAILS = `
  SELECT ${PLAN_COLUMNS}, plans.status, plans.body, plans.recommendation, plans.address,
    plans.website_url, plans.photos, creators.follower_count,
    ${OPENING_HOURS_JSON} AS opening_hours,
    (
      SELECT coalesce(json_agg(occurrence), '[]')
      FROM (
        SELECT ${OCCURRENCE_COLUMNS} FROM occurrences
        WHERE plan_id = plans.id AND NOT is_cancelled
        ORDER BY starts_at, id
      ) AS occurrence
    ) AS occurrences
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

  async listOccurrences(occurrenceIds: string[]): Promise<OccurrenceRow[]> {
    const { rows } = await this.database.query<OccurrenceRow>(
      `SELECT ${OCCURRENCE_COLUMNS} FROM occurrences WHERE id = ANY($1)`,
      [occurrenceIds],
    );
    return rows;
  }
}
