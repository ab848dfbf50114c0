import { addDays, getWeekday } from '../../../src/common/madrid-time';
import type { OpeningHours } from '../../../src/plans/plan-content';

/** Generated times are multiples of this step, so that they often fall on a boundary. */
export const TIME_STEP_MS = 30 * 60_000;
export const STEPS_PER_DAY = 48;

// Intl rather than moment-timezone, so that the reference shares no time zone code with the server.
const WALL_TIME_FORMAT = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Madrid',
  dateStyle: 'short',
  timeStyle: 'short',
});

/** `start` and `end` are wall times. */
interface Opening {
  start: string;
  end: string;
}

/** Returns `YYYY-MM-DD HH:mm` in Madrid. Wall times compare as strings. */
export function toWallTime(timestamp: number): string {
  return WALL_TIME_FORMAT.format(timestamp);
}

export function toWallDay(timestamp: number): string {
  return toWallTime(timestamp).slice(0, 10);
}

export function listOpenings(openingHours: OpeningHours[], day: string): Opening[] {
  return openingHours
    .filter((row) => row.weekday === getWeekday(day))
    .map(({ opens, closes }) => ({
      start: `${day} ${opens}`,
      end: `${closes <= opens ? addDays(day, 1) : day} ${closes}`,
    }));
}

export function isOpenAt(openingHours: OpeningHours[], timestamp: number): boolean {
  const wallTime = toWallTime(timestamp);
  const today = wallTime.slice(0, 10);
  return [addDays(today, -1), today]
    .flatMap((day) => listOpenings(openingHours, day))
    .some(({ start, end }) => start <= wallTime && wallTime < end);
}

/** Scans 15 days, since a clock change can skip the only opening of a week. */
export function findNextStatusChange(openingHours: OpeningHours[], now: number): string | null {
  const isOpen = isOpenAt(openingHours, now);
  for (let step = 1; step <= 15 * STEPS_PER_DAY; step += 1) {
    const timestamp = now + step * TIME_STEP_MS;
    if (isOpenAt(openingHours, timestamp) !== isOpen) {
      return new Date(timestamp).toISOString();
    }
  }
  return null;
}
