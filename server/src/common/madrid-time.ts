import moment from 'moment-timezone';

export const CITY_TIME_ZONE = 'Europe/Madrid';

/** Its offsets are minutes west of UTC. Using them directly avoids a moment object per call. */
export const CITY_ZONE = moment.tz.zone(CITY_TIME_ZONE) as moment.MomentZone;

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the `YYYY-MM-DD` day on which `instant` falls in Madrid. */
export function getMadridDay(instant: Date): string {
  const offsetMs = CITY_ZONE.utcOffset(instant.getTime()) * MILLISECONDS_PER_MINUTE;
  return new Date(instant.getTime() - offsetMs).toISOString().slice(0, 10);
}

/**
 * Returns the instant at which Madrid's clocks show `time` (`HH:mm`) on `day`. When the clocks
 * change, a skipped time moves one hour later and a repeated time is its first instance.
 */
export function getMadridInstant(day: string, time: string = '00:00'): Date {
  const wallClockMs = Date.parse(`${day}T${time}Z`);
  return new Date(wallClockMs + CITY_ZONE.parse(wallClockMs) * MILLISECONDS_PER_MINUTE);
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(day: string): number {
  return new Date(day).getUTCDay();
}
