import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { DateSelectionState } from '@/hooks/plan/useDateSelection';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import { formatOccurrenceDays, formatOccurrenceTimes } from '@/utils/plans/formatOccurrenceSpan';
import { isMultiDayOccurrence } from '@/utils/plans/occurrences';

import { DateTiles } from './DateTiles';

/** Tiles when there is a choice of dates, and a row for an only date or one of several days. */
export function PlanDates(dateSelection: DateSelectionState): ReactElement | null {
  const language = useLanguage();
  const now = useNow();
  const { options, selectedOccurrence } = dateSelection;
  if (!selectedOccurrence) {
    return null;
  }

  const hasChoice = options.length > 1;

  return (
    <>
      {hasChoice && <DateTiles {...dateSelection} />}
      {(!hasChoice || isMultiDayOccurrence(selectedOccurrence)) && (
        <ListRow
          icon="calendar-clear-outline"
          title={formatOccurrenceDays(selectedOccurrence, now, language)}
          subtitle={formatOccurrenceTimes(selectedOccurrence, language)}
        />
      )}
    </>
  );
}
