import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface NetworkState {
  /** What the phone reports about its connection. */
  isOnline: boolean;
  /** Whether the API responded to the latest request. */
  isServerReachable: boolean;
  /** The minute of the latest response, in epoch milliseconds. */
  lastResponseAt: number | null;
}

const initialState: NetworkState = {
  isOnline: true,
  isServerReachable: true,
  lastResponseAt: null,
};

export const networkSlice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    connectivityReported(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    serverResponded(state, action: PayloadAction<number>) {
      state.isServerReachable = true;
      state.lastResponseAt = action.payload;
    },
    serverConnectionFailed(state) {
      state.isServerReachable = false;
    },
  },
  selectors: {
    selectIsOnline: (state): boolean => state.isOnline,
    selectIsServerReachable: (state): boolean => state.isServerReachable,
    selectLastResponseAt: (state): number | null => state.lastResponseAt,
  },
});

export const { connectivityReported, serverResponded, serverConnectionFailed } =
  networkSlice.actions;
export const { selectIsOnline, selectIsServerReachable, selectLastResponseAt } =
  networkSlice.selectors;
