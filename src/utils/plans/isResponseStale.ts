import { getMadridDay, hasPassed } from '@/utils/dates/madridTime';

import type { PlanSchedule } from './formatScheduleLabel';

/**
 * Returns true if time alone has changed the response since fetchedAt: the Madrid day is another,
 * an open status has expired, or an occurrence has ended.
 */
export function isResponseStale(plans: PlanSchedule[], fetchedAt: number, now: Date): boolean {
  if (getMadridDay(fetchedAt) < getMadridDay(now)) {
    return true;
  }
  return plans.some(({ occurrence, openStatus }) => {
    if (occurrence) {
      const { effectiveEndsAt } = occurrence;
      return hasPassed(effectiveEndsAt, now) && !hasPassed(effectiveEndsAt, fetchedAt);
    }
    return openStatus?.changesAt ? hasPassed(openStatus.changesAt, now) : false;
  });
}
