import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { AREAS } from '@/constants/contract.generated';
import { CITY_CORE_BOUNDS } from '@/constants/map';
import type { ListPlanPinsApiArg } from '@/store/api/api.generated';
import { useAppSelector } from '@/store/hooks';
import { selectUserPosition } from '@/store/slices/locationSlice';
import { type Bounds, getBounds } from '@/utils/geo/bounds';

import type { MapPins } from './useMapPins';

interface MapFocus {
  focusBounds: Bounds;
  /** Fits the region again, for a user who chooses it after panning away. */
  focusRegion: () => void;
  focusAllPins: () => void;
}

interface FocusState {
  /** Identifies the region that `bounds` were computed for; empty for the whole city. */
  regionKey: string | null;
  bounds: Bounds;
}

/**
 * Decides what the camera fits. It follows the filters that name a region, an area or Near me,
 * once their pins have loaded. Other filters leave the camera where the user put it.
 */
export function useMapFocus(
  { area, origin }: ListPlanPinsApiArg,
  { pins, status }: MapPins,
): MapFocus {
  const isFocused = useIsFocused();
  const userPosition = useAppSelector(selectUserPosition);
  const [focus, setFocus] = useState<FocusState>({ regionKey: '', bounds: CITY_CORE_BOUNDS });
  const regionKey = `${area ?? ''}${origin ? '+nearMe' : ''}`;

  function getRegionBounds(): Bounds {
    if (origin && userPosition) return getBounds([userPosition, ...pins]);
    const areaCenter = AREAS.find(({ id }) => id === area)?.center;
    if (areaCenter) return getBounds(pins.length > 0 ? pins : [areaCenter]);
    // A copy, because the camera moves when the identity of the bounds changes.
    return { ...CITY_CORE_BOUNDS };
  }

  // The map of a hidden tab is detached from its window, so the move waits until it is shown.
  if (isFocused && status === 'loaded' && focus.regionKey !== regionKey) {
    setFocus({ regionKey, bounds: getRegionBounds() });
  }

  return {
    focusBounds: focus.bounds,
    focusRegion: () => setFocus({ ...focus, regionKey: null }),
    focusAllPins: () => setFocus({ ...focus, bounds: getBounds(pins) }),
  };
}
