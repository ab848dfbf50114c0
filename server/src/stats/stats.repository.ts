import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import type { Photo } from '../media/photo';
import type { DayStatsDto, PlanStatsDto, StatCountsDto } from './dto/stats.dto';

export interface PlanDay {
  planId: string;
  day: string;
}

export interface DayRange {
  firstDay: string;
  lastDay: string;
}

type PlanStatsRow = Omit<PlanStatsDto, 'coverPhoto'> & { coverPhoto: Photo | null };

const SUM_COLUMNS = `coalesce(sum(views), 0) AS views, coalesce(sum(saves), 0) AS saves,
  coalesce(sum(calendar_adds), 0) AS "calendarAdds"`;

@Injectable()
export class StatsRepository {
  constructor(private readonly database: Database) {}

  /** Returns false if `planId` is not a published plan. */
  async incrementCounters(
    queryable: Queryable,
    { planId, day }: PlanDay,
    { views = 0, saves = 0, calendarAdds = 0 }: Partial<StatCountsDto>,
  ): Promise<boolean> {
    const { rowCount } = await queryable.query(
      `INSERT INTO plan_stats (plan_id, day, views, saves, calendar_adds)
       SELECT id, $2, $3, $4, $5 FROM plans WHERE id = $1 AND status = 'published'
       ON CONFLICT (plan_id, day) DO UPDATE
       SET views = plan_stats.views + $3, saves = plan_stats.saves + $4,
         calendar_adds = plan_stats.calendar_adds + $5`,
      [planId, day, views, saves, calendarAdds],
    );
    return rowCount === 1;
  }

  async decrementSaves(transaction: Queryable, planDays: PlanDay[]): Promise<void> {
    // Rows are locked in key order, so two users who remove the same plans cannot deadlock.
    await transaction.query(
      `WITH locked_rows AS (
         SELECT plan_id, day FROM plan_stats
         WHERE (plan_id, day) IN (SELECT * FROM unnest($1::uuid[], $2::date[]))
         ORDER BY plan_id, day FOR UPDATE
       )
       UPDATE plan_stats SET saves = saves - 1 WHERE (plan_id, day) IN (TABLE locked_rows)`,
      [planDays.map(({ planId }) => planId), planDays.map(({ day }) => day)],
    );
  }

  /** Retracts every counted save in the user's collections, ahead of their deletion. */
  async decrementUserSaves(transaction: Queryable, userId: string): Promise<void> {
    const { rows: planDays } = await transaction.query<PlanDay>(
      `SELECT DISTINCT plan_id AS "planId", counted_on AS day
       FROM saved_plans JOIN collections ON collections.id = collection_id
       WHERE user_id = $1 AND counted_on IS NOT NULL`,
      [userId],
    );
    await this.decrementSaves(transaction, planDays);
  }

  async listDayStats(creatorId: string, { firstDay, lastDay }: DayRange): Promise<DayStatsDto[]> {
    const { rows } = await this.database.query<DayStatsDto>(
      `SELECT day, ${SUM_COLUMNS}
       FROM (SELECT $2::date + generate_series(0, $3::date - $2::date) AS day) AS days
       LEFT JOIN (
         SELECT plan_stats.* FROM plan_stats JOIN plans ON plans.id = plan_id
         WHERE creator_id = $1 AND day BETWEEN $2 AND $3
       ) AS creator_stats USING (day)
       GROUP BY day
       ORDER BY day`,
      [creatorId, firstDay, lastDay],
    );
    return rows;
  }

  async listPlanStats(creatorId: string, { firstDay, lastDay }: DayRange): Promise<PlanStatsRow[]> {
    const { rows } = await this.database.query<PlanStatsRow>(
      `SELECT plans.id AS "planId", title, category, photos -> 0 AS "coverPhoto",
         status = 'published' AS "isAvailable", ${SUM_COLUMNS}
       FROM plans LEFT JOIN plan_stats ON plan_id = plans.id AND day BETWEEN $2 AND $3
       WHERE creator_id = $1
       GROUP BY plans.id
       HAVING status = 'published' OR sum(views + saves + calendar_adds) > 0
       ORDER BY views DESC, saves DESC, title, plans.id`,
      [creatorId, firstDay, lastDay],
    );
    return rows;
  }
}
