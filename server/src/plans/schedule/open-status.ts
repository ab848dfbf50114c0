import { MILLISECONDS_PER_MINUTE } from '../../common/madrid-time';
import type { OpenStatusDto } from '../dto/opening-hours.dto';
import type { MinuteRange } from './open-minutes';
import {
  getMinuteOfWeek,
  getNextClockChange,
  MINUTES_PER_WEEK,
  truncateToMinute,
} from './wall-clock';

function containsMinute(openMinutes: MinuteRange[], minuteOfWeek: number): boolean {
  return openMinutes.some(([start, end]) => start <= minuteOfWeek && minuteOfWeek < end);
}

/**
 * Returns the first minute after `minuteOfWeek` at which the venue opens or closes, counting on
 * into the next week. Returns undefined if the venue never closes.
 */
function findChangeMinute(openMinutes: MinuteRange[], minuteOfWeek: number): number | undefined {
  const [firstStart, firstEnd] = openMinutes[0];
  const currentOrNextRange = openMinutes.find(([, end]) => end > minuteOfWeek);
  if (!currentOrNextRange) {
    return firstStart + MINUTES_PER_WEEK;
  }
  const [start, end] = currentOrNextRange;
  if (minuteOfWeek < start) {
    return start;
  }
  if (end - start === MINUTES_PER_WEEK) {
    return undefined;
  }
  const continuesNextWeek = end === MINUTES_PER_WEEK && firstStart === 0;
  return continuesNextWeek ? firstEnd + MINUTES_PER_WEEK : end;
}

function findNextChange(openMinutes: MinuteRange[], isOpen: boolean, from: number): Date | null {
  const minuteOfWeek = getMinuteOfWeek(from);
  if (containsMinute(openMinutes, minuteOfWeek) !== isOpen) {
    return new Date(from);
  }

  const changeMinute = findChangeMinute(openMinutes, minuteOfWeek);
  if (changeMinute === undefined) {
    return null;
  }
  const changesAt = from + (changeMinute - minuteOfWeek) * MILLISECONDS_PER_MINUTE;

  // A daylight saving transition moves the wall clock, so the search restarts from there.
  const clockChangesAt = getNextClockChange(from);
  return changesAt < clockChangesAt
    ? new Date(changesAt)
    : findNextChange(openMinutes, isOpen, clockChangesAt);
}

/** `openMinutes` has at least one range. */
export function getOpenStatus(openMinutes: MinuteRange[], now: Date): OpenStatusDto {
  const minuteStart = truncateToMinute(now).getTime();
  const isOpen = containsMinute(openMinutes, getMinuteOfWeek(minuteStart));
  const changesAt = findNextChange(openMinutes, isOpen, minuteStart);
  return { isOpen, changesAt: changesAt?.toISOString() ?? null };
}
