import type { ReactElement } from 'react';
import { RefreshControl, SectionList, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useListContentStyle } from '@/hooks/ui/useListContentStyle';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { spacing } from '@/theme';
import type { SavedEntry } from '@/utils/collections/savedEntries';
import { serializeSavedPlanKey } from '@/utils/collections/savedPlanList';

interface SavedPlanSectionsProps<Entry extends SavedEntry> {
  sections: { key: string; title: string; subtitle?: string; data: Entry[] }[];
  header?: ReactElement;
  renderEntry: (entry: Entry) => ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function SavedPlanSections<Entry extends SavedEntry>({
  sections,
  header,
  renderEntry,
  onRefresh,
}: SavedPlanSectionsProps<Entry>): ReactElement {
  const contentStyle = useListContentStyle();
  const refreshControlProps = usePullToRefresh(onRefresh);

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ savedPlan }) => serializeSavedPlanKey(savedPlan)}
      renderItem={({ item }) => <View style={styles.entry}>{renderEntry(item)}</View>}
      renderSectionHeader={({ section }) => (
        <Text variant="heading" role="heading" style={styles.heading}>
          {section.title}
          <Text variant="label" weight="medium" color="textSecondary">
            {section.subtitle && `  ${section.subtitle}`}
          </Text>
        </Text>
      )}
      ListHeaderComponent={header}
      stickySectionHeadersEnabled={false}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
  entry: { paddingBottom: 10 },
});
