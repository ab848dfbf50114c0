import { getMinuteOfWeek } from '../schedule/wall-clock';
import type { PlanFilter, Position } from './plan-filter';

const NEARBY_RADIUS_METERS = 2000;

/**
 * The SQL conditions of a filter, shared by the list, the count, the pins and the areas. They
 * refer to the tables `plans` and `occurrences` by name. An instance serves one statement, and
 * collects that statement's parameters in `values`.
 */
export class PlanFilterSql {
  readonly values: unknown[] = [];

  constructor(readonly filter: PlanFilter) {}

  /** Adds a parameter and returns its placeholder. */
  bindValue(value: unknown): string {
    return `$${this.values.push(value)}`;
  }

  /** The whole filter, as a condition on `plans` alone. */
  matchPlan(): string {
    if (!this.filter.dateWindow) {
      return this.matchAttributes();
    }
    return `${this.matchAttributes()} AND (
      ${this.matchVenue()}
      OR plans.id IN (SELECT plan_id FROM occurrences WHERE ${this.matchOccurrence('occurrences')})
    )`;
  }

  /** Every condition except the overlap with the date window. */
  matchAttributes(): string {
    const { now, dateWindow, categories, maxPrice, openNow, area } = this.filter;
    const { origin, bounds, searchQuery, creatorId, planIds } = this.filter;
    const conditions = [
      `plans.status = 'published'`,
      `plans.last_ends_at > ${this.bindValue(dateWindow?.startsAt ?? now)}`,
      categories && `plans.category = ANY(${this.bindValue(categories)})`,
      maxPrice !== undefined && `plans.price_min <= ${this.bindValue(maxPrice)}`,
      openNow && this.matchOpenVenue(),
      area && `plans.area = ${this.bindValue(area)}`,
      origin &&
        `plans.projected_position <@ circle(${this.projectPosition(origin)}, ${NEARBY_RADIUS_METERS})`,
      bounds &&
        `plans.lon BETWEEN ${this.bindValue(bounds.west)} AND ${this.bindValue(bounds.east)}`,
      bounds &&
        `plans.lat BETWEEN ${this.bindValue(bounds.south)} AND ${this.bindValue(bounds.north)}`,
      searchQuery && this.matchSearchQuery(searchQuery),
      creatorId && `plans.creator_id = ${this.bindValue(creatorId)}`,
      planIds && `plans.id = ANY(${this.bindValue(planIds)})`,
    ];
    return conditions.filter(Boolean).join(' AND ');
  }

  /** The plan is a venue, and opens in the date window if there is one. */
  matchVenue(): string {
    const { dateWindow } = this.filter;
    if (!dateWindow) {
      return 'plans.open_minutes IS NOT NULL';
    }
    const [startMinute, endMinute] = dateWindow.venueMinutes;
    return `plans.open_minutes IS NOT NULL AND (
      plans.open_weekdays && ${this.bindValue(dateWindow.venueWeekdays)}
      OR plans.open_minutes && int4range(${this.bindValue(startMinute)}, ${this.bindValue(endMinute)})
    )`;
  }

  matchOpenVenue(): string {
    const minuteOfWeek = getMinuteOfWeek(this.filter.now.getTime());
    return `plans.open_minutes @> ${this.bindValue(minuteOfWeek)}::integer`;
  }

  /** The row is its plan's first occurrence that overlaps the date window and has not ended. */
  matchNextOccurrence(): string {
    const { now, dateWindow } = this.filter;
    const from = this.bindValue(
      dateWindow && dateWindow.startsAt > now ? dateWindow.startsAt : now,
    );
    return `NOT occurrences.is_cancelled
      AND occurrences.previous_ends_at <= ${from} AND occurrences.effective_ends_at > ${from}
      AND occurrences.starts_at < ${this.bindWindowEnd()}`;
  }

  /** The row is its plan's last occurrence in the date window, and all of those have ended. */
  matchLastEndedOccurrence(): string {
    const { now, dateWindow } = this.filter;
    if (!dateWindow || dateWindow.startsAt >= now) {
      return 'false';
    }
    const nowParameter = this.bindValue(now);
    return `${this.matchOccurrence('occurrences')}
      AND occurrences.effective_ends_at <= ${nowParameter}
      AND NOT EXISTS (
        SELECT FROM occurrences AS sibling
        WHERE sibling.plan_id = occurrences.plan_id
          AND ${this.matchOccurrence('sibling')}
          AND (
            sibling.effective_ends_at > ${nowParameter}
            OR (sibling.starts_at, sibling.id) > (occurrences.starts_at, occurrences.id)
          )
      )`;
  }

  /** Returns a `point` expression that is comparable with `plans.projected_position`. */
  projectPosition({ lat, lon }: Position): string {
    return `project_position(${this.bindValue(lat)}, ${this.bindValue(lon)})`;
  }

  private matchOccurrence(alias: string): string {
    const { now, dateWindow } = this.filter;
    return `NOT ${alias}.is_cancelled
      AND ${alias}.effective_ends_at > ${this.bindValue(dateWindow?.startsAt ?? now)}
      AND ${alias}.starts_at < ${this.bindWindowEnd()}`;
  }

  private matchSearchQuery(searchQuery: string): string {
    // The inner SELECT makes PostgreSQL build the query once, not once per row.
    return `plans.id IN (
      SELECT plan_id FROM plan_search_vectors
      WHERE search_vector @@ (SELECT build_plan_search_query(${this.bindValue(searchQuery)}))
    )`;
  }

  private bindWindowEnd(): string {
    return this.bindValue(this.filter.dateWindow?.endsAt ?? 'infinity');
  }
}
