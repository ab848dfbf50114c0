import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useReviewQueue } from '@/hooks/moderation/useReviewQueue';
import { countQueueItems } from '@/utils/moderation/reviewQueue';

export function ReviewQueueRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queue, refetch } = useReviewQueue();
  const count = queue && countQueueItems(queue);
  const title = t('moderation.title');

  // The Profile tab stays mounted, so a refetch on mount alone would leave the count stale.
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);

  return (
    <ListRow
      icon="file-tray-full-outline"
      title={title}
      subtitle={count === 0 ? t('moderation.nothingWaiting') : undefined}
      aria-label={count ? `${title}, ${t('moderation.waitingCount', { count })}` : undefined}
      trailing={count ? <Badge label={String(count)} tone="primary" /> : null}
      hasChevron
      onPress={() => navigation.navigate('ReviewQueue')}
    />
  );
}
