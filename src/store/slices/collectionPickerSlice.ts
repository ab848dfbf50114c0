import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './sessionSlice';

export interface SaveTarget {
  planId: string;
  /** Null for a venue and for "Any date". */
  occurrenceId: string | null;
}

const initialState: { target: SaveTarget | null } = { target: null };

export const collectionPickerSlice = createSlice({
  name: 'collectionPicker',
  initialState,
  reducers: {
    saveTargetSelected: (_state, action: PayloadAction<SaveTarget>) => ({ target: action.payload }),
    collectionPickerClosed: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectSaveTarget: (state): SaveTarget | null => state.target,
  },
});

export const { saveTargetSelected, collectionPickerClosed } = collectionPickerSlice.actions;
export const { selectSaveTarget } = collectionPickerSlice.selectors;
