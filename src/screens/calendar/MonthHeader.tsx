import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { LargeHeader } from '@/components/ui/LargeHeader';
import { Text } from '@/components/ui/Text';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import { useLanguage } from '@/i18n/useLanguage';
import { getFirstDay } from '@/utils/calendar/monthGrid';
import { formatDay } from '@/utils/dates/formatDates';

interface MonthHeaderProps {
  month: string;
  onShiftMonth: (monthCount: number) => void;
}

export function MonthHeader({ month, onShiftMonth }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useIsNarrowWindow();
  const firstDay = getFirstDay(month);

  return (
    <LargeHeader
      title={
        <Text variant={isCompact ? 'title' : 'display'}>
          {formatDay(firstDay, 'month', language)}{' '}
          <Text variant={isCompact ? 'heading' : 'display'} weight="medium" color="textSecondary">
            {formatDay(firstDay, 'year', language)}
          </Text>
        </Text>
      }
      trailing={
        <>
          <IconButton
            icon="chevron-back"
            aria-label={t('calendar.previousMonth')}
            onPress={() => onShiftMonth(-1)}
          />
          <IconButton
            icon="chevron-forward"
            aria-label={t('calendar.nextMonth')}
            onPress={() => onShiftMonth(1)}
          />
        </>
      }
    />
  );
}
