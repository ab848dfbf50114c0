import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useNow } from '@/hooks/time/useNow';
import type { OccurrenceInputDto } from '@/store/api/api.generated';
import { sizes } from '@/theme';
import { getOccurrenceKey, hasEnded } from '@/utils/editor/draftOccurrences';

import { OccurrenceRow } from './OccurrenceRow';

const COLLAPSED_ROW_COUNT = 5;

interface OccurrenceListProps {
  occurrences: OccurrenceInputDto[];
  onEdit: (occurrence: OccurrenceInputDto) => void;
  onRemove: (occurrences: OccurrenceInputDto[]) => void;
}

/** Lists the ended occurrences last, and collapses a long series. */
export function OccurrenceList({
  occurrences,
  onEdit,
  onRemove,
}: OccurrenceListProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const sortedOccurrences = [
    ...occurrences.filter((occurrence) => !hasEnded(occurrence, now)),
    ...occurrences.filter((occurrence) => hasEnded(occurrence, now)),
  ];
  // The button that expands the list takes the space of one row.
  const isCollapsed = !isExpanded && occurrences.length > COLLAPSED_ROW_COUNT + 1;

  return (
    <View>
      <SectionHeader
        title={t('editor.dates.count', { count: occurrences.length })}
        trailing={
          occurrences.length > 1 && (
            <TextButton label={t('editor.dates.removeAll')} onPress={() => onRemove(occurrences)} />
          )
        }
        style={styles.header}
      />
      <ListGroup>
        {sortedOccurrences
          .slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : undefined)
          .map((occurrence) => (
            <OccurrenceRow
              key={getOccurrenceKey(occurrence)}
              occurrence={occurrence}
              onEdit={() => onEdit(occurrence)}
              onRemove={() => onRemove([occurrence])}
            />
          ))}
        {isCollapsed && (
          <TextButton
            label={t('editor.dates.showAll', { total: occurrences.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
});
