import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/ca';
import 'moment/locale/es';

export const CITY_TIME_ZONE = 'Europe/Madrid';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;
/** Weekday numbers (0 is Sunday) in display order. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const madridZone = moment.tz.zone(CITY_TIME_ZONE) as moment.MomentZone;

/** A Date, an ISO 8601 string or epoch milliseconds. */
export type Instant = Date | string | number;

/**
 * Parses a string without a UTC offset as Madrid wall-clock time. The locale is set on the
 * instance because importing a moment locale changes the global one.
 */
export function createMadridMoment(value: Instant, locale = 'en'): moment.Moment {
  return moment.tz(value, CITY_TIME_ZONE).locale(locale);
}

/**
 * Returns the Madrid wall clock as YYYY-MM-DDTHH:mm. Every card needs it several times, so it reads
 * only the zone's offset and builds no moment.
 */
function getMadridTimestamp(instant: Instant): string {
  const epochMs = new Date(instant).getTime();
  return new Date(epochMs - madridZone.utcOffset(epochMs) * MINUTE_MS).toISOString().slice(0, 16);
}

/** Returns YYYY-MM-DD. */
export function getMadridDay(instant: Instant): string {
  return getMadridTimestamp(instant).slice(0, 10);
}

/** Returns HH:mm. */
export function getMadridTime(instant: Instant): string {
  return getMadridTimestamp(instant).slice(11);
}

/** On clock-change days, a skipped time moves one hour forward and a repeated time is the first. */
export function getMadridInstant(day: string, time = '00:00'): Date {
  return createMadridMoment(`${day}T${time}`).toDate();
}

/** Returns false for a time in the hour that the spring clock change skips. */
export function isExistingMadridTime(day: string, time: string): boolean {
  return getMadridTime(getMadridInstant(day, time)) === time;
}

// Date parses YYYY-MM-DD as midnight in UTC, where every day has 24 hours.
export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The result is negative when toDay is before fromDay. */
export function getDayDifference(fromDay: string, toDay: string): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(day: string): number {
  return new Date(day).getUTCDay();
}

/** Returns true when instant <= now, since intervals include their start and exclude their end. */
export function hasPassed(instant: Instant, now: Instant): boolean {
  return new Date(instant) <= new Date(now);
}
