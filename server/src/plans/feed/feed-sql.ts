import { MILLISECONDS_PER_DAY } from '../../common/madrid-time';
import type { Position } from '../../geocoding/position';
import { NEARBY_RADIUS_METERS, type PlanFilterSql } from '../filter/plan-filter-sql';
import { PLAN_COLUMNS } from '../plan-rows';
import {
  matchContinuingOccurrence,
  matchFirstStartInWindow,
  matchLastEndedOccurrence,
  matchNextOccurrence,
} from './card-occurrence-sql';
import type { FeedKey } from './feed-cursor';
import type { FeedTier } from './feed-tiers';

const LONG_RUNNING_THRESHOLD_MS = MILLISECONDS_PER_DAY;

const FEED_PLAN_COLUMNS = `${PLAN_COLUMNS}, plans.photos -> 0 AS cover_photo`;

const FEED_OCCURRENCE_COLUMNS = `occurrences.id AS occurrence_id,
  format_instant(starts_at) AS starts_at, format_instant(ends_at) AS ends_at,
  format_instant(effective_ends_at) AS effective_ends_at`;

export interface TierSlice {
  /** A validated integer. It is written into the statement, since the query plan depends on it. */
  rowLimit: number;
  /** The number of rows that the page still needs, at most `rowLimit`. */
  missingRowCount: number;
  afterKey?: FeedKey;
}

function selectOpeningHours(sql: PlanFilterSql): string {
  return `${sql.filter.dateWindow ? 'plans.opening_hours_json' : 'NULL'} AS opening_hours`;
}

function bindTimestampKey(sql: PlanFilterSql, { sortValue, planId }: FeedKey): string {
  return `(${sql.bindInstant(new Date(sortValue))}, ${sql.bindValue(planId, 'uuid')})`;
}

function selectDatedPlans(
  sql: PlanFilterSql,
  condition: string,
  { rowLimit, afterKey }: TierSlice,
): string {
  return `
    SELECT ${FEED_PLAN_COLUMNS}, ${FEED_OCCURRENCE_COLUMNS}, NULL AS opening_hours,
      extract(epoch FROM occurrences.starts_at) * 1000 AS sort_value
    FROM occurrences
    JOIN plans ON plans.id = occurrences.plan_id
    JOIN users ON users.id = plans.creator_id
    WHERE ${sql.matchAttributes()} AND ${condition}
      ${afterKey ? `AND (starts_at, plan_id) > ${bindTimestampKey(sql, afterKey)}` : ''}
    ORDER BY occurrences.starts_at, occurrences.plan_id
    LIMIT ${rowLimit}`;
}

function selectVenues(
  sql: PlanFilterSql,
  condition: string,
  { rowLimit, afterKey }: TierSlice,
): string {
  return `
    SELECT ${FEED_PLAN_COLUMNS}, NULL AS occurrence_id, ${selectOpeningHours(sql)},
      extract(epoch FROM plans.published_at) * 1000 AS sort_value
    FROM plans
    JOIN users ON users.id = plans.creator_id
    WHERE ${sql.matchAttributes()} AND ${sql.matchVenue()} AND ${condition}
      ${afterKey ? `AND (plans.published_at, plans.id) < ${bindTimestampKey(sql, afterKey)}` : ''}
    ORDER BY plans.published_at DESC, plans.id DESC
    LIMIT ${rowLimit}`;
}

function selectNearbyPlans(
  sql: PlanFilterSql,
  origin: Position,
  { rowLimit, afterKey }: TierSlice,
): string {
  const distance = `plans.projected_position <-> ${sql.bindPosition(origin)}`;
  const lastKey =
    afterKey &&
    `(${sql.bindValue(afterKey.sortValue, 'float8')}, ${sql.bindValue(afterKey.planId, 'uuid')})`;
  // The GiST index orders by distance alone, so the outer query breaks the ties. It also applies
  // the radius: inside, the planner would underestimate the circle and sort all of it.
  return `
    SELECT * FROM (
      SELECT ${FEED_PLAN_COLUMNS}, ${FEED_OCCURRENCE_COLUMNS}, ${selectOpeningHours(sql)},
        ${distance} AS sort_value
      FROM plans
      JOIN users ON users.id = plans.creator_id
      LEFT JOIN LATERAL (
        SELECT * FROM occurrences
        WHERE occurrences.plan_id = plans.id
          AND (${matchNextOccurrence(sql)} OR ${matchLastEndedOccurrence(sql)})
        LIMIT 1
      ) AS occurrences ON true
      WHERE ${sql.matchAttributes()} AND ${sql.matchUnexpired()}
        AND (occurrences.id IS NOT NULL OR ${sql.matchVenue()})
        ${lastKey ? `AND (${distance}, plans.id) > ${lastKey}` : ''}
      ORDER BY sort_value
      FETCH FIRST ${rowLimit} ROWS WITH TIES
    ) AS nearest_plans
    WHERE sort_value <= ${NEARBY_RADIUS_METERS}
    ORDER BY sort_value, id
    LIMIT ${rowLimit}`;
}

function matchRecentStart(sql: PlanFilterSql): string {
  const threshold = new Date(sql.filter.now.getTime() - LONG_RUNNING_THRESHOLD_MS);
  return `occurrences.starts_at >= ${sql.bindInstant(threshold)}`;
}

function selectTier(sql: PlanFilterSql, tier: FeedTier, slice: TierSlice): string {
  switch (tier) {
    case 'upcoming':
      return selectDatedPlans(
        sql,
        `${matchNextOccurrence(sql)} AND ${matchRecentStart(sql)}`,
        slice,
      );
    case 'longRunning':
      return selectDatedPlans(
        sql,
        `${matchNextOccurrence(sql)} AND NOT ${matchRecentStart(sql)}`,
        slice,
      );
    case 'ended':
      return selectDatedPlans(sql, matchLastEndedOccurrence(sql), slice);
    case 'startingInWindow':
      return selectDatedPlans(sql, matchFirstStartInWindow(sql), slice);
    case 'continuing':
      return selectDatedPlans(sql, matchContinuingOccurrence(sql), slice);
    case 'openVenues':
      return selectVenues(sql, sql.matchOpenVenue(), slice);
    case 'closedVenues':
      return selectVenues(sql, `NOT ${sql.matchOpenVenue()}`, slice);
    case 'nearby':
      return selectNearbyPlans(sql, sql.filter.origin as Position, slice);
  }
}

/** Returns the statement that selects the next `FeedRow`s of a tier. */
export function buildTierStatement(sql: PlanFilterSql, tier: FeedTier, slice: TierSlice): string {
  return `
    SELECT * FROM (${selectTier(sql, tier, slice)}) AS tier
    LIMIT ${sql.bindValue(slice.missingRowCount, 'integer')}`;
}
