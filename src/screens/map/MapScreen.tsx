import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlanMap } from '@/components/map/PlanMap';
import { usePlanFilters } from '@/hooks/filters/usePlanFilters';
import { useMapFocus } from '@/hooks/map/useMapFocus';
import { useMapPins } from '@/hooks/map/useMapPins';

import { FallbackPlanList } from './FallbackPlanList';
import { MAP_HEADER_HEIGHT, MapHeader } from './MapHeader';
import { MapMessage } from './MapMessage';
import { PinPreview } from './PinPreview';
import { VisiblePlansButton } from './VisiblePlansButton';

export function MapScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const filters = usePlanFilters();
  const mapPins = useMapPins(filters);
  const { focusBounds, focusRegion, focusAllPins } = useMapFocus(filters, mapPins);
  const { pins, status } = mapPins;
  const isLoading = status === 'loading';
  const message = pins.length === 0 && !isLoading ? <MapMessage {...mapPins} /> : null;

  return (
    <PlanMap
      pins={pins}
      focusBounds={focusBounds}
      header={<MapHeader hasPins={pins.length > 0} onAreaSelect={focusRegion} />}
      topInset={insets.top + MAP_HEADER_HEIGHT}
      message={message}
      fallback={<FallbackPlanList pins={pins} message={message} />}
      renderPlan={(pin) => <PinPreview pin={pin} />}
      renderListButton={(visibleBounds) => (
        <VisiblePlansButton
          pins={pins}
          visibleBounds={visibleBounds}
          isLoading={isLoading}
          onShowAll={focusAllPins}
        />
      )}
    />
  );
}
