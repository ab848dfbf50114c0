import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSavedPlans } from '@/hooks/collections/useSavedPlans';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import { getUpcomingEntries } from '@/utils/collections/savedEntries';
import { formatInlineDateTime } from '@/utils/dates/formatDates';
import { hasPassed } from '@/utils/dates/madridTime';

export function UpcomingSummary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const now = useNow();
  const entries = getUpcomingEntries(useSavedPlans().entries ?? []);
  const title = t('collections.upcoming.title');

  function formatSubtitle(): string {
    if (entries.length === 0) return t('collections.upcoming.emptyTitle');
    const { startsAt } = entries[0].occurrence;
    return hasPassed(startsAt, now)
      ? t('plan.schedule.onNow')
      : t('collections.upcoming.next', { date: formatInlineDateTime(startsAt, now, language) });
  }

  return (
    <ListGroup>
      <ListRow
        icon="time-outline"
        title={entries.length > 0 ? `${title} · ${entries.length}` : title}
        subtitle={formatSubtitle()}
        onPress={() => navigation.navigate('Upcoming')}
      />
    </ListGroup>
  );
}
