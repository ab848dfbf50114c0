import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';
import type { OccurrenceDetailDto, OpeningHoursDto } from '@/store/api/api.generated';
import { formatRelativeDay, formatTimeRange, formatWeekday } from '@/utils/dates/formatDates';
import { WEEKDAYS_FROM_MONDAY } from '@/utils/dates/madridTime';
import { formatHourRanges, getWeekdayRanges } from '@/utils/hours/weeklyHours';
import { formatOccurrenceSpan } from '@/utils/plans/formatOccurrenceSpan';
import { isMultiDayOccurrence } from '@/utils/plans/occurrences';

import type { ValueChange } from './planChange';

type DayChange = Required<Pick<ValueChange, 'before' | 'after' | 'dayLabels'>>;

interface OccurrenceChange extends DayChange {
  /** `retimed` keeps the start day, and `moved` changes it. */
  kind: 'added' | 'removed' | 'retimed' | 'moved';
}

/** Merges the changes that differ only in their days, such as those of a weekly series. */
function mergeEqualChanges<Item extends DayChange>(changes: Item[]): Item[] {
  const changesByValues = new Map<string, Item>();
  for (const change of changes) {
    const key = JSON.stringify([change.before, change.after]);
    const previousLabels = changesByValues.get(key)?.dayLabels ?? [];
    changesByValues.set(key, { ...change, dayLabels: [...previousLabels, ...change.dayLabels] });
  }
  return [...changesByValues.values()];
}

/** Matches occurrences by id, as the server does when it publishes an edit. */
export function diffOccurrences(
  liveOccurrences: OccurrenceDetailDto[],
  proposedOccurrences: OccurrenceDetailDto[],
  now: Date,
  language: Language,
): ValueChange[] {
  const t = i18n.getFixedT(language);
  const liveById = new Map(liveOccurrences.map((occurrence) => [occurrence.id, occurrence]));
  const proposedIds = new Set(proposedOccurrences.map(({ id }) => id));

  const formatSpan = (occurrence: OccurrenceDetailDto): string =>
    formatOccurrenceSpan(occurrence, now, language);
  const formatTimes = (occurrence: OccurrenceDetailDto): string =>
    isMultiDayOccurrence(occurrence) ? formatSpan(occurrence) : formatTimeRange(occurrence);
  const getDayLabels = ({ firstDay }: OccurrenceDetailDto): string[] => [
    formatRelativeDay(firstDay, now, language),
  ];

  function describeProposal(proposed: OccurrenceDetailDto): OccurrenceChange[] {
    const live = liveById.get(proposed.id);
    const change = { dayLabels: getDayLabels(proposed), after: formatTimes(proposed) };
    if (!live) return [{ ...change, kind: 'added', before: null }];
    if (live.startsAt === proposed.startsAt && live.endsAt === proposed.endsAt) return [];
    return live.firstDay === proposed.firstDay
      ? [{ ...change, kind: 'retimed', before: formatTimes(live) }]
      : [{ kind: 'moved', dayLabels: [], before: formatSpan(live), after: formatSpan(proposed) }];
  }

  function describeRemoval(live: OccurrenceDetailDto): OccurrenceChange {
    return {
      kind: 'removed',
      dayLabels: getDayLabels(live),
      before: formatTimes(live),
      after: null,
    };
  }

  return mergeEqualChanges([
    ...proposedOccurrences.flatMap(describeProposal),
    ...liveOccurrences.filter(({ id }) => !proposedIds.has(id)).map(describeRemoval),
  ]).map(({ kind, ...change }) => ({
    ...change,
    type: 'value',
    label: t(`moderation.dates.${kind}`, { count: change.dayLabels.length }),
  }));
}

export function diffOpeningHours(
  liveHours: OpeningHoursDto[],
  proposedHours: OpeningHoursDto[],
  language: Language,
): ValueChange[] {
  const t = i18n.getFixedT(language);

  function formatRows(openingHours: OpeningHoursDto[], weekday: number): string | null {
    if (openingHours.length === 0) return null;
    // Rows are formatted one by one, because the label of an all-day row would hide the others.
    const rowLabels = getWeekdayRanges(openingHours, weekday).map((row) =>
      formatHourRanges([row], language),
    );
    return rowLabels.join(', ') || t('plan.hours.closed');
  }

  const changes = WEEKDAYS_FROM_MONDAY.map((weekday) => ({
    dayLabels: [formatWeekday(weekday, 'weekday', language)],
    before: formatRows(liveHours, weekday),
    after: formatRows(proposedHours, weekday),
  })).filter(({ before, after }) => before !== after);

  return mergeEqualChanges(changes).map((change) => ({
    ...change,
    type: 'value',
    label: t('plan.hours.title'),
  }));
}
