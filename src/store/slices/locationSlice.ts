import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionState } from '@/services/permission';
import { isSamePosition, type Position } from '@/utils/geo/position';

interface LocationState {
  permission: PermissionState;
  /** Rounded to three decimals. Null without permission or a fix, and outside the city. */
  position: Position | null;
}

const initialState: LocationState = { permission: 'undetermined', position: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationPermissionReported(state, { payload: permission }: PayloadAction<PermissionState>) {
      state.permission = permission;
      if (permission !== 'granted') state.position = null;
    },
    positionReported(state, { payload: position }: PayloadAction<Position | null>) {
      const hasMoved = !position || !state.position || !isSamePosition(position, state.position);
      if (hasMoved) state.position = position;
    },
  },
  selectors: {
    selectUserPosition: (state): Position | null => state.position,
    selectIsLocationDenied: ({ permission }): boolean =>
      permission === 'denied' || permission === 'blocked',
  },
});

export const { locationPermissionReported, positionReported } = locationSlice.actions;
export const { selectUserPosition, selectIsLocationDenied } = locationSlice.selectors;
