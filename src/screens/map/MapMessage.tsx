import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { NoResultsState } from '@/components/filters/NoResultsState';
import { Card } from '@/components/ui/Card';
import type { MapPins } from '@/hooks/map/useMapPins';

/** Says why the map has no pins. It scrolls when large text makes it taller than the map. */
export function MapMessage({ status, error, refetch }: MapPins): ReactElement {
  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false}>
        {status === 'failed' ? (
          <QueryErrorState error={error} onRetry={refetch} isCompact />
        ) : (
          <NoResultsState onRefresh={refetch} isCompact />
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
});
