import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { PlanMap } from '@/components/map/PlanMap';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRemoveSavedPlan } from '@/hooks/collections/useRemoveSavedPlan';
import { spacing } from '@/theme';
import {
  COLLECTION_SECTIONS,
  getCollectionPins,
  type CollectionContents,
} from '@/utils/collections/collectionContents';
import type { SavedEntry } from '@/utils/collections/savedEntries';

import { SavedPlanRow } from './SavedPlanRow';
import { SavedPlanSections } from './SavedPlanSections';

const VIEWS = ['list', 'map'] as const;

interface CollectionPlansProps {
  contents: CollectionContents;
  onRefresh: () => Promise<unknown>;
}

export function CollectionPlans({ contents, onRefresh }: CollectionPlansProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const sections = COLLECTION_SECTIONS.map((key) => ({
    key,
    title: t(`collections.sections.${key}`),
    data: contents.sections[key],
  })).filter(({ data }) => data.length > 0);
  const pins = getCollectionPins(contents);
  const list = (
    <SavedPlanSections
      sections={sections}
      renderEntry={(entry) => <RemovableRow entry={entry} />}
      onRefresh={onRefresh}
    />
  );

  return (
    <>
      <View style={styles.controls}>
        <OfflineBanner />
        {pins.length > 0 && (
          <SegmentedControl
            aria-label={t('collections.views.label')}
            options={VIEWS.map((value) => ({ value, label: t(`collections.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        )}
      </View>
      {view === 'map' && pins.length > 0 ? (
        <PlanMap
          pins={pins}
          renderPlan={({ entry }) => <RemovableRow entry={entry} />}
          fallback={list}
          bottomInset={insets.bottom}
        />
      ) : (
        list
      )}
    </>
  );
}

function RemovableRow({ entry }: { entry: SavedEntry }): ReactElement {
  const { t } = useTranslation();
  const removeSavedPlan = useRemoveSavedPlan();

  return (
    <SavedPlanRow
      entry={entry}
      action={
        <IconButton
          icon="bookmark"
          color="primary"
          variant="plain"
          aria-label={t('collections.removePlan', { title: entry.plan.title })}
          onPress={() => removeSavedPlan(entry)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
