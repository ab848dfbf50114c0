import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The values of the forms that an expired session closed, by user and form. Not persisted. */
const initialState: Partial<Record<string, object>> = {};

export const unsentInputSlice = createSlice({
  name: 'unsentInput',
  initialState,
  reducers: {
    unsentInputStored(state, { payload }: PayloadAction<{ inputKey: string; values: object }>) {
      state[payload.inputKey] = payload.values;
    },
    unsentInputRestored(state, { payload: inputKey }: PayloadAction<string>) {
      delete state[inputKey];
    },
  },
  selectors: {
    selectUnsentInput: (state, inputKey: string): object | undefined => state[inputKey],
  },
});

export const { unsentInputStored, unsentInputRestored } = unsentInputSlice.actions;
export const { selectUnsentInput } = unsentInputSlice.selectors;
