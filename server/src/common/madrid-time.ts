import moment from 'moment-timezone';

export const CITY_TIME_ZONE = 'Europe/Madrid';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the `YYYY-MM-DD` day on which `instant` falls in Madrid. */
export function getMadridDay(instant: Date): string {
  return moment.tz(instant, CITY_TIME_ZONE).format('YYYY-MM-DD');
}

/**
 * Returns the instant at which Madrid's clocks show `time` (`HH:mm`) on `day`. When the clocks
 * change, a skipped time moves one hour later and a repeated time is its first instance.
 */
export function getMadridInstant(day: string, time: string = '00:00'): Date {
  return moment.tz(`${day}T${time}`, CITY_TIME_ZONE).toDate();
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(day: string): number {
  return new Date(day).getUTCDay();
}
