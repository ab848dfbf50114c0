import { CITY_ZONE, MILLISECONDS_PER_MINUTE } from '../../common/madrid-time';

export const MINUTES_PER_DAY = 24 * 60;
export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

/** 1 January 1970 was a Thursday. */
const EPOCH_MINUTE_OF_WEEK = 3 * MINUTES_PER_DAY;

export function truncateToMinute(instant: Date): Date {
  return new Date(instant.getTime() - (instant.getTime() % MILLISECONDS_PER_MINUTE));
}

/** Returns the wall-clock minutes since Monday 00:00 in Europe/Madrid. */
export function getMinuteOfWeek(timestamp: number): number {
  const wallClockMinutes = Math.floor(
    timestamp / MILLISECONDS_PER_MINUTE - CITY_ZONE.utcOffset(timestamp),
  );
  return (wallClockMinutes + EPOCH_MINUTE_OF_WEEK) % MINUTES_PER_WEEK;
}

/** Returns the timestamp of the first daylight saving transition after `timestamp`. */
export function getNextClockChange(timestamp: number): number {
  return CITY_ZONE.untils.find((until) => until > timestamp) ?? Infinity;
}

/** Converts `HH:mm` to minutes since midnight. */
export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Converts a weekday (0 is Sunday) to the number of days since Monday. */
export function toDaysSinceMonday(weekday: number): number {
  return (weekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}
