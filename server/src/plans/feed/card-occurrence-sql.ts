import type { PlanFilterSql } from '../filter/plan-filter-sql';

// Each condition selects at most one row of `occurrences` per plan: the one that its card shows.

/** The plan has no occurrence in the date window that satisfies `siblingCondition`. */
function matchNoSibling(sql: PlanFilterSql, siblingCondition: string): string {
  return `NOT EXISTS (
    SELECT FROM occurrences AS sibling
    WHERE sibling.plan_id = occurrences.plan_id
      AND ${sql.matchOccurrence('sibling')} AND (${siblingCondition})
  )`;
}

/** The first occurrence that overlaps the date window and has not ended. */
export function matchNextOccurrence(sql: PlanFilterSql): string {
  const { now, dateWindow } = sql.filter;
  const from = sql.bindInstant(dateWindow && dateWindow.startsAt > now ? dateWindow.startsAt : now);
  return `NOT occurrences.is_cancelled
    AND occurrences.previous_ends_at <= ${from} AND occurrences.effective_ends_at > ${from}
    AND ${sql.matchStartBeforeWindowEnd('occurrences')}`;
}

/** The last occurrence that overlaps the date window, if all of those have ended. */
export function matchLastEndedOccurrence(sql: PlanFilterSql): string {
  const { now, dateWindow } = sql.filter;
  if (!dateWindow || dateWindow.startsAt >= now) {
    return 'false';
  }
  const nowParameter = sql.bindInstant(now);
  const isUnendedOrLater = `sibling.effective_ends_at > ${nowParameter}
    OR (sibling.starts_at, sibling.id) > (occurrences.starts_at, occurrences.id)`;
  return `${sql.matchOccurrence('occurrences')} AND occurrences.effective_ends_at <= ${nowParameter}
    AND ${matchNoSibling(sql, isUnendedOrLater)}`;
}

/** The first occurrence that starts inside the date window. */
export function matchFirstStartInWindow(sql: PlanFilterSql): string {
  const windowStart = sql.bindWindowStart();
  const startsEarlierInWindow = `sibling.starts_at >= ${windowStart}
    AND (sibling.starts_at, sibling.id) < (occurrences.starts_at, occurrences.id)`;
  return `${sql.matchOccurrence('occurrences')} AND occurrences.starts_at >= ${windowStart}
    AND ${matchNoSibling(sql, startsEarlierInWindow)}`;
}

/** The first occurrence that continues into the date window, if none starts inside it. */
export function matchContinuingOccurrence(sql: PlanFilterSql): string {
  const windowStart = sql.bindWindowStart();
  return `${matchNextOccurrence(sql)} AND occurrences.starts_at < ${windowStart}
    AND ${matchNoSibling(sql, `sibling.starts_at >= ${windowStart}`)}`;
}
