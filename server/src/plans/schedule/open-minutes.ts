import type { OpeningHours } from '../plan-content';
import { MINUTES_PER_DAY, MINUTES_PER_WEEK, toDaysSinceMonday, toMinuteOfDay } from './wall-clock';

/** Wall-clock minutes since Monday 00:00. The start is included and the end is excluded. */
export type MinuteRange = [start: number, end: number];

/** Returns the minutes from the midnight that starts the row's weekday until the row closes. */
export function getClosingMinute({ opens, closes }: OpeningHours): number {
  return toMinuteOfDay(closes) + (closes <= opens ? MINUTES_PER_DAY : 0);
}

function toMinuteRanges(row: OpeningHours): MinuteRange[] {
  const dayStart = toDaysSinceMonday(row.weekday) * MINUTES_PER_DAY;
  const start = dayStart + toMinuteOfDay(row.opens);
  const end = dayStart + getClosingMinute(row);
  if (end <= MINUTES_PER_WEEK) {
    return [[start, end]];
  }
  return [
    [start, MINUTES_PER_WEEK],
    [0, end - MINUTES_PER_WEEK],
  ];
}

/** Returns sorted ranges that neither overlap nor touch, split at the end of the week. */
export function toOpenMinutes(openingHours: OpeningHours[]): MinuteRange[] {
  const ranges = openingHours.flatMap(toMinuteRanges).sort((left, right) => left[0] - right[0]);
  const mergedRanges: MinuteRange[] = [];
  for (const [start, end] of ranges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && start <= previousRange[1]) {
      previousRange[1] = Math.max(previousRange[1], end);
    } else {
      mergedRanges.push([start, end]);
    }
  }
  return mergedRanges;
}

/** Formats ranges as a PostgreSQL `int4multirange` literal, such as `{[600,840),[990,1200)}`. */
export function formatMultirange(ranges: MinuteRange[]): string {
  return `{${ranges.map(([start, end]) => `[${start},${end})`).join(',')}}`;
}

export function parseMultirange(literal: string): MinuteRange[] {
  return JSON.parse(`[${literal.slice(1, -1).replaceAll(')', ']')}]`) as MinuteRange[];
}
