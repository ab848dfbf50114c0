import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { capitalizeLabel } from '@/utils/dates/formatDates';
import { getMadridDay, getWeekday } from '@/utils/dates/madridTime';
import { formatDetailedOpenStatus, getCurrentOpenStatus } from '@/utils/hours/openStatus';
import { formatWeekdayHours } from '@/utils/hours/weeklyHours';

export function OpenStatusRow({ plan }: { plan: PlanDetailDto }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const openStatus = getCurrentOpenStatus(plan.openStatus, now);
  const todayHours = formatWeekdayHours(plan.openingHours, getWeekday(getMadridDay(now)), language);

  return (
    <ListRow
      icon="time-outline"
      tone={openStatus?.isOpen ? 'positive' : 'primary'}
      title={
        openStatus ? formatDetailedOpenStatus(openStatus, now, language) : t('plan.hours.title')
      }
      subtitle={`${capitalizeLabel(t('dates.today'))} · ${todayHours}`}
    />
  );
}
