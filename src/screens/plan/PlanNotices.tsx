import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { useNow } from '@/hooks/time/useNow';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { getActiveOccurrences } from '@/utils/plans/occurrences';

interface PlanNoticesProps {
  plan: PlanDetailDto;
  isInitialOccurrenceCancelled: boolean;
}

export function PlanNotices({
  plan,
  isInitialOccurrenceCancelled,
}: PlanNoticesProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const hasEnded =
    plan.openingHours.length === 0 && getActiveOccurrences(plan.occurrences, now).length === 0;

  return (
    <>
      <OfflineBanner />
      {isInitialOccurrenceCancelled && (
        <Banner
          icon="close-circle-outline"
          tone="critical"
          message={t('plan.detail.dateCancelled')}
        />
      )}
      {hasEnded && <Banner icon="time-outline" message={t('plan.detail.noUpcomingDates')} />}
    </>
  );
}
