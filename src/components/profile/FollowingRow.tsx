import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useListFollowsQuery } from '@/store/api/creatorsApi';

export function FollowingRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData: follows } = useListFollowsQuery();

  return (
    <ListRow
      icon="people-outline"
      title={t('profile.following')}
      value={follows && String(follows.items.length)}
      onPress={() => navigation.navigate('Following')}
    />
  );
}
