import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { CreatorDto } from '@/store/api/api.generated';

/** "214 followers · 12 plans", with the figures in bold. */
export function CreatorCounts({ creator }: { creator: CreatorDto }): ReactElement {
  const { t } = useTranslation();
  const components = { bold: <Text color="text" weight="bold" /> };

  return (
    <Text variant="label" weight="medium" color="textSecondary">
      {creator.followerCount > 0 ? (
        <Trans
          t={t}
          i18nKey="creator.followerCount"
          count={creator.followerCount}
          components={components}
        />
      ) : (
        t('creator.noFollowers')
      )}
      {' · '}
      <Trans t={t} i18nKey="creator.planCount" count={creator.planCount} components={components} />
    </Text>
  );
}
