import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { getAreaName } from '@/constants/areas';
import { useUserLocation } from '@/hooks/location/useUserLocation';
import { usePlanLinks } from '@/hooks/plan/usePlanLinks';
import { useLanguage } from '@/i18n/useLanguage';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { getDistanceMeters } from '@/utils/geo/position';
import { formatDistance } from '@/utils/numbers/formatNumbers';

export function PlaceRow({ plan }: { plan: PlanDetailDto }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { position } = useUserLocation();
  const { openDirections } = usePlanLinks();

  const areaName = getAreaName(plan.area);
  const distance = position && formatDistance(getDistanceMeters(position, plan), language);

  return (
    <ListRow
      role="link"
      icon="location-outline"
      title={plan.venueName ?? plan.address}
      subtitle={distance ? `${areaName} · ${t('plan.detail.distance', { distance })}` : areaName}
      onPress={() => openDirections(plan)}
    />
  );
}
