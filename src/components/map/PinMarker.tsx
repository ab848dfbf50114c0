import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/ui/Touchable';
import { useIsPlanSaved } from '@/hooks/collections/useIsPlanSaved';
import { useLanguage } from '@/i18n/useLanguage';
import type { PlanPinDto } from '@/store/api/api.generated';
import { formatPinLabel } from '@/utils/clustering/markerLabels';

import { PricePin } from './PricePin';

interface PinMarkerProps {
  pin: PlanPinDto;
  isSelected: boolean;
  onSelect: (planId: string) => void;
}

export const PinMarker = memo(function PinMarker({
  pin,
  isSelected,
  onSelect,
}: PinMarkerProps): ReactElement {
  const { t } = useTranslation();
  const label = formatPinLabel(pin, useLanguage());
  const isSaved = useIsPlanSaved(pin.id);

  return (
    <Touchable
      testID="map-marker"
      aria-label={isSaved ? t('map.savedPin', { label }) : label}
      aria-selected={isSelected}
      onPress={() => onSelect(pin.id)}
    >
      <PricePin category={pin.category} price={pin} isSelected={isSelected} isSaved={isSaved} />
    </Touchable>
  );
});
