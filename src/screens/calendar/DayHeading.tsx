import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/useLanguage';
import type { CalendarDayDto } from '@/store/api/api.generated';
import { formatDay } from '@/utils/dates/formatDates';

interface DayHeadingProps {
  day: string;
  calendarDays: CalendarDayDto[] | undefined;
}

export function DayHeading({ day, calendarDays }: DayHeadingProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const count = calendarDays?.find((calendarDay) => calendarDay.day === day)?.planCount;

  return (
    <SectionHeader
      title={formatDay(day, 'weekdayDay', language)}
      trailing={
        count !== undefined && (
          <Text variant="caption" color="textSecondary">
            {t('calendar.planCount', { count })}
          </Text>
        )
      }
    />
  );
}
