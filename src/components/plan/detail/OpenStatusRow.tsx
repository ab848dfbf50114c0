import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { capitalizeLabel } from '@/utils/dates/formatDates';
import { getMadridDay } from '@/utils/dates/madridTime';
import { formatDetailedOpenStatus, getCurrentOpenStatus } from '@/utils/hours/openStatus';
import { formatHourRanges, getDayRanges } from '@/utils/hours/weeklyHours';

export function OpenStatusRow({ plan }: { plan: PlanDetailDto }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const openStatus = getCurrentOpenStatus(plan.openStatus, now);
  const todayRanges = getDayRanges(plan.openingHours, getMadridDay(now));
  const todayLabel = `${capitalizeLabel(t('dates.today'))} · ${formatHourRanges(todayRanges, language)}`;

  return (
    <ListRow
      icon="time-outline"
      tone={openStatus?.isOpen ? 'positive' : 'primary'}
      title={
        openStatus ? formatDetailedOpenStatus(openStatus, now, language) : t('plan.hours.title')
      }
      // "Today · Closed" would contradict a venue that is still open from the previous day.
      subtitle={openStatus && todayRanges.length === 0 ? undefined : todayLabel}
    />
  );
}
