import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListSheet } from '@/components/ui/ListSheet';
import { usePlanFilters } from '@/hooks/filters/usePlanFilters';
import { usePlanList } from '@/hooks/plan/usePlanList';
import type { PlanPinDto } from '@/store/api/api.generated';
import { type Bounds, isInBounds, toBoundingBox } from '@/utils/geo/bounds';

import { createPlanListProps } from './createPlanListProps';

interface VisiblePlansButtonProps {
  pins: readonly PlanPinDto[];
  visibleBounds: Bounds;
  isLoading: boolean;
  onShowAll: () => void;
}

const APPEARANCE = { size: 'small', variant: 'inverse', isFloating: true } as const;

/** Counts the plans in view and lists them. With none in view, it leads back to the others. */
export function VisiblePlansButton({
  pins,
  visibleBounds,
  isLoading,
  onShowAll,
}: VisiblePlansButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const filters = usePlanFilters();
  const [isListOpen, setIsListOpen] = useState(false);
  const bbox = toBoundingBox(visibleBounds).join(',');
  const planList = usePlanList(isListOpen ? { ...filters, bbox } : skipToken);
  const visiblePins = pins.filter((pin) => isInBounds(pin, visibleBounds));
  const count = visiblePins.length;

  if (isLoading)
    return <Button {...APPEARANCE} label={t('map.loading')} isLoading onPress={onShowAll} />;
  if (pins.length === 0) return null;
  if (count === 0) {
    const label = t('map.list.elsewhere', { count: pins.length });
    return <Button {...APPEARANCE} icon="scan-outline" label={label} onPress={onShowAll} />;
  }

  return (
    <>
      <Button
        {...APPEARANCE}
        icon="list"
        label={t('map.planCount', { count })}
        aria-label={t('map.list.open', { count })}
        onPress={() => setIsListOpen(true)}
      />
      <ListSheet
        isOpen={isListOpen && isFocused}
        onClose={() => setIsListOpen(false)}
        title={t('map.list.title', { count })}
        {...createPlanListProps(planList, visiblePins)}
      />
    </>
  );
}
