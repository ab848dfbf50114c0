import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { CreatorDto } from '@/store/api/api.generated';

interface CreatorCountsProps {
  creator: CreatorDto;
  hasFollowerCount?: boolean;
}

/** "214 followers · 12 plans", with the figures in bold. */
export function CreatorCounts({
  creator,
  hasFollowerCount = true,
}: CreatorCountsProps): ReactElement {
  const { t } = useTranslation();

  function renderCount(field: 'followerCount' | 'planCount'): ReactElement {
    const components = { bold: <Text color="text" weight="bold" /> };
    return (
      <Trans t={t} i18nKey={`creator.${field}`} count={creator[field]} components={components} />
    );
  }

  const followers =
    creator.followerCount > 0 ? renderCount('followerCount') : t('creator.noFollowers');
  return (
    <Text variant="label" weight="medium" color="textSecondary">
      {hasFollowerCount && <>{followers} · </>}
      {renderCount('planCount')}
    </Text>
  );
}
