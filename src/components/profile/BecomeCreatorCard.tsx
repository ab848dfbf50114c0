import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useRequireAccount } from '@/hooks/account/useRequireAccount';
import { useGetMyApplicationQuery } from '@/store/api/applicationsApi';

import { IllustratedCard } from './IllustratedCard';

export function BecomeCreatorCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const user = useCurrentUser();
  const status = useGetMyApplicationQuery(user ? undefined : skipToken).currentData?.status;
  const textKey = status === 'pending' || status === 'rejected' ? status : 'none';

  function openApplication(): void {
    requireAccount('apply', ({ role }) => {
      if (role === 'member') navigation.navigate('Application');
    });
  }

  return (
    <IllustratedCard
      title={t(`profile.application.${textKey}.title`)}
      subtitle={t(`profile.application.${textKey}.subtitle`)}
      onPress={openApplication}
    />
  );
}
