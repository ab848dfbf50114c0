import { LIMITS } from '@/constants/contract.generated';
import { i18n } from '@/i18n/i18n';
import { resolveLanguage } from '@/i18n/language';
import type { FieldErrorCode, OccurrenceInputDto } from '@/store/api/api.generated';
import { formatDay } from '@/utils/dates/formatDates';
import {
  addDays,
  createMadridMoment,
  DAYS_PER_WEEK,
  getDayDifference,
  getMadridDay,
  getMadridInstant,
  getMadridTime,
  isExistingMadridTime,
  type Instant,
} from '@/utils/dates/madridTime';
import { formatFieldError } from '@/utils/errors/errorMessages';
import { FieldRule } from '@/utils/forms/fieldRules';

import { hasEnded, mergeOccurrences } from './draftOccurrences';

/** One occurrence or a weekly series. Days and times are Madrid wall-clock values. */
export class OccurrenceForm {
  /** The server's id of the occurrence being changed. */
  id: string | undefined = undefined;

  /** The plan's other occurrences, which the rules on duplicates and on the limit need. */
  otherOccurrences: OccurrenceInputDto[] = [];

  @FieldRule(getStartDayError)
  startDay: string | null = null;

  @FieldRule(getStartTimeError)
  startTime: string | null = null;

  @FieldRule(getEndTimeError)
  endTime: string | null = null;

  isMultiDay = false;

  @FieldRule(getEndDayError)
  endDay: string | null = null;

  isWeekly = false;

  @FieldRule(getRepeatUntilError)
  repeatUntil: string | null = null;
}

/** Returns the last day on which an occurrence may start or end. */
export function getLatestDay(now: Instant): string {
  return getMadridDay(createMadridMoment(now).add(LIMITS.occurrenceYearsAhead, 'years').toDate());
}

/** Returns the days from start to end. Without `endDay`, `endTime <= startTime` is on the next day. */
export function getEndDayOffset(form: OccurrenceForm): number {
  const { startDay, startTime, endDay, endTime } = form;
  if (form.isMultiDay && startDay && endDay) return getDayDifference(startDay, endDay);
  return startTime && endTime && endTime <= startTime ? 1 : 0;
}

function listStartDays({ startDay, isWeekly, repeatUntil }: OccurrenceForm): string[] {
  if (!startDay) return [];
  const dayCount = isWeekly && repeatUntil ? getDayDifference(startDay, repeatUntil) : 0;
  const length = Math.floor(Math.max(dayCount, 0) / DAYS_PER_WEEK) + 1;
  return Array.from({ length }, (_, weekIndex) => addDays(startDay, weekIndex * DAYS_PER_WEEK));
}

/** Repetitions keep the wall-clock times across clock changes. Only the first one keeps `id`. */
export function buildOccurrences(form: OccurrenceForm): OccurrenceInputDto[] {
  const { startTime, endTime } = form;
  if (!startTime) return [];
  const endDayOffset = getEndDayOffset(form);
  return listStartDays(form).map((day, index) => ({
    id: index === 0 ? form.id : undefined,
    startsAt: getMadridInstant(day, startTime).toISOString(),
    endsAt: endTime && getMadridInstant(addDays(day, endDayOffset), endTime).toISOString(),
  }));
}

function getTimes(occurrence: OccurrenceInputDto): Pick<OccurrenceForm, 'startTime' | 'endTime'> {
  const { startsAt, endsAt } = occurrence;
  return { startTime: getMadridTime(startsAt), endTime: endsAt ? getMadridTime(endsAt) : null };
}

/** Without `occurrence`, the form adds a date, and suggests the times of the plan's last one. */
export function createOccurrenceValues(
  otherOccurrences: OccurrenceInputDto[],
  occurrence?: OccurrenceInputDto,
): OccurrenceForm {
  const template = occurrence ?? otherOccurrences.at(-1);
  const values = { ...new OccurrenceForm(), otherOccurrences, ...(template && getTimes(template)) };
  if (!occurrence) return values;

  const startDay = getMadridDay(occurrence.startsAt);
  const endDay = getMadridDay(occurrence.endsAt ?? occurrence.startsAt);
  const isMultiDay = getDayDifference(startDay, endDay) !== getEndDayOffset(values);
  return { ...values, id: occurrence.id, startDay, isMultiDay, endDay: isMultiDay ? endDay : null };
}

function formatErrorCode(code: FieldErrorCode): string {
  return formatFieldError({ code }, i18n.t);
}

function getDayError(day: string | null): string | undefined {
  if (!day) return i18n.t('editor.dates.dayRequired');
  return day > getLatestDay(new Date()) ? formatErrorCode('TOO_FAR_AHEAD') : undefined;
}

function getSkippedTimeError(day: string, time: string): string | undefined {
  if (isExistingMadridTime(day, time)) return undefined;
  const dayLabel = formatDay(day, 'longDayMonth', resolveLanguage(i18n.language));
  return i18n.t('editor.dates.skippedTime', { day: dayLabel, time });
}

function getStartDayError(startDay: string | null, form: OccurrenceForm): string | undefined {
  const [occurrence] = buildOccurrences(form);
  const isPast = occurrence && hasEnded(occurrence, new Date());
  return isPast ? i18n.t('editor.dates.past') : getDayError(startDay);
}

function getStartTimeError(startTime: string | null, form: OccurrenceForm): string | undefined {
  if (!startTime) return i18n.t('editor.dates.timeRequired');
  const [occurrence] = buildOccurrences(form);
  if (form.otherOccurrences.some(({ startsAt }) => startsAt === occurrence?.startsAt)) {
    return i18n.t('editor.dates.duplicate');
  }
  return listStartDays(form)
    .map((day) => getSkippedTimeError(day, startTime))
    .find(Boolean);
}

function getEndTimeError(endTime: string | null, form: OccurrenceForm): string | undefined {
  if (!endTime) return form.isMultiDay ? i18n.t('editor.dates.timeRequired') : undefined;
  if (!form.startDay) return undefined;
  return getSkippedTimeError(addDays(form.startDay, getEndDayOffset(form)), endTime);
}

function getEndDayError(endDay: string | null, form: OccurrenceForm): string | undefined {
  if (!form.isMultiDay) return undefined;
  const [occurrence] = buildOccurrences(form);
  const isReversed = occurrence?.endsAt && occurrence.endsAt <= occurrence.startsAt;
  return isReversed ? formatErrorCode('INVALID_RANGE') : getDayError(endDay);
}

function getRepeatUntilError(repeatUntil: string | null, form: OccurrenceForm): string | undefined {
  if (!form.isWeekly) return undefined;
  const dayError = getDayError(repeatUntil);
  if (dayError) return dayError;
  if (listStartDays(form).length === 1) return i18n.t('editor.dates.repeatTooShort');

  const limit = LIMITS.occurrencesPerPlan;
  const occurrenceCount = mergeOccurrences(form.otherOccurrences, buildOccurrences(form)).length;
  return occurrenceCount > limit ? i18n.t('editor.dates.limit', { limit }) : undefined;
}
