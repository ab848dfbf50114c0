import { addDays, getWeekday } from '../../src/common/madrid-time';
import { SAMPLE_PLANS } from '../sample-data/sample-plans';
import { createSampleId, getSeededFraction } from './deterministic-values';
import type { SeedContext } from './seed-context';

const DAY_COUNT = 30;
/** Sunday to Saturday. */
const MEAN_VIEWS_BY_WEEKDAY = [7, 3, 3, 4, 5, 8, 10];

/** Fills in the days of the last month that have no counters yet. */
export async function seedStatistics({ transaction, today }: SeedContext): Promise<void> {
  const days = Array.from({ length: DAY_COUNT }, (_, index) => addDays(today, -index));
  const rows = SAMPLE_PLANS.flatMap(({ cover }) =>
    days.map((day) => {
      const views = 2 * MEAN_VIEWS_BY_WEEKDAY[getWeekday(day)] * getSeededFraction(cover + day);
      return {
        plan_id: createSampleId(cover),
        day,
        views: Math.round(views),
        saves: Math.round(views * 0.3 * getSeededFraction(`saves/${cover}/${day}`)),
        calendar_adds: Math.round(views * 0.12 * getSeededFraction(`adds/${cover}/${day}`)),
      };
    }),
  );
  await transaction.query(
    `INSERT INTO plan_stats SELECT * FROM json_populate_recordset(NULL::plan_stats, $1)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(rows)],
  );
}
