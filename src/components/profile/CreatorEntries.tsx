import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { IllustratedCard } from './IllustratedCard';

interface CreatorEntriesProps {
  creatorId: string;
}

export function CreatorEntries({ creatorId }: CreatorEntriesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <IllustratedCard
        title={t('profile.newPlan.title')}
        subtitle={t('profile.newPlan.subtitle')}
        onPress={() => navigation.navigate('Editor')}
      />
      <ListGroup>
        <ListRow
          icon="albums-outline"
          title={t('profile.managePlans')}
          onPress={() => navigation.navigate('ManagePlans')}
        />
        <ListRow
          icon="stats-chart-outline"
          title={t('profile.creatorPage')}
          onPress={() => navigation.navigate('Creator', { creatorId })}
        />
      </ListGroup>
    </>
  );
}
