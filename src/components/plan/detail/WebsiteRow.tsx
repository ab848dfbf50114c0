import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { usePlanLinks } from '@/hooks/plan/usePlanLinks';
import { describeSocialLink } from '@/utils/links/socialLinks';

export function WebsiteRow({ url, isVenue }: { url: string; isVenue: boolean }): ReactElement {
  const { t } = useTranslation();
  const { openWebsite } = usePlanLinks();

  return (
    <ListRow
      role="link"
      icon="globe-outline"
      title={isVenue ? t('plan.detail.website') : t('plan.detail.tickets')}
      subtitle={describeSocialLink(url).host}
      trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
      onPress={() => openWebsite(url)}
    />
  );
}
