import type { OpenStatusDto } from '../dto/opening-hours.dto';
import type { MinuteRange } from './open-minutes';
import {
  getMinuteOfWeek,
  getNextClockChange,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_WEEK,
} from './wall-clock';

function containsMinute(openMinutes: MinuteRange[], minuteOfWeek: number): boolean {
  return openMinutes.some(([start, end]) => start <= minuteOfWeek && minuteOfWeek < end);
}

/** Returns the sorted minutes at which the venue opens or closes; none if it never closes. */
function getChangeMinutes(openMinutes: MinuteRange[]): number[] {
  const bounds = openMinutes.flat();
  const isOpenAcrossWeeks = bounds[0] === 0 && bounds.at(-1) === MINUTES_PER_WEEK;
  return isOpenAcrossWeeks ? bounds.slice(1, -1) : bounds;
}

function findNextChange(openMinutes: MinuteRange[], isOpen: boolean, from: number): Date | null {
  const minuteOfWeek = getMinuteOfWeek(from);
  if (containsMinute(openMinutes, minuteOfWeek) !== isOpen) {
    return new Date(from);
  }

  const changeMinutes = getChangeMinutes(openMinutes);
  if (changeMinutes[0] === undefined) {
    return null;
  }
  const changeMinute =
    changeMinutes.find((minute) => minute > minuteOfWeek) ?? changeMinutes[0] + MINUTES_PER_WEEK;
  const changesAt = from + (changeMinute - minuteOfWeek) * MILLISECONDS_PER_MINUTE;

  // A daylight saving transition moves the wall clock, so the search restarts from there.
  const clockChangesAt = getNextClockChange(from);
  return changesAt < clockChangesAt
    ? new Date(changesAt)
    : findNextChange(openMinutes, isOpen, clockChangesAt);
}

export function getOpenStatus(openMinutes: MinuteRange[], now: Date): OpenStatusDto {
  const minuteStart = now.getTime() - (now.getTime() % MILLISECONDS_PER_MINUTE);
  const isOpen = containsMinute(openMinutes, getMinuteOfWeek(minuteStart));
  const changesAt = findNextChange(openMinutes, isOpen, minuteStart);
  return { isOpen, changesAt: changesAt?.toISOString() ?? null };
}
