import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CountBadge } from '@/components/ui/CountBadge';
import { IconButton } from '@/components/ui/IconButton';
import { useSavedPlans } from '@/hooks/collections/useSavedPlans';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import { getUpcomingEntries } from '@/utils/collections/savedEntries';

export function UpcomingButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const { entries } = useSavedPlans();
  const count = getUpcomingEntries(entries ?? []).length;
  const buttonProps = {
    icon: 'time-outline',
    'aria-label': t('collections.upcoming.buttonLabel', { count }),
    onPress: () => navigation.navigate('Upcoming'),
  } as const;

  if (isNarrowWindow) return <IconButton {...buttonProps} badgeCount={count} />;

  return (
    <View>
      <Button
        {...buttonProps}
        size="small"
        variant="secondary"
        label={t('collections.upcoming.button')}
      />
      <CountBadge count={count} />
    </View>
  );
}
