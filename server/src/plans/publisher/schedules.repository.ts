import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/queryable';
import type { OccurrenceContent, OpeningHours } from '../plan-content';
import { OCCURRENCE_DETAIL_COLUMNS } from '../plan-rows';
import { getOccurrenceSpan } from '../schedule/occurrence-span';

const UPDATE_DERIVED_OCCURRENCE_COLUMNS = `
  UPDATE occurrences SET previous_ends_at = coalesce(derived.previous_ends_at, '-infinity')
  FROM (
    SELECT id, max(effective_ends_at) OVER (
      ORDER BY starts_at, id ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
    ) AS previous_ends_at
    FROM occurrences
    WHERE plan_id = $1 AND NOT is_cancelled
  ) AS derived
  WHERE occurrences.plan_id = $1 AND occurrences.id = derived.id`;

const UPDATE_DERIVED_PLAN_COLUMNS = `
  WITH uncancelled AS (
    SELECT * FROM occurrences WHERE plan_id = $1 AND NOT is_cancelled
  ), occurrence_details AS (
    SELECT ${OCCURRENCE_DETAIL_COLUMNS} FROM uncancelled ORDER BY starts_at, id
  ), hours AS (
    SELECT weekday, left(opens::text, 5) AS opens, left(closes::text, 5) AS closes
    FROM opening_hours
    WHERE plan_id = $1
    ORDER BY weekday, opening_hours.opens, opening_hours.closes
  )
  UPDATE plans SET
    occurrences_json = to_json(ARRAY(SELECT occurrence_details FROM occurrence_details)),
    opening_hours_json = to_json(ARRAY(SELECT hours FROM hours)),
    last_ends_at = CASE
      WHEN open_minutes IS NOT NULL THEN 'infinity'
      ELSE (SELECT coalesce(max(effective_ends_at), '-infinity') FROM uncancelled)
    END
  WHERE id = $1`;

/** Writes a plan's occurrences and opening hours. The caller holds the lock on the plan's row. */
@Injectable()
export class SchedulesRepository {
  async replaceOpeningHours(
    transaction: Queryable,
    planId: string,
    openingHours: OpeningHours[],
  ): Promise<void> {
    await transaction.query('DELETE FROM opening_hours WHERE plan_id = $1', [planId]);
    await transaction.query(
      `INSERT INTO opening_hours (plan_id, weekday, opens, closes)
       SELECT DISTINCT $1::uuid, weekday, opens, closes
       FROM json_to_recordset($2) AS hours (weekday smallint, opens time, closes time)`,
      [planId, JSON.stringify(openingHours)],
    );
  }

  async replaceOccurrences(
    transaction: Queryable,
    planId: string,
    occurrences: OccurrenceContent[],
  ): Promise<void> {
    const records = occurrences.map((occurrence) => ({
      ...occurrence,
      ...getOccurrenceSpan(occurrence),
      id: occurrence.id ?? randomUUID(),
    }));
    await transaction.query(
      `UPDATE occurrences SET is_cancelled = true
       WHERE plan_id = $1 AND NOT is_cancelled AND id <> ALL($2)`,
      [planId, records.map((record) => record.id)],
    );
    // The conflict target includes plan_id, so another plan's id violates the primary key.
    await transaction.query(
      `INSERT INTO occurrences
         (plan_id, id, starts_at, ends_at, effective_ends_at, first_day, last_day)
       SELECT $1, id, "startsAt", "endsAt", "effectiveEndsAt", "firstDay", "lastDay"
       FROM json_to_recordset($2) AS occurrence (
         id uuid, "startsAt" timestamptz, "endsAt" timestamptz, "effectiveEndsAt" timestamptz,
         "firstDay" date, "lastDay" date
       )
       ON CONFLICT (plan_id, id) DO UPDATE SET
         starts_at = excluded.starts_at, ends_at = excluded.ends_at,
         effective_ends_at = excluded.effective_ends_at,
         first_day = excluded.first_day, last_day = excluded.last_day
       WHERE NOT occurrences.is_cancelled`,
      [planId, JSON.stringify(records)],
    );
  }

  async cancelOccurrence(
    transaction: Queryable,
    planId: string,
    occurrenceId: string,
  ): Promise<boolean> {
    const { rowCount } = await transaction.query(
      'UPDATE occurrences SET is_cancelled = true WHERE plan_id = $1 AND id = $2',
      [planId, occurrenceId],
    );
    return rowCount === 1;
  }

  /** Recomputes the columns that derive from the stored occurrences and opening hours. */
  async updateDerivedColumns(transaction: Queryable, planId: string): Promise<void> {
    await transaction.query(UPDATE_DERIVED_OCCURRENCE_COLUMNS, [planId]);
    await transaction.query(UPDATE_DERIVED_PLAN_COLUMNS, [planId]);
  }
}
