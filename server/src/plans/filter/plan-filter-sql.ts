import type { Position } from '../../geocoding/position';
import { formatMultirange } from '../schedule/open-minutes';
import { getMinuteOfWeek } from '../schedule/wall-clock';
import type { PlanFilter } from './plan-filter';

export const NEARBY_RADIUS_METERS = 2000;

interface PlanFilterSqlOptions {
  /**
   * PostgreSQL replans a prepared statement on every call for as long as the parameter values
   * give a lower cost estimate. This wraps each parameter in a subquery, which hides its value
   * from the planner, so the first query plan is reused.
   */
  useGenericPlan?: boolean;
}

function joinConditions(conditions: (string | false | undefined)[]): string {
  return conditions.filter(Boolean).join(' AND ');
}

/**
 * Without a parameter's value, the planner assumes that an array or range operator keeps about 1%
 * of the rows, and prefers a full scan. For `coalesce` it assumes half, which suits opening hours.
 */
function markUnselective(condition: string): string {
  return `coalesce(${condition}, false)`;
}

/**
 * The SQL conditions of a filter, shared by the list, the count, the pins and the areas. They
 * refer to the tables `plans` and `occurrences` by name. An instance serves one statement, and
 * collects that statement's parameters in `values`.
 */
export class PlanFilterSql {
  readonly values: unknown[] = [];

  constructor(
    readonly filter: PlanFilter,
    private readonly options: PlanFilterSqlOptions = {},
  ) {}

  /** Adds a parameter and returns the expression that reads it. */
  bindValue(value: unknown, sqlType: string): string {
    const placeholder = `$${this.values.push(value)}::${sqlType}`;
    return this.options.useGenericPlan ? `(SELECT ${placeholder})::${sqlType}` : placeholder;
  }

  bindInstant(instant: Date): string {
    return this.bindValue(instant.toISOString(), 'timestamptz');
  }

  /** Returns a `point` expression that is comparable with `plans.projected_position`. */
  bindPosition({ lat, lon }: Position): string {
    return `(SELECT project_position($${this.values.push(lat)}, $${this.values.push(lon)}))`;
  }

  /** The whole filter, as a condition on `plans` alone. */
  matchPlan(): string {
    const { dateWindow, origin } = this.filter;
    return joinConditions([
      this.matchAttributes(),
      this.matchUnexpired(),
      origin &&
        `plans.projected_position <@ circle(${this.bindPosition(origin)}, ${NEARBY_RADIUS_METERS})`,
      dateWindow &&
        `(${this.matchVenue()} OR plans.id IN (
          SELECT plan_id FROM occurrences WHERE ${this.matchOccurrence('occurrences')}
        ))`,
    ]);
  }

  /** Every condition except those on dates and on the distance from the origin. */
  matchAttributes(): string {
    const { categories, maxPrice, openNow, area, bounds, tsQuery, creatorId, planIds } =
      this.filter;
    return joinConditions([
      `plans.status = 'published'`,
      categories && `plans.category = ANY(${this.bindValue(categories, 'text[]')})`,
      maxPrice !== undefined && `plans.price_min <= ${this.bindValue(maxPrice, 'numeric')}`,
      openNow && this.matchOpenVenue(),
      area && `plans.area = ${this.bindValue(area, 'text')}`,
      bounds && this.matchRange('plans.lon', bounds.west, bounds.east),
      bounds && this.matchRange('plans.lat', bounds.south, bounds.north),
      creatorId && `plans.creator_id = ${this.bindValue(creatorId, 'uuid')}`,
      planIds && `plans.id = ANY(${this.bindValue(planIds, 'uuid[]')})`,
      tsQuery !== undefined &&
        `plans.id IN (
          SELECT plan_id FROM plan_search_vectors
          WHERE search_vector @@ ${this.bindValue(tsQuery, 'tsquery')}
        )`,
    ]);
  }

  /** The plan is a venue, or its last occurrence ends after the date window starts. */
  matchUnexpired(): string {
    return `plans.last_ends_at > ${this.bindWindowStart()}`;
  }

  /** The plan is a venue, and opens in the date window if there is one. */
  matchVenue(): string {
    const { dateWindow } = this.filter;
    if (!dateWindow) {
      return 'plans.open_minutes IS NOT NULL';
    }
    const weekdays = this.bindValue(dateWindow.venueWeekdays, 'smallint[]');
    const minutes = this.bindValue(formatMultirange(dateWindow.venueMinutes), 'int4multirange');
    const opensInWindow = `plans.open_weekdays && ${weekdays} OR plans.open_minutes && ${minutes}`;
    return `plans.open_minutes IS NOT NULL AND ${markUnselective(opensInWindow)}`;
  }

  matchOpenVenue(): string {
    const minuteOfWeek = getMinuteOfWeek(this.filter.now.getTime());
    return markUnselective(`plans.open_minutes @> ${this.bindValue(minuteOfWeek, 'integer')}`);
  }

  /** The occurrence named `alias` overlaps the date window. */
  matchOccurrence(alias: string): string {
    return `NOT ${alias}.is_cancelled
      AND ${alias}.effective_ends_at > ${this.bindWindowStart()}
      AND ${this.matchStartBeforeWindowEnd(alias)}`;
  }

  matchStartBeforeWindowEnd(alias: string): string {
    const endsAt = this.filter.dateWindow?.endsAt;
    return endsAt ? `${alias}.starts_at < ${this.bindInstant(endsAt)}` : 'true';
  }

  /** Without a date filter, the window starts now and has no end. */
  bindWindowStart(): string {
    return this.bindInstant(this.filter.dateWindow?.startsAt ?? this.filter.now);
  }

  private matchRange(column: string, min: number, max: number): string {
    return `${column} BETWEEN ${this.bindValue(min, 'float')} AND ${this.bindValue(max, 'float')}`;
  }
}
