import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CountBadge } from '@/components/ui/CountBadge';
import { useSavedPlans } from '@/hooks/collections/useSavedPlans';
import { getUpcomingEntries } from '@/utils/collections/savedEntries';

export function UpcomingButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries } = useSavedPlans();
  const count = getUpcomingEntries(entries ?? []).length;

  return (
    <View>
      <Button
        size="small"
        variant="secondary"
        icon="time-outline"
        label={t('collections.upcoming.button')}
        aria-label={t('collections.upcoming.buttonLabel', { count })}
        onPress={() => navigation.navigate('Upcoming')}
      />
      <CountBadge count={count} />
    </View>
  );
}
