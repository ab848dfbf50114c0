import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import type { MyPlanDto } from '@/store/api/api.generated';

/** Says what editing does to a plan in this status, or why a reviewer took it down. */
export function StatusBanner({ plan }: { plan: MyPlanDto }): ReactElement | null {
  const { t } = useTranslation();
  // A save replaces the rejected revision, while the creator still needs its reason.
  const [initialRejectReason] = useState(plan.rejectReason);
  const reviewerReason = plan.rejectReason ?? initialRejectReason ?? plan.archiveReason;

  if (plan.status === 'pending') {
    return <Banner icon="hourglass-outline" tone="caution" message={t('editor.notices.pending')} />;
  }
  if (reviewerReason) {
    return (
      <Banner
        icon="chatbox-ellipses-outline"
        tone="critical"
        title={t('editor.notices.reviewerNote')}
        message={reviewerReason}
      />
    );
  }
  if (plan.status === 'archived') {
    return <Banner icon="archive-outline" message={t('editor.notices.archived')} />;
  }
  return plan.isLive ? <Banner icon="globe-outline" message={t('editor.notices.live')} /> : null;
}
