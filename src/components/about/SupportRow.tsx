import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/services/toast';

export function SupportRow(): ReactElement {
  const { t } = useTranslation();
  const email = useServices().config.supportEmail;

  function composeMail(): void {
    openURL(`mailto:${email}`).catch(() => showToast({ message: t('about.noMailApp', { email }) }));
  }

  return (
    <ListRow
      role="link"
      icon="mail-outline"
      title={t('about.support')}
      subtitle={email}
      onPress={composeMail}
    />
  );
}
