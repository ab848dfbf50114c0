import { CITY_BOUNDS } from '@/constants/map';
import { locationPermissionReported, positionReported } from '@/store/slices/locationSlice';
import type { AppThunk } from '@/store/storeTypes';
import { isInBounds } from '@/utils/geo/bounds';
import { type Position, roundPosition } from '@/utils/geo/position';

/** About 100 m. No more precise position is kept or sent. */
const POSITION_DECIMAL_COUNT = 3;

export type LocationResult =
  { status: 'located'; position: Position } | { status: 'denied' | 'noFix' | 'outsideCity' };

/** Stores the permission and, if it is granted, the position. Without a fix the last one stays. */
export function locateUser({
  canPrompt,
}: {
  canPrompt: boolean;
}): AppThunk<Promise<LocationResult>> {
  return async (dispatch, _getState, { locationProvider }) => {
    const permission = await (canPrompt
      ? locationProvider.requestPermission()
      : locationProvider.getPermission());
    dispatch(locationPermissionReported(permission));
    if (permission !== 'granted') return { status: 'denied' };

    const fix = await locationProvider.getPosition();
    if (!fix) return { status: 'noFix' };

    const position = isInBounds(fix, CITY_BOUNDS)
      ? roundPosition(fix, POSITION_DECIMAL_COUNT)
      : null;
    dispatch(positionReported(position));
    return position ? { status: 'located', position } : { status: 'outsideCity' };
  };
}
