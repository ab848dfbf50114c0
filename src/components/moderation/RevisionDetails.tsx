import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { PlanDetailPreview } from '@/components/plan/PlanDetailPreview';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { PendingRevisionDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';

import { ChangeList } from './ChangeList';
import { RevisionHeadline } from './RevisionHeadline';

export function RevisionDetails({ revision }: { revision: PendingRevisionDto }): ReactElement {
  const { t } = useTranslation();
  const { archiveReason, livePlan, proposedPlan } = revision;

  return (
    <>
      <OfflineBanner />
      <RevisionHeadline revision={revision} />
      {archiveReason !== null && (
        <Banner
          tone="caution"
          icon="archive-outline"
          title={t('managePlans.archiveReason')}
          message={archiveReason}
        />
      )}
      {livePlan && (
        <>
          <SectionHeader title={t('moderation.revision.changes')} style={styles.heading} />
          <ChangeList revision={revision} />
        </>
      )}
      <SectionHeader title={t('moderation.revision.preview')} style={styles.heading} />
      <PlanDetailPreview plan={proposedPlan} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
