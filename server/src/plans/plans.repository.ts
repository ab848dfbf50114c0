import { Injectable } from '@nestjs/common';
import { CITY_TIME_ZONE } from '../common/madrid-time';
import { Database } from '../database/database';
import type { CalendarDayDto } from './dto/plan-calendar.dto';
import type { PlanFilter } from './filter/plan-filter';
import { PlanFilterSql } from './filter/plan-filter-sql';

// A PlanPinDto. No value needs escaping: they are numbers, a UUID and a constrained category.
const PIN_JSON = `format(
  '{"id":"%s","lat":%s,"lon":%s,"category":"%s","priceMin":%s,"priceMax":%s}',
  id, lat, lon, category, trim_scale(price_min), coalesce(trim_scale(price_max)::text, 'null')
)`;

@Injectable()
export class PlansRepository {
  constructor(private readonly database: Database) {}

  /** Returns null if `searchText` has no word. */
  async buildTsQuery(searchText: string): Promise<string | null> {
    const { rows } = await this.database.query<{ ts_query: string | null }>(
      'SELECT build_plan_search_query($1) AS ts_query',
      [searchText],
    );
    return rows[0].ts_query;
  }

  async countPlans(filter: PlanFilter): Promise<number> {
    const sql = new PlanFilterSql(filter);
    const { rows } = await this.database.query<{ plan_count: number }>(
      `SELECT count(*) AS plan_count FROM plans WHERE ${sql.matchPlan()}`,
      sql.values,
    );
    return rows[0].plan_count;
  }

  /**
   * Returns a `PlanPinListDto` as JSON text, since parsing and serializing thousands of rows would
   * block the event loop. The order is fixed, so that unchanged pins keep their ETag.
   */
  async getPinListJson(filter: PlanFilter): Promise<string> {
    const sql = new PlanFilterSql(filter);
    const { rows } = await this.database.query<{ pin_list: string }>(
      `SELECT format('{"items":[%s]}', string_agg(pin, ',')) AS pin_list
       FROM (SELECT ${PIN_JSON} AS pin FROM plans WHERE ${sql.matchPlan()} ORDER BY lat, id) AS pins`,
      sql.values,
    );
    return rows[0].pin_list;
  }

  /** `month` is `YYYY-MM`. */
  async listCalendarDays(month: string): Promise<CalendarDayDto[]> {
    // An occurrence skips the days that earlier ones cover, so a plan counts once per day.
    const { rows } = await this.database.query<CalendarDayDto>(
      `WITH plan_days AS (
         SELECT plans.category,
           generate_series(
             greatest(first_day, previous_last_day + 1, $1) - $1,
             least(last_day, ($1 + interval '1 month -1 day')::date) - $1
           ) AS day_offset
         FROM occurrences
         JOIN plans ON plans.id = occurrences.plan_id AND plans.status = 'published'
         CROSS JOIN LATERAL (
           SELECT timezone($2::text, previous_ends_at - interval '1 ms')::date AS previous_last_day
         ) AS previous
         WHERE NOT is_cancelled AND last_day >= $1 AND first_day < ($1 + interval '1 month')::date
       ), category_counts AS (
         SELECT day_offset, category, count(*) AS plan_count
         FROM plan_days
         GROUP BY day_offset, category
       )
       SELECT $1 + day_offset AS day, sum(plan_count) AS "planCount",
         array_agg(category ORDER BY plan_count DESC, category) AS categories
       FROM category_counts
       GROUP BY day_offset
       ORDER BY day_offset`,
      [`${month}-01`, CITY_TIME_ZONE],
    );
    return rows;
  }
}
