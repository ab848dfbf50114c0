import { useEffect, useEffectEvent, useState } from 'react';

import type { PlanPinDto } from '@/store/api/api.generated';
import { measureMarker } from '@/utils/clustering/markerSize';
import { createPinGroup } from '@/utils/clustering/pinGroup';
import { revealPin } from '@/utils/geo/camera';

import { useLabelOptions } from './useLabelOptions';
import type { MapCamera } from './useMapCamera';

/** The height of a preview card with a two-line title, with its margins. */
const PREVIEW_HEIGHT = 150;

interface PinSelection<Pin> {
  selectedPin: Pin | undefined;
  selectPlan: (planId: string | null) => void;
}

/** Holds the selected pin, and pans the map if an edge or the preview would cover that pin. */
export function usePinSelection<Pin extends PlanPinDto>(
  pins: readonly Pin[],
  { camera, viewport, moveCamera }: MapCamera,
): PinSelection<Pin> {
  const labelOptions = useLabelOptions();
  const [selectedPlanId, selectPlan] = useState<string | null>(null);
  const selectedPin = pins.find(({ id }) => id === selectedPlanId);
  // A filter that removes the selected plan also ends the selection.
  if (selectedPlanId !== null && !selectedPin) selectPlan(null);

  const revealSelectedPin = useEffectEvent(() => {
    if (!selectedPin) return;
    const bottomInset = viewport.bottomInset + PREVIEW_HEIGHT;
    const pinSize = measureMarker(createPinGroup(selectedPin), labelOptions);
    const target = revealPin(camera, { ...viewport, bottomInset }, selectedPin, pinSize);
    if (target !== camera) moveCamera(target);
  });
  useEffect(() => revealSelectedPin(), [selectedPlanId]);

  return { selectedPin, selectPlan };
}
