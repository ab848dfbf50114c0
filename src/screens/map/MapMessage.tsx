import type { ReactElement } from 'react';

import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { NoResultsState } from '@/components/filters/NoResultsState';
import { Card } from '@/components/ui/Card';
import type { MapPins } from '@/hooks/map/useMapPins';

/** Says why the map has no pins. */
export function MapMessage({ status, error, refetch }: MapPins): ReactElement {
  return (
    <Card>
      {status === 'failed' ? (
        <QueryErrorState error={error} onRetry={refetch} isCompact />
      ) : (
        <NoResultsState onRefresh={refetch} isCompact />
      )}
    </Card>
  );
}
