import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useListBlocksQuery } from '@/store/api/reviewsApi';

/** Renders nothing for a user who has blocked nobody. */
export function BlockedRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blockCount = useListBlocksQuery().currentData?.items.length ?? 0;
  if (blockCount === 0) return null;

  return (
    <ListRow
      icon="ban-outline"
      title={t('profile.blocked')}
      value={String(blockCount)}
      onPress={() => navigation.navigate('Blocked')}
    />
  );
}
