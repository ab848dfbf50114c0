import { useState } from 'react';

import { useNow } from '@/hooks/time/useNow';
import type { OccurrenceDetailDto } from '@/store/api/api.generated';
import { getDateSelection, type DateSelection } from '@/utils/plans/getDateSelection';

export interface DateSelectionState extends DateSelection {
  selectOccurrence: (occurrenceId: string) => void;
}

export function useDateSelection(
  occurrences: OccurrenceDetailDto[] = [],
  initialId?: string,
): DateSelectionState {
  const now = useNow();
  const [pickedId, selectOccurrence] = useState<string>();

  return { ...getDateSelection(occurrences, { initialId, pickedId }, now), selectOccurrence };
}
