import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/hooks/time/useNow';
import type { OpenStatusDto } from '@/store/api/api.generated';
import { getCurrentOpenStatus } from '@/utils/hours/openStatus';

interface OpenNowBadgeProps {
  openStatus: OpenStatusDto | null;
}

export function OpenNowBadge({ openStatus }: OpenNowBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();

  return getCurrentOpenStatus(openStatus, now)?.isOpen ? (
    <Badge label={t('plan.hours.openNow')} tone="positive" hasDot />
  ) : null;
}
