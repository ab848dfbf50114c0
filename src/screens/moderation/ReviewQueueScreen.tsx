import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { StateView } from '@/components/feedback/StateView';
import { CardList } from '@/components/lists/CardList';
import { ApplicationCard } from '@/components/moderation/ApplicationCard';
import { QueuePlaceholder } from '@/components/moderation/QueuePlaceholder';
import { ReportCard } from '@/components/moderation/ReportCard';
import { RevisionCard } from '@/components/moderation/RevisionCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useReviewQueue } from '@/hooks/moderation/useReviewQueue';
import { spacing } from '@/theme';
import { QUEUE_TABS, type QueueItem, type QueueTab } from '@/utils/moderation/reviewQueue';

function renderCard(item: QueueItem): ReactElement {
  if ('proposedPlan' in item) return <RevisionCard revision={item} />;
  return 'review' in item ? <ReportCard report={item} /> : <ApplicationCard application={item} />;
}

export function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const queueState = useReviewQueue();
  const { queue, error, refetch } = queueState;
  const [selectedTab, setSelectedTab] = useState<QueueTab>('revisions');
  const header = <ScreenHeader title={t('moderation.title')} />;

  if (!queue) {
    return (
      <Screen header={header} isScrollable>
        <QueuePlaceholder {...queueState} />
      </Screen>
    );
  }

  const items: QueueItem[] = queue[selectedTab];
  // After a failed refetch, an empty tab may no longer be empty.
  const emptyState = error ? (
    <QueryErrorState error={error} onRetry={refetch} />
  ) : (
    <StateView
      icon="checkmark-done"
      tone="positive"
      title={t(`moderation.empty.${selectedTab}.title`)}
      message={t(`moderation.empty.${selectedTab}.message`)}
      action={{ label: t('moderation.empty.action'), onPress: refetch }}
    />
  );

  return (
    <Screen header={header}>
      <SegmentedControl
        aria-label={t('moderation.title')}
        options={QUEUE_TABS.map((tab) => ({
          value: tab,
          label: `${t(`moderation.tabs.${tab}`)} · ${queue[tab].length}`,
        }))}
        value={selectedTab}
        onChange={setSelectedTab}
        style={styles.tabs}
      />
      <CardList
        key={selectedTab}
        items={items}
        renderCard={renderCard}
        footer={items.length === 0 ? emptyState : null}
        onRefresh={refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.screen, marginTop: spacing.xs, marginBottom: spacing.sm },
});
